import type { Booking, BookingCard } from '@/api/generated';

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

/** Returns true once a refund has started, also for a completed booking after a dispute. */
export function isRefunded({ payment }: Booking): boolean {
  return payment.refundDestination !== null;
}
