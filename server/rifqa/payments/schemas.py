from typing import Any

from marshmallow import fields, post_load

from rifqa.core.schemas import Amount, Choice, Instant, RequestSchema, ResponseSchema
from rifqa.payments.checkout import Checkout
from rifqa.payments.models import FailureReason, PaymentMethod, PaymentStatus, RefundStatus


class CheckoutSchema(RequestSchema):
    method = Choice(PaymentMethod, required=True)
    idempotency_key = fields.UUID(required=True)
    expected_total_minor = Amount(required=True)

    @post_load
    def build_checkout(self, data: dict[str, Any], **_: Any) -> Checkout:
        return Checkout(**data)


class PaymentSchema(ResponseSchema):
    id = fields.UUID()
    amount_minor = fields.Integer()
    method = Choice(PaymentMethod)
    status = Choice(PaymentStatus)
    failure_reason = Choice(FailureReason, allow_none=True)
    checkout_url = fields.String(allow_none=True)
    expires_at = Instant(allow_none=True)
    is_disputed = fields.Boolean()
    refund_status = Choice(RefundStatus)
    refund_destination = Choice(PaymentMethod, allow_none=True)
