"""Balances, and the rows that change them."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db, insert_row
from rifqa.core.localization import LocalizedText
from rifqa.core.realtime import publish_change
from rifqa.wallet.models import TransactionKind, WalletTransaction, Withdrawal, WithdrawalStatus


@dataclass(frozen=True)
class Balance:
    total_minor: int
    pending_minor: int
    withdrawable_minor: int


def get_balance(user_id: UUID) -> Balance:
    """Return the balance. Lock the user's row first when a debit depends on the result."""
    amount_sum = func.sum(WalletTransaction.amount_minor)
    is_pending = (WalletTransaction.available_at > get_now()) | WalletTransaction.is_held
    requested_sum = select(func.sum(Withdrawal.amount_minor)).where(
        Withdrawal.user_id == user_id, Withdrawal.status == WithdrawalStatus.REQUESTED
    )
    sums = db.session.execute(
        select(amount_sum, amount_sum.filter(is_pending), requested_sum.scalar_subquery()).where(
            WalletTransaction.user_id == user_id
        )
    ).one()
    total, pending, requested = (int(value or 0) for value in sums)
    return Balance(total, pending, total - pending - requested)


def record_transaction(
    user_id: UUID,
    kind: TransactionKind,
    amount_minor: int,
    source_id: UUID,
    description: LocalizedText,
    available_at: datetime | None = None,
) -> WalletTransaction:
    publish_change(user_id, "wallet")
    return insert_row(
        WalletTransaction(
            user_id=user_id,
            kind=kind,
            amount_minor=amount_minor,
            source_id=source_id,
            description=description,
            available_at=available_at or get_now(),
        )
    )


def record_earning(
    user_id: UUID,
    amount_minor: int,
    source_id: UUID,
    description: LocalizedText,
    is_held: bool = False,
) -> None:
    available_at = get_now() + get_config().earning_hold_duration
    earning = record_transaction(
        user_id, TransactionKind.EARNING, amount_minor, source_id, description, available_at
    )
    earning.is_held = is_held


def find_earning(user_id: UUID, source_id: UUID) -> WalletTransaction | None:
    return db.session.scalar(
        select(WalletTransaction).where(
            WalletTransaction.source_id == source_id,
            WalletTransaction.kind == TransactionKind.EARNING,
            WalletTransaction.user_id == user_id,
        )
    )


def set_earning_hold(user_id: UUID, source_id: UUID, *, is_held: bool) -> None:
    """Hold or release the user's earning from `source_id`, if it has been recorded."""
    if earning := find_earning(user_id, source_id):
        earning.is_held = is_held
        publish_change(user_id, "wallet")


def reverse_earning(user_id: UUID, source_id: UUID) -> None:
    """Cancel an earning with a row of the same `available_at`, so that no balance goes negative."""
    if earning := find_earning(user_id, source_id):
        record_transaction(
            user_id,
            TransactionKind.REVERSAL,
            -earning.amount_minor,
            source_id,
            earning.description,
            earning.available_at,
        )
