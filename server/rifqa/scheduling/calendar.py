"""Free start times, grouped by local date for a picker."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from rifqa.core.config import get_config
from rifqa.providers.hours import Period, convert_to_instant, list_dates
from rifqa.providers.models import Provider, ServiceKind
from rifqa.scheduling.availability import (
    MAX_SLOT_DURATION,
    SlotCriteria,
    find_free_start,
    generate_offered_periods,
    get_bookable_range,
    load_busy_periods,
)
from rifqa.scheduling.slots import BusyPeriods, find_free_resource, find_next_busy_start


@dataclass
class DayAvailability:
    date: date
    # For a stay, the check-in time when the night is free.
    start_times: list[datetime] = field(default_factory=list)
    # The longest stay from this date that one room can take. Zero except for a stay.
    max_night_count: int = 0


@dataclass(frozen=True)
class Availability:
    items: list[DayAvailability]
    # The first and last dates on which a booking can start, free or not.
    min_date: date
    max_date: date


def get_availability(
    criteria: SlotCriteria, from_date: date | None, day_count: int
) -> Availability:
    """Return `day_count` days from `from_date`, which defaults to the first free day."""
    zone, bookable = criteria.provider.zone, get_bookable_range()
    first_offered = next(generate_offered_periods(criteria, bookable), bookable)
    search_range = get_date_range(from_date, day_count, zone) if from_date else bookable
    busy_periods = load_busy_periods(
        criteria, Period(search_range.start, search_range.end + get_max_duration(criteria))
    )
    if from_date is None:
        first_start = find_free_start(criteria, busy_periods) or first_offered.start
        from_date = first_start.astimezone(zone).date()
    return Availability(
        items=list_days(criteria, busy_periods, from_date, day_count),
        min_date=first_offered.start.astimezone(zone).date(),
        max_date=bookable.end.astimezone(zone).date(),
    )


def get_date_range(from_date: date, day_count: int, zone: ZoneInfo) -> Period:
    end_date = from_date + timedelta(days=day_count)
    return Period(convert_to_instant(from_date, 0, zone), convert_to_instant(end_date, 0, zone))


def get_max_duration(criteria: SlotCriteria) -> timedelta:
    night_count = get_config().max_stay_nights if criteria.kind == ServiceKind.STAY else 0
    return MAX_SLOT_DURATION + timedelta(days=night_count)


def list_days(
    criteria: SlotCriteria, busy_periods: BusyPeriods, from_date: date, day_count: int
) -> list[DayAvailability]:
    provider, is_stay = criteria.provider, criteria.kind == ServiceKind.STAY
    start_range = get_date_range(from_date, day_count, provider.zone)
    days = {day: DayAvailability(day) for day in list_dates(from_date, day_count)}
    for period in generate_offered_periods(criteria, start_range):
        if find_free_resource(busy_periods, period):
            local_start = period.start.astimezone(provider.zone)
            day = days[local_start.date()]
            day.start_times.append(local_start)
            if is_stay:
                day.max_night_count = count_free_nights(provider, busy_periods, period.start)
    return list(days.values())


def count_free_nights(provider: Provider, busy_periods: BusyPeriods, check_in_at: datetime) -> int:
    free_until = max(find_next_busy_start(room, check_in_at) for room in busy_periods.values())
    first_check_out_date = check_in_at.astimezone(provider.zone).date() + timedelta(days=1)
    return sum(
        convert_to_instant(day, provider.check_out_minute, provider.zone) <= free_until
        for day in list_dates(first_check_out_date, get_config().max_stay_nights)
    )
