"""The payment state machine, and the handlers through which it informs each purpose."""

from collections.abc import Callable
from enum import StrEnum

from rifqa.core.clock import get_now
from rifqa.core.realtime import publish_change
from rifqa.core.state_machine import Actor, StateMachine, Transition
from rifqa.payments.models import (
    OPEN_STATUSES,
    FailureReason,
    Payment,
    PaymentPurpose,
    PaymentStatus,
)
from rifqa.payments.notifications import notify_refund, notify_review_result


class PaymentAction(StrEnum):
    START_REVIEW = "start_review"
    SUCCEED = "succeed"
    FAIL = "fail"
    REFUND = "refund"


PAYMENT_MACHINE = StateMachine[Payment, PaymentAction](
    {
        PaymentAction.START_REVIEW: Transition(
            [PaymentStatus.INITIATED], PaymentStatus.UNDER_REVIEW, [Actor.SYSTEM]
        ),
        PaymentAction.SUCCEED: Transition(OPEN_STATUSES, PaymentStatus.SUCCEEDED, [Actor.SYSTEM]),
        PaymentAction.FAIL: Transition(OPEN_STATUSES, PaymentStatus.FAILED, [Actor.SYSTEM]),
        # A failed payment is refunded when its charge is captured late.
        PaymentAction.REFUND: Transition(
            [PaymentStatus.SUCCEEDED, PaymentStatus.FAILED], PaymentStatus.REFUNDED, [Actor.SYSTEM]
        ),
    }
)

# Runs in the transaction of each status change, with the payment row locked.
PaymentHandler = Callable[[Payment], None]

payment_handlers: dict[PaymentPurpose, PaymentHandler] = {}


def register_payment_handler(purpose: PaymentPurpose, handler: PaymentHandler) -> None:
    payment_handlers[purpose] = handler


def apply_payment_action(payment: Payment, action: PaymentAction) -> None:
    was_under_review = payment.status == PaymentStatus.UNDER_REVIEW
    PAYMENT_MACHINE.apply(payment, action, Actor.SYSTEM)
    payment_handlers[payment.purpose](payment)
    publish_payment_change(payment)
    if action == PaymentAction.REFUND:
        notify_refund(payment)
    elif was_under_review and payment.failure_reason != FailureReason.CANCELLED:
        notify_review_result(payment)


def fail_payment(payment: Payment, reason: FailureReason) -> None:
    payment.failure_reason = reason
    payment.failed_at = get_now()
    apply_payment_action(payment, PaymentAction.FAIL)


def publish_payment_change(payment: Payment) -> None:
    publish_change(
        payment.user_id, "activity", "bookings", "disputes", "orders", "premium", "trips"
    )
