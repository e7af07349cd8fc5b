from typing import Any

from marshmallow import fields, validate

from rifqa.accounts.authorization import get_current_user
from rifqa.accounts.identifiers import Phone
from rifqa.addresses.schemas import AddressSnapshotSchema
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.transitions import BOOKING_MACHINE, BookingAction, get_actor
from rifqa.core.pagination import build_page_schema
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
from rifqa.payments.schemas import CheckoutSchema, PaymentSchema, PaymentStateSchema
from rifqa.pets.schemas import PetSummarySchema, VaccinationSchema
from rifqa.providers.models import ServiceKind
from rifqa.providers.schemas import ProviderContactSchema, ProviderSummarySchema
from rifqa.scheduling.schemas import AvailabilityQuerySchema, ResourceSchema

MAX_NOTE_LENGTH = 500


class NightCount(fields.Integer):
    def __init__(self, **options: Any) -> None:
        minimum = validate.Range(min=1, error="too_small:{min}")
        super().__init__(load_default=None, validate=minimum, **options)


class QuoteQuerySchema(RequestSchema):
    start_at = Instant(load_default=None)
    night_count = NightCount()


class BookingRequestSchema(RequestSchema):
    service_id = fields.UUID(required=True)
    pet_id = fields.UUID(required=True)
    start_at = Instant(required=True)
    night_count = NightCount(strict=True)
    resource_id = fields.UUID(load_default=None)
    note = Text(MAX_NOTE_LENGTH, load_default=None)
    checkout = fields.Nested(CheckoutSchema, required=True)
    feeding_notes = Text(MAX_NOTE_LENGTH, load_default=None)
    medication_notes = Text(MAX_NOTE_LENGTH, load_default=None)
    emergency_contact_name = Text(60, load_default=None)
    emergency_contact_phone = Phone(load_default=None)
    pickup_address_id = fields.UUID(load_default=None)
    dropoff_address_id = fields.UUID(load_default=None)


class BookingAvailabilityQuerySchema(AvailabilityQuerySchema):
    service_id = fields.UUID(
        load_default=None,
        metadata={"description": "The service of a new checkout that replaces this booking."},
    )


class RescheduleQuoteQuerySchema(RequestSchema):
    start_at = Instant(load_default=None)


class RescheduleRequestSchema(RequestSchema):
    start_at = Instant(required=True)
    resource_id = fields.UUID(load_default=None)


class BookingActionRequestSchema(RequestSchema):
    action = Choice(BookingAction, required=True)
    reason = Text(MAX_NOTE_LENGTH, load_default=None)
    refund_to_wallet = fields.Boolean(load_default=False)


class PriceSchema(ResponseSchema):
    base_price_minor = fields.Integer()
    discount_percent = fields.Integer()
    discount_minor = fields.Integer()
    fee_minor = fields.Integer()
    total_minor = fields.Integer()


class QuoteSchema(ResponseSchema):
    price = fields.Nested(PriceSchema)
    night_count = fields.Integer(allow_none=True)
    nightly_price_minor = fields.Integer(allow_none=True)
    cancel_deadline = ZonedInstant(allow_none=True)
    is_refundable = fields.Boolean()


class AllowedActions(fields.List[BookingAction]):
    """The actions open to the requesting user. Computing them takes no query."""

    def __init__(self) -> None:
        super().__init__(Choice(BookingAction))

    def get_value(self, obj: Booking, *_args: Any, **_options: Any) -> Any:
        return BOOKING_MACHINE.list_allowed_actions(obj, get_actor(get_current_user()))


class PetNameSchema(ResponseSchema):
    name = fields.String()


class BookingCardSchema(ResponseSchema):
    """A booking in its owner's lists."""

    id = fields.UUID()
    status = Choice(BookingStatus)
    kind = Choice(ServiceKind)
    title = Localized()
    start_at = ZonedInstant()
    end_at = ZonedInstant()
    total_minor = fields.Integer()
    pet = fields.Nested(PetNameSchema)
    provider = fields.Nested(ProviderSummarySchema)
    payment = fields.Nested(PaymentStateSchema)


class BookingSchema(BookingCardSchema, PriceSchema):
    number = fields.Integer()
    allowed_actions = AllowedActions()
    service_id = fields.UUID()
    created_at = Instant()
    night_count = fields.Integer(allow_none=True)
    nightly_price_minor = fields.Integer(allow_none=True)
    response_deadline = ZonedInstant(allow_none=True)
    cancel_deadline = ZonedInstant()
    is_refundable = fields.Boolean()
    note = fields.String(allow_none=True)
    courier_fee_minor = fields.Integer()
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


class BookingCareSchema(ResponseSchema):
    """Private fields, which the provider sees only while the booking is pending or confirmed."""

    owner_phone = fields.String(attribute="owner.phone", allow_none=True)
    feeding_notes = fields.String(allow_none=True)
    medication_notes = fields.String(allow_none=True)
    emergency_contact_name = fields.String(allow_none=True)
    emergency_contact_phone = fields.String(allow_none=True)
    pickup_address = fields.Nested(AddressSnapshotSchema, allow_none=True)
    dropoff_address = fields.Nested(AddressSnapshotSchema, allow_none=True)


class PetHealthSchema(ResponseSchema):
    notes = fields.String(allow_none=True)
    vaccinations = fields.Nested(VaccinationSchema, many=True)


class BookingDetailSchema(ResponseSchema):
    booking = fields.Nested(BookingSchema)
    timeline = fields.Nested(BookingEventSchema, many=True)
    expected_response_deadline = ZonedInstant()
    trip_id = fields.UUID(allow_none=True)
    care = fields.Nested(BookingCareSchema, allow_none=True)
    pet_health = fields.Nested(PetHealthSchema, allow_none=True)


BookingCardPageSchema = build_page_schema(BookingCardSchema)
