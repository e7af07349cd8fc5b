import { View } from 'react-native';

import type { TripCard } from '@/api/generated';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { formatRelativeDateTime } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { t } from '@/i18n';

/** Returns when the pickup is due or, for a trip that has ended, when it ended. */
function describeTime({ status, scheduledAt, updatedAt }: TripCard): string {
  if (status === 'unassigned' || status === 'assigned') {
    return scheduledAt
      ? t('trips.pickupAt', { time: formatRelativeDateTime(scheduledAt) })
      : t('trips.pickupNow');
  }
  return status === 'picked_up' ? t('trips.statuses.picked_up') : formatRelativeDateTime(updatedAt);
}

/** What is carried and when. `showsFee` adds the courier's earning. */
export function TripHeading({ trip, showsFee }: { trip: TripCard; showsFee: boolean }) {
  const isPayable = trip.status !== 'failed' && trip.status !== 'cancelled';
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-xl bg-selected">
        <Illustration name={trip.purpose === 'order' ? 'package' : 'van'} size={32} />
      </View>
      <View className="flex-1">
        <Text variant="cardTitle">{trip.title}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" color="secondaryText" className="shrink">
            {describeTime(trip)}
          </Text>
          {showsFee && isPayable && (
            <Text variant="cardTitle" color="link">
              {formatPrice(trip.feeMinor)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
