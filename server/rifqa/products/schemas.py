from marshmallow import fields

from rifqa.core.schemas import (
    Localized,
    ResponseSchema,
)
from rifqa.media.schemas import MediaSchema


class ProductAppearanceSchema(ResponseSchema):
    """What a product's picture is drawn from."""

    id = fields.UUID()
    cover = fields.Nested(MediaSchema, allow_none=True)


class ProductSchema(ProductAppearanceSchema):
    provider_id = fields.UUID()
    title = Localized()
    price_minor = fields.Integer()
    stock = fields.Integer()
    is_active = fields.Boolean()
