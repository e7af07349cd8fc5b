import { View } from 'react-native';

import type { CourierSummary } from '@/api/generated';
import { StatTile } from '@/components/StatTile';
import { formatPrice } from '@/format/money';
import { formatNumber } from '@/format/numbers';
import { t } from '@/i18n';

interface CourierHeaderProps {
  summary: CourierSummary | undefined;
  ratingAverage: number | null | undefined;
}

export function CourierHeader({ summary, ratingAverage }: CourierHeaderProps) {
  return (
    <View className="flex-row gap-2">
      <StatTile label={t('trips.deliveredToday')} value={summary && String(summary.todayCount)} />
      <StatTile
        label={t('trips.earnedToday')}
        value={summary && formatPrice(summary.todayEarningMinor)}
      />
      <StatTile
        label={t('trips.rating')}
        value={ratingAverage ? formatNumber(ratingAverage, 1) : undefined}
      />
    </View>
  );
}
