// The geometry of the staff schedule, in minutes past midnight.
import type { CalendarColumn, MinuteRange } from '@/api/generated';

export const ROW_HEIGHT = 48;
const MINUTES_PER_HOUR = 60;
const ROW_MINUTES = 30;
const SHORT_ROW_MINUTES = 15;

/** Consecutive ranges of time. Each is drawn ROW_HEIGHT tall, whatever its length. */
export type Rows = MinuteRange[];

function getLength({ startMinute, endMinute }: MinuteRange): number {
  return endMinute - startMinute;
}

function splitRange(range: MinuteRange, partMinutes: number): MinuteRange[] {
  return Array.from({ length: getLength(range) / partMinutes }, (_, index) => ({
    startMinute: range.startMinute + index * partMinutes,
    endMinute: range.startMinute + (index + 1) * partMinutes,
  }));
}

function intersectRanges(first: MinuteRange, second: MinuteRange): MinuteRange {
  return {
    startMinute: Math.max(first.startMinute, second.startMinute),
    endMinute: Math.min(first.endMinute, second.endMinute),
  };
}

function subtractRange(range: MinuteRange, removed: MinuteRange): MinuteRange[] {
  return [
    { ...range, endMinute: Math.min(range.endMinute, removed.startMinute) },
    { ...range, startMinute: Math.max(range.startMinute, removed.endMinute) },
  ].filter((part) => getLength(part) > 0);
}

/**
 * Returns half-hour rows over the whole hours that cover every shift and booking. A half hour
 * with a shorter booking has two rows, which keeps that booking large enough to read and tap.
 */
export function computeRows(columns: CalendarColumn[]): Rows {
  const bookings = columns.flatMap((column) => column.bookings.map((entry) => entry.minutes));
  const ranges = [...bookings, ...columns.flatMap((column) => column.workingMinutes)];
  if (ranges.length === 0) return [];
  const firstMinute = Math.min(...ranges.map((range) => range.startMinute));
  const lastMinute = Math.max(...ranges.map((range) => range.endMinute));
  const bounds = {
    startMinute: Math.floor(firstMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMinute: Math.ceil(lastMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
  const shortBookings = bookings.filter((booking) => getLength(booking) < ROW_MINUTES);
  return splitRange(bounds, ROW_MINUTES).flatMap((row) =>
    shortBookings.some((booking) => getLength(intersectRanges(row, booking)) > 0)
      ? splitRange(row, SHORT_ROW_MINUTES)
      : [row],
  );
}

/** Returns the distance from the top of `rows` to `minute`, clamped to their height. */
export function getOffset(rows: Rows, minute: number): number {
  return rows.reduce((offset, row) => {
    const fraction = (minute - row.startMinute) / getLength(row);
    return offset + Math.min(Math.max(fraction, 0), 1) * ROW_HEIGHT;
  }, 0);
}

export function getFrame(rows: Rows, range: MinuteRange): { top: number; height: number } {
  const top = getOffset(rows, range.startMinute);
  return { top, height: getOffset(rows, range.endMinute) - top };
}

/** Returns the parts of each row that are working time, free, not over and long enough to tap. */
export function listFreeCells(
  rows: Rows,
  column: CalendarColumn,
  elapsedMinutes: number,
): MinuteRange[] {
  const freeRanges = [...column.bookings, ...column.timeOff].reduce(
    (ranges, entry) => ranges.flatMap((range) => subtractRange(range, entry.minutes)),
    column.workingMinutes,
  );
  return rows
    .flatMap((row) => freeRanges.map((range) => intersectRanges(row, range)))
    .filter((cell) => getLength(cell) >= SHORT_ROW_MINUTES && cell.endMinute > elapsedMinutes);
}
