"""Opening an order and acting on it as its owner or shop."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from rifqa.accounts.models import Role, User
from rifqa.addresses.models import AddressSnapshot
from rifqa.core.database import commit, get_or_404
from rifqa.core.errors import InvalidFieldError
from rifqa.core.pagination import Page
from rifqa.core.state_machine import Actor, StatusChange, list_status_changes
from rifqa.orders import queries
from rifqa.orders.lifecycle import apply_order_action, lock_order
from rifqa.orders.models import ACTIVE_STATUSES, Order
from rifqa.orders.transitions import ORDER_MACHINE, OrderAction
from rifqa.payments.models import OPEN_STATUSES
from rifqa.payments.settlement import sync_payment

ACTIONS_WITH_REASON = (OrderAction.DECLINE, OrderAction.CANCEL_BY_PROVIDER)


@dataclass(frozen=True)
class OrderView:
    """An order as one user sees it."""

    order: Order
    allowed_actions: list[OrderAction]


@dataclass(frozen=True)
class OrderDetail(OrderView):
    address: AddressSnapshot | None
    timeline: Sequence[StatusChange]


def get_actor(user: User) -> Actor:
    return Actor.PROVIDER if user.role == Role.PROVIDER else Actor.OWNER


def get_order(user: User, order_id: UUID) -> Order:
    return get_or_404(
        queries.select_orders().where(Order.id == order_id, queries.build_visibility_filter(user))
    )


def list_orders(
    user: User, tab: queries.OrderTab, cursor: str | None, limit: int
) -> Page[OrderView]:
    page = queries.list_orders(user, tab, cursor, limit)
    views = [
        OrderView(order, ORDER_MACHINE.list_allowed_actions(order, get_actor(user)))
        for order in page.items
    ]
    return Page(views, page.next_cursor)


def get_order_detail(user: User, order_id: UUID) -> OrderDetail:
    order = get_order(user, order_id)
    can_see_address = user.id == order.owner_id or order.status in ACTIVE_STATUSES
    return OrderDetail(
        order=order,
        allowed_actions=ORDER_MACHINE.list_allowed_actions(order, get_actor(user)),
        address=order.address if can_see_address else None,
        timeline=list_status_changes(order.id),
    )


def open_order(user: User, order_id: UUID) -> OrderDetail:
    """Return the detail, after querying the processor if the payment is still open."""
    detail = get_order_detail(user, order_id)
    if detail.order.payment.status not in OPEN_STATUSES:
        return detail
    sync_payment(detail.order.payment_id)
    return get_order_detail(user, order_id)


def perform_action(
    user: User, order_id: UUID, action: OrderAction, reason: str | None, refund_to_wallet: bool
) -> OrderDetail:
    if action in ACTIONS_WITH_REASON and not reason:
        raise InvalidFieldError("reason", "required")
    actor = get_actor(user)
    order = lock_order(get_order(user, order_id).id)
    apply_order_action(order, action, actor, reason, refund_to_wallet and actor == Actor.OWNER)
    commit()
    return get_order_detail(user, order_id)
