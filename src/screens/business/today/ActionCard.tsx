import type { Booking } from '@/api/generated';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import {
  BookingActionButtons,
  MAIN_ACTIONS,
} from '@/screens/bookings/components/BookingActionButtons';
import type { BookingActions } from '@/screens/bookings/useBookingActions';

import { BookingSummary } from '../components/BookingSummary';

interface ActionCardProps {
  booking: Booking;
  actions: BookingActions;
  onOpen: (bookingId: string) => void;
}

/** A booking that awaits the provider, with the buttons of its allowed actions. */
export function ActionCard({ booking, actions, onOpen }: ActionCardProps) {
  return (
    <Card className="gap-3 p-3">
      <Touchable onPress={() => onOpen(booking.id)}>
        <BookingSummary booking={booking} />
      </Touchable>
      <BookingActionButtons
        booking={booking}
        actions={actions}
        candidates={MAIN_ACTIONS}
        size="small"
      />
    </Card>
  );
}
