"""Which slots and nights are free."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, union_all

from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.providers.hours import (
    Period,
    convert_to_instant,
    list_closed_periods,
    list_dates,
    merge_periods,
)
from rifqa.providers.models import Provider, Service, ServiceKind
from rifqa.scheduling.models import Reservation, Resource, ResourceKind, TimeOff
from rifqa.scheduling.slots import BusyPeriods, find_free_resource, generate_slots

# An upper bound for the length of a slot or of one night.
MAX_SLOT_DURATION = timedelta(days=2)


@dataclass(frozen=True)
class SlotCriteria:
    """What a new or rescheduled booking needs from a provider's schedule."""

    provider: Provider
    kind: ServiceKind
    # Unused for a stay.
    duration: timedelta
    # None accepts any staff member or room.
    resource_id: UUID | None = None
    # The reservation that a rescheduled booking gives up, which counts as free.
    replaced_reservation_id: UUID | None = None


def build_criteria(
    provider: Provider, service: Service, resource_id: UUID | None = None
) -> SlotCriteria:
    duration = timedelta(minutes=service.duration_minutes)
    return SlotCriteria(provider, service.kind, duration, resource_id)


def get_bookable_range() -> Period:
    now, config = get_now(), get_config()
    return Period(now + config.min_booking_lead_time, now + config.max_booking_lead_time)


def get_stay_period(provider: Provider, check_in_date: date, night_count: int) -> Period:
    check_out_date = check_in_date + timedelta(days=night_count)
    return Period(
        convert_to_instant(check_in_date, provider.check_in_minute, provider.zone),
        convert_to_instant(check_out_date, provider.check_out_minute, provider.zone),
    )


def compute_period(criteria: SlotCriteria, start_at: datetime, night_count: int | None) -> Period:
    """Return the period that a booking from the UTC instant `start_at` occupies."""
    if night_count is None:
        return Period(start_at, start_at + criteria.duration)
    check_in_date = start_at.astimezone(criteria.provider.zone).date()
    return Period(start_at, get_stay_period(criteria.provider, check_in_date, night_count).end)


def list_active_resources(provider_id: UUID) -> Sequence[Resource]:
    return db.session.scalars(
        select(Resource)
        .where(Resource.provider_id == provider_id, Resource.is_active)
        .order_by(Resource.created_at, Resource.id)
    ).all()


def load_busy_periods(criteria: SlotCriteria, period: Period) -> BusyPeriods:
    """Return each matching resource's reservations, time off and off-shift hours in `period`."""
    provider = criteria.provider
    rows = db.session.execute(
        union_all(
            *(
                select(model.resource_id, model.start_at, model.end_at).where(
                    model.provider_id == provider.id,
                    model.end_at > period.start,
                    model.start_at < period.end,
                    model.id != criteria.replaced_reservation_id,
                )
                for model in (Reservation, TimeOff)
            )
        )
    ).all()

    def list_busy_periods(resource: Resource) -> list[Period]:
        periods = [
            Period(start, end) for row_id, start, end in rows if row_id in (resource.id, None)
        ]
        if resource.hours is not None:
            periods += list_closed_periods(resource.hours, provider.zone, period)
        return merge_periods(periods)

    kind = ResourceKind.ROOM if criteria.kind == ServiceKind.STAY else ResourceKind.STAFF
    return {
        resource.id: list_busy_periods(resource)
        for resource in list_active_resources(provider.id)
        if resource.kind == kind and criteria.resource_id in (resource.id, None)
    }


def generate_offered_periods(criteria: SlotCriteria, start_range: Period) -> Iterator[Period]:
    """Yield the bookable slots, or single nights, that start in `start_range`, busy or not."""
    provider, bookable = criteria.provider, get_bookable_range()
    start_range = Period(max(start_range.start, bookable.start), min(start_range.end, bookable.end))
    if criteria.kind != ServiceKind.STAY:
        step = timedelta(minutes=provider.slot_minutes)
        return generate_slots(provider.hours, provider.zone, step, criteria.duration, start_range)
    first_date = start_range.start.astimezone(provider.zone).date()
    dates = list_dates(first_date, (start_range.end - start_range.start).days + 2)
    nights = (get_stay_period(provider, day, 1) for day in dates)
    return (night for night in nights if start_range.start <= night.start < start_range.end)


def find_first_free_start(criteria: SlotCriteria) -> datetime | None:
    bookable = get_bookable_range()
    busy_range = Period(bookable.start, bookable.end + MAX_SLOT_DURATION)
    return find_free_start(criteria, load_busy_periods(criteria, busy_range))


def find_free_start(criteria: SlotCriteria, busy_periods: BusyPeriods) -> datetime | None:
    """Return the earliest bookable start outside `busy_periods`."""
    periods = generate_offered_periods(criteria, get_bookable_range())
    return next((item.start for item in periods if find_free_resource(busy_periods, item)), None)
