from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText


class TransactionKind(StrEnum):
    EARNING = "earning"
    REVERSAL = "reversal"
    REFUND = "refund"
    PAYMENT = "payment"
    WITHDRAWAL = "withdrawal"


class WithdrawalStatus(StrEnum):
    REQUESTED = "requested"
    PAID = "paid"
    REJECTED = "rejected"


class WalletTransaction(Record):
    """One ledger row. Its amount is never edited; a correction is a new row."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        UniqueConstraint("source_id", "kind", "user_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[TransactionKind]
    amount_minor: Mapped[int]
    # The payment, trip or withdrawal that caused the row.
    source_id: Mapped[UUID]
    description: Mapped[LocalizedText]
    available_at: Mapped[datetime]
    # True while a dispute about the source is open.
    is_held: Mapped[bool] = mapped_column(default=False)

    @property
    def pending_until(self) -> datetime | None:
        return self.available_at if self.available_at > get_now() else None


class Withdrawal(Record):
    __tablename__ = "withdrawals"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint("amount_minor > 0", name="positive_amount"),
        Index(None, "status", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    amount_minor: Mapped[int]
    status: Mapped[WithdrawalStatus] = mapped_column(default=WithdrawalStatus.REQUESTED)
    # True for the whole balance of an account, withdrawn for its deletion.
    is_account_closure: Mapped[bool] = mapped_column(default=False)
    # Both are null once the account is purged.
    iban: Mapped[str | None]
    holder_name: Mapped[str | None]
    # The moderator who makes the transfer, and the time of the claim's latest renewal.
    claimant_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    claimed_at: Mapped[datetime | None]
    bank_reference: Mapped[str | None]
    rejection_reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="raise")
    claimant: Mapped[User | None] = relationship(foreign_keys=claimant_id, lazy="raise")

    @property
    def iban_suffix(self) -> str:
        return (self.iban or "")[-4:]
