"""Full refunds, to the wallet at once or to the card by a job."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rifqa.adapters.payment_processor import ChargeStatus, ProcessorError
from rifqa.adapters.registry import get_payment_processor
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, lock_row
from rifqa.core.tasks import celery, enqueue_after_commit, process_each
from rifqa.payments.models import (
    OPEN_STATUSES,
    FailureReason,
    Payment,
    PaymentMethod,
    PaymentStatus,
    RefundStatus,
)
from rifqa.payments.transitions import (
    PaymentAction,
    PaymentHandler,
    apply_payment_action,
    fail_payment,
    publish_payment_change,
)
from rifqa.wallet.ledger import record_transaction
from rifqa.wallet.models import TransactionKind

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)

# Each runs in the transaction that starts a refund, with the payment row locked.
refund_listeners: set[PaymentHandler] = set()


def register_refund_listener(listener: PaymentHandler) -> None:
    refund_listeners.add(listener)


def void_payment(payment: Payment, to_wallet: bool = False) -> None:
    """Undo the locked payment of a cancelled purchase: fail it if open, refund it if paid."""
    if payment.status in OPEN_STATUSES:
        fail_payment(payment, FailureReason.CANCELLED)
    elif payment.status == PaymentStatus.SUCCEEDED:
        request_refund(payment, to_wallet)


def request_refund(payment: Payment, to_wallet: bool = False) -> None:
    """Start the refund of a locked, captured payment, unless one has already started."""
    if payment.refund_status not in (RefundStatus.NONE, RefundStatus.REJECTED):
        return
    for listener in refund_listeners:
        listener(payment)
    if to_wallet or payment.method == PaymentMethod.WALLET:
        credit_refund(payment)
        return
    payment.refund_destination = PaymentMethod.CARD
    payment.refund_status = RefundStatus.REQUESTED
    payment.refund_retry_at = get_now()
    publish_payment_change(payment)
    enqueue_after_commit(process_refunds)


def credit_refund(payment: Payment) -> None:
    payment.refund_destination = PaymentMethod.WALLET
    record_transaction(
        payment.user_id,
        TransactionKind.REFUND,
        payment.amount_minor,
        payment.id,
        payment.description,
    )
    complete_refund(payment)


def complete_refund(payment: Payment) -> None:
    payment.refund_status = RefundStatus.REFUNDED
    payment.refund_retry_at = None
    apply_payment_action(payment, PaymentAction.REFUND)


@celery.task
def process_refunds() -> None:
    process_each(select(Payment.id).where(Payment.refund_retry_at <= get_now()), refund_card)


def refund_card(payment_id: UUID) -> None:
    """Make one attempt. The next is scheduled first, so that a crash during the call is retried."""
    payment = lock_row(Payment, payment_id)
    if not (
        payment.processor_reference
        and payment.refund_retry_at
        and payment.refund_retry_at <= get_now()
    ):
        return
    payment.refund_status = RefundStatus.PROCESSING
    payment.refund_retry_at = get_now() + FIRST_RETRY_DELAY * 2**payment.refund_attempt_count
    payment.refund_attempt_count += 1
    publish_payment_change(payment)
    commit()

    is_refunded = send_refund(payment.processor_reference, idempotency_key=f"refund-{payment.id}")

    payment = lock_row(Payment, payment_id)
    if payment.refund_status != RefundStatus.PROCESSING:
        return
    if is_refunded:
        complete_refund(payment)
    elif payment.refund_attempt_count >= get_config().max_refund_attempts:
        payment.refund_retry_at = None
    commit()


def send_refund(reference: str, idempotency_key: str) -> bool:
    try:
        charge = get_payment_processor().refund_charge(reference, idempotency_key=idempotency_key)
    except ProcessorError as error:
        logger.warning("Refund of charge %s failed: %s", reference, error)
        return False
    return charge.status == ChargeStatus.REFUNDED
