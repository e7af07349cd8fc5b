from marshmallow import fields

from rifqa.core.schemas import Choice, Localized, ResponseSchema
from rifqa.core.species import Species
from rifqa.media.schemas import ThumbnailSchema
from rifqa.providers.models import Category, ServiceKind


class OpeningIntervalSchema(ResponseSchema):
    weekday = fields.Integer()
    open_minute = fields.Integer()
    close_minute = fields.Integer()


class ProviderSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = Localized()
    category = Choice(Category)
    cover = fields.Nested(ThumbnailSchema, allow_none=True)


class ProviderContactSchema(ProviderSummarySchema):
    phone = fields.String(allow_none=True)
    address = Localized(allow_none=True)
    latitude = fields.Float()
    longitude = fields.Float()


class ServiceSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(ServiceKind)
    title = Localized()
    price_minor = fields.Integer()
    duration_minutes = fields.Integer()
    species = fields.List(Choice(Species))
    is_premium_eligible = fields.Boolean()
    cancel_window_hours = fields.Integer()
