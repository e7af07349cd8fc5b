import type { Booking } from '@/api/generated';

export type DisplayStatus = Booking['status'] | 'under_review';

/** Returns the status that users see, which tells a payment under review from an unpaid one. */
export function getDisplayStatus({ status, payment }: Booking): DisplayStatus {
  return payment.status === 'under_review' ? 'under_review' : status;
}

export function isActive({ status }: Booking): boolean {
  return status === 'awaiting_payment' || status === 'pending' || status === 'confirmed';
}

export function isCancelled({ status }: Booking): boolean {
  return status === 'cancelled' || status === 'declined';
}
