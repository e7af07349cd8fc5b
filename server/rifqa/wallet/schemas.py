from typing import Any

from marshmallow import ValidationError, fields, post_load, validate
from stdnum import iban

from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import (
    Amount,
    Choice,
    Instant,
    Localized,
    RequestSchema,
    ResponseSchema,
    Text,
)
from rifqa.core.text import normalize_token
from rifqa.wallet.models import TransactionKind, WithdrawalStatus


class Iban(Text):
    """Loads a typed or pasted IBAN in its compact upper-case form."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **options: Any) -> Any:
        text = normalize_token(super()._deserialize(value, attr, data, **options))
        number = text.upper().removeprefix("IBAN").removeprefix(":")
        if not iban.is_valid(number):
            raise ValidationError("invalid_iban")
        return iban.compact(number)


class PayoutSchema(RequestSchema):
    amount_minor = Amount(minimum=1, required=True, strict=True)
    iban = Iban(80, required=True)
    holder_name = Text(70, required=True)


class WithdrawalRequestSchema(PayoutSchema):
    idempotency_key = fields.UUID(required=True)
    is_account_closure = fields.Boolean(
        validate=validate.Equal(False, error="invalid"),
        metadata={"deprecated": True, "description": "Must be false. See POST /me/closure."},
    )

    @post_load
    def remove_deprecated_field(self, data: dict[str, Any], **_: Any) -> dict[str, Any]:
        data.pop("is_account_closure", None)
        return data


class BalanceSchema(ResponseSchema):
    total_minor = fields.Integer()
    pending_minor = fields.Integer()
    withdrawable_minor = fields.Integer()


class WithdrawalSchema(ResponseSchema):
    id = fields.UUID()
    created_at = Instant()
    amount_minor = fields.Integer()
    status = Choice(WithdrawalStatus)
    iban_suffix = fields.String()
    rejection_reason = fields.String(allow_none=True)


class BankAccountSchema(ResponseSchema):
    iban = fields.String()
    holder_name = fields.String()


class DailyEarningSchema(ResponseSchema):
    date = fields.Date()
    amount_minor = fields.Integer()


class WalletOverviewSchema(ResponseSchema):
    balance = fields.Nested(BalanceSchema)
    can_withdraw = fields.Boolean()
    min_withdrawal_minor = fields.Integer()
    daily_earnings = fields.Nested(DailyEarningSchema, many=True)
    withdrawals = fields.Nested(WithdrawalSchema, many=True)
    last_bank_account = fields.Nested(BankAccountSchema, allow_none=True)


class WalletTransactionSchema(ResponseSchema):
    id = fields.UUID()
    created_at = Instant()
    kind = Choice(TransactionKind)
    amount_minor = fields.Integer()
    description = Localized()
    pending_until = Instant(allow_none=True)
    is_held = fields.Boolean()


WalletTransactionPageSchema = build_page_schema(WalletTransactionSchema)
