import { useState } from 'react';
import { View } from 'react-native';

import type { DailyEarning } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPattern, formatRelativeDate } from '@/format/dates';
import { formatMoney, formatSignedMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

function describeDay({ date, amountMinor }: DailyEarning): string {
  const amount = amountMinor < 0 ? formatSignedMoney(amountMinor) : formatMoney(amountMinor);
  return joinFacts([formatRelativeDate(date), amount]);
}

/** One bar a day, oldest first. Tapping a bar shows its amount. */
export function EarningsChart({ days }: { days: DailyEarning[] }) {
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days.at(-1);
  const maxAmountMinor = Math.max(1, ...days.map(({ amountMinor }) => amountMinor));
  return (
    <Card className="gap-3 py-4">
      <View className="gap-0.5 px-4">
        <Text role="heading" isStrong>
          {t('wallet.chartTitle')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {selectedDay && describeDay(selectedDay)}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('wallet.chartTitle')} className="flex-row px-2">
        {days.map((day) => {
          const isSelected = day === selectedDay;
          const height = (MAX_BAR_HEIGHT * day.amountMinor) / maxAmountMinor;
          return (
            <Touchable
              key={day.date}
              role="radio"
              aria-checked={isSelected}
              label={describeDay(day)}
              onPress={() => setSelectedDate(day.date)}
              className="flex-1 justify-end gap-1"
            >
              <View
                className={`mx-1.5 rounded-lg ${isSelected ? 'bg-button' : 'bg-accent-soft'}`}
                style={{ height: Math.max(MIN_BAR_HEIGHT, height) }}
              />
              <Text
                variant="caption"
                align="center"
                color={isSelected ? 'primaryText' : 'secondaryText'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatPattern(day.date, 'EEE')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
