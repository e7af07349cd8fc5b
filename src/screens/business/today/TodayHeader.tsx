import { View } from 'react-native';

import type { Business, Today } from '@/api/generated';
import { selectTranslation } from '@/components/BilingualField';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { formatPattern } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { formatNumber } from '@/format/numbers';
import { t, type TextKey } from '@/i18n';
import { NotificationBell } from '@/screens/notifications/components/NotificationBell';
import type { Category } from '@/theme/illustrations';

const COUNT_LABELS: Partial<Record<Category, TextKey>> = {
  boarding: 'today.guests',
  transport: 'today.rides',
  shop: 'today.orders',
};

export function TodayHeader({ business, today }: { business: Business; today?: Today }) {
  const { name, category, ratingAverage } = business.listing;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="onHeader">
            {formatPattern(business.today, 'EEEE d MMMM')}
          </Text>
          <Text role="heading" variant="header" color="onHeader" numberOfLines={2}>
            {selectTranslation(name)}
          </Text>
        </View>
        <NotificationBell />
      </View>
      {/* An amount cannot wrap, so its tile keeps its width and the others share the rest. */}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <StatTile
            label={t(COUNT_LABELS[category] ?? 'today.visits')}
            value={
              today && formatNumber(category === 'shop' ? today.orderCount : today.bookingCount)
            }
          />
        </View>
        <View className="min-w-[32%]">
          <StatTile
            label={t('today.recentEarnings')}
            value={today && formatPrice(today.recentEarningMinor)}
          />
        </View>
        <View className="flex-1">
          <StatTile
            label={t('today.rating')}
            value={ratingAverage === null ? t('discover.new') : formatNumber(ratingAverage, 1)}
          />
        </View>
      </View>
    </>
  );
}
