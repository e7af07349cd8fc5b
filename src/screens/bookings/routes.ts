import { BookingFormScreen } from './BookingFormScreen';
import { BookingScreen } from './BookingScreen';
import { BookingsScreen } from './BookingsScreen';
import { RescheduleScreen } from './RescheduleScreen';

export type Params = {
  BookingForm: { providerId: string; serviceId?: string; petId?: string };
  /** `isNew` is set by the checkout that created the booking. */
  Booking: { id: string; isNew?: boolean };
  Reschedule: { id: string };
};

export const stackScreens = {
  BookingForm: BookingFormScreen,
  Booking: BookingScreen,
  Reschedule: RescheduleScreen,
};
export const tabScreens = { Bookings: BookingsScreen };
