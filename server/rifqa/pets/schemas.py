from datetime import date, timedelta
from typing import Any

from marshmallow import ValidationError, fields, validates, validates_schema

from rifqa.core.clock import get_now
from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import (
    CalendarDate,
    Choice,
    RequestSchema,
    ResponseSchema,
    Text,
    validate_count,
    validate_range,
)
from rifqa.core.species import Species
from rifqa.media.schemas import MediaSchema
from rifqa.media.service import list_media
from rifqa.pets.models import Pet

MAX_UTC_OFFSET = timedelta(hours=14)
MAX_MEDIA_COUNT = 12


def reject_future_date(value: date | None) -> None:
    """Accept any date that has begun in some time zone."""
    if value and value > (get_now() + MAX_UTC_OFFSET).date():
        raise ValidationError("future_date")


class PetRequestSchema(RequestSchema):
    name = Text(40, required=True)
    species = Choice(Species, required=True)
    breed = Text(60, load_default=None)
    birth_date = CalendarDate(load_default=None)
    weight_kg = fields.Float(load_default=None, validate=validate_range(0.01, 1000))
    notes = Text(2000, load_default=None)
    media_ids = fields.List(
        fields.UUID(), load_default=list, validate=validate_count(MAX_MEDIA_COUNT)
    )

    @validates("birth_date")
    def validate_birth_date(self, birth_date: date | None, **_: Any) -> None:
        reject_future_date(birth_date)


class VaccinationRequestSchema(RequestSchema):
    name = Text(60, required=True)
    given_on = CalendarDate(load_default=None)
    due_on = CalendarDate(load_default=None)

    @validates("given_on")
    def validate_given_on(self, given_on: date | None, **_: Any) -> None:
        reject_future_date(given_on)

    @validates_schema
    def validate_dates(self, data: dict[str, Any], **_: Any) -> None:
        given_on, due_on = data["given_on"], data["due_on"]
        if not given_on and not due_on:
            raise ValidationError("one_date_required", "dueOn")
        if given_on and due_on and due_on <= given_on:
            raise ValidationError("due_before_dose", "dueOn")


class VaccinationSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    given_on = fields.Date(allow_none=True)
    due_on = fields.Date(allow_none=True)


class PetSummarySchema(ResponseSchema):
    """A pet without its medical notes."""

    id = fields.UUID()
    name = fields.String()
    species = Choice(Species)
    breed = fields.String(allow_none=True)
    birth_date = fields.Date(allow_none=True)
    weight_kg = fields.Float(allow_none=True)
    cover = fields.Nested(MediaSchema, allow_none=True)


class OwnPetSchema(PetSummarySchema):
    vaccinations = fields.Nested(VaccinationSchema, many=True)


class Gallery(fields.Nested):
    def get_value(self, obj: Pet, *_args: Any, **_options: Any) -> Any:
        return list_media(obj.media_ids)


class PetSchema(OwnPetSchema):
    notes = fields.String(allow_none=True)
    gallery = Gallery(MediaSchema, many=True)


PetPageSchema = build_page_schema(OwnPetSchema)
