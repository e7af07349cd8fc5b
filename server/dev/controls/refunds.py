"""Pauses one payment's card refund in status `requested`, which otherwise lasts milliseconds."""

from datetime import datetime, timedelta
from uuid import UUID

from flask import Blueprint
from sqlalchemy import event

from rifqa.core.clock import get_now
from rifqa.core.database import commit, lock_row
from rifqa.core.tasks import enqueue_after_commit
from rifqa.payments.models import Payment
from rifqa.payments.refunds import process_refunds

PAUSE_DURATION = timedelta(hours=1)

blueprint = Blueprint("refunds", __name__)

# The development API is one process, and it also handles the cancellation.
paused_payment_ids: set[UUID] = set()


@event.listens_for(Payment.refund_retry_at, "set", retval=True)
def postpone_paused_refund(payment: Payment, value: datetime | None, *_: object) -> datetime | None:
    return value + PAUSE_DURATION if value and payment.id in paused_payment_ids else value


@blueprint.post("/refunds/<uuid:payment_id>/pause")
def pause_refund(payment_id: UUID) -> tuple[str, int]:
    paused_payment_ids.add(payment_id)
    return "", 204


@blueprint.post("/refunds/<uuid:payment_id>/resume")
def resume_refund(payment_id: UUID) -> tuple[str, int]:
    """Make the postponed refund due, and send the refund task to the worker."""
    paused_payment_ids.discard(payment_id)
    payment = lock_row(Payment, payment_id)
    if payment.refund_retry_at:
        payment.refund_retry_at = get_now()
    enqueue_after_commit(process_refunds)
    commit()
    return "", 204
