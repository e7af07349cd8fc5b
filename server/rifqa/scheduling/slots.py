"""Slot computation, as pure functions."""

from bisect import bisect_right
from collections.abc import Iterator, Mapping, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from rifqa.providers.hours import (
    OpeningInterval,
    Period,
    list_dates,
    list_opening_periods,
    merge_periods,
)

# Maps each resource id to its busy periods, merged and in order.
BusyPeriods = Mapping[UUID, Sequence[Period]]

MAX_INSTANT = datetime.max.replace(tzinfo=UTC)
WINDOW_DURATION = timedelta(days=7)


def generate_slots(
    hours: Sequence[OpeningInterval],
    zone: ZoneInfo,
    step: timedelta,
    duration: timedelta,
    start_range: Period,
) -> Iterator[Period]:
    """Yield the slots that start in `start_range` and lie wholly within the opening hours.

    Starts are `step` apart from each interval's opening. A slot may continue into an interval
    that opens as its own closes.
    """
    # Windows keep the generator lazy, because many callers need only the first slot.
    window_start = start_range.start
    while window_start < start_range.end:
        window = Period(window_start, min(window_start + WINDOW_DURATION, start_range.end))
        yield from generate_window_slots(hours, zone, step, duration, window)
        window_start = window.end


def generate_window_slots(
    hours: Sequence[OpeningInterval],
    zone: ZoneInfo,
    step: timedelta,
    duration: timedelta,
    start_range: Period,
) -> Iterator[Period]:
    first_date = start_range.start.astimezone(zone).date() - timedelta(days=1)
    last_date = (start_range.end + duration).astimezone(zone).date()
    periods = list_opening_periods(
        hours, zone, list_dates(first_date, (last_date - first_date).days + 1)
    )
    open_periods = merge_periods(periods)
    for period in periods:
        closing_time = next(merged.end for merged in open_periods if merged.contains(period))
        start = period.start
        while start < min(period.end, start_range.end) and start + duration <= closing_time:
            if start >= start_range.start:
                yield Period(start, start + duration)
            start += step


def find_next_busy_start(periods: Sequence[Period], instant: datetime) -> datetime:
    """Return the start of the first of `periods` that ends after `instant`, or MAX_INSTANT."""
    index = bisect_right(periods, instant, key=lambda busy: busy.end)
    return periods[index].start if index < len(periods) else MAX_INSTANT


def find_free_resource(busy_periods: BusyPeriods, period: Period) -> UUID | None:
    for resource_id, periods in busy_periods.items():
        if period.end <= find_next_busy_start(periods, period.start):
            return resource_id
    return None
