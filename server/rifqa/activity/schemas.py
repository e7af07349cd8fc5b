from marshmallow import fields

from rifqa.activity.service import ActivityTab
from rifqa.bookings.schemas import BookingCardSchema
from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import Choice, ResponseSchema
from rifqa.orders.schemas import OrderCardSchema


class ActivityQuerySchema(PageQuerySchema):
    tab = Choice(ActivityTab, load_default=ActivityTab.UPCOMING)


class ActivitySchema(ResponseSchema):
    """Exactly one of `booking` and `order` is set."""

    id = fields.UUID()
    booking = fields.Nested(BookingCardSchema, allow_none=True)
    order = fields.Nested(OrderCardSchema, allow_none=True)


ActivityPageSchema = build_page_schema(ActivitySchema)
