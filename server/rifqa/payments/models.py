from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText


class PaymentPurpose(StrEnum):
    BOOKING = "booking"
    ORDER = "order"
    PREMIUM = "premium"


class PaymentMethod(StrEnum):
    CARD = "card"
    WALLET = "wallet"


class PaymentStatus(StrEnum):
    INITIATED = "initiated"
    UNDER_REVIEW = "under_review"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class FailureReason(StrEnum):
    DECLINED = "payment_declined"
    EXPIRED = "payment_expired"
    CANCELLED = "payment_cancelled"
    REJECTED = "payment_rejected"


class RefundStatus(StrEnum):
    NONE = "none"
    REQUESTED = "requested"
    PROCESSING = "processing"
    REFUNDED = "refunded"
    REJECTED = "rejected"


OPEN_STATUSES = (PaymentStatus.INITIATED, PaymentStatus.UNDER_REVIEW)


class Payment(Record):
    """One charge and its refund, which always covers the whole amount."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint("amount_minor > 0", name="positive_amount"),
        Index(None, "status", "created_at", "id"),
        # The moderator's queue of stalled refunds.
        Index(
            None,
            "created_at",
            "id",
            postgresql_where=text("refund_status = 'processing' AND refund_retry_at IS NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    purpose: Mapped[PaymentPurpose]
    # The booking or order that the payment is for. Null for premium.
    purchase_id: Mapped[UUID | None]
    description: Mapped[LocalizedText]
    idempotency_key: Mapped[UUID]
    amount_minor: Mapped[int]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.INITIATED)
    failure_reason: Mapped[FailureReason | None]
    failed_at: Mapped[datetime | None] = mapped_column(index=True)
    processor_reference: Mapped[str | None]
    checkout_url: Mapped[str | None]
    review_since: Mapped[datetime | None]
    # The latest time at which the purpose can still accept the payment.
    deadline: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    # While true, the earning from this payment is held and its booking does not auto-complete.
    is_disputed: Mapped[bool] = mapped_column(default=False)
    refund_status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.NONE, index=True)
    refund_destination: Mapped[PaymentMethod | None]
    refund_attempt_count: Mapped[int] = mapped_column(default=0)
    # Null in status `processing` once the attempts are used up and a moderator must act.
    refund_retry_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def is_refund_stalled(self) -> bool:
        return self.refund_status == RefundStatus.PROCESSING and self.refund_retry_at is None

    @property
    def expires_at(self) -> datetime | None:
        """The time at which an open payment fails unless the charge is captured."""
        if self.status not in OPEN_STATUSES:
            return None
        config = get_config()
        timeout_at = (
            self.review_since + config.payment_review_timeout
            if self.review_since
            else self.created_at + config.checkout_timeout
        )
        return min(timeout_at, self.deadline or timeout_at)


# The SQL form of `Payment.is_refund_stalled`.
IS_REFUND_STALLED = (
    Payment.refund_status == RefundStatus.PROCESSING
) & Payment.refund_retry_at.is_(None)
