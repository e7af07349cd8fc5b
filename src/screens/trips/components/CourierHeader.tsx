import { View } from 'react-native';

import type { CourierSummary } from '@/api/generated';
import { Text } from '@/components/Text';
import { formatPrice } from '@/format/money';
import { formatNumber } from '@/format/numbers';
import { t } from '@/i18n';

const NO_VALUE = '–';

interface CourierHeaderProps {
  summary: CourierSummary | undefined;
  ratingAverage: number | null | undefined;
}

export function CourierHeader({ summary, ratingAverage }: CourierHeaderProps) {
  const figures = [
    { label: t('trips.deliveredToday'), value: summary && String(summary.todayCount) },
    { label: t('trips.earnedToday'), value: summary && formatPrice(summary.todayEarningMinor) },
    { label: t('trips.rating'), value: ratingAverage ? formatNumber(ratingAverage, 1) : null },
  ];
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value }) => (
        <View key={label} accessible className="flex-1 rounded-2xl bg-header-tile px-3 py-2.5">
          <Text variant="cardTitle" color="onHeader">
            {value ?? NO_VALUE}
          </Text>
          <Text variant="caption" color="onHeader">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
