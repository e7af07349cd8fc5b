from types import SimpleNamespace
from typing import Any

from marshmallow import fields

from rifqa.cities.schemas import PointQuerySchema
from rifqa.core.geography import convert_chord_to_arc
from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import (
    Amount,
    Choice,
    Localized,
    ResponseSchema,
    Text,
    ZonedInstant,
    validate_range,
)
from rifqa.media.schemas import MediaSchema, ThumbnailSchema
from rifqa.providers.models import Category, ServiceKind
from rifqa.providers.schemas import (
    OpeningIntervalSchema,
    ProviderContactSchema,
    ProviderSummarySchema,
    ServiceSchema,
)
from rifqa.scheduling.schemas import ResourceSchema


class SearchQuerySchema(PointQuerySchema, PageQuerySchema):
    radius_km = fields.Float(load_default=10, metadata={"description": "Clamped to 1–50."})
    category = Choice(Category, load_default=None)
    query = Text(100, load_default=None)
    open_now = fields.Boolean(load_default=False)
    min_rating = fields.Float(load_default=None, validate=validate_range(0, 5))
    max_price_minor = Amount(load_default=None)


class CoverThumbnail(fields.Nested):
    """The part of the cover photo that a card shows, from the card's row."""

    def get_value(self, obj: Any, *_args: Any, **_options: Any) -> Any:
        return obj.cover_id and SimpleNamespace(id=obj.cover_id, placeholder=obj.cover_placeholder)


class ProviderCardSchema(ProviderSummarySchema):
    cover = CoverThumbnail(ThumbnailSchema, allow_none=True)
    latitude = fields.Float()
    longitude = fields.Float()
    is_verified = fields.Boolean()
    is_favorite = fields.Boolean()
    rating_average = fields.Float(allow_none=True)
    rating_count = fields.Integer()
    starting_price_minor = fields.Integer()
    next_available_at = ZonedInstant(allow_none=True)
    next_available_kind = Choice(ServiceKind, allow_none=True)


class DistanceKm(fields.Float):
    def _serialize(self, value: Any, *_args: Any, **_options: Any) -> float:
        return round(convert_chord_to_arc(value), 3)


class NearbyProviderSchema(ProviderCardSchema):
    distance_km = DistanceKm(attribute="chord_km")


class ProviderSchema(ProviderContactSchema):
    cover = fields.Nested(MediaSchema, allow_none=True)
    user_id = fields.UUID()
    description = Localized(allow_none=True)
    hours = fields.Nested(OpeningIntervalSchema, many=True)
    check_in_minute = fields.Integer()
    check_out_minute = fields.Integer()
    delivery_radius_km = fields.Integer()
    is_verified = fields.Boolean()
    rating_average = fields.Float(allow_none=True)
    rating_count = fields.Integer()


class ProviderDetailSchema(ResponseSchema):
    provider = fields.Nested(ProviderSchema)
    gallery = fields.Nested(MediaSchema, many=True)
    services = fields.Nested(ServiceSchema, many=True)
    resources = fields.Nested(ResourceSchema, many=True)
    is_favorite = fields.Boolean()
    has_products = fields.Boolean()
    is_open = fields.Boolean()
    next_change_at = fields.AwareDateTime(allow_none=True)


NearbyProviderPageSchema = build_page_schema(NearbyProviderSchema)
ProviderCardPageSchema = build_page_schema(ProviderCardSchema)
