import type { OpeningInterval } from '@/api/generated';
import { Card } from '@/components/Card';
import { ValueRow } from '@/components/ValueRow';
import { formatMinuteOfDay, formatWeekday, WEEKDAYS } from '@/format/dates';
import { t } from '@/i18n';

function formatInterval({ openMinute, closeMinute }: OpeningInterval): string {
  return openMinute === closeMinute
    ? t('discover.openAllDay')
    : `${formatMinuteOfDay(openMinute)} – ${formatMinuteOfDay(closeMinute)}`;
}

function formatDayHours(hours: OpeningInterval[], weekday: number): string {
  const intervals = hours.filter((interval) => interval.weekday === weekday);
  return intervals.map(formatInterval).join('\n') || t('discover.closed');
}

export function OpeningHours({ hours }: { hours: OpeningInterval[] }) {
  const days = WEEKDAYS.map((weekday) => ({
    label: formatWeekday(weekday),
    value: formatDayHours(hours, weekday),
  }));
  const isSameDaily = new Set(days.map((day) => day.value)).size === 1;
  const rows = isSameDaily
    ? [{ label: t('discover.everyDay'), value: formatDayHours(hours, 0) }]
    : days;
  return (
    <Card className="gap-2 p-4">
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}
