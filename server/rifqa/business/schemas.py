from marshmallow import fields

from rifqa.bookings.models import BookingStatus
from rifqa.bookings.schemas import BookingSchema
from rifqa.cities.schemas import TimeZoneName
from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Choice, Instant, ResponseSchema, TranslationsSchema, ZonedInstant
from rifqa.core.species import Species
from rifqa.media.schemas import MediaSchema
from rifqa.providers.models import Category, ServiceKind
from rifqa.providers.schemas import OpeningIntervalSchema
from rifqa.providers.service import ListingRequirement
from rifqa.scheduling.models import ResourceKind
from rifqa.scheduling.schemas import ResourceSchema


class ListingSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.Nested(TranslationsSchema)
    category = Choice(Category)
    description = fields.Nested(TranslationsSchema, allow_none=True)
    phone = fields.String(allow_none=True)
    address = fields.Nested(TranslationsSchema, allow_none=True)
    latitude = fields.Float(allow_none=True)
    longitude = fields.Float(allow_none=True)
    time_zone = fields.String()
    time_zone_name = TimeZoneName()
    cover = fields.Nested(MediaSchema, allow_none=True)
    hours = fields.Nested(OpeningIntervalSchema, many=True)
    slot_minutes = fields.Integer()
    check_in_minute = fields.Integer()
    check_out_minute = fields.Integer()
    delivery_radius_km = fields.Integer()
    is_active = fields.Boolean()
    is_listed = fields.Boolean()
    is_verified = fields.Boolean()
    suspended_at = Instant(allow_none=True)
    rating_average = fields.Float(allow_none=True)
    rating_count = fields.Integer()


class BusinessSchema(ResponseSchema):
    listing = fields.Nested(ListingSchema)
    gallery = fields.Nested(MediaSchema, many=True)
    missing_requirements = fields.List(Choice(ListingRequirement))
    today = fields.Date()
    service_count = fields.Integer()
    product_count = fields.Integer()
    staff_count = fields.Integer()
    room_count = fields.Integer()


class OwnBusinessSchema(ResponseSchema):
    """`business` is null until the provider creates a listing."""

    business = fields.Nested(BusinessSchema, allow_none=True)


class EditResultSchema(ResponseSchema):
    affected_bookings = fields.Nested(BookingSchema, many=True)
    affected_booking_count = fields.Integer()


class OwnServiceSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(ServiceKind)
    title = fields.Nested(TranslationsSchema)
    price_minor = fields.Integer()
    duration_minutes = fields.Integer()
    species = fields.List(Choice(Species))
    is_premium_eligible = fields.Boolean()
    cancel_window_hours = fields.Integer()
    is_active = fields.Boolean()


class EarningQuoteSchema(ResponseSchema):
    earning_minor = fields.Integer()
    premium_earning_minor = fields.Integer()
    premium_discount_percent = fields.Integer()
    courier_share_minor = fields.Integer()
    owner_fee_minor = fields.Integer()


class OwnResourceSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(ResourceKind)
    name = fields.Nested(TranslationsSchema)
    hours = fields.Nested(OpeningIntervalSchema, many=True, allow_none=True)


class TimeOffSchema(ResponseSchema):
    id = fields.UUID()
    start_at = ZonedInstant()
    end_at = ZonedInstant()
    reason = fields.String(allow_none=True)
    resource = fields.Nested(ResourceSchema, allow_none=True)


class TodaySchema(ResponseSchema):
    booking_count = fields.Integer()
    order_count = fields.Integer()
    recent_earning_minor = fields.Integer()
    request_count = fields.Integer()
    requests = fields.Nested(BookingSchema, many=True)
    upcoming = fields.Nested(BookingSchema, many=True)
    overdue = fields.Nested(BookingSchema, many=True)


class MinuteRangeSchema(ResponseSchema):
    start_minute = fields.Integer()
    end_minute = fields.Integer()


class CalendarBookingSchema(ResponseSchema):
    booking = fields.Nested(BookingSchema)
    minutes = fields.Nested(MinuteRangeSchema)


class CalendarTimeOffSchema(ResponseSchema):
    time_off = fields.Nested(TimeOffSchema)
    minutes = fields.Nested(MinuteRangeSchema)


class RoomNightSchema(ResponseSchema):
    date = fields.Date()
    booking_id = fields.UUID(allow_none=True)
    booking_status = Choice(BookingStatus, allow_none=True)
    is_blocked = fields.Boolean()


class CalendarColumnSchema(ResponseSchema):
    resource = fields.Nested(ResourceSchema)
    bookings = fields.Nested(CalendarBookingSchema, many=True)
    time_off = fields.Nested(CalendarTimeOffSchema, many=True)
    working_minutes = fields.Nested(MinuteRangeSchema, many=True)
    nights = fields.Nested(RoomNightSchema, many=True)


class DaySummarySchema(ResponseSchema):
    date = fields.Date()
    booking_count = fields.Integer()
    request_count = fields.Integer()


class CalendarDaySchema(ResponseSchema):
    date = fields.Date()
    elapsed_minutes = fields.Integer()
    week = fields.Nested(DaySummarySchema, many=True)
    columns = fields.Nested(CalendarColumnSchema, many=True)


OwnServicePageSchema = build_page_schema(OwnServiceSchema)
OwnResourcePageSchema = build_page_schema(OwnResourceSchema)
TimeOffPageSchema = build_page_schema(TimeOffSchema)
