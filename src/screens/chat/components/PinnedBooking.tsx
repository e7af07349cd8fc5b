import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Booking } from '@/api/generated';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatBookingTime } from '@/format/bookings';
import { BookingStatusPill } from '@/screens/bookings/components/BookingStatusPill';

export function PinnedBooking({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  return (
    <Card
      className="mx-4 mb-1 mt-4 min-h-11 flex-row items-center gap-2.5 px-3 py-2"
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    >
      <Icon name="calendar" color="link" />
      <View className="flex-1">
        <Text isStrong numberOfLines={1}>
          {booking.pet.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatBookingTime(booking)}
        </Text>
      </View>
      <BookingStatusPill booking={booking} />
    </Card>
  );
}
