"""An owner's bookings and orders as one list."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from rifqa.accounts.models import User
from rifqa.bookings import models as bookings
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_booking_cards
from rifqa.core.database import db
from rifqa.core.pagination import Page, decode_cursor, encode_cursor
from rifqa.orders import models as orders
from rifqa.orders.models import Order, OrderStatus
from rifqa.orders.queries import select_order_cards

CURSOR_SCOPE = "activity"

RowT = TypeVar("RowT")
SortKey = tuple[datetime, UUID]


class ActivityTab(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


BOOKING_STATUSES = {
    ActivityTab.UPCOMING: bookings.ACTIVE_STATUSES,
    ActivityTab.PAST: (BookingStatus.COMPLETED, BookingStatus.NO_SHOW),
    ActivityTab.CANCELLED: (BookingStatus.CANCELLED, BookingStatus.DECLINED),
}
ORDER_STATUSES = {
    ActivityTab.UPCOMING: orders.ACTIVE_STATUSES,
    ActivityTab.PAST: (OrderStatus.DELIVERED,),
    ActivityTab.CANCELLED: (OrderStatus.CANCELLED,),
}


@dataclass(frozen=True)
class Activity:
    """One booking, sorted by its start, or one order, sorted by its creation."""

    id: UUID
    sort_at: datetime
    booking: Booking | None = None
    order: Order | None = None


@dataclass(frozen=True)
class PageWindow:
    boundary: SortKey | None
    row_count: int
    is_descending: bool

    def fetch_rows(
        self, statement: Select[RowT], *columns: InstrumentedAttribute[Any]
    ) -> list[RowT]:
        """Return the first `row_count` rows after `boundary`, in the order of `columns`."""
        if self.boundary:
            key = tuple_(*columns)
            statement = statement.where(
                key < self.boundary if self.is_descending else key > self.boundary
            )
        ordering = [column.desc() if self.is_descending else column.asc() for column in columns]
        return list(db.session.scalars(statement.order_by(*ordering).limit(self.row_count)))


def list_activity(owner: User, tab: ActivityTab, cursor: str | None, limit: int) -> Page[Activity]:
    """Return one page: the soonest first under Upcoming, otherwise the latest first."""
    window = PageWindow(parse_cursor(cursor), limit + 1, is_descending=tab != ActivityTab.UPCOMING)
    booking_rows = window.fetch_rows(
        select_booking_cards().where(
            Booking.owner_id == owner.id, Booking.status.in_(BOOKING_STATUSES[tab])
        ),
        Booking.start_at,
        Booking.id,
    )
    order_rows = window.fetch_rows(
        select_order_cards().where(
            Order.owner_id == owner.id, Order.status.in_(ORDER_STATUSES[tab])
        ),
        Order.created_at,
        Order.id,
    )
    items = sorted(
        [Activity(row.id, row.start_at, booking=row) for row in booking_rows]
        + [Activity(row.id, row.created_at, order=row) for row in order_rows],
        key=get_sort_key,
        reverse=window.is_descending,
    )
    if len(items) <= limit:
        return Page(items)
    return Page(items[:limit], encode_cursor(get_sort_key(items[limit - 1]), CURSOR_SCOPE))


def get_sort_key(item: Activity) -> SortKey:
    return item.sort_at, item.id


def parse_cursor(cursor: str | None) -> SortKey | None:
    if cursor is None:
        return None
    sort_at, row_id = decode_cursor(cursor, CURSOR_SCOPE)
    return datetime.fromisoformat(sort_at), UUID(row_id)
