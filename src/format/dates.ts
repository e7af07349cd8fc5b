import { TZDate } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { getLanguage, t } from '@/i18n';

const LOCALES = { ar, en: enUS };
const TIME_PATTERN = 'h:mm\u00a0a';
const MONDAY = new Date(2024, 0, 1);

/**
 * Parses an API time. One with an offset stays in that offset; one in UTC ("Z") and a plain
 * date are in the phone's zone.
 */
export function parseTime(isoTime: string): Date {
  const offset = /T.*([+-]\d\d:\d\d)$/.exec(isoTime)?.[1];
  const date = parseISO(isoTime);
  // Hermes rejects an offset as a zone, so each TZDate operation pays for several Intl exceptions.
  return offset && offset !== format(date, 'xxx') ? new TZDate(isoTime, offset) : date;
}

export function formatPattern(time: string | Date, pattern: string): string {
  const date = typeof time === 'string' ? parseTime(time) : time;
  return format(date, pattern, { locale: LOCALES[getLanguage()] });
}

/** Returns the calendar date that `date` shows, as "2027-01-13". */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "5:30 PM" */
export function formatTime(isoTime: string): string {
  return formatPattern(isoTime, TIME_PATTERN);
}

/** "Wed 13 Jan" */
export function formatDate(isoTime: string): string {
  return formatPattern(isoTime, getLanguage() === 'ar' ? 'EEEE d MMMM' : 'EEE d MMM');
}

/** "13 January 2027" */
export function formatFullDate(isoTime: string): string {
  return formatPattern(isoTime, 'd MMMM yyyy');
}

/** "Wed 13 Jan, 5:30 PM" */
export function formatDateTime(isoTime: string): string {
  return t('common.dateAndTime', { date: formatDate(isoTime), time: formatTime(isoTime) });
}

/** Returns the number of calendar days from today to `isoTime`, in its own zone. */
export function countDaysFromToday(isoTime: string): number {
  return differenceInCalendarDays(parseTime(isoTime), new Date());
}

/** "Today", "Tomorrow", "Yesterday" or "Wed 13 Jan" */
export function formatRelativeDate(isoTime: string): string {
  const key = (['yesterday', 'today', 'tomorrow'] as const)[countDaysFromToday(isoTime) + 1];
  return key ? t(`common.${key}`) : formatDate(isoTime);
}

/** "Today, 5:30 PM" */
export function formatRelativeDateTime(isoTime: string): string {
  return t('common.dateAndTime', { date: formatRelativeDate(isoTime), time: formatTime(isoTime) });
}

/** "now", "5 min", "2 h", "3 d" or "13 Jan" */
export function formatElapsedTime(isoTime: string): string {
  const minutes = differenceInMinutes(new Date(), parseTime(isoTime));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('common.now');
  if (hours < 1) return t('common.shortMinutes', { count: minutes });
  if (days < 1) return t('common.shortHours', { count: hours });
  return days < 7 ? t('common.shortDays', { count: days }) : formatPattern(isoTime, 'd MMM');
}

/** "30 min" or "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = t('common.hours', { count: Math.floor(totalMinutes / 60) });
  const minutes = t('common.minutes', { count: totalMinutes % 60 });
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : t('common.hoursAndMinutes', { hours, minutes });
}

/** Formats minutes past midnight: 1050 is "5:30 PM". */
export function formatMinuteOfDay(minute: number, pattern = TIME_PATTERN): string {
  return formatPattern(addMinutes(MONDAY, minute), pattern);
}

/** Formats the API's weekday, where 0 is Monday. */
export function formatWeekday(weekday: number): string {
  return formatPattern(addMinutes(MONDAY, weekday * 24 * 60), 'EEEE');
}

/** The API's weekdays in display order, from Sunday. */
export const WEEKDAYS = [6, 0, 1, 2, 3, 4, 5];

/** "8 months" or "3 years" */
export function formatAge(birthDate: string): string {
  const months = differenceInMonths(new Date(), parseISO(birthDate));
  if (months < 1) return t('common.underOneMonth');
  const age =
    months < 12
      ? t('common.months', { count: months })
      : t('common.years', { count: Math.floor(months / 12) });
  return age.replace(' ', '\u00a0');
}
