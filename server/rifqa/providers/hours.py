"""Weekly opening hours, as pure functions."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple, TypedDict
from zoneinfo import ZoneInfo

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


class OpeningInterval(TypedDict):
    """`weekday` 0 is Monday. A `close_minute` at or before `open_minute` is on the next day."""

    weekday: int
    open_minute: int
    close_minute: int


class Period(NamedTuple):
    """The half-open range [start, end) between two instants."""

    start: datetime
    end: datetime

    def overlaps(self, other: "Period") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Period") -> bool:
        return self.start <= other.start and other.end <= self.end


class MinuteRange(NamedTuple):
    """A half-open range of clock time within one day, in minutes from 0 to 1440."""

    start_minute: int
    end_minute: int


def get_duration_minutes(interval: OpeningInterval) -> int:
    return (interval["close_minute"] - interval["open_minute"]) % MINUTES_PER_DAY or MINUTES_PER_DAY


def convert_to_instant(day: date, minute: int, zone: ZoneInfo) -> datetime:
    """Return the UTC instant at which the clock in `zone` shows `minute` past midnight of `day`."""
    return (datetime.combine(day, time(), zone) + timedelta(minutes=minute)).astimezone(UTC)


def get_day_period(day: date, zone: ZoneInfo) -> Period:
    return Period(convert_to_instant(day, 0, zone), convert_to_instant(day, MINUTES_PER_DAY, zone))


def convert_to_minute_range(period: Period, day: date, zone: ZoneInfo) -> MinuteRange:
    """Return the clock times in `zone` at which `period` starts and ends, clamped to `day`."""
    midnight = datetime.combine(day, time(), zone)
    # Subtracting two times of one zone gives the difference in clock time.
    minutes = ((instant.astimezone(zone) - midnight) // timedelta(minutes=1) for instant in period)
    return MinuteRange(*(min(max(minute, 0), MINUTES_PER_DAY) for minute in minutes))


def list_dates(first_date: date, day_count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def list_opening_periods(
    hours: Sequence[OpeningInterval], zone: ZoneInfo, dates: Iterable[date]
) -> list[Period]:
    """Return, in order, the periods that open on `dates`."""
    return sorted(
        Period(
            convert_to_instant(day, interval["open_minute"], zone),
            convert_to_instant(day, interval["open_minute"] + get_duration_minutes(interval), zone),
        )
        for day in dates
        for interval in hours
        if interval["weekday"] == day.weekday()
    )


def merge_periods(periods: Iterable[Period]) -> list[Period]:
    merged: list[Period] = []
    for period in sorted(periods):
        if merged and period.start <= merged[-1].end:
            merged[-1] = Period(merged[-1].start, max(merged[-1].end, period.end))
        else:
            merged.append(period)
    return merged


def list_open_periods(
    hours: Sequence[OpeningInterval], zone: ZoneInfo, bounds: Period
) -> list[Period]:
    """Return the merged parts of `bounds` that are within `hours`."""
    first_date = bounds.start.astimezone(zone).date() - timedelta(days=1)
    day_count = (bounds.end.astimezone(zone).date() - first_date).days + 1
    periods = merge_periods(list_opening_periods(hours, zone, list_dates(first_date, day_count)))
    return [
        Period(max(period.start, bounds.start), min(period.end, bounds.end))
        for period in periods
        if period.overlaps(bounds)
    ]


def list_closed_periods(
    hours: Sequence[OpeningInterval], zone: ZoneInfo, bounds: Period
) -> list[Period]:
    """Return the parts of `bounds` that are outside `hours`."""
    open_periods = list_open_periods(hours, zone, bounds)
    starts = [bounds.start, *(period.end for period in open_periods)]
    ends = [*(period.start for period in open_periods), bounds.end]
    return [Period(start, end) for start, end in zip(starts, ends, strict=True) if start < end]


def find_current_or_next_period(
    hours: Sequence[OpeningInterval], zone: ZoneInfo, now: datetime
) -> Period | None:
    yesterday = now.astimezone(zone).date() - timedelta(days=1)
    periods = merge_periods(list_opening_periods(hours, zone, list_dates(yesterday, 9)))
    return next((period for period in periods if now < period.end), None)


def list_week_minute_ranges(hours: Sequence[OpeningInterval]) -> list[tuple[int, int]]:
    """Return the hours as [start, end) minutes from Monday 00:00, split at the week's end."""
    ranges = []
    for interval in hours:
        start = interval["weekday"] * MINUTES_PER_DAY + interval["open_minute"]
        end = start + get_duration_minutes(interval)
        ranges.append((start, min(end, MINUTES_PER_WEEK)))
        if end > MINUTES_PER_WEEK:
            ranges.append((0, end - MINUTES_PER_WEEK))
    return ranges


def find_overlapping_interval(hours: Sequence[OpeningInterval]) -> int | None:
    """Return the index of an interval that opens before another one closes, if there is one."""
    ranges = sorted(
        (start, end, index)
        for index, interval in enumerate(hours)
        for start, end in list_week_minute_ranges([interval])
    )
    return next((index for (_, end, _), (start, _, index) in pairwise(ranges) if start < end), None)
