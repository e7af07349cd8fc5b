from uuid import UUID

from sqlalchemy import select

from rifqa.core.clock import get_now
from rifqa.core.database import commit
from rifqa.core.state_machine import Actor
from rifqa.core.tasks import celery, process_each
from rifqa.orders.lifecycle import apply_order_action, lock_order
from rifqa.orders.models import Order, OrderStatus
from rifqa.orders.transitions import ORDER_MACHINE, OrderAction


@celery.task
def expire_unanswered_orders() -> None:
    is_due = (Order.status == OrderStatus.PLACED) & (Order.response_deadline <= get_now())
    process_each(select(Order.id).where(is_due), expire_order)


def expire_order(order_id: UUID) -> None:
    order = lock_order(order_id)
    if ORDER_MACHINE.is_allowed(order, OrderAction.EXPIRE, Actor.SYSTEM):
        apply_order_action(order, OrderAction.EXPIRE, Actor.SYSTEM)
    commit()
