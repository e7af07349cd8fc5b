import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getSelectionClasses } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/format/dates';
import { t } from '@/i18n';

import { type DayPeriod, groupByPeriod } from '../schedule';

// Above this text scale a time no longer fits a quarter of the width.
const MAX_FOUR_COLUMN_FONT_SCALE = 1.1;

interface SlotGridProps {
  startTimes: string[];
  value: string | null;
  onChange: (startAt: string) => void;
}

/** One day's start times, one time of day at once, which keeps the price in view. */
export function SlotGrid({ startTimes, value, onChange }: SlotGridProps) {
  const [chosenPeriod, setChosenPeriod] = useState<DayPeriod | null>(null);
  const { fontScale } = useWindowDimensions();
  const groups = groupByPeriod(startTimes);
  const group =
    groups.find(({ period }) => period === chosenPeriod) ??
    groups.find(({ period }) => period !== 'early') ??
    groups[0];
  if (!group) {
    return (
      <Notice tone="neutral" icon="calendar-outline" message={t('bookings.slots.noneOnDay')} />
    );
  }

  const columnClass = fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? 'w-1/3' : 'w-1/4';
  return (
    <View className="gap-2">
      {groups.length > 1 ? (
        <SegmentedControl
          options={groups.map(({ period }) => ({
            value: period,
            label: t(`bookings.slots.periods.${period}`),
          }))}
          value={group.period}
          onChange={setChosenPeriod}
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
          <View key={time} className={`p-1 ${columnClass}`}>
            <Touchable
              role="radio"
              aria-checked={time === value}
              onPress={() => {
                void selectionAsync();
                onChange(time);
              }}
              className={`min-h-11 justify-center rounded-xl ${getSelectionClasses(time === value)}`}
            >
              <Text isStrong color={time === value ? 'link' : 'primaryText'} align="center">
                {formatTime(time)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}
