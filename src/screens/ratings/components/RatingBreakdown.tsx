import { View } from 'react-native';

import type { RatingSummary } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatNumber } from '@/format/numbers';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { Stars } from './Stars';

/** The average beside one bar for each number of stars. Renders nothing without ratings. */
export function RatingBreakdown({ summary }: { summary: RatingSummary }) {
  const { average, count: totalCount, breakdown } = summary;
  if (average === null) return null;
  return (
    <Card className="flex-row items-center gap-5 p-4">
      <View accessible className="items-center gap-1">
        <Text variant="display">{formatNumber(average, 1)}</Text>
        <Stars value={average} />
        <Text variant="caption" color="secondaryText">
          {t('ratings.reviewCount', { count: totalCount })}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        {breakdown.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={joinFacts([
              t('common.stars', { count: stars }),
              t('ratings.reviewCount', { count }),
            ])}
            className="flex-row items-center gap-2"
          >
            <Text variant="caption" color="secondaryText" align="center" className="min-w-3">
              {stars}
            </Text>
            <View className="h-2 flex-1 flex-row overflow-hidden rounded-full bg-track">
              <View
                className="rounded-full bg-star"
                style={{ width: `${(100 * count) / totalCount}%` }}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
