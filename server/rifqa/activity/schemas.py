from marshmallow import fields

from rifqa.activity.service import ActivityTab
from rifqa.bookings.schemas import BookingSchema
from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import Choice, ResponseSchema
from rifqa.orders.schemas import OrderSchema


class ActivityQuerySchema(PageQuerySchema):
    tab = Choice(ActivityTab, load_default=ActivityTab.UPCOMING)


class ActivitySchema(ResponseSchema):
    """Exactly one of `booking` and `order` is set."""

    id = fields.UUID()
    booking = fields.Nested(BookingSchema, allow_none=True)
    order = fields.Nested(OrderSchema, allow_none=True)


ActivityPageSchema = build_page_schema(ActivitySchema)
