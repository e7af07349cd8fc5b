import type { BookingCard } from '@/api/generated';

export type DisplayStatus = BookingCard['status'] | 'under_review';

/** Returns the status that users see, which tells a payment under review from an unpaid one. */
export function getDisplayStatus({ status, payment }: BookingCard): DisplayStatus {
  return payment.status === 'under_review' ? 'under_review' : status;
}

export function isActive({ status }: BookingCard): boolean {
  return status === 'awaiting_payment' || status === 'pending' || status === 'confirmed';
}

export function isCancelled({ status }: BookingCard): boolean {
  return status === 'cancelled' || status === 'declined';
}
