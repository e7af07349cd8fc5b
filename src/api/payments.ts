import { useMutation } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';

import { getPayment, type Payment } from './generated';

/** The tags of everything that a payment can change. */
export const PAYMENT_TAGS = [
  'activity',
  'bookings',
  'orders',
  'premium',
  'profile',
  'providers',
  'wallet',
];

/** Makes the server query the processor, and returns the result. */
async function fetchPayment(id: string): Promise<Payment> {
  const { data } = await getPayment({ path: { id }, throwOnError: true });
  return data;
}

/** Shows the processor's page if `payment` awaits a card, and returns its latest known state. */
export async function openPaymentPage(payment: Payment): Promise<Payment> {
  if (payment.status !== 'initiated' || !payment.checkoutUrl) return payment;
  await getAdapters().paymentBrowser.open(payment.checkoutUrl);
  // The purchase exists even if this query fails, and its own screen queries again.
  return fetchPayment(payment.id).catch(() => payment);
}

/** Reopens the processor's page for the payment with the given id. */
export function useContinuePayment() {
  return useMutation({
    mutationFn: async (id: string) => openPaymentPage(await fetchPayment(id)),
    meta: { invalidates: PAYMENT_TAGS },
  });
}
