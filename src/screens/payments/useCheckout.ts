import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Checkout, Payment } from '@/api/generated';
import { openPaymentPage, PAYMENT_TAGS } from '@/api/payments';
import { useMarket } from '@/api/profile';
import { invalidateTags } from '@/api/queryClient';
import { useIsOnline } from '@/api/useIsOnline';
import { useBalance } from '@/api/wallet';
import { showToast } from '@/components/Toast';
import { formatMoney } from '@/format/money';
import { useIdempotencyKey } from '@/forms/useIdempotencyKey';
import { t } from '@/i18n';

export type PaymentMethod = Payment['method'];
export type CheckoutState = ReturnType<typeof useCheckout>;

/** The payment step of a booking, an order or premium. `totalMinor` is the server's quote. */
export function useCheckout(totalMinor: number | undefined) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { isCardAvailable } = useMarket();
  const balanceQuery = useBalance();
  const { getKey, discardKey } = useIdempotencyKey();
  const [preferredMethod, setPreferredMethod] = useState<PaymentMethod>('wallet');
  const [failureReason, setFailureReason] = useState<Payment['failureReason']>(null);
  const [isPaying, setIsPaying] = useState(false);
  // A second tap can arrive before `isPaying` has rendered.
  const isRequestActive = useRef(false);

  const walletMinor = balanceQuery.data?.withdrawableMinor ?? 0;
  const isWalletSufficient = walletMinor > 0 && walletMinor >= (totalMinor ?? 0);
  const method: PaymentMethod = isWalletSufficient ? preferredMethod : 'card';

  /**
   * Sends `request` with its `checkout` through `createPurchase`, and shows the processor's page
   * for a card. Resolves to the purchase with its latest payment, which may still be open, or to
   * null when the payment failed or another is in progress. Rejects when `createPurchase` does.
   */
  async function pay<Request extends object, Purchase extends { payment: Payment }>(
    request: Request,
    createPurchase: (body: Request & { checkout: Checkout }) => Promise<Purchase>,
  ): Promise<Purchase | null> {
    if (totalMinor === undefined || isRequestActive.current) return null;
    isRequestActive.current = true;
    setIsPaying(true);
    setFailureReason(null);
    try {
      // The key ignores the method: a wallet debit whose response was lost also changes `method`.
      const checkout = { method, idempotencyKey: getKey(request), expectedTotalMinor: totalMinor };
      const purchase = await createPurchase({ ...request, checkout });
      const payment = await openPaymentPage(purchase.payment);
      discardKey();
      if (!payment.failureReason) return { ...purchase, payment };
      setFailureReason(payment.failureReason);
      showToast(t('payments.notCompleted'), 'error');
      return null;
    } finally {
      isRequestActive.current = false;
      setIsPaying(false);
      void invalidateTags(queryClient, PAYMENT_TAGS);
    }
  }

  function getButtonLabel(): string {
    if (totalMinor === undefined) return t('payments.pay');
    const amount = formatMoney(totalMinor);
    return t(failureReason ? 'payments.tryAgain' : 'payments.payAmount', { amount });
  }

  function getDisabledReason(): string | null {
    if (!isOnline) return t('payments.offline');
    return method === 'card' && !isCardAvailable ? t('payments.noMethod') : null;
  }

  return {
    method,
    selectMethod: setPreferredMethod,
    walletMinor,
    isWalletSufficient,
    isCardAvailable,
    failureReason,
    isPaying,
    pay,
    /** Spread onto the Pay button. */
    buttonProps: {
      label: getButtonLabel(),
      isLoading: isPaying || balanceQuery.isLoading,
      disabledReason: getDisabledReason(),
    },
  };
}
