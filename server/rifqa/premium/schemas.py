from marshmallow import fields

from rifqa.core.schemas import Instant, RequestSchema, ResponseSchema
from rifqa.payments.schemas import CheckoutSchema, PaymentSchema


class PremiumPurchaseRequestSchema(RequestSchema):
    checkout = fields.Nested(CheckoutSchema, required=True)


class PremiumOfferSchema(ResponseSchema):
    price_minor = fields.Integer()
    day_count = fields.Integer()
    discount_percent = fields.Integer()
    ends_at = Instant()


class MembershipSchema(ResponseSchema):
    ends_at = Instant(allow_none=True)
    is_active = fields.Boolean()
    discount_percent = fields.Integer()
    offer = fields.Nested(PremiumOfferSchema, allow_none=True)
    payment_under_review = fields.Nested(PaymentSchema, allow_none=True)
