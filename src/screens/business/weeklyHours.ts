// Edits of a week's opening intervals. The server checks the result for overlaps.
import type { OpeningInterval } from '@/api/generated';

const MINUTES_PER_DAY = 24 * 60;

const DEFAULT_TIMES = { openMinute: 9 * 60, closeMinute: 17 * 60 };
const BREAK_MINUTES = 60;
const SHIFT_MINUTES = 4 * 60;
const SATURDAY_TO_THURSDAY = [5, 6, 0, 1, 2, 3];

export const DEFAULT_HOURS: OpeningInterval[] = SATURDAY_TO_THURSDAY.map((weekday) => ({
  weekday,
  ...DEFAULT_TIMES,
}));

export function listDayIntervals(hours: OpeningInterval[], weekday: number): OpeningInterval[] {
  return hours.filter((interval) => interval.weekday === weekday);
}

export function isAllDay({ openMinute, closeMinute }: OpeningInterval): boolean {
  return openMinute === 0 && closeMinute === 0;
}

export function endsNextDay({ openMinute, closeMinute }: OpeningInterval): boolean {
  return closeMinute > 0 && closeMinute <= openMinute;
}

export function closeDay(hours: OpeningInterval[], weekday: number): OpeningInterval[] {
  return hours.filter((interval) => interval.weekday !== weekday);
}

/** Gives a closed day the default times, and an open day a further interval after a break. */
export function addInterval(hours: OpeningInterval[], weekday: number): OpeningInterval[] {
  const lastInterval = listDayIntervals(hours, weekday).at(-1);
  if (!lastInterval) return [...hours, { weekday, ...DEFAULT_TIMES }];
  const openMinute = (lastInterval.closeMinute + BREAK_MINUTES) % MINUTES_PER_DAY;
  const closeMinute = (openMinute + SHIFT_MINUTES) % MINUTES_PER_DAY;
  return [...hours, { weekday, openMinute, closeMinute }];
}

export function setAllDay(hours: OpeningInterval[], weekday: number): OpeningInterval[] {
  return [...closeDay(hours, weekday), { weekday, openMinute: 0, closeMinute: 0 }];
}

export function copyDay(
  hours: OpeningInterval[],
  sourceWeekday: number,
  targetWeekdays: number[],
): OpeningInterval[] {
  const intervals = listDayIntervals(hours, sourceWeekday);
  return [
    ...hours.filter((interval) => !targetWeekdays.includes(interval.weekday)),
    ...targetWeekdays.flatMap((weekday) => intervals.map((interval) => ({ ...interval, weekday }))),
  ];
}

export function countOpenDays(hours: OpeningInterval[]): number {
  return new Set(hours.map((interval) => interval.weekday)).size;
}
