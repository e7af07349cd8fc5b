"""Bank transfers out of a wallet. A request holds the amount; only its payment debits it."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import Role, User
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db, insert_row, lock_row
from rifqa.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from rifqa.core.money import localize_amount
from rifqa.core.realtime import publish_change
from rifqa.notifications.service import notify
from rifqa.wallet import notifications
from rifqa.wallet.ledger import get_balance, record_transaction
from rifqa.wallet.models import TransactionKind, Withdrawal, WithdrawalStatus

EARNING_ROLES = (Role.PROVIDER, Role.COURIER)


@dataclass(frozen=True)
class WithdrawalRequest:
    idempotency_key: UUID
    amount_minor: int
    iban: str
    holder_name: str


def request_withdrawal(user: User, request: WithdrawalRequest) -> Withdrawal:
    """Hold the amount against the balance. Repeating a key returns the earlier withdrawal."""
    lock_row(User, user.id)
    withdrawal = db.session.scalar(
        select(Withdrawal).where(
            Withdrawal.user_id == user.id, Withdrawal.idempotency_key == request.idempotency_key
        )
    )
    if withdrawal is None:
        check_amount(user, request.amount_minor)
        withdrawal = insert_row(Withdrawal(user_id=user.id, **asdict(request)))
        publish_change(user.id, "wallet")
    commit()
    return withdrawal


def check_amount(user: User, amount_minor: int) -> None:
    if user.role not in EARNING_ROLES:
        raise ForbiddenError("forbidden", "This role withdraws only through POST /me/closure.")
    if amount_minor < get_config().min_withdrawal_minor:
        raise InvalidFieldError("amountMinor", "below_min_withdrawal")
    if amount_minor > get_balance(user.id).withdrawable_minor:
        raise InvalidFieldError("amountMinor", "exceeds_withdrawable")


def pay_withdrawal(withdrawal_id: UUID, bank_reference: str) -> Withdrawal:
    """Record a completed bank transfer and debit the wallet. The caller commits."""
    withdrawal = decide_withdrawal(withdrawal_id, WithdrawalStatus.PAID)
    withdrawal.bank_reference = bank_reference
    suffix = withdrawal.iban_suffix
    record_transaction(
        withdrawal.user_id,
        TransactionKind.WITHDRAWAL,
        -withdrawal.amount_minor,
        withdrawal.id,
        {"en": f"IBAN ending {suffix}", "ar": f"آيبان ينتهي بـ {suffix}"},
    )
    notify(
        withdrawal.user_id,
        notifications.WITHDRAWAL_PAID,
        amount=localize_amount(withdrawal.amount_minor),
        suffix=suffix,
        reference=bank_reference,
    )
    return withdrawal


def reject_withdrawal(withdrawal_id: UUID, reason: str) -> Withdrawal:
    """Release the held amount. The caller commits."""
    withdrawal = decide_withdrawal(withdrawal_id, WithdrawalStatus.REJECTED)
    withdrawal.rejection_reason = reason
    publish_change(withdrawal.user_id, "wallet")
    notify(
        withdrawal.user_id,
        notifications.WITHDRAWAL_REJECTED,
        amount=localize_amount(withdrawal.amount_minor),
        reason=reason,
    )
    return withdrawal


def decide_withdrawal(withdrawal_id: UUID, status: WithdrawalStatus) -> Withdrawal:
    withdrawal = lock_row(Withdrawal, withdrawal_id)
    if withdrawal.status != WithdrawalStatus.REQUESTED:
        raise ConflictError("action_not_allowed", f"The withdrawal is {withdrawal.status}.")
    withdrawal.status = status
    withdrawal.decided_at = get_now()
    return withdrawal
