import { View } from 'react-native';

import { type AvailabilitySource, useAvailability } from '@/api/bookings';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { QueryFallback } from '@/components/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatDate, formatMinuteOfDay, formatTime } from '@/format/dates';
import { t } from '@/i18n';

import { getLocalDate, selectStayDate, shiftDate, type TimeSelection } from '../schedule';
import { StayCalendar } from './StayCalendar';

// The API's maximum, which covers every bookable check-in date.
const DAY_COUNT = 92;

interface StayPickerProps {
  source: AvailabilitySource;
  checkOutMinute: number;
  /** The stay that is being rescheduled. Its length is kept, so only the check-in is chosen. */
  currentStay?: TimeSelection;
  value: TimeSelection;
  onChange: (selection: TimeSelection) => void;
}

/** Check-in and check-out dates on a month calendar that marks the full nights. */
export function StayPicker({
  source,
  checkOutMinute,
  currentStay,
  value,
  onChange,
}: StayPickerProps) {
  const query = useAvailability(source, { dayCount: DAY_COUNT });
  if (!query.data) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock className="h-96" />
      </Skeleton>
    );
    return <QueryFallback isInline query={query} skeleton={skeleton} />;
  }

  const { items, minDate, maxDate } = query.data;
  const days = new Map(items.map((day) => [day.date, day]));
  const fixedNightCount = currentStay?.nightCount ?? null;
  const initialStartAt = value.startAt ?? currentStay?.startAt;
  const checkInDate = value.startAt && getLocalDate(value.startAt);
  const checkOutDate =
    checkInDate && value.nightCount ? shiftDate(checkInDate, value.nightCount) : null;
  const maxNightCount = (checkInDate && days.get(checkInDate)?.maxNightCount) || 0;
  const latestCheckOutDate = checkInDate ? shiftDate(checkInDate, maxNightCount) : maxDate;

  return (
    <Card className="gap-2 p-2">
      <View className="flex-row items-center gap-3 px-2 pt-1">
        <StayEnd
          label={t('bookings.stay.checkIn')}
          date={checkInDate}
          time={value.startAt && formatTime(value.startAt)}
          isNext={!checkInDate}
        />
        <Icon name="arrow-forward" size={18} color="secondaryText" />
        <StayEnd
          label={t('bookings.stay.checkOut')}
          date={checkOutDate}
          time={formatMinuteOfDay(checkOutMinute)}
          placeholder={fixedNightCount ? t('common.nights', { count: fixedNightCount }) : undefined}
          isNext={Boolean(checkInDate)}
        />
      </View>
      <Divider />
      <StayCalendar
        initialDate={initialStartAt ? getLocalDate(initialStartAt) : (items[0]?.date ?? minDate)}
        minDate={minDate}
        maxDate={latestCheckOutDate > maxDate ? latestCheckOutDate : maxDate}
        checkInDate={checkInDate}
        checkOutDate={checkOutDate}
        isFull={(date) => date >= minDate && date < maxDate && !days.get(date)?.maxNightCount}
        getSelection={(date) => selectStayDate(days, value, date, fixedNightCount)}
        onChange={onChange}
      />
      {checkInDate && !checkOutDate ? (
        <Text variant="caption" color="secondaryText" align="center" className="px-2 pb-1">
          {t('bookings.stay.maxNights', { nights: t('common.nights', { count: maxNightCount }) })}
        </Text>
      ) : null}
    </Card>
  );
}

interface StayEndProps {
  label: string;
  date: string | null;
  time: string | null;
  placeholder?: string;
  /** True when the next tap on the calendar sets this date. */
  isNext: boolean;
}

function StayEnd({
  label,
  date,
  time,
  placeholder = t('bookings.stay.chooseDate'),
  isNext,
}: StayEndProps) {
  const placeholderColor = isNext ? 'link' : 'secondaryText';
  return (
    <View accessible className="flex-1">
      <Text variant="caption" color="secondaryText">
        {date ? t('common.dateAndTime', { date: label, time }) : label}
      </Text>
      <Text isStrong color={date ? 'primaryText' : placeholderColor}>
        {date ? formatDate(date) : placeholder}
      </Text>
    </View>
  );
}
