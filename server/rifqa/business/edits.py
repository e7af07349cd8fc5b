"""What every edit of a business ends with: the search columns, and the bookings that it affects."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_bookings
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.core.pagination import MAX_PAGE_SIZE
from rifqa.core.realtime import publish_change
from rifqa.providers.hours import OpeningInterval, Period, list_closed_periods
from rifqa.providers.models import Provider, ServiceKind
from rifqa.providers.service import refresh_listing
from rifqa.scheduling.next_available import refresh_next_available_after_commit

UPCOMING_STATUSES = (BookingStatus.PENDING, BookingStatus.CONFIRMED)


@dataclass(frozen=True)
class EditResult:
    """The first MAX_PAGE_SIZE bookings that conflict with an edit. The edit changes none."""

    affected_bookings: Sequence[Booking] = ()
    affected_booking_count: int = 0


def commit_edit(provider: Provider) -> None:
    """Commit an edit of the locked `provider`, with its search columns and next free time."""
    refresh_listing(provider)
    refresh_next_available_after_commit(provider.id)
    publish_change(provider.user_id, "business")
    commit()


def list_upcoming_periods(provider: Provider, *filters: ColumnElement[bool]) -> dict[UUID, Period]:
    """Return, by id and in order, the pending and confirmed bookings that have not ended."""
    rows = db.session.execute(
        select(Booking.id, Booking.start_at, Booking.end_at)
        .where(
            Booking.provider_id == provider.id,
            Booking.status.in_(UPCOMING_STATUSES),
            Booking.end_at > get_now(),
            *filters,
        )
        .order_by(Booking.start_at, Booking.id)
    )
    return {booking_id: Period(start_at, end_at) for booking_id, start_at, end_at in rows}


def build_edit_result(booking_ids: Sequence[UUID]) -> EditResult:
    bookings = db.session.scalars(
        select_bookings()
        .where(Booking.id.in_(booking_ids[:MAX_PAGE_SIZE]))
        .order_by(Booking.start_at, Booking.id)
    )
    return EditResult(bookings.all(), len(booking_ids))


def find_upcoming_bookings(provider: Provider, *filters: ColumnElement[bool]) -> EditResult:
    return build_edit_result(list(list_upcoming_periods(provider, *filters)))


def find_bookings_outside_hours(
    provider: Provider, hours: Sequence[OpeningInterval], *filters: ColumnElement[bool]
) -> EditResult:
    """Stays are exempt: they follow the check-in and check-out times, not the opening hours."""
    periods = list_upcoming_periods(provider, Booking.kind != ServiceKind.STAY, *filters)
    return build_edit_result(
        [
            booking_id
            for booking_id, period in periods.items()
            if list_closed_periods(hours, provider.zone, period)
        ]
    )
