import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subMinutes } from 'date-fns/subMinutes';

import type { MinuteRange, TimeOff } from '@/api/generated';
import {
  formatDate,
  formatDateTime,
  formatIsoDate,
  formatMinuteOfDay,
  formatTime,
  parseTime,
} from '@/format/dates';

/** Returns the calendar date `dayCount` days after `date`. */
export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseTime(date), dayCount));
}

export function countDaysBetween(firstDate: string, secondDate: string): number {
  return differenceInCalendarDays(parseTime(secondDate), parseTime(firstDate));
}

/** "10 AM" on the hour, and "10:30" otherwise. */
export function formatAxisLabel(minute: number): string {
  return formatMinuteOfDay(minute, minute % 60 === 0 ? 'h a' : 'h:mm');
}

/** "10:00 AM – 10:30 AM" */
export function formatMinuteRange({ startMinute, endMinute }: MinuteRange): string {
  return `${formatMinuteOfDay(startMinute)} – ${formatMinuteOfDay(endMinute)}`;
}

/** Formats whole days as dates, and part of one day as its date and two times. */
export function formatTimeOff({ startAt, endAt }: TimeOff): string {
  const firstDate = formatIsoDate(parseTime(startAt));
  const lastDate = formatIsoDate(subMinutes(parseTime(endAt), 1));
  const isWholeDays = [startAt, endAt].every((time) => time.includes('T00:00'));
  if (isWholeDays) return [...new Set([firstDate, lastDate])].map(formatDate).join(' – ');
  const endText = firstDate === lastDate ? formatTime(endAt) : formatDateTime(endAt);
  return `${formatDateTime(startAt)} – ${endText}`;
}

/** Returns the `presets` and the stored `value` in ascending order, each once. */
export function includeStoredValue(presets: number[], value: number): number[] {
  return [...new Set([...presets, value])].sort((first, second) => first - second);
}
