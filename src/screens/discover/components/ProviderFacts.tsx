import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ProviderCard } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDistance, formatNumber } from '@/format/numbers';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

interface ProviderFactsProps extends PropsWithChildren {
  provider: Pick<ProviderCard, 'category' | 'ratingAverage' | 'ratingCount'>;
  distanceKm?: number;
}

/** The category, distance and rating, on a line that wraps. */
export function ProviderFacts({ provider, distanceKm, children }: ProviderFactsProps) {
  const { category, ratingAverage, ratingCount } = provider;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text color="secondaryText">
        {joinFacts([
          t(`common.categories.${category}`),
          distanceKm !== undefined && formatDistance(distanceKm),
          ratingAverage === null && t('discover.new'),
        ])}
      </Text>
      {ratingAverage !== null && (
        <View className="flex-row items-center gap-1">
          <Icon name="star" size={14} color="star" />
          <Text isStrong>{formatNumber(ratingAverage, 1)}</Text>
          <Text color="secondaryText">({formatNumber(ratingCount)})</Text>
        </View>
      )}
      {children}
    </View>
  );
}
