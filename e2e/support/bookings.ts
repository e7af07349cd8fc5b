import { callControl } from './api';

/**
 * Creates a card-paid booking of `provider`'s service. Returns {id, paymentId, petId}.
 * Options: status, startInHours (from the current hour; negative is past), petId, nightCount, note.
 * A completed booking's earning dates from its end.
 */
export function createBooking(owner, provider, options = {}) {
  return callControl('/bookings', {
    ownerId: owner.userId,
    serviceId: provider.serviceId,
    status: 'confirmed',
    startInHours: 48,
    ...options,
  });
}
