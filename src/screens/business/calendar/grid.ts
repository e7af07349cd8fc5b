// The geometry of the staff schedule, in minutes past midnight.
import type { CalendarColumn, MinuteRange } from '@/api/generated';

export const ROW_HEIGHT = 48;
const MINUTES_PER_HOUR = 60;
const LONG_ROW_MINUTES = 30;
const SHORT_ROW_MINUTES = 15;

export interface Grid extends MinuteRange {
  rowMinutes: number;
}

/**
 * Returns the whole hours that cover every shift and booking, or null when there is none.
 * Rows are halved when a booking would otherwise be shorter than a row.
 */
export function computeGrid(columns: CalendarColumn[]): Grid | null {
  const bookingRanges = columns.flatMap((column) => column.bookings.map((entry) => entry.minutes));
  const ranges = [...bookingRanges, ...columns.flatMap((column) => column.workingMinutes)];
  if (ranges.length === 0) return null;
  const firstMinute = Math.min(...ranges.map((range) => range.startMinute));
  const lastMinute = Math.max(...ranges.map((range) => range.endMinute));
  const hasShortBooking = bookingRanges.some((range) => getLength(range) < LONG_ROW_MINUTES);
  return {
    startMinute: Math.floor(firstMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMinute: Math.ceil(lastMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    rowMinutes: hasShortBooking ? SHORT_ROW_MINUTES : LONG_ROW_MINUTES,
  };
}

function getLength({ startMinute, endMinute }: MinuteRange): number {
  return endMinute - startMinute;
}

export function getOffset(grid: Grid, minute: number): number {
  const clampedMinute = Math.min(Math.max(minute, grid.startMinute), grid.endMinute);
  return ((clampedMinute - grid.startMinute) / grid.rowMinutes) * ROW_HEIGHT;
}

/** Returns the position of `range`, cut to the grid. */
export function getFrame(grid: Grid, range: MinuteRange): { top: number; height: number } {
  const top = getOffset(grid, range.startMinute);
  return { top, height: getOffset(grid, range.endMinute) - top };
}

export function listRows({ startMinute, endMinute, rowMinutes }: Grid): MinuteRange[] {
  return Array.from({ length: (endMinute - startMinute) / rowMinutes }, (_, index) => ({
    startMinute: startMinute + index * rowMinutes,
    endMinute: startMinute + (index + 1) * rowMinutes,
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

/** Returns the part of each row that is working time, free and not over. Slivers are left out. */
export function listFreeCells(
  grid: Grid,
  column: CalendarColumn,
  elapsedMinutes: number,
): MinuteRange[] {
  const freeRanges = [...column.bookings, ...column.timeOff].reduce(
    (ranges, entry) => ranges.flatMap((range) => subtractRange(range, entry.minutes)),
    column.workingMinutes,
  );
  return listRows(grid)
    .flatMap((row) => freeRanges.map((range) => intersectRanges(row, range)))
    .filter((cell) => getLength(cell) >= grid.rowMinutes / 2 && cell.endMinute > elapsedMinutes);
}
