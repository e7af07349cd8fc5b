"""Who may move an order from which status, and when."""

from enum import StrEnum

from rifqa.core.clock import get_now
from rifqa.core.state_machine import Actor, StateMachine, Transition
from rifqa.orders.models import ACTIVE_STATUSES, Order
from rifqa.orders.models import OrderStatus as Status


class OrderAction(StrEnum):
    PAY = "pay"
    FAIL_PAYMENT = "fail_payment"
    ACCEPT = "accept"
    DECLINE = "decline"
    EXPIRE = "expire"
    CANCEL = "cancel"
    CANCEL_BY_PROVIDER = "cancel_by_provider"
    CANCEL_BY_PLATFORM = "cancel_by_platform"
    PICK_UP = "pick_up"
    DELIVER = "deliver"


def is_before_response_deadline(order: Order) -> bool:
    return order.response_deadline is not None and get_now() < order.response_deadline


def is_past_response_deadline(order: Order) -> bool:
    return not is_before_response_deadline(order)


ORDER_MACHINE = StateMachine[Order, OrderAction](
    {
        OrderAction.PAY: Transition([Status.AWAITING_PAYMENT], Status.PLACED, [Actor.SYSTEM]),
        OrderAction.FAIL_PAYMENT: Transition(
            [Status.AWAITING_PAYMENT], Status.CANCELLED, [Actor.SYSTEM]
        ),
        OrderAction.ACCEPT: Transition(
            [Status.PLACED], Status.PREPARING, [Actor.PROVIDER], is_before_response_deadline
        ),
        OrderAction.DECLINE: Transition([Status.PLACED], Status.CANCELLED, [Actor.PROVIDER]),
        OrderAction.EXPIRE: Transition(
            [Status.PLACED], Status.CANCELLED, [Actor.SYSTEM], is_past_response_deadline
        ),
        OrderAction.CANCEL: Transition(
            [Status.AWAITING_PAYMENT, Status.PLACED], Status.CANCELLED, [Actor.OWNER]
        ),
        OrderAction.CANCEL_BY_PROVIDER: Transition(
            [Status.PREPARING], Status.CANCELLED, [Actor.PROVIDER]
        ),
        OrderAction.CANCEL_BY_PLATFORM: Transition(
            ACTIVE_STATUSES, Status.CANCELLED, [Actor.MODERATOR, Actor.SYSTEM]
        ),
        # The order's trip applies these two.
        OrderAction.PICK_UP: Transition(
            [Status.PREPARING], Status.OUT_FOR_DELIVERY, [Actor.COURIER]
        ),
        OrderAction.DELIVER: Transition(
            [Status.OUT_FOR_DELIVERY], Status.DELIVERED, [Actor.COURIER]
        ),
    }
)
