"""Blocked ranges. They are entered as dates and clock times in the provider's time zone."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking
from rifqa.business.edits import EditResult, commit_edit, find_upcoming_bookings
from rifqa.business.team import get_resource
from rifqa.core.clock import get_now
from rifqa.core.database import db, get_or_404, insert_row
from rifqa.core.errors import InvalidFieldError
from rifqa.core.pagination import Page, paginate
from rifqa.providers.hours import Period, convert_to_instant
from rifqa.providers.models import Provider
from rifqa.providers.service import get_own_provider, lock_own_provider
from rifqa.scheduling.availability import list_active_resources
from rifqa.scheduling.models import Resource, TimeOff

MAX_TIME_OFF_DURATION = timedelta(days=366)


@dataclass(frozen=True)
class TimeOffRequest:
    resource_id: UUID | None
    start_date: date
    start_minute: int
    end_date: date
    end_minute: int
    reason: str | None


@dataclass(frozen=True)
class TimeOffEntry:
    id: UUID
    start_at: datetime
    end_at: datetime
    time_zone: str
    reason: str | None
    # None when the whole business is closed.
    resource: Resource | None


def build_time_off_entries(
    provider: Provider, rows: Sequence[TimeOff], resources: Sequence[Resource]
) -> list[TimeOffEntry]:
    resources_by_id: dict[UUID | None, Resource] = {resource.id: resource for resource in resources}
    return [
        TimeOffEntry(
            row.id,
            row.start_at,
            row.end_at,
            provider.time_zone,
            row.reason,
            resources_by_id.get(row.resource_id),
        )
        for row in rows
    ]


def list_time_off(user: User, cursor: str | None, limit: int) -> Page[TimeOffEntry]:
    """Return the current and future time off, earliest first."""
    provider = get_own_provider(user)
    page = paginate(
        select(TimeOff).where(TimeOff.provider_id == provider.id, TimeOff.end_at > get_now()),
        [TimeOff.start_at, TimeOff.id],
        cursor=cursor,
        limit=limit,
        descending=False,
    )
    entries = build_time_off_entries(provider, page.items, list_active_resources(provider.id))
    return Page(entries, page.next_cursor)


def create_time_off(user: User, request: TimeOffRequest) -> EditResult:
    provider = lock_own_provider(user)
    period = Period(
        convert_to_instant(request.start_date, request.start_minute, provider.zone),
        convert_to_instant(request.end_date, request.end_minute, provider.zone),
    )
    check_period(period)
    filters = [Booking.start_at < period.end, Booking.end_at > period.start]
    if request.resource_id:
        filters.append(Booking.resource_id == get_resource(provider, request.resource_id).id)
    insert_row(
        TimeOff(
            provider_id=provider.id,
            resource_id=request.resource_id,
            start_at=period.start,
            end_at=period.end,
            reason=request.reason,
        )
    )
    commit_edit(provider)
    return find_upcoming_bookings(provider, *filters)


def check_period(period: Period) -> None:
    if period.end <= period.start:
        raise InvalidFieldError("endDate", "end_before_start")
    if period.end <= get_now():
        raise InvalidFieldError("endDate", "time_has_passed")
    if period.end - period.start > MAX_TIME_OFF_DURATION:
        raise InvalidFieldError("endDate", "time_off_too_long", MAX_TIME_OFF_DURATION.days)


def delete_time_off(user: User, time_off_id: UUID) -> None:
    provider = lock_own_provider(user)
    db.session.delete(
        get_or_404(
            select(TimeOff).where(TimeOff.id == time_off_id, TimeOff.provider_id == provider.id)
        )
    )
    commit_edit(provider)
