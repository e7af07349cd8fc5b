from marshmallow import fields, validate

from rifqa.accounts.models import Role
from rifqa.core.localization import Language
from rifqa.core.schemas import Choice, Instant, Localized, RequestSchema, ResponseSchema, Text
from rifqa.media.schemas import MediaSchema, PersonSchema


class ProfileUpdateSchema(RequestSchema):
    name = Text(60)
    role = Choice(Role, validate=validate.OneOf([Role.OWNER, Role.PROVIDER]))
    language = Choice(Language)
    avatar_id = fields.UUID(allow_none=True)


class ProfileSchema(PersonSchema):
    avatar = fields.Nested(MediaSchema, allow_none=True)
    role = Choice(Role, allow_none=True)
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    language = Choice(Language)
    is_premium = fields.Boolean()
    premium_until = Instant(allow_none=True)
    premium_discount_percent = fields.Integer(attribute="active_discount_percent")


class MarketSchema(ResponseSchema):
    """The deployment's currency, phone region and available methods."""

    currency_label = Localized()
    currency_decimals = fields.Integer()
    calling_code = fields.String()
    is_sms_available = fields.Boolean()
    is_card_available = fields.Boolean()
    support_email = fields.String()
