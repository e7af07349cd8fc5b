from typing import Any

from marshmallow import fields, post_load

from rifqa.accounts.authorization import get_current_user
from rifqa.core.schemas import Amount, Choice, Instant, RequestSchema, ResponseSchema
from rifqa.payments.checkout import Checkout
from rifqa.payments.models import FailureReason, Payment, PaymentMethod, PaymentStatus, RefundStatus


class CheckoutSchema(RequestSchema):
    method = Choice(PaymentMethod, required=True)
    idempotency_key = fields.UUID(required=True)
    expected_total_minor = Amount(required=True, strict=True)

    @post_load
    def build_checkout(self, data: dict[str, Any], **_: Any) -> Checkout:
        return Checkout(**data)


class CheckoutUrl(fields.String):
    """The processor's page, which needs no sign-in. It is null for everyone but the payer."""

    def get_value(self, obj: Payment, *_args: Any, **_options: Any) -> Any:
        return obj.checkout_url if obj.user_id == get_current_user().id else None


class PaymentStateSchema(ResponseSchema):
    status = Choice(PaymentStatus)
    refund_status = Choice(RefundStatus)


class PaymentSchema(PaymentStateSchema):
    id = fields.UUID()
    amount_minor = fields.Integer()
    method = Choice(PaymentMethod)
    failure_reason = Choice(FailureReason, allow_none=True)
    checkout_url = CheckoutUrl(allow_none=True)
    expires_at = Instant(allow_none=True)
    is_disputed = fields.Boolean()
    refund_destination = Choice(PaymentMethod, allow_none=True)
