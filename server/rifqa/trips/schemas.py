from marshmallow import fields

from rifqa.addresses.schemas import AddressSnapshotSchema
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
from rifqa.payments.schemas import PaymentSchema
from rifqa.providers.schemas import ProviderContactSchema
from rifqa.trips.models import TripPurpose, TripStatus
from rifqa.trips.transitions import TripAction


class TripActionRequestSchema(RequestSchema):
    action = Choice(TripAction, required=True)
    reason = Text(500, load_default=None)


class TripProviderSchema(ResponseSchema):
    name = Localized()
    address = Localized(allow_none=True)


class TripCardSchema(ResponseSchema):
    """A trip in a courier's lists."""

    id = fields.UUID()
    purpose = Choice(TripPurpose)
    status = Choice(TripStatus)
    title = Localized()
    fee_minor = fields.Integer()
    distance_km = fields.Float()
    pickup_district = fields.String(
        allow_none=True, metadata={"description": "Null for a pickup at the provider."}
    )
    dropoff_district = fields.String()
    updated_at = Instant()
    scheduled_at = ZonedInstant(allow_none=True)
    provider = fields.Nested(TripProviderSchema)


class TripSchema(TripCardSchema):
    """A trip without the owner's name, exact addresses or phone numbers."""

    subject_id = fields.UUID()
    payment_id = fields.UUID()
    created_at = Instant()
    provider = fields.Nested(ProviderContactSchema)
    courier = fields.Nested(PersonSchema, allow_none=True)


class AvailableTripSchema(ResponseSchema):
    trip = fields.Nested(TripCardSchema)
    pickup_distance_km = fields.Float()


class TripContactsSchema(ResponseSchema):
    owner_name = fields.String(allow_none=True)
    pickup = fields.Nested(AddressSnapshotSchema, allow_none=True)
    dropoff = fields.Nested(AddressSnapshotSchema)
    courier_phone = fields.String(allow_none=True)


class TripViewSchema(ResponseSchema):
    trip = fields.Nested(TripSchema)
    contacts = fields.Nested(TripContactsSchema, allow_none=True)
    allowed_actions = fields.List(Choice(TripAction))
    earliest_pickup_at = ZonedInstant(allow_none=True)


class TripEventSchema(ResponseSchema):
    action = Choice(TripAction)
    reason = fields.String(allow_none=True)
    created_at = Instant()


class TripDetailSchema(TripViewSchema):
    timeline = fields.Nested(TripEventSchema, many=True)
    payment = fields.Nested(PaymentSchema, allow_none=True)


class CourierSummarySchema(ResponseSchema):
    delivered_count = fields.Integer()
    today_count = fields.Integer()
    today_earning_minor = fields.Integer()


TripCardPageSchema = build_page_schema(TripCardSchema)
TripViewPageSchema = build_page_schema(TripViewSchema)
AvailableTripPageSchema = build_page_schema(AvailableTripSchema)
