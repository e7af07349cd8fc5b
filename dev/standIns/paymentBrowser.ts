import type { PaymentBrowser } from '@/adapters/paymentBrowser';

const POLL_INTERVAL_MS = 100;

export const paymentBrowser: PaymentBrowser = {
  open: async (checkoutUrl) => {
    const popup = window.open(checkoutUrl, 'payment', 'width=390,height=600');
    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  },
};
