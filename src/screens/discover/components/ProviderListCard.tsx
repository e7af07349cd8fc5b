import { memo } from 'react';
import { View } from 'react-native';

import type { ProviderCard } from '@/api/generated';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { ProviderCover } from '@/components/ProviderCover';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { countDaysFromToday, formatPattern, formatRelativeDate, formatTime } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { t } from '@/i18n';
import { useIsNarrow } from '@/theme/useIsNarrow';

import { FavoriteButton } from './FavoriteButton';
import { ProviderFacts } from './ProviderFacts';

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

function AvailabilityAndPrice({ provider }: { provider: ProviderCard }) {
  const nextAvailable = formatNextAvailable(provider);
  return (
    <View className="flex-row flex-wrap items-center gap-1">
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
  );
}

function VerifiedBadge() {
  return (
    <View
      accessible
      role="img"
      aria-label={t('discover.verified')}
      className="absolute -end-1 -top-1 h-6 w-6 items-center justify-center rounded-full bg-surface"
    >
      <Icon name="checkmark-circle" color="link" size={20} />
    </View>
  );
}

export function ProviderListSkeleton() {
  return <ListSkeleton pictureClassName="h-[84px] w-[84px]" />;
}

interface ProviderListCardProps {
  provider: ProviderCard;
  distanceKm?: number;
  nameLineCount?: number;
  onOpen: (id: string) => void;
}

/** On a narrow screen, the availability and price move below the picture and take the full width. */
export const ProviderListCard = memo(function ProviderListCard({
  provider,
  distanceKm,
  nameLineCount = 2,
  onOpen,
}: ProviderListCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <View testID="provider-card">
      <Card className="gap-2 p-3" onPress={() => onOpen(provider.id)}>
        <View className="flex-row gap-3">
          <View className="self-start">
            <ProviderCover provider={provider} size={isNarrow ? 56 : 84} />
            {provider.isVerified && <VerifiedBadge />}
          </View>
          <View className="flex-1 justify-between gap-2">
            <View className="gap-0.5">
              <Text variant="cardTitle" numberOfLines={nameLineCount} className="me-7">
                {provider.name}
              </Text>
              <ProviderFacts provider={provider} distanceKm={distanceKm} />
            </View>
            {!isNarrow && <AvailabilityAndPrice provider={provider} />}
          </View>
        </View>
        {isNarrow && <AvailabilityAndPrice provider={provider} />}
      </Card>
      <FavoriteButton
        providerId={provider.id}
        isStoredFavorite={provider.isFavorite}
        className="absolute end-0.5 top-0.5"
      />
    </View>
  );
});
