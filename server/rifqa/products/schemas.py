from marshmallow import fields

from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import (
    Amount,
    Choice,
    Localized,
    RequestSchema,
    ResponseSchema,
    TranslationsSchema,
    build_translations_schema,
    validate_count,
    validate_range,
)
from rifqa.core.species import Species
from rifqa.media.schemas import MediaSchema, ThumbnailSchema
from rifqa.providers.models import ProductCategory
from rifqa.providers.schemas import ProviderSummarySchema

MAX_PHOTO_COUNT = 6
MAX_STOCK = 100_000

ProductTitleSchema = build_translations_schema("ProductTitleSchema", 80)
ProductDescriptionSchema = build_translations_schema(
    "ProductDescriptionSchema", 1000, is_required=False
)


class ProductRequestSchema(RequestSchema):
    title = fields.Nested(ProductTitleSchema, required=True)
    description = fields.Nested(ProductDescriptionSchema, load_default=None)
    category = Choice(ProductCategory, required=True)
    species = Choice(Species, load_default=None)
    price_minor = Amount(minimum=1, required=True, strict=True)
    stock = fields.Integer(required=True, strict=True, validate=validate_range(0, MAX_STOCK))
    media_ids = fields.List(
        fields.UUID(), load_default=list, validate=validate_count(MAX_PHOTO_COUNT)
    )
    is_active = fields.Boolean(load_default=True)


class ProductUpdateSchema(ProductRequestSchema):
    expected_stock = fields.Integer(
        required=True,
        strict=True,
        metadata={"description": "The stock that the form was loaded with."},
    )


class CatalogQuerySchema(PageQuerySchema):
    category = Choice(ProductCategory, load_default=None)


class ProductAppearanceSchema(ResponseSchema):
    """What a product's picture is drawn from."""

    id = fields.UUID()
    category = Choice(ProductCategory)
    species = Choice(Species, allow_none=True)
    cover = fields.Nested(ThumbnailSchema, allow_none=True)


class ProductSchema(ProductAppearanceSchema):
    provider_id = fields.UUID()
    title = Localized()
    price_minor = fields.Integer()
    stock = fields.Integer()
    is_active = fields.Boolean()


class ProductDetailSchema(ResponseSchema):
    product = fields.Nested(ProductSchema)
    description = Localized(attribute="product.description", allow_none=True)
    gallery = fields.Nested(MediaSchema, many=True)
    provider = fields.Nested(ProviderSummarySchema)
    delivery_radius_km = fields.Integer(attribute="provider.delivery_radius_km")
    delivery_fee_minor = fields.Integer()


class OwnProductSchema(ResponseSchema):
    """A product with both languages of its texts, for the editor."""

    product = fields.Nested(ProductSchema)
    title = fields.Nested(TranslationsSchema, attribute="product.title")
    description = fields.Nested(
        TranslationsSchema, attribute="product.description", allow_none=True
    )
    gallery = fields.Nested(MediaSchema, many=True)


class ProductCategoriesSchema(ResponseSchema):
    items = fields.List(Choice(ProductCategory))


ProductPageSchema = build_page_schema(ProductSchema)
