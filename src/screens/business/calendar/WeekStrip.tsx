import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DaySummary } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate, formatPattern, parseTime } from '@/format/dates';
import { t } from '@/i18n';

import { shiftDate } from '../format';
import { WeekdayLabel } from './WeekdayLabel';

const MAX_DOT_COUNT = 3;

interface WeekStripProps {
  date: string;
  today: string;
  summaries: DaySummary[];
  action: ReactNode;
  onChange: (date: string) => void;
  onOpenPicker: () => void;
}

export function WeekStrip({
  date,
  today,
  summaries,
  action,
  onChange,
  onOpenPicker,
}: WeekStripProps) {
  const sunday = shiftDate(date, -parseTime(date).getDay());
  const weekDates = Array.from({ length: 7 }, (_, index) => shiftDate(sunday, index));
  return (
    <>
      <View className="flex-row items-center gap-1">
        <Touchable
          label={t('calendar.chooseDate')}
          onPress={onOpenPicker}
          className="min-h-11 flex-1 flex-row items-center gap-1"
        >
          <Text
            variant="header"
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="shrink"
          >
            {formatPattern(date, date.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : 'MMM yyyy')}
          </Text>
          <Icon name="chevron-down" size={16} color="onHeader" />
        </Touchable>
        {date !== today && (
          <IconButton
            icon="today-outline"
            variant="header"
            label={t('calendar.goToToday')}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          variant="header"
          label={t('calendar.previousWeek')}
          onPress={() => onChange(shiftDate(date, -7))}
        />
        <IconButton
          icon="chevron-forward"
          variant="header"
          label={t('calendar.nextWeek')}
          onPress={() => onChange(shiftDate(date, 7))}
        />
        {action}
      </View>
      <View role="radiogroup" className="flex-row gap-0.5">
        {weekDates.map((weekDate) => (
          <DayTile
            key={weekDate}
            date={weekDate}
            summary={summaries.find((summary) => summary.date === weekDate)}
            isSelected={weekDate === date}
            isToday={weekDate === today}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </View>
    </>
  );
}

interface DayTileProps {
  date: string;
  summary?: DaySummary;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

/** Has a dot for each booking, up to MAX_DOT_COUNT. A request's dot is amber. */
function DayTile({ date, summary, isSelected, isToday, onPress }: DayTileProps) {
  const { bookingCount = 0, requestCount = 0 } = summary ?? {};
  const color = isSelected ? 'onAccent' : 'onHeader';
  const restingFill = isToday ? 'bg-header-tile' : 'bg-transparent';
  const bookingDotFill = isSelected ? 'bg-on-accent' : 'bg-on-header';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatDate(date)}: ${t('calendar.bookingCount', { count: bookingCount })}`}
      onPress={onPress}
      className={`flex-1 items-center rounded-2xl py-2 ${isSelected ? 'bg-white' : restingFill}`}
    >
      <WeekdayLabel date={date} color={color} />
      <Text variant="cardTitle" color={color}>
        {formatPattern(date, 'd')}
      </Text>
      <View className="h-1.5 flex-row gap-0.5">
        {Array.from({ length: Math.min(bookingCount, MAX_DOT_COUNT) }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 w-1.5 rounded-full ${index < requestCount ? 'bg-star' : bookingDotFill}`}
          />
        ))}
      </View>
    </Touchable>
  );
}
