import { isSameMonth } from 'date-fns/isSameMonth';

import type { Booking } from '@/api/generated';
import { t } from '@/i18n';

import { formatDateTime, formatPattern, parseTime } from './dates';

/** "11–16 Jan" or "30 Jan – 2 Feb" */
function formatDateRange(startTime: string, endTime: string): string {
  const end = formatPattern(endTime, 'd MMM');
  return isSameMonth(parseTime(startTime), parseTime(endTime))
    ? t('bookings.dayRange', { start: formatPattern(startTime, 'd'), end })
    : t('bookings.dateRange', { start: formatPattern(startTime, 'd MMM'), end });
}

/** "Wed 13 Jan, 5:30 PM", or "11–16 Jan" for a stay. */
export function formatBookingTime(booking: Pick<Booking, 'kind' | 'startAt' | 'endAt'>): string {
  return booking.kind === 'stay'
    ? formatDateRange(booking.startAt, booking.endAt)
    : formatDateTime(booking.startAt);
}
