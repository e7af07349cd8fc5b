"""One day of a provider's calendar, by staff member and by room, and the week around it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_bookings
from rifqa.business.listing import get_local_date
from rifqa.business.time_off import TimeOffEntry, build_time_off_entries
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.providers.hours import (
    MinuteRange,
    Period,
    convert_to_minute_range,
    get_day_period,
    list_dates,
    list_open_periods,
)
from rifqa.providers.models import Provider
from rifqa.providers.service import get_own_provider
from rifqa.scheduling.availability import get_stay_period
from rifqa.scheduling.models import Resource, ResourceKind, TimeOff

SHOWN_STATUSES = (
    BookingStatus.PENDING,
    BookingStatus.CONFIRMED,
    BookingStatus.COMPLETED,
    BookingStatus.NO_SHOW,
)


class BookingSpan(NamedTuple):
    """The columns of a booking that the week strip and the rooms' nights need."""

    id: UUID
    resource_id: UUID
    status: BookingStatus
    period: Period


@dataclass(frozen=True)
class CalendarBooking:
    booking: Booking
    minutes: MinuteRange


@dataclass(frozen=True)
class CalendarTimeOff:
    time_off: TimeOffEntry
    minutes: MinuteRange


@dataclass(frozen=True)
class RoomNight:
    date: date
    booking_id: UUID | None
    booking_status: BookingStatus | None
    is_blocked: bool


@dataclass(frozen=True)
class CalendarColumn:
    resource: Resource
    bookings: list[CalendarBooking]
    time_off: list[CalendarTimeOff]
    # For a staff member: the opening hours, within their own shifts.
    working_minutes: list[MinuteRange]
    # For a room: each night of the week.
    nights: list[RoomNight]


@dataclass(frozen=True)
class DaySummary:
    date: date
    booking_count: int
    request_count: int


@dataclass(frozen=True)
class CalendarDay:
    date: date
    # The minutes of the day that have passed: 0 on a future day, and 1440 on a past one.
    elapsed_minutes: int
    week: list[DaySummary]
    columns: list[CalendarColumn]


def get_calendar_day(user: User, day: date | None) -> CalendarDay:
    provider = get_own_provider(user)
    day = day or get_local_date(provider)
    period = get_day_period(day, provider.zone)
    week_dates = list_week_dates(day)
    # The week's last night ends on the following day.
    week_period = Period(
        get_day_period(week_dates[0], provider.zone).start,
        get_day_period(week_dates[-1] + timedelta(days=1), provider.zone).end,
    )
    spans = list_booking_spans(provider, week_period)
    resources = list_shown_resources(provider, spans, period)
    time_off = list_overlapping_time_off(provider, week_period, resources)
    bookings = list_day_bookings(provider, period)
    elapsed = convert_to_minute_range(Period(period.start, get_now()), day, provider.zone)
    return CalendarDay(
        date=day,
        elapsed_minutes=elapsed.end_minute,
        week=[summarize_day(provider, week_date, spans) for week_date in week_dates],
        columns=[
            build_column(provider, resource, day, bookings, spans, time_off)
            for resource in resources
        ],
    )


def list_week_dates(day: date) -> list[date]:
    """Return the seven dates, from Sunday, of the week that contains `day`."""
    return list_dates(day - timedelta(days=day.isoweekday() % 7), 7)


def get_period(row: Booking | TimeOffEntry) -> Period:
    return Period(row.start_at, row.end_at)


def build_overlap_filter(provider: Provider, period: Period) -> ColumnElement[bool]:
    # The lower bound on start_at limits the scan of the (provider_id, start_at) index.
    max_duration = timedelta(days=get_config().max_stay_nights + 1)
    return (
        (Booking.provider_id == provider.id)
        & Booking.status.in_(SHOWN_STATUSES)
        & (Booking.start_at > period.start - max_duration)
        & (Booking.start_at < period.end)
        & (Booking.end_at > period.start)
    )


