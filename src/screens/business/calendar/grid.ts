// The geometry of the staff schedule, in minutes past midnight.
import type { CalendarColumn, MinuteRange } from '@/api/generated';

const MIN_ROW_HEIGHT = 48;
// A booking's block has two lines of text inside this much padding.
const BLOCK_PADDING = 12;
const MINUTES_PER_HOUR = 60;
const ROW_MINUTES = 30;
// The lengths into which a row can be split, longest first.
const PART_MINUTES = [ROW_MINUTES, 15];
const MIN_PART_MINUTES = 10;
const MORNING_MINUTE = 9 * MINUTES_PER_HOUR;

export interface Grid {
  /** Consecutive ranges of time. Each is drawn `rowHeight` tall, whatever its length. */
  rows: MinuteRange[];
  rowHeight: number;
}

export function computeRowHeight(lineHeight: number): number {
  return Math.max(MIN_ROW_HEIGHT, 2 * lineHeight + BLOCK_PADDING);
}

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
 * with a shorter booking is split, which keeps that booking large enough to read and tap.
 */
export function computeRows(columns: CalendarColumn[]): MinuteRange[] {
  const bookings = columns.flatMap((column) => column.bookings.map((entry) => entry.minutes));
  const ranges = [...bookings, ...columns.flatMap((column) => column.workingMinutes)];
  if (ranges.length === 0) return [];
  const firstMinute = Math.min(...ranges.map((range) => range.startMinute));
  const lastMinute = Math.max(...ranges.map((range) => range.endMinute));
  const bounds = {
    startMinute: Math.floor(firstMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMinute: Math.ceil(lastMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
  return splitRange(bounds, ROW_MINUTES).flatMap((row) => {
    const rowBookings = bookings.filter((booking) => getLength(intersectRanges(row, booking)) > 0);
    const shortestMinutes = Math.min(...rowBookings.map(getLength));
    const partMinutes = PART_MINUTES.find((minutes) => minutes <= shortestMinutes);
    return splitRange(row, partMinutes ?? MIN_PART_MINUTES);
  });
}

/** Returns the distance from the top of the grid to `minute`, clamped to its height. */
export function getOffset({ rows, rowHeight }: Grid, minute: number): number {
  return rows.reduce((offset, row) => {
    const fraction = (minute - row.startMinute) / getLength(row);
    return offset + Math.min(Math.max(fraction, 0), 1) * rowHeight;
  }, 0);
}

export function getFrame(grid: Grid, range: MinuteRange): { top: number; height: number } {
  const top = getOffset(grid, range.startMinute);
  return { top, height: getOffset(grid, range.endMinute) - top };
}

/** `elapsedMinutes` is 0 on every future day, so 0 is within no row. */
export function isWithinRows(rows: MinuteRange[], elapsedMinutes: number): boolean {
  return (
    elapsedMinutes > 0 &&
    rows.some((row) => row.startMinute <= elapsedMinutes && elapsedMinutes < row.endMinute)
  );
}

/** Returns the minute that the timeline opens at: now, the first booking, or the morning. */
export function getInitialMinute(
  rows: MinuteRange[],
  columns: CalendarColumn[],
  elapsedMinutes: number,
): number {
  if (isWithinRows(rows, elapsedMinutes)) return elapsedMinutes;
  const bookings = columns.flatMap((column) => column.bookings);
  if (bookings.length === 0) return MORNING_MINUTE;
  return Math.min(...bookings.map((entry) => entry.minutes.startMinute));
}

/** Returns the working time that is neither booked nor blocked. */
export function listFreeRanges(column: CalendarColumn): MinuteRange[] {
  return [...column.bookings, ...column.timeOff].reduce(
    (ranges, entry) => ranges.flatMap((range) => subtractRange(range, entry.minutes)),
    column.workingMinutes,
  );
}

/** Returns the free parts of each row that have not ended and fill at least half of it. */
export function listFreeCells(
  rows: MinuteRange[],
  column: CalendarColumn,
  elapsedMinutes: number,
): MinuteRange[] {
  const freeRanges = listFreeRanges(column);
  return rows.flatMap((row) =>
    freeRanges
      .map((range) => intersectRanges(row, range))
      .filter((cell) => getLength(cell) >= getLength(row) / 2 && cell.endMinute > elapsedMinutes),
  );
}
