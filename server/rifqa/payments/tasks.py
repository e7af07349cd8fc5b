from sqlalchemy import select

from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.tasks import celery, process_each
from rifqa.payments.models import OPEN_STATUSES, Payment, PaymentStatus, RefundStatus
from rifqa.payments.settlement import sync_payment


@celery.task
def expire_checkouts() -> None:
    """Query, then expire, each open payment whose `expires_at` has passed."""
    now, config = get_now(), get_config()
    is_abandoned = (Payment.status == PaymentStatus.INITIATED) & (
        Payment.created_at <= now - config.checkout_timeout
    )
    is_review_overdue = Payment.review_since <= now - config.payment_review_timeout
    is_expired = is_abandoned | is_review_overdue | (Payment.deadline <= now)
    process_each(
        select(Payment.id).where(Payment.status.in_(OPEN_STATUSES), is_expired), sync_payment
    )


@celery.task
def review_payments() -> None:
    """Query the payments under review, and recently failed ones for a late capture."""
    may_be_captured_late = (
        (Payment.failed_at > get_now() - get_config().late_capture_window)
        & Payment.processor_reference.is_not(None)
        & (Payment.refund_status == RefundStatus.NONE)
    )
    is_under_review = Payment.status == PaymentStatus.UNDER_REVIEW
    process_each(select(Payment.id).where(is_under_review), sync_payment)
    process_each(select(Payment.id).where(may_be_captured_late), sync_payment)
