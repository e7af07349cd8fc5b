// The ranges that the calendar offers to block, from a tapped cell or room.
import type {
  CalendarColumn,
  Listing,
  MinuteRange,
  Resource,
  TimeOffRequest,
} from '@/api/generated';
import { formatDate, formatDuration } from '@/format/dates';
import { t } from '@/i18n';

import { formatMinuteRange, shiftDate } from '../format';

const DURATIONS_MINUTES = [30, 60, 120];
const NIGHT_COUNTS = [1, 2, 3, 7];

interface BlockOption {
  label: string;
  rangeText: string;
  range: Required<Pick<TimeOffRequest, 'startDate' | 'startMinute' | 'endDate' | 'endMinute'>>;
}

export interface BlockTarget {
  resource: Resource;
  date: string;
  /** The first is preselected. */
  options: BlockOption[];
}

export function buildStaffTarget(
  column: CalendarColumn,
  date: string,
  cell: MinuteRange,
): BlockTarget {
  const { startMinute } = cell;
  const closingMinute = Math.max(...column.workingMinutes.map((range) => range.endMinute));
  const longerEnds = DURATIONS_MINUTES.map((duration) => startMinute + duration).filter(
    (endMinute) => endMinute > cell.endMinute && endMinute < closingMinute,
  );
  const options = [...new Set([cell.endMinute, ...longerEnds, closingMinute])].map((endMinute) => ({
    label:
      endMinute === closingMinute
        ? t('calendar.block.restOfDay')
        : formatDuration(endMinute - startMinute),
    rangeText: formatMinuteRange({ startMinute, endMinute }),
    range: { startDate: date, startMinute, endDate: date, endMinute },
  }));
  return { resource: column.resource, date, options };
}

export function buildRoomTarget(resource: Resource, date: string, listing: Listing): BlockTarget {
  const options = NIGHT_COUNTS.map((count) => {
    const endDate = shiftDate(date, count);
    return {
      label: t('common.nights', { count }),
      rangeText: `${formatDate(date)} – ${formatDate(endDate)}`,
      range: {
        startDate: date,
        startMinute: listing.checkInMinute,
        endDate,
        endMinute: listing.checkOutMinute,
      },
    };
  });
  return { resource, date, options };
}