def list_day_bookings(provider: Provider, period: Period) -> Sequence[Booking]:
    """A no-show releases its resource, so it is shown only on the day that it starts."""
    is_shown = (Booking.status != BookingStatus.NO_SHOW) | (Booking.start_at >= period.start)
    statement = select_bookings().where(build_overlap_filter(provider, period), is_shown)
    return db.session.scalars(statement.order_by(Booking.start_at, Booking.id)).all()


def list_booking_spans(provider: Provider, period: Period) -> list[BookingSpan]:
    """Return the bookings that occupy a resource during `period`."""
    rows = db.session.execute(
        select(
            Booking.id, Booking.resource_id, Booking.status, Booking.start_at, Booking.end_at
        ).where(build_overlap_filter(provider, period), Booking.status != BookingStatus.NO_SHOW)
    )
    return [
        BookingSpan(booking_id, resource_id, status, Period(start_at, end_at))
        for booking_id, resource_id, status, start_at, end_at in rows
    ]


def list_shown_resources(
    provider: Provider, spans: Sequence[BookingSpan], period: Period
) -> Sequence[Resource]:
    """Return the active resources, and the removed ones that have a booking in `period`."""
    booked_ids = {span.resource_id for span in spans if span.period.overlaps(period)}
    return db.session.scalars(
        select(Resource)
        .where(
            Resource.provider_id == provider.id,
            or_(Resource.is_active, Resource.id.in_(booked_ids)),
        )
        .order_by(Resource.created_at, Resource.id)
    ).all()


def list_overlapping_time_off(
    provider: Provider, period: Period, resources: Sequence[Resource]
) -> list[TimeOffEntry]:
    rows = db.session.scalars(
        select(TimeOff)
        .where(
            TimeOff.provider_id == provider.id,
            TimeOff.end_at > period.start,
            TimeOff.start_at < period.end,
        )
        .order_by(TimeOff.start_at, TimeOff.id)
    )
    return build_time_off_entries(provider, rows.all(), resources)


def summarize_day(provider: Provider, day: date, spans: Sequence[BookingSpan]) -> DaySummary:
    period = get_day_period(day, provider.zone)
    statuses = [span.status for span in spans if span.period.overlaps(period)]
    return DaySummary(day, len(statuses), statuses.count(BookingStatus.PENDING))


def build_column(
    provider: Provider,
    resource: Resource,
    day: date,
    day_bookings: Sequence[Booking],
    week_spans: Sequence[BookingSpan],
    week_time_off: Sequence[TimeOffEntry],
) -> CalendarColumn:
    zone = provider.zone
    time_off = [entry for entry in week_time_off if entry.resource in (resource, None)]
    spans = [span for span in week_spans if span.resource_id == resource.id]
    return CalendarColumn(
        resource=resource,
        bookings=[
            CalendarBooking(booking, convert_to_minute_range(get_period(booking), day, zone))
            for booking in day_bookings
            if booking.resource_id == resource.id
        ],
        time_off=[
            CalendarTimeOff(entry, convert_to_minute_range(get_period(entry), day, zone))
            for entry in time_off
            if get_period(entry).overlaps(get_day_period(day, zone))
        ],
        working_minutes=list_working_minutes(provider, resource, day),
        nights=[
            build_room_night(provider, week_date, spans, time_off)
            for week_date in list_week_dates(day)
            if resource.kind == ResourceKind.ROOM
        ],
    )


def list_working_minutes(provider: Provider, resource: Resource, day: date) -> list[MinuteRange]:
    if resource.kind == ResourceKind.ROOM or not resource.is_active:
        return []
    zone = provider.zone
    return [
        convert_to_minute_range(shift, day, zone)
        for opening in list_open_periods(provider.hours, zone, get_day_period(day, zone))
        for shift in list_open_periods(resource.hours or provider.hours, zone, opening)
    ]


def build_room_night(
    provider: Provider, day: date, spans: Sequence[BookingSpan], time_off: Sequence[TimeOffEntry]
) -> RoomNight:
    night = get_stay_period(provider, day, night_count=1)
    span = next((span for span in spans if span.period.overlaps(night)), None)
    return RoomNight(
        date=day,
        booking_id=span.id if span else None,
        booking_status=span.status if span else None,
        is_blocked=any(get_period(entry).overlaps(night) for entry in time_off),
    )
