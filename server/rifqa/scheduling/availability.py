"""Which slots and nights of a service are free."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, union_all

from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.providers.hours import Period, convert_to_instant, list_dates, merge_periods
from rifqa.providers.models import Provider, Service, ServiceKind
from rifqa.scheduling.models import Reservation, Resource, ResourceKind, TimeOff
from rifqa.scheduling.slots import BusyPeriods, find_free_resource, generate_slots


@dataclass(frozen=True)
class DayAvailability:
    """The free start times of a local date. For a stay, that is the night's check-in time."""

    date: date
    start_times: list[datetime]


def get_bookable_range() -> Period:
    now, config = get_now(), get_config()
    return Period(now + config.min_booking_lead_time, now + config.max_booking_lead_time)


def get_stay_period(provider: Provider, check_in_date: date, night_count: int) -> Period:
    check_out_date = check_in_date + timedelta(days=night_count)
    return Period(
        convert_to_instant(check_in_date, provider.check_in_minute, provider.zone),
        convert_to_instant(check_out_date, provider.check_out_minute, provider.zone),
    )


def list_active_resources(provider_id: UUID) -> Sequence[Resource]:
    return db.session.scalars(
        select(Resource)
        .where(Resource.provider_id == provider_id, Resource.is_active)
        .order_by(Resource.created_at, Resource.id)
    ).all()


def load_busy_periods(
    service: Service, period: Period, resource_id: UUID | None = None
) -> BusyPeriods:
    """Return the reservations and time off that overlap `period`, for the service's resources."""
    kind = ResourceKind.ROOM if service.kind == ServiceKind.STAY else ResourceKind.STAFF
    rows = db.session.execute(
        union_all(
            *(
                select(model.resource_id, model.start_at, model.end_at).where(
                    model.provider_id == service.provider_id,
                    model.end_at > period.start,
                    model.start_at < period.end,
                )
                for model in (Reservation, TimeOff)
            )
        )
    ).all()
    return {
        resource.id: merge_periods(
            Period(start, end) for busy_id, start, end in rows if busy_id in (resource.id, None)
        )
        for resource in list_active_resources(service.provider_id)
        if resource.kind == kind and resource_id in (resource.id, None)
    }


def generate_offered_periods(
    provider: Provider, service: Service, start_range: Period
) -> Iterator[Period]:
    """Yield the service's slots, or its single nights, that start in `start_range`, busy or not."""
    if service.kind != ServiceKind.STAY:
        step = timedelta(minutes=provider.slot_minutes)
        duration = timedelta(minutes=service.duration_minutes)
        return generate_slots(provider.hours, provider.zone, step, duration, start_range)
    first_date = start_range.start.astimezone(provider.zone).date()
    dates = list_dates(first_date, (start_range.end - start_range.start).days + 2)
    nights = (get_stay_period(provider, day, 1) for day in dates)
    return (night for night in nights if start_range.start <= night.start < start_range.end)


def generate_free_periods(
    provider: Provider, service: Service, start_range: Period, resource_id: UUID | None = None
) -> Iterator[Period]:
    bookable = get_bookable_range()
    start_range = Period(max(start_range.start, bookable.start), min(start_range.end, bookable.end))
    # No slot or night lasts two days.
    busy_range = Period(start_range.start, start_range.end + timedelta(days=2))
    busy_periods = load_busy_periods(service, busy_range, resource_id)
    offered_periods = generate_offered_periods(provider, service, start_range)
    return (period for period in offered_periods if find_free_resource(busy_periods, period))


def list_availability(
    service: Service, from_date: date | None, day_count: int, resource_id: UUID | None
) -> list[DayAvailability]:
    provider = service.provider
    zone = provider.zone
    dates = list_dates(from_date or get_now().astimezone(zone).date(), day_count)
    start_range = Period(
        convert_to_instant(dates[0], 0, zone),
        convert_to_instant(dates[-1] + timedelta(days=1), 0, zone),
    )
    days = {day: DayAvailability(day, []) for day in dates}
    for period in generate_free_periods(provider, service, start_range, resource_id):
        local_start = period.start.astimezone(zone)
        days[local_start.date()].start_times.append(local_start)
    return list(days.values())
