from marshmallow import fields

from rifqa.core.schemas import (
    CalendarDate,
    Choice,
    Localized,
    RequestSchema,
    ResponseSchema,
    validate_range,
)
from rifqa.scheduling.models import ResourceKind


class AvailabilityQuerySchema(RequestSchema):
    from_date = CalendarDate(
        load_default=None, metadata={"description": "Defaults to the first free day."}
    )
    day_count = fields.Integer(load_default=14, validate=validate_range(1, 92))
    resource_id = fields.UUID(load_default=None)


class DayAvailabilitySchema(ResponseSchema):
    date = fields.Date()
    start_times = fields.List(fields.AwareDateTime())
    max_night_count = fields.Integer()


class AvailabilitySchema(ResponseSchema):
    items = fields.Nested(DayAvailabilitySchema, many=True)
    min_date = fields.Date()
    max_date = fields.Date()


class ResourceSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(ResourceKind)
    name = Localized()
