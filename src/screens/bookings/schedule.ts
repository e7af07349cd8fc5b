// Pure helpers of the slot and stay pickers. Dates are calendar dates such as "2027-01-13".
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';

import { getErrorCode } from '@/api/errors';
import type { DayAvailability } from '@/api/generated';
import { formatIsoDate, parseTime } from '@/format/dates';

export interface TimeSelection {
  startAt: string | null;
  /** Null for a slot, and for a stay until its check-out date is chosen. */
  nightCount: number | null;
}

const DAY_PERIODS = [
  { period: 'early', startHour: 0, endHour: 6 },
  { period: 'morning', startHour: 6, endHour: 12 },
  { period: 'afternoon', startHour: 12, endHour: 17 },
  { period: 'evening', startHour: 17, endHour: 24 },
] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number]['period'];

/** Returns true when the server refused the chosen time itself. */
export function isSlotError(error: unknown): boolean {
  return ['slot_taken', 'slot_unavailable'].includes(getErrorCode(error));
}

/** Returns the provider's calendar date of a start time, which carries the provider's offset. */
export function getLocalDate(startTime: string): string {
  return formatIsoDate(parseTime(startTime));
}

export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseTime(date), dayCount));
}

/** Groups one day's start times by time of day, leaving out the empty groups. */
export function groupByPeriod(startTimes: string[]): { period: DayPeriod; times: string[] }[] {
  return DAY_PERIODS.map(({ period, startHour, endHour }) => ({
    period,
    times: startTimes.filter((time) => {
      const hour = parseTime(time).getHours();
      return startHour <= hour && hour < endHour;
    }),
  })).filter(({ times }) => times.length > 0);
}

/** Returns the weeks of the month that starts at `monthStart`, with null outside the month. */
export function listWeeks(monthStart: Date): (string | null)[][] {
  const weekStarts = eachWeekOfInterval({ start: monthStart, end: endOfMonth(monthStart) });
  return weekStarts.map((start) =>
    eachDayOfInterval({ start, end: addDays(start, 6) }).map((day) =>
      isSameMonth(day, monthStart) ? formatIsoDate(day) : null,
    ),
  );
}

/**
 * Returns the stay after a tap on `date`, or null when that date cannot be tapped. A tap ends the
 * started stay if one room is free for all of it, and otherwise starts a new one.
 */
export function selectStayDate(
  days: Map<string, DayAvailability>,
  { startAt, nightCount }: TimeSelection,
  date: string,
  fixedNightCount: number | null,
): TimeSelection | null {
  if (startAt && !nightCount) {
    const checkInDate = getLocalDate(startAt);
    const newNightCount = differenceInCalendarDays(parseTime(date), parseTime(checkInDate));
    const maxNightCount = days.get(checkInDate)?.maxNightCount ?? 0;
    if (newNightCount >= 1 && newNightCount <= maxNightCount) {
      return { startAt, nightCount: newNightCount };
    }
  }
  const day = days.get(date);
  if (!day?.startTimes[0] || day.maxNightCount < (fixedNightCount ?? 1)) return null;
  return { startAt: day.startTimes[0], nightCount: fixedNightCount };
}
