import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { BookingCard as BookingCardData } from '@/api/generated';
import { Card } from '@/components/Card';
import { ProviderCover } from '@/components/ProviderCover';
import { Text } from '@/components/Text';
import { formatBookingTime } from '@/format/bookings';
import { formatMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { BookingStatusPill } from './BookingStatusPill';

/** A booking in its owner's lists. It opens the booking. */
export function BookingCard({ booking }: { booking: BookingCardData }) {
  const navigation = useNavigation();
  const { refundStatus } = booking.payment;
  return (
    <Card
      className="flex-row gap-3 p-3"
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    >
      <ProviderCover provider={booking.provider} size={72} />
      <View className="flex-1">
        <Text variant="cardTitle">{formatBookingTime(booking)}</Text>
        <Text numberOfLines={2}>{joinFacts([booking.title, booking.pet.name])}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {booking.provider.name}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <BookingStatusPill booking={booking} />
          <Text variant="caption" color="secondaryText" isStrong>
            {refundStatus === 'none'
              ? formatMoney(booking.totalMinor)
              : t(`payments.refundStatuses.${refundStatus}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
