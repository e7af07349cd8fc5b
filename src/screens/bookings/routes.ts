export type Params = {
  BookingForm: { providerId: string; serviceId?: string; petId?: string };
  Booking: { id: string };
};

export const stackScreens = {};
export const tabScreens = {};
