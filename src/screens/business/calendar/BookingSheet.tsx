import { View } from 'react-native';

import type { Booking } from '@/api/generated';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { BookingActionButtons } from '@/screens/bookings/components/BookingActionButtons';
import { BookingStatusPill } from '@/screens/bookings/components/BookingStatusPill';
import type { BookingActions } from '@/screens/bookings/useBookingActions';

import { BookingSummary } from '../components/BookingSummary';

interface BookingSheetProps {
  booking: Booking;
  actions: BookingActions;
  onOpen: (bookingId: string) => void;
  onClose: () => void;
}

export function BookingSheet({ booking, actions, onOpen, onClose }: BookingSheetProps) {
  return (
    <Sheet title={booking.pet.name} onClose={onClose}>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <BookingStatusPill booking={booking} />
        <Button
          variant="text"
          size="small"
          label={t('calendar.openBooking')}
          onPress={() => onOpen(booking.id)}
        />
      </View>
      <BookingSummary booking={booking} />
      <BookingActionButtons booking={booking} actions={actions} size="small" />
    </Sheet>
  );
}
