"""A provider's first screen: the requests to answer, the next bookings and the day's figures."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
    union_all,
)

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_bookings
from rifqa.business.calendar import build_overlap_filter
from rifqa.business.listing import get_local_date
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.orders.models import Order, OrderStatus
from rifqa.providers.hours import convert_to_instant, get_day_period
from rifqa.providers.models import Provider, ServiceKind
from rifqa.providers.service import get_own_provider
from rifqa.wallet.models import TransactionKind, WalletTransaction

MAX_REQUEST_COUNT = 20
MAX_UPCOMING_COUNT = 5
MAX_OVERDUE_COUNT = 10
EARNING_DAY_COUNT = 7

IS_PENDING = Booking.status == BookingStatus.PENDING


@dataclass(frozen=True)
class Today:
    # The confirmed and completed bookings that overlap today.
    booking_count: int
    # The orders placed today, paid and not cancelled.
    order_count: int
    # Earnings less reversals, over EARNING_DAY_COUNT days that end today.
    recent_earning_minor: int
    request_count: int
    # The pending bookings whose response deadlines are nearest.
    requests: Sequence[Booking]
    # Confirmed bookings that have not ended, by their next event: a start, or a check-out.
    upcoming: Sequence[Booking]
    # Confirmed bookings that have ended, and await Complete or No-show.
    overdue: Sequence[Booking]


def get_today(user: User) -> Today:
    provider = get_own_provider(user)
    figures: dict[str, Any] = db.session.execute(select_figures(provider)).one()._asdict()
    sections: dict[str, list[Booking]] = defaultdict(list)
    parameters = {
        "provider_id": provider.id,
        "now": get_now(),
        "requests_limit": MAX_REQUEST_COUNT,
        "upcoming_limit": MAX_UPCOMING_COUNT,
        "overdue_limit": MAX_OVERDUE_COUNT,
    }
    for booking, section in db.session.execute(select_section_bookings(), parameters):
        sections[section].append(booking)
    return Today(
        **figures,
        requests=sections["requests"],
        upcoming=sections["upcoming"],
        overdue=sections["overdue"],
    )


def select_figures(provider: Provider) -> Select[int, int, int, int]:
    local_date = get_local_date(provider)
    day = get_day_period(local_date, provider.zone)
    first_earning_date = local_date - timedelta(days=EARNING_DAY_COUNT - 1)
    booking_count = select(func.count()).where(
        build_overlap_filter(provider, day),
        Booking.status.in_([BookingStatus.CONFIRMED, BookingStatus.COMPLETED]),
    )
    order_count = select(func.count()).where(
        Order.provider_id == provider.id,
        Order.created_at >= day.start,
        Order.status.not_in([OrderStatus.AWAITING_PAYMENT, OrderStatus.CANCELLED]),
    )
    earnings = select(
        cast(func.coalesce(func.sum(WalletTransaction.amount_minor), 0), BigInteger)
    ).where(
        WalletTransaction.user_id == provider.user_id,
        WalletTransaction.kind.in_([TransactionKind.EARNING, TransactionKind.REVERSAL]),
        WalletTransaction.created_at >= convert_to_instant(first_earning_date, 0, provider.zone),
    )
    request_count = select(func.count()).where(Booking.provider_id == provider.id, IS_PENDING)
    return select(
        booking_count.label("booking_count"),
        order_count.label("order_count"),
        earnings.label("recent_earning_minor"),
        request_count.label("request_count"),
    )


@cache
def select_section_bookings() -> Select[Booking, str]:
    """Select each listed booking with the name of its field in Today."""
    now = bindparam("now", type_=Booking.end_at.type)
    is_confirmed = Booking.status == BookingStatus.CONFIRMED
    is_upcoming = is_confirmed & (Booking.end_at > now)
    # Only delivery completes a transport booking.
    is_overdue = is_confirmed & (Booking.end_at <= now) & (Booking.kind != ServiceKind.TRANSPORT)
    is_checked_in = (Booking.kind == ServiceKind.STAY) & (Booking.start_at <= now)
    next_event_at = case((is_checked_in, Booking.end_at), else_=Booking.start_at)
    entries = union_all(
        select_section("requests", IS_PENDING, Booking.response_deadline),
        select_section("upcoming", is_upcoming, next_event_at),
        select_section("overdue", is_overdue, Booking.end_at),
    ).subquery()
    return (
        select_bookings()
        .add_columns(entries.c.section)
        .join(entries, entries.c.id == Booking.id)
        .order_by(entries.c.sort_at, Booking.id)
    )


def select_section(
    name: str, condition: ColumnElement[bool], sort_key: Any
) -> Select[UUID, str, datetime]:
    return (
        select(Booking.id, literal(name).label("section"), sort_key.label("sort_at"))
        .where(Booking.provider_id == bindparam("provider_id"), condition)
        .order_by(sort_key, Booking.id)
        .limit(bindparam(f"{name}_limit"))
    )
