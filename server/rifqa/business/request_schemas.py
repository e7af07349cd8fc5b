from functools import cache
from typing import Any, cast
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, post_load, validates_schema

from rifqa.accounts.identifiers import Phone
from rifqa.core.schemas import (
    Amount,
    CalendarDate,
    Choice,
    Latitude,
    Longitude,
    RequestSchema,
    Text,
    build_translations_schema,
    validate_count,
    validate_range,
)
from rifqa.core.species import Species
from rifqa.providers.hours import MINUTES_PER_DAY, OpeningInterval, find_overlapping_interval
from rifqa.providers.models import Category, ServiceKind
from rifqa.scheduling.models import ResourceKind

MAX_GALLERY_SIZE = 10
MAX_INTERVAL_COUNT = 7 * 6

BusinessNameSchema = build_translations_schema("BusinessNameSchema", 60)
BusinessAddressSchema = build_translations_schema("BusinessAddressSchema", 200)
BusinessDescriptionSchema = build_translations_schema(
    "BusinessDescriptionSchema", 1000, is_required=False
)


@cache
def load_time_zones() -> set[str]:
    return available_timezones()


def validate_time_zone(name: str) -> None:
    if name not in load_time_zones():
        raise ValidationError("invalid")


def validate_species(species: list[Species]) -> None:
    if not species:
        raise ValidationError("no_species")
    if len(set(species)) < len(species):
        raise ValidationError("invalid")


class WholeNumber(fields.Integer):
    """An integer within bounds. A fraction is invalid, not truncated."""

    def __init__(self, minimum: int, maximum: int, **options: Any) -> None:
        super().__init__(strict=True, validate=validate_range(minimum, maximum), **options)


class OpeningIntervalRequestSchema(RequestSchema):
    weekday = WholeNumber(0, 6, required=True)
    open_minute = WholeNumber(0, MINUTES_PER_DAY - 1, required=True)
    close_minute = WholeNumber(0, MINUTES_PER_DAY - 1, required=True)


class WeeklyHours(fields.List[OpeningInterval]):
    """At least one interval, and none that overlap. An overlap's error is at its index."""

    def __init__(self, **options: Any) -> None:
        super().__init__(fields.Nested(OpeningIntervalRequestSchema), **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **options: Any) -> Any:
        hours = cast(list[OpeningInterval], super()._deserialize(value, attr, data, **options))
        if not hours:
            raise ValidationError("no_open_day")
        if len(hours) > MAX_INTERVAL_COUNT:
            raise ValidationError(f"too_many:{MAX_INTERVAL_COUNT}")
        if (index := find_overlapping_interval(hours)) is not None:
            raise ValidationError({index: ["overlapping_hours"]})
        return hours


class BusinessPointSchema(RequestSchema):
    latitude = Latitude(required=True)
    longitude = Longitude(required=True)


class ListingRequestSchema(RequestSchema):
    name = fields.Nested(BusinessNameSchema, required=True)
    category = Choice(Category, required=True)
    description = fields.Nested(BusinessDescriptionSchema, load_default=None)
    phone = Phone(load_default=None)


class ListingUpdateSchema(RequestSchema):
    """Only the fields that are present change."""

    name = fields.Nested(BusinessNameSchema)
    category = Choice(Category)
    description = fields.Nested(BusinessDescriptionSchema, allow_none=True)
    phone = Phone(allow_none=True)
    point = fields.Nested(BusinessPointSchema)
    address = fields.Nested(BusinessAddressSchema)
    time_zone = Text(64, validate=validate_time_zone)
    media_ids = fields.List(fields.UUID(), validate=validate_count(MAX_GALLERY_SIZE))
    hours = WeeklyHours()
    slot_minutes = WholeNumber(5, 240)
    check_in_minute = WholeNumber(0, MINUTES_PER_DAY - 1)
    check_out_minute = WholeNumber(0, MINUTES_PER_DAY - 1)
    delivery_radius_km = WholeNumber(1, 50)
    is_active = fields.Boolean()


class ServiceRequestSchema(RequestSchema):
    kind = Choice(ServiceKind, required=True)
    title = fields.Nested(BusinessNameSchema, required=True)
    price_minor = Amount(1, required=True, strict=True)
    duration_minutes = WholeNumber(10, 12 * 60, load_default=None)
    species = fields.List(Choice(Species), required=True, validate=validate_species)
    is_premium_eligible = fields.Boolean(required=True)
    cancel_window_hours = WholeNumber(0, 30 * 24, required=True)
    is_active = fields.Boolean(required=True)

    @post_load
    def resolve_duration(self, data: dict[str, Any], **_: Any) -> dict[str, Any]:
        """A stay is sold by the night, so only the other kinds take a duration."""
        if data["kind"] == ServiceKind.STAY:
            return data | {"duration_minutes": MINUTES_PER_DAY}
        if data["duration_minutes"] is None:
            raise ValidationError("required", "durationMinutes")
        return data


class EarningQuoteQuerySchema(RequestSchema):
    kind = Choice(ServiceKind, required=True)
    price_minor = Amount(required=True)


class ResourceRequestSchema(RequestSchema):
    kind = Choice(ResourceKind, required=True)
    name = fields.Nested(BusinessNameSchema, required=True)
    hours = WeeklyHours(load_default=None)

    @validates_schema
    def validate_room_has_no_shifts(self, data: dict[str, Any], **_: Any) -> None:
        if data["kind"] == ResourceKind.ROOM and data["hours"] is not None:
            raise ValidationError("invalid", "hours")


class TimeOffRequestSchema(RequestSchema):
    """Without the minutes, the range is whole days and includes `end_date`."""

    resource_id = fields.UUID(load_default=None)
    start_date = CalendarDate(required=True)
    start_minute = WholeNumber(0, MINUTES_PER_DAY - 1, load_default=0)
    end_date = CalendarDate(required=True)
    end_minute = WholeNumber(0, MINUTES_PER_DAY, load_default=MINUTES_PER_DAY)
    reason = Text(100, load_default=None)


class CalendarQuerySchema(RequestSchema):
    date = CalendarDate(load_default=None)
