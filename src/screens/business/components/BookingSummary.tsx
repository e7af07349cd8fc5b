import { View } from 'react-native';

import type { Booking } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { PetPicture } from '@/components/PetPicture';
import { Text } from '@/components/Text';
import { formatBookingTime } from '@/format/bookings';
import { formatDateTime, formatRelativeDateTime } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { listPetFacts } from '@/format/pets';
import { getPersonName, joinFacts } from '@/format/text';
import { t } from '@/i18n';

function formatSchedule(booking: Booking): string {
  const count = booking.nightCount;
  if (!count) return formatRelativeDateTime(booking.startAt);
  return joinFacts([formatBookingTime(booking), t('common.nights', { count })]);
}

/** What a provider decides on: the pet, the time, the earning, the note and the deadline. */
export function BookingSummary({ booking }: { booking: Booking }) {
  const { pet, note, responseDeadline } = booking;
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <PetPicture pet={pet} size={56} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="cardTitle" className="shrink">
              {booking.title}
            </Text>
            <Text isStrong color="link">
              {formatPrice(booking.earningMinor)}
            </Text>
          </View>
          <Text variant="caption" color="secondaryText">
            {joinFacts([pet.name, ...listPetFacts(pet)])}
          </Text>
          <Text isStrong>{formatSchedule(booking)}</Text>
          <Text variant="caption" color="secondaryText">
            {joinFacts([getPersonName(booking.owner), booking.resource.name])}
          </Text>
        </View>
      </View>
      {note ? (
        <View className="flex-row items-center gap-2 rounded-xl bg-screen px-3 py-2">
          <Icon name="chatbubble-ellipses-outline" size={16} color="secondaryText" />
          <Text color="secondaryText" numberOfLines={4} className="flex-1">
            {note}
          </Text>
        </View>
      ) : null}
      {booking.status === 'pending' && responseDeadline ? (
        <Text variant="caption" color="warning" isStrong>
          {t('today.answerBy', { time: formatDateTime(responseDeadline) })}
        </Text>
      ) : null}
    </View>
  );
}
