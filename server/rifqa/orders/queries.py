"""Which orders a user sees."""

from enum import StrEnum
from functools import cache

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload, load_only, selectinload

from rifqa.accounts.models import Role, User
from rifqa.core.loaders import load_columns
from rifqa.core.pagination import Page, paginate
from rifqa.media.loaders import load_person, load_thumbnail
from rifqa.orders.models import ACTIVE_STATUSES, Order, OrderItem, OrderStatus
from rifqa.payments.models import Payment
from rifqa.providers.loaders import load_provider_summary
from rifqa.providers.models import Product, Provider
from rifqa.trips.models import Trip


class OrderTab(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


TAB_STATUSES = {
    OrderTab.UPCOMING: ACTIVE_STATUSES,
    OrderTab.PAST: (OrderStatus.DELIVERED,),
    OrderTab.CANCELLED: (OrderStatus.CANCELLED,),
}


def select_orders() -> Select[Order]:
    return select(Order).options(
        selectinload(Order.items)
        .joinedload(OrderItem.product, innerjoin=True)
        .joinedload(Product.cover),
        joinedload(Order.owner, innerjoin=True).joinedload(User.avatar),
        joinedload(Order.provider, innerjoin=True).joinedload(Provider.cover),
        joinedload(Order.payment, innerjoin=True),
        joinedload(Order.trip),
    )


@cache
def select_order_cards() -> Select[Order]:
    """Select orders with only the related columns that OrderCardSchema reads."""
    return select(Order).options(
        joinedload(Order.items).options(
            load_only(OrderItem.title, OrderItem.quantity, raiseload=True),
            load_columns(OrderItem.product, Product.category, Product.species).options(
                load_thumbnail(Product.cover)
            ),
        ),
        load_person(Order.owner),
        load_provider_summary(Order.provider),
        load_columns(Order.payment, Payment.status, Payment.refund_status),
        load_columns(Order.trip, Trip.status),
    )


def build_visibility_filter(user: User) -> ColumnElement[bool]:
    if user.role == Role.PROVIDER:
        provider_id = (
            select(Provider.id).where(Provider.user_id == user.id).correlate(None).scalar_subquery()
        )
        return (Order.provider_id == provider_id) & Order.response_deadline.is_not(None)
    return Order.owner_id == user.id


def list_orders(user: User, tab: OrderTab, cursor: str | None, limit: int) -> Page[Order]:
    return paginate(
        select_order_cards().where(
            build_visibility_filter(user), Order.status.in_(TAB_STATUSES[tab])
        ),
        [Order.created_at, Order.id],
        cursor=cursor,
        limit=limit,
    )
