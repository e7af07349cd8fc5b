from datetime import date, timedelta
from typing import Any

from marshmallow import ValidationError, fields, validates

from rifqa.core.clock import get_now
from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import (
    CalendarDate,
    Choice,
    RequestSchema,
    ResponseSchema,
    Text,
    validate_range,
)
from rifqa.core.species import Species
from rifqa.media.schemas import MediaSchema

MAX_UTC_OFFSET = timedelta(hours=14)


class PetRequestSchema(RequestSchema):
    name = Text(40, required=True)
    species = Choice(Species, required=True)
    breed = Text(60, load_default=None)
    birth_date = CalendarDate(load_default=None)
    weight_kg = fields.Float(load_default=None, validate=validate_range(0.01, 1000))
    notes = Text(2000, load_default=None)

    @validates("birth_date")
    def validate_birth_date(self, birth_date: date | None, **_: Any) -> None:
        if birth_date and birth_date > (get_now() + MAX_UTC_OFFSET).date():
            raise ValidationError("future_date")


class PetSummarySchema(ResponseSchema):
    """A pet without its medical notes."""

    id = fields.UUID()
    name = fields.String()
    species = Choice(Species)
    breed = fields.String(allow_none=True)
    birth_date = fields.Date(allow_none=True)
    weight_kg = fields.Float(allow_none=True)
    cover = fields.Nested(MediaSchema, allow_none=True)


class PetSchema(PetSummarySchema):
    notes = fields.String(allow_none=True)


PetPageSchema = build_page_schema(PetSummarySchema)
