"""Brings a card payment in line with the processor, the only source that is trusted."""

import logging
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.adapters.payment_processor import Charge, ChargeStatus, ProcessorError
from rifqa.adapters.registry import get_payment_processor
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db, get_or_404, lock_row
from rifqa.payments.models import (
    OPEN_STATUSES,
    FailureReason,
    Payment,
    PaymentMethod,
    PaymentStatus,
)
from rifqa.payments.refunds import request_refund
from rifqa.payments.transitions import PaymentAction, apply_payment_action, fail_payment

logger = logging.getLogger(__name__)


def fetch_charge(payment: Payment) -> Charge:
    """Query the charge, creating it first if needed. Ends the transaction before the call."""
    processor, config = get_payment_processor(), get_config()
    language = db.session.get_one(User, payment.user_id).language
    commit()
    if payment.processor_reference:
        return processor.get_charge(payment.processor_reference)
    return processor.create_charge(
        idempotency_key=str(payment.id),
        amount_minor=payment.amount_minor,
        currency=config.currency,
        return_url=config.payment_return_url,
        language=language,
    )


def apply_charge(payment_id: UUID, charge: Charge) -> Payment:
    """Lock the payment and apply the transition that `charge` calls for. The caller commits."""
    # A successful premium payment updates the payer, whose lock precedes the payment's.
    lock_row(User, db.session.get_one(Payment, payment_id).user_id)
    payment = lock_row(Payment, payment_id)
    if payment.method == PaymentMethod.WALLET:
        # `switch_to_wallet` ran during the call. The charge's page is never shown.
        return payment
    payment.processor_reference = charge.reference
    payment.checkout_url = charge.checkout_url
    is_captured = charge.status == ChargeStatus.CAPTURED

    if payment.status in OPEN_STATUSES:
        is_past_deadline = payment.deadline is not None and payment.deadline <= get_now()
        if is_captured and not is_past_deadline:
            apply_payment_action(payment, PaymentAction.SUCCEED)
        elif charge.status == ChargeStatus.DECLINED:
            fail_payment(payment, FailureReason.DECLINED)
        elif charge.status == ChargeStatus.PENDING and payment.status == PaymentStatus.INITIATED:
            payment.review_since = get_now()
            apply_payment_action(payment, PaymentAction.START_REVIEW)
        expire_payment(payment)
    if payment.status == PaymentStatus.FAILED and is_captured:
        request_refund(payment)
    return payment


def expire_payment(payment: Payment) -> None:
    if payment.expires_at and payment.expires_at <= get_now():
        fail_payment(payment, FailureReason.EXPIRED)


def sync_open_payment(payment: Payment) -> None:
    """Query and settle an open payment. Raise ProcessorError when the query fails."""
    if payment.status in OPEN_STATUSES:
        apply_charge(payment.id, fetch_charge(payment))
    commit()


def sync_payment(payment_id: UUID) -> None:
    """Query and settle a card payment. Without an answer it still expires on time."""
    try:
        apply_charge(payment_id, fetch_charge(db.session.get_one(Payment, payment_id)))
    except ProcessorError as error:
        logger.warning("Query of payment %s failed: %s", payment_id, error)
        expire_payment(lock_row(Payment, payment_id))
    commit()


def get_own_payment(user: User, payment_id: UUID) -> Payment:
    return get_or_404(select(Payment).where(Payment.id == payment_id, Payment.user_id == user.id))


def get_current_payment(user: User, payment_id: UUID) -> Payment:
    """Return the user's payment, after querying the processor if it is still open."""
    payment = get_own_payment(user, payment_id)
    if payment.status in OPEN_STATUSES:
        sync_payment(payment.id)
    return payment
