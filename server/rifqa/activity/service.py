"""An owner's bookings and orders as one list."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from functools import cache
from operator import gt, lt
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Executable,
    Integer,
    Select,
    Uuid,
    asc,
    bindparam,
    desc,
    literal,
    select,
    true,
    tuple_,
    union_all,
)

from rifqa.accounts.models import User
from rifqa.bookings import models as bookings
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_booking_cards
from rifqa.core.database import db
from rifqa.core.loaders import Attribute
from rifqa.core.pagination import Page, decode_cursor, encode_cursor
from rifqa.orders.models import Order
from rifqa.orders.queries import TAB_STATUSES, OrderTab, select_order_cards

CURSOR_SCOPE = "activity"

PurchaseT = TypeVar("PurchaseT", Booking, Order)


class ActivityTab(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


BOOKING_STATUSES = {
    ActivityTab.UPCOMING: bookings.ACTIVE_STATUSES,
    ActivityTab.PAST: (BookingStatus.COMPLETED, BookingStatus.NO_SHOW),
    ActivityTab.CANCELLED: bookings.CANCELLED_STATUSES,
}
ORDER_STATUSES = {tab: TAB_STATUSES[OrderTab(tab)] for tab in ActivityTab}


@dataclass(frozen=True)
class Activity:
    id: UUID
    booking: Booking | None
    order: Order | None


def list_activity(owner: User, tab: ActivityTab, cursor: str | None, limit: int) -> Page[Activity]:
    """Return one page: the soonest first under Upcoming, otherwise the latest first."""
    parameters = {"owner_id": owner.id, "row_count": limit + 1} | parse_cursor(cursor)
    rows = db.session.execute(select_sort_keys(tab, cursor is not None), parameters).all()
    page_rows = rows[:limit]
    booking_cards = load_cards(Booking, [row.id for row in page_rows if row.is_booking])
    order_cards = load_cards(Order, [row.id for row in page_rows if not row.is_booking])
    items = [
        Activity(row.id, booking_cards.get(row.id), order_cards.get(row.id)) for row in page_rows
    ]
    if len(rows) <= limit:
        return Page(items)
    return Page(items, encode_cursor([page_rows[-1].sort_at, page_rows[-1].id], CURSOR_SCOPE))


@cache
def select_sort_keys(tab: ActivityTab, has_cursor: bool) -> Executable:
    """Select the page's ids. A booking sorts by its start, and an order by its creation."""
    direction, is_after = (asc, gt) if tab == ActivityTab.UPCOMING else (desc, lt)
    row_count = bindparam("row_count", type_=Integer)
    last_key = tuple_(
        bindparam("last_sort_at", type_=DateTime(timezone=True)), bindparam("last_id", type_=Uuid)
    )

    def select_keys(
        model: type[Booking | Order], sort_column: Attribute, statuses: Sequence[StrEnum]
    ) -> Select[UUID, datetime, bool]:
        return (
            select(
                model.id,
                sort_column.label("sort_at"),
                literal(model is Booking).label("is_booking"),
            )
            .where(
                model.owner_id == bindparam("owner_id"),
                model.status.in_(statuses),
                is_after(tuple_(sort_column, model.id), last_key) if has_cursor else true(),
            )
            .order_by(direction(sort_column), direction(model.id))
            .limit(row_count)
        )

    keys = union_all(
        select_keys(Booking, Booking.start_at, BOOKING_STATUSES[tab]),
        select_keys(Order, Order.created_at, ORDER_STATUSES[tab]),
    )
    return keys.order_by(direction("sort_at"), direction("id")).limit(row_count)


def load_cards(model: type[PurchaseT], ids: list[UUID]) -> dict[UUID, PurchaseT]:
    cards = db.session.scalars(select_cards_by_id(model), {"ids": ids}).unique()
    return {card.id: card for card in cards}


@cache
def select_cards_by_id(model: type[Booking | Order]) -> Executable:
    cards = select_booking_cards() if model is Booking else select_order_cards()
    return cards.where(model.id.in_(bindparam("ids", expanding=True)))


def parse_cursor(cursor: str | None) -> dict[str, Any]:
    if cursor is None:
        return {}
    sort_at, row_id = decode_cursor(cursor, CURSOR_SCOPE)
    return {"last_sort_at": datetime.fromisoformat(sort_at), "last_id": UUID(row_id)}
