from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText


class AuditAction(StrEnum):
    CONFIRM_PAYMENT = "confirm_payment"
    FAIL_PAYMENT = "fail_payment"
    RETRY_REFUND = "retry_refund"
    REFUND_TO_WALLET = "refund_to_wallet"
    CLAIM_WITHDRAWAL = "claim_withdrawal"
    RELEASE_WITHDRAWAL = "release_withdrawal"
    TAKE_OVER_WITHDRAWAL = "take_over_withdrawal"
    PAY_WITHDRAWAL = "pay_withdrawal"
    REJECT_WITHDRAWAL = "reject_withdrawal"
    REFUND_DISPUTE = "refund_dispute"
    REJECT_DISPUTE = "reject_dispute"
    GRANT_PREMIUM = "grant_premium"
    VERIFY_LISTING = "verify_listing"
    UNVERIFY_LISTING = "unverify_listing"
    SUSPEND_LISTING = "suspend_listing"
    RESTORE_LISTING = "restore_listing"
    SUSPEND_ACCOUNT = "suspend_account"
    RESTORE_ACCOUNT = "restore_account"
    INVITE_COURIER = "invite_courier"
    ASSIGN_TRIP = "assign_trip"
    CANCEL_TRIP = "cancel_trip"
    HIDE_CONTENT = "hide_content"
    DISMISS_REPORTS = "dismiss_reports"


class AuditEntry(Record):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "user_id", "created_at", "id"))

    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    # The user whose account, money or content the action affects.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Describes the subject at the time of the action, such as a payment's title and amount.
    summary: Mapped[LocalizedText | None]
    reason: Mapped[str | None]

    moderator: Mapped[User] = relationship(foreign_keys=moderator_id, lazy="raise")
    user: Mapped[User | None] = relationship(foreign_keys=user_id, lazy="raise")
