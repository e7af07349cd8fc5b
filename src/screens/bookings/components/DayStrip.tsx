import { View } from 'react-native';

import type { DayAvailability } from '@/api/generated';
import { ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { countDaysFromToday, formatFullDate, formatPattern } from '@/format/dates';
import { t } from '@/i18n';

interface DayStripProps {
  days: DayAvailability[];
  value: string;
  onChange: (date: string) => void;
}

export function DayStrip({ days, value, onChange }: DayStripProps) {
  return (
    <View role="radiogroup" aria-label={t('bookings.slots.day')}>
      <ChipRow>
        {days.map(({ date, startTimes }) => {
          const isSelected = date === value;
          const color = isSelected ? 'onButton' : 'primaryText';
          return (
            <Touchable
              key={date}
              role="radio"
              label={formatFullDate(date)}
              aria-checked={isSelected}
              disabled={startTimes.length === 0 && !isSelected}
              onPress={() => onChange(date)}
              className={`min-h-[60px] min-w-[56px] justify-center rounded-2xl border px-1.5 py-1 ${isSelected ? 'border-button bg-button' : 'border-border bg-surface'}`}
            >
              <Text variant="caption" color={color} align="center">
                {countDaysFromToday(date) === 0 ? t('common.today') : formatPattern(date, 'EEE')}
              </Text>
              <Text variant="header" color={color} align="center">
                {formatPattern(date, 'd')}
              </Text>
            </Touchable>
          );
        })}
      </ChipRow>
    </View>
  );
}
