from typing import Any

from marshmallow import fields

from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import (
    Instant,
    Localized,
    RequestSchema,
    ResponseSchema,
    Text,
    validate_range,
)
from rifqa.media.schemas import PersonSchema
from rifqa.ratings.models import MAX_STARS, MIN_STARS

MAX_TEXT_LENGTH = 500


class Stars(fields.Integer):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate_range(MIN_STARS, MAX_STARS), **options)


class VisitRatingRequestSchema(RequestSchema):
    stars = Stars(required=True, strict=True)
    text = Text(MAX_TEXT_LENGTH, load_default=None)


class TripRatingRequestSchema(RequestSchema):
    trip_stars = Stars(required=True, strict=True)
    courier_stars = Stars(required=True, strict=True)
    text = Text(MAX_TEXT_LENGTH, load_default=None)


class ReviewQuerySchema(PageQuerySchema):
    stars = Stars(load_default=None)


class RatingSchema(ResponseSchema):
    id = fields.UUID()
    created_at = Instant()
    stars = fields.Integer()
    text = fields.String(allow_none=True)
    edited_at = Instant(allow_none=True)
    hidden_at = Instant(allow_none=True)
    editable_until = Instant()


class VisitRatingSchema(ResponseSchema):
    rating = fields.Nested(RatingSchema, allow_none=True)
    can_rate = fields.Boolean()


class TripRatingSchema(ResponseSchema):
    trip_rating = fields.Nested(RatingSchema, allow_none=True)
    courier_rating = fields.Nested(RatingSchema, allow_none=True)
    can_rate = fields.Boolean()
    is_shop_review = fields.Boolean()


class ReviewSchema(ResponseSchema):
    id = fields.UUID()
    created_at = Instant()
    author = fields.Nested(PersonSchema)
    service_title = Localized(allow_none=True)
    stars = fields.Integer()
    text = fields.String(allow_none=True)
    edited_at = Instant(allow_none=True)


class StarCountSchema(ResponseSchema):
    stars = fields.Integer()
    count = fields.Integer()


class RatingSummarySchema(ResponseSchema):
    average = fields.Float(allow_none=True)
    count = fields.Integer()
    breakdown = fields.Nested(StarCountSchema, many=True)


ReviewPageSchema = build_page_schema(ReviewSchema)
