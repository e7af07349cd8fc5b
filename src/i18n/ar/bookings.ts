import type { bookings as english } from '../en/bookings';
import type { Arabic } from '../types';

export const bookings: Arabic<typeof english> = {};
