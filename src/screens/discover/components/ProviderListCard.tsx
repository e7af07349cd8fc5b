import { memo } from 'react';
import { View } from 'react-native';

import type { ProviderCard } from '@/api/generated';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { ProviderCover } from '@/components/ProviderCover';
import { Text } from '@/components/Text';
import { countDaysFromToday, formatPattern, formatRelativeDate, formatTime } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { t } from '@/i18n';

import { FavoriteButton } from './FavoriteButton';
import { ProviderFacts } from './ProviderFacts';
import { VerifiedMark } from './VerifiedMark';

function formatNextAvailable({ nextAvailableAt, nextAvailableKind }: ProviderCard): string | null {
  // A cached card can hold a time that has passed.
  if (!nextAvailableAt || new Date(nextAvailableAt) < new Date()) return null;
  const dayCount = countDaysFromToday(nextAvailableAt);
  const day =
    dayCount <= 1 ? formatRelativeDate(nextAvailableAt) : formatPattern(nextAvailableAt, 'd MMM');
  if (nextAvailableKind !== 'stay') return `${day} ${formatTime(nextAvailableAt)}`;
  if (dayCount > 1) return t('discover.freeFrom', { day });
  return t(dayCount === 0 ? 'discover.freeTonight' : 'discover.freeTomorrow');
}

interface ProviderListCardProps {
  provider: ProviderCard & { distanceKm?: number };
  onOpen: (id: string) => void;
}

export const ProviderListCard = memo(function ProviderListCard({
  provider,
  onOpen,
}: ProviderListCardProps) {
  const nextAvailable = formatNextAvailable(provider);
  return (
    <View testID="provider-card">
      <Card className="flex-row gap-3 p-3" onPress={() => onOpen(provider.id)}>
        <ProviderCover provider={provider} size={84} />
        <View className="flex-1 gap-0.5">
          <View className="me-7 flex-row items-center gap-1">
            <Text variant="cardTitle" numberOfLines={2} className="shrink">
              {provider.name}
            </Text>
            {provider.isVerified && <VerifiedMark size={16} />}
          </View>
          <ProviderFacts provider={provider} distanceKm={provider.distanceKm} />
          <View className="mt-auto flex-row flex-wrap items-center gap-1 pt-1.5">
            {nextAvailable && <Pill icon="time-outline" label={nextAvailable} />}
            {!nextAvailable && provider.category === 'shop' && (
              <Pill icon="bicycle-outline" label={t('discover.delivers')} />
            )}
            <View className="ms-auto flex-row items-baseline gap-1">
              <Text variant="caption" color="secondaryText">
                {t('discover.from')}
              </Text>
              <Text isStrong color="link">
                {formatPrice(provider.startingPriceMinor)}
              </Text>
            </View>
          </View>
        </View>
      </Card>
      <FavoriteButton
        providerId={provider.id}
        isStoredFavorite={provider.isFavorite}
        className="absolute end-0.5 top-0.5"
      />
    </View>
  );
});
