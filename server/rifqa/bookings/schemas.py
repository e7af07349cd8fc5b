from marshmallow import fields

from rifqa.bookings.models import BookingStatus
from rifqa.bookings.queries import BookingTab
from rifqa.bookings.transitions import BookingAction
from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import (
    Choice,
    Instant,
    Localized,
    RequestSchema,
    ResponseSchema,
    Text,
    ZonedInstant,
)
from rifqa.media.schemas import PersonSchema
from rifqa.payments.schemas import CheckoutSchema, PaymentSchema
from rifqa.pets.schemas import PetSummarySchema
from rifqa.providers.models import ServiceKind
from rifqa.providers.schemas import ProviderContactSchema
from rifqa.scheduling.schemas import ResourceSchema


class QuoteQuerySchema(RequestSchema):
    start_at = Instant(load_default=None)


class BookingRequestSchema(RequestSchema):
    service_id = fields.UUID(required=True)
    pet_id = fields.UUID(required=True)
    start_at = Instant(required=True)
    resource_id = fields.UUID(load_default=None)
    note = Text(500, load_default=None)
    checkout = fields.Nested(CheckoutSchema, required=True)


class BookingQuerySchema(PageQuerySchema):
    tab = Choice(BookingTab, load_default=BookingTab.UPCOMING)


class BookingActionRequestSchema(RequestSchema):
    action = Choice(BookingAction, required=True)
    reason = Text(500, load_default=None)
    refund_to_wallet = fields.Boolean(load_default=False)


class PriceSchema(ResponseSchema):
    base_price_minor = fields.Integer()
    discount_percent = fields.Integer()
    discount_minor = fields.Integer()
    fee_minor = fields.Integer()
    total_minor = fields.Integer()


class QuoteSchema(ResponseSchema):
    price = fields.Nested(PriceSchema)
    cancel_deadline = ZonedInstant(allow_none=True)
    is_refundable = fields.Boolean()


class BookingSchema(PriceSchema):
    id = fields.UUID()
    number = fields.Integer()
    status = Choice(BookingStatus)
    kind = Choice(ServiceKind)
    service_id = fields.UUID()
    title = Localized()
    created_at = Instant()
    start_at = ZonedInstant()
    end_at = ZonedInstant()
    night_count = fields.Integer(allow_none=True)
    response_deadline = ZonedInstant(allow_none=True)
    cancel_deadline = ZonedInstant()
    note = fields.String(allow_none=True)
    earning_minor = fields.Integer()
    owner = fields.Nested(PersonSchema)
    pet = fields.Nested(PetSummarySchema)
    provider = fields.Nested(ProviderContactSchema)
    resource = fields.Nested(ResourceSchema)
    payment = fields.Nested(PaymentSchema)


class BookingEventSchema(ResponseSchema):
    action = Choice(BookingAction)
    reason = fields.String(allow_none=True)
    created_at = Instant()


class BookingDetailSchema(ResponseSchema):
    booking = fields.Nested(BookingSchema)
    timeline = fields.Nested(BookingEventSchema, many=True)
    allowed_actions = fields.List(Choice(BookingAction))


BookingPageSchema = build_page_schema(BookingSchema)
