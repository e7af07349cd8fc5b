"""The end of a dispute. The caller commits."""

from uuid import UUID

from sqlalchemy import select

from rifqa.core.clock import get_now
from rifqa.core.database import db, get_or_404, lock_row
from rifqa.core.errors import ConflictError
from rifqa.disputes import notifications
from rifqa.disputes.models import Dispute, DisputeStatus
from rifqa.disputes.purchases import cancel_booking, get_purchase
from rifqa.disputes.service import find_dispute, set_disputed
from rifqa.payments.models import Payment, RefundStatus
from rifqa.payments.notifications import notify_about_payment
from rifqa.payments.refunds import request_refund
from rifqa.providers.models import Provider
from rifqa.wallet.ledger import reverse_earning


def refund_dispute(dispute_id: UUID, reason: str) -> Dispute:
    """Refund in full and reverse the provider's earning. A courier's fee stays paid."""
    dispute, payment = lock_open_dispute(dispute_id)
    purchase = get_purchase(payment)
    close_dispute(dispute, payment, DisputeStatus.REFUNDED, reason)
    if purchase.completed_at:
        reverse_earning(purchase.provider.user_id, payment.id)
        request_refund(payment)
    else:
        # Cancelling refunds the payment, and prevents a later completion from earning.
        cancel_booking(payment, reason)
    notify_about_payment(payment, notifications.REFUNDED_FOR_OWNER)
    notify_about_payment(
        payment, notifications.REFUNDED_FOR_PROVIDER, recipient_id=purchase.provider.user_id
    )
    return dispute


def reject_dispute(dispute_id: UUID, reason: str) -> Dispute:
    """Release the provider's earning."""
    dispute, payment = lock_open_dispute(dispute_id)
    close_dispute(dispute, payment, DisputeStatus.REJECTED, reason)
    payment.refund_status = RefundStatus.REJECTED
    notify_about_payment(payment, notifications.REJECTED_FOR_OWNER)
    notify_about_payment(
        payment, notifications.REJECTED_FOR_PROVIDER, recipient_id=get_provider_user_id(dispute)
    )
    return dispute


def close_dispute_on_refund(payment: Payment) -> None:
    """Close the open dispute of a booking that is cancelled, which also refunds it."""
    if payment.is_disputed and (dispute := find_dispute(payment)):
        close_dispute(dispute, payment, DisputeStatus.REFUNDED, reason=None)


def lock_open_dispute(dispute_id: UUID) -> tuple[Dispute, Payment]:
    payment_id = get_or_404(select(Dispute).where(Dispute.id == dispute_id)).payment_id
    payment = lock_row(Payment, payment_id)
    dispute = lock_row(Dispute, dispute_id)
    if dispute.status != DisputeStatus.OPEN:
        raise ConflictError("action_not_allowed", f"The dispute is {dispute.status}.")
    return dispute, payment


def close_dispute(
    dispute: Dispute, payment: Payment, status: DisputeStatus, reason: str | None
) -> None:
    dispute.status, dispute.decision_reason, dispute.decided_at = status, reason, get_now()
    set_disputed(payment, get_provider_user_id(dispute), is_disputed=False)


def get_provider_user_id(dispute: Dispute) -> UUID:
    return db.session.get_one(Provider, dispute.provider_id).user_id
