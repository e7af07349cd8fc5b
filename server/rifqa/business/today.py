"""A provider's first screen: the requests to answer, the next bookings and the day's figures."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, case, func, select

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_bookings
from rifqa.business.calendar import build_overlap_filter
from rifqa.business.listing import get_local_date
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.orders.models import Order, OrderStatus
from rifqa.providers.hours import Period, convert_to_instant, get_day_period
from rifqa.providers.models import Provider, ServiceKind
from rifqa.providers.service import get_own_provider
from rifqa.wallet.models import TransactionKind, WalletTransaction

MAX_REQUEST_COUNT = 20
MAX_UPCOMING_COUNT = 5
MAX_OVERDUE_COUNT = 10
EARNING_DAY_COUNT = 7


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
    now = get_now()
    day = get_day_period(get_local_date(provider), provider.zone)
    is_pending = Booking.status == BookingStatus.PENDING
    is_confirmed = Booking.status == BookingStatus.CONFIRMED
    is_served = Booking.status.in_([BookingStatus.CONFIRMED, BookingStatus.COMPLETED])
    # Only delivery completes a transport booking.
    is_overdue = is_confirmed & (Booking.end_at <= now) & (Booking.kind != ServiceKind.TRANSPORT)
    is_upcoming = is_confirmed & (Booking.end_at > now)
    return Today(
        booking_count=count_bookings(provider, is_served & build_overlap_filter(provider, day)),
        order_count=count_orders(provider, day),
        recent_earning_minor=sum_recent_earnings(provider),
        request_count=count_bookings(provider, is_pending),
        requests=list_bookings(provider, is_pending, Booking.response_deadline, MAX_REQUEST_COUNT),
        upcoming=list_bookings(
            provider, is_upcoming, build_next_event_time(now), MAX_UPCOMING_COUNT
        ),
        overdue=list_bookings(provider, is_overdue, Booking.end_at, MAX_OVERDUE_COUNT),
    )


def build_next_event_time(now: datetime) -> ColumnElement[datetime]:
    is_checked_in = (Booking.kind == ServiceKind.STAY) & (Booking.start_at <= now)
    return case((is_checked_in, Booking.end_at), else_=Booking.start_at)


def count_bookings(provider: Provider, condition: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(Booking.provider_id == provider.id, condition)
    return db.session.scalars(statement).one()


def count_orders(provider: Provider, day: Period) -> int:
    return db.session.scalars(
        select(func.count()).where(
            Order.provider_id == provider.id,
            Order.created_at >= day.start,
            Order.status.not_in([OrderStatus.AWAITING_PAYMENT, OrderStatus.CANCELLED]),
        )
    ).one()


def list_bookings(
    provider: Provider, condition: ColumnElement[bool], sort_key: Any, limit: int
) -> Sequence[Booking]:
    statement = select_bookings().where(Booking.provider_id == provider.id, condition)
    return db.session.scalars(statement.order_by(sort_key, Booking.id).limit(limit)).all()


def sum_recent_earnings(provider: Provider) -> int:
    first_date = get_local_date(provider) - timedelta(days=EARNING_DAY_COUNT - 1)
    total_minor = db.session.scalar(
        select(func.sum(WalletTransaction.amount_minor)).where(
            WalletTransaction.user_id == provider.user_id,
            WalletTransaction.kind.in_([TransactionKind.EARNING, TransactionKind.REVERSAL]),
            WalletTransaction.created_at >= convert_to_instant(first_date, 0, provider.zone),
        )
    )
    return int(total_minor or 0)
