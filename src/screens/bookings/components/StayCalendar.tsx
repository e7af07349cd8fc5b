import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatFullDate, formatIsoDate, formatPattern, parseTime } from '@/format/dates';
import { getLanguage, t } from '@/i18n';

import { listWeeks, type TimeSelection } from '../schedule';

// Any month that starts on a Sunday gives the weekday headings.
const [HEADING_WEEK = []] = listWeeks(new Date(2024, 8, 1));

interface StayCalendarProps {
  initialDate: string;
  minDate: string;
  maxDate: string;
  checkInDate: string | null;
  checkOutDate: string | null;
  isFull: (date: string) => boolean;
  /** Returns the stay that a tap on `date` gives, or null when it cannot be tapped. */
  getSelection: (date: string) => TimeSelection | null;
  onChange: (selection: TimeSelection) => void;
}

export function StayCalendar(props: StayCalendarProps) {
  const [month, setMonth] = useState(() => startOfMonth(parseTime(props.initialDate)));
  const nextMonth = addMonths(month, 1);
  const weeks = listWeeks(month);
  const hasFullNight = weeks.flat().some((date) => date && isMarkedFull(date, props));
  // Arabic has no short weekday names that fit a column, so its calendars use one letter.
  const weekdayPattern = getLanguage() === 'ar' ? 'EEEEE' : 'EEE';
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          color="link"
          label={t('bookings.stay.previousMonth')}
          disabled={formatIsoDate(month) <= props.minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text role="heading" variant="cardTitle" align="center" className="flex-1">
          {formatPattern(month, 'LLLL yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="link"
          label={t('bookings.stay.nextMonth')}
          disabled={formatIsoDate(nextMonth) > props.maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {HEADING_WEEK.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            className="flex-1"
          >
            {date && formatPattern(date, weekdayPattern)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row py-px">
          {week.map((date, index) =>
            date ? (
              <DayCell key={date} date={date} {...props} />
            ) : (
              <View key={index} className="flex-1" />
            ),
          )}
        </View>
      ))}
      {hasFullNight && (
        <Text variant="caption" color="secondaryText" align="center" className="px-2 py-1">
          {t('bookings.stay.fullLegend')}
        </Text>
      )}
    </View>
  );
}

function isInStay(date: string, { checkInDate, checkOutDate }: StayCalendarProps): boolean {
  return checkInDate !== null && checkInDate <= date && date <= (checkOutDate ?? checkInDate);
}

function isMarkedFull(date: string, props: StayCalendarProps): boolean {
  return props.isFull(date) && !isInStay(date, props);
}

function DayCell({ date, ...props }: StayCalendarProps & { date: string }) {
  const { checkInDate, checkOutDate } = props;
  const selection = props.getSelection(date);
  const isEnd = date === checkInDate || date === checkOutDate;
  const isSelected = isInStay(date, props);
  const isFull = isMarkedFull(date, props);
  const restingColor = isFull ? 'danger' : 'primaryText';
  const bandClasses = [
    isSelected && checkOutDate ? 'bg-selected' : 'bg-transparent',
    date === checkInDate ? 'rounded-s-xl' : 'rounded-s-none',
    date === checkOutDate ? 'rounded-e-xl' : 'rounded-e-none',
  ].join(' ');
  return (
    <View className={`flex-1 ${bandClasses}`}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={
          isFull ? t('bookings.stay.fullDay', { date: formatFullDate(date) }) : formatFullDate(date)
        }
        disabled={!selection && !isSelected}
        onPress={() => selection && props.onChange(selection)}
        className={`min-h-11 justify-center rounded-xl ${isEnd ? 'bg-button' : 'bg-transparent'}`}
      >
        <Text
          align="center"
          isStrong={isSelected}
          color={isEnd ? 'onButton' : restingColor}
          className={isFull ? 'line-through' : 'no-underline'}
        >
          {formatPattern(date, 'd')}
        </Text>
      </Touchable>
    </View>
  );
}
