"""A moderator's actions on a stuck payment or refund. The caller commits.

Each function that queries the processor ends the current transaction first.
"""

from uuid import UUID

from sqlalchemy import select

from rifqa.adapters.payment_processor import Charge, ChargeStatus, ProcessorError
from rifqa.core.clock import get_now
from rifqa.core.database import commit, get_or_404, lock_row
from rifqa.core.errors import ConflictError, UnavailableError
from rifqa.core.tasks import enqueue_after_commit
from rifqa.payments.models import FailureReason, Payment, PaymentStatus
from rifqa.payments.refunds import complete_refund, credit_refund, process_refunds
from rifqa.payments.settlement import apply_charge, fetch_charge
from rifqa.payments.transitions import fail_payment


def confirm_payment(payment_id: UUID) -> Payment:
    """Confirm a payment under review, or raise an error with the processor's `chargeStatus`."""
    charge = query_processor(get_payment_under_review(payment_id))
    payment = apply_charge(payment_id, charge)
    if payment.status == PaymentStatus.SUCCEEDED:
        return payment
    # The query may have failed the payment, which must outlast the error.
    commit()
    if charge.status == ChargeStatus.CAPTURED:
        raise ConflictError("action_not_allowed", "The charge was captured after the deadline.")
    raise ConflictError(
        "charge_not_captured",
        f"The processor reports the charge as {charge.status}.",
        chargeStatus=charge.status,
    )


def reject_payment(payment_id: UUID) -> Payment:
    """Fail a payment under review. `review_payments` refunds it if it is captured later."""
    payment = lock_row(Payment, get_payment_under_review(payment_id).id)
    fail_payment(payment, FailureReason.REJECTED)
    return payment


def retry_refund(payment_id: UUID) -> Payment:
    """Give a stalled card refund a new series of attempts."""
    payment = lock_row(Payment, payment_id)
    check_refund_stalled(payment)
    payment.refund_attempt_count = 0
    payment.refund_retry_at = get_now()
    enqueue_after_commit(process_refunds)
    return payment


def redirect_refund_to_wallet(payment_id: UUID) -> Payment:
    """Credit a stalled card refund to the wallet, unless an attempt did reach the card."""
    payment = get_or_404(select(Payment).where(Payment.id == payment_id))
    check_refund_stalled(payment)
    version = payment.updated_at
    charge = query_processor(payment)

    payment = lock_row(Payment, payment_id)
    check_refund_stalled(payment)
    if charge.status == ChargeStatus.REFUNDED:
        complete_refund(payment)
    elif charge.status == ChargeStatus.CAPTURED and payment.updated_at == version:
        credit_refund(payment)
    else:
        raise ConflictError("action_not_allowed", "A card refund may still be in progress.")
    return payment


def get_payment_under_review(payment_id: UUID) -> Payment:
    payment = get_or_404(select(Payment).where(Payment.id == payment_id))
    if payment.status != PaymentStatus.UNDER_REVIEW:
        raise ConflictError("action_not_allowed", f"The payment's status is {payment.status}.")
    return payment


def check_refund_stalled(payment: Payment) -> None:
    if not payment.is_refund_stalled:
        raise ConflictError("action_not_allowed", "The refund has not used up its attempts.")


def query_processor(payment: Payment) -> Charge:
    try:
        return fetch_charge(payment)
    except ProcessorError as error:
        raise UnavailableError("processor_unavailable", "The processor query failed.") from error
