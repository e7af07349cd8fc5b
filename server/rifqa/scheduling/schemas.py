from marshmallow import fields

from rifqa.core.pagination import build_page_schema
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
    from_date = CalendarDate(load_default=None)
    day_count = fields.Integer(load_default=14, validate=validate_range(1, 92))
    resource_id = fields.UUID(load_default=None)


class DayAvailabilitySchema(ResponseSchema):
    date = fields.Date()
    start_times = fields.List(fields.AwareDateTime())


class ResourceSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(ResourceKind)
    name = Localized()


DayAvailabilityPageSchema = build_page_schema(DayAvailabilitySchema)
