"""Applies an order transition together with its effects on the stock, the trip and the money."""

from uuid import UUID

from sqlalchemy import select

from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db, get_or_404, lock_row
from rifqa.core.state_machine import Actor
from rifqa.orders.models import Order, OrderStatus
from rifqa.orders.notifications import notify_transition
from rifqa.orders.queries import select_orders
from rifqa.orders.transitions import ORDER_MACHINE, OrderAction
from rifqa.payments.models import Payment, PaymentStatus
from rifqa.payments.refunds import void_payment
from rifqa.products.stock import release_stock
from rifqa.trips.lifecycle import cancel_subject_trip, create_trip
from rifqa.trips.models import Trip, TripPurpose, TripStatus
from rifqa.wallet.ledger import record_earning


def lock_order(order_id: UUID) -> Order:
    """Lock the payment, then the order, and return the order with its relationships."""
    lock_row(Payment, get_or_404(select(Order).where(Order.id == order_id)).payment_id)
    lock_row(Order, order_id)
    return get_or_404(select_orders().where(Order.id == order_id))


def apply_order_action(
    order: Order,
    action: OrderAction,
    actor: Actor,
    reason: str | None = None,
    refund_to_wallet: bool = False,
) -> None:
    """Apply `action` to an order from `lock_order`. The caller commits."""
    is_at_shop = order.status != OrderStatus.OUT_FOR_DELIVERY
    ORDER_MACHINE.apply(order, action, actor, reason)
    match order.status:
        case OrderStatus.PLACED:
            order.response_deadline = get_now() + get_config().order_response_timeout
        case OrderStatus.PREPARING:
            order.trip = create_order_trip(order)
        case OrderStatus.DELIVERED:
            order.delivered_at = get_now()
            record_earning(
                order.provider.user_id, order.subtotal_minor, order.payment_id, order.title
            )
        case OrderStatus.CANCELLED:
            cancel_subject_trip(order.id)
            # Items that left with a courier may not return, so the shop recounts them.
            if is_at_shop:
                quantities = {item.product_id: item.quantity for item in order.items}
                release_stock(order.provider_id, quantities)
            void_payment(order.payment, refund_to_wallet)
    notify_transition(order, action)


def create_order_trip(order: Order) -> Trip:
    return create_trip(
        TripPurpose.ORDER,
        order.id,
        payment_id=order.payment_id,
        owner_id=order.owner_id,
        provider=order.provider,
        title=order.title,
        fee_minor=order.delivery_fee_minor,
        dropoff=order.address,
    )


def handle_payment_change(payment: Payment) -> None:
    order = db.session.scalars(select(Order).where(Order.payment_id == payment.id)).one()
    if order.status != OrderStatus.AWAITING_PAYMENT:
        return
    if payment.status == PaymentStatus.SUCCEEDED:
        apply_order_action(lock_order(order.id), OrderAction.PAY, Actor.SYSTEM)
    elif payment.status == PaymentStatus.FAILED:
        apply_order_action(
            lock_order(order.id), OrderAction.FAIL_PAYMENT, Actor.SYSTEM, payment.failure_reason
        )


def handle_trip_change(trip: Trip) -> None:
    order = lock_order(trip.subject_id)
    # The second pickup of a reassigned trip finds the order already out for delivery.
    if trip.status == TripStatus.PICKED_UP and order.status == OrderStatus.PREPARING:
        apply_order_action(order, OrderAction.PICK_UP, Actor.COURIER)
    elif trip.status == TripStatus.DELIVERED:
        apply_order_action(order, OrderAction.DELIVER, Actor.COURIER)


def cancel_order_as_moderator(order_id: UUID, reason: str) -> None:
    apply_order_action(
        lock_order(order_id), OrderAction.CANCEL_BY_PLATFORM, Actor.MODERATOR, reason
    )
