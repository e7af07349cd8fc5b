import { selectionAsync } from 'expo-haptics';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import { getSelectionClasses } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinuteOfDay, formatTime } from '@/format/dates';
import { t } from '@/i18n';

import { type DayPeriod, groupByPeriod } from '../schedule';

const MAX_COLUMN_COUNT = 4;
// 10:00 AM, the time with the widest label.
const WIDEST_LABEL_MINUTE = 600;

interface SlotGridProps {
  startTimes: string[];
  value: string | null;
  onChange: (startAt: string | null) => void;
}

/** One day's start times, one period of the day at a time, which keeps the form short. */
export function SlotGrid({ startTimes, value, onChange }: SlotGridProps) {
  const [chosenPeriod, setChosenPeriod] = useState<DayPeriod | null>(null);
  const groups = groupByPeriod(startTimes);
  const group =
    groups.find(({ times }) => value && times.includes(value)) ??
    groups.find(({ period }) => period === chosenPeriod) ??
    groups.find(({ period }) => period !== 'early') ??
    groups[0];
  if (!group) {
    return (
      <Notice tone="neutral" icon="calendar-outline" message={t('bookings.slots.noneOnDay')} />
    );
  }

  function selectPeriod(period: DayPeriod) {
    // Pay must not stay enabled for a time that is no longer shown.
    if (period !== group?.period) onChange(null);
    setChosenPeriod(period);
  }

  return (
    <View className="gap-2">
      {groups.length > 1 ? (
        <SegmentedControl
          options={groups.map(({ period }) => ({
            value: period,
            label: t(`bookings.slots.periods.${period}`),
          }))}
          value={group.period}
          onChange={selectPeriod}
        />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t(`bookings.slots.periods.${group.period}`)}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={t('bookings.slots.time')}
        className="-mx-1 flex-row flex-wrap"
      >
        {group.times.map((time) => (
          <GridCell key={time}>
            <Touchable
              role="radio"
              aria-checked={time === value}
              onPress={() => {
                void selectionAsync();
                onChange(time);
              }}
              className={`my-1 min-h-11 justify-center rounded-xl ${getSelectionClasses(time === value)}`}
            >
              <Text isStrong color={time === value ? 'link' : 'primaryText'} align="center">
                {formatTime(time)}
              </Text>
            </Touchable>
          </GridCell>
        ))}
        {/* Empty cells keep those of an incomplete last row from stretching. */}
        {Array.from({ length: MAX_COLUMN_COUNT - 1 }, (_, index) => (
          <GridCell key={index} />
        ))}
      </View>
    </View>
  );
}

/** A hidden label gives every cell the same width, so large text wraps into fewer, even columns. */
function GridCell({ children }: PropsWithChildren) {
  return (
    <View className="min-w-[24%] grow px-1">
      <View aria-hidden className="h-0 overflow-hidden px-1.5">
        <Text isStrong>{formatMinuteOfDay(WIDEST_LABEL_MINUTE)}</Text>
      </View>
      {children}
    </View>
  );
}
