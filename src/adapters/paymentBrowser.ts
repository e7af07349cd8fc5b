import { openAuthSessionAsync } from 'expo-web-browser';

import { PAYMENT_RETURN_URL } from '@/navigation/pendingLink';

export interface PaymentBrowser {
  /** Shows the processor's page. Resolves when the user returns, whatever the outcome. */
  open: (checkoutUrl: string) => Promise<void>;
}

export const paymentBrowser: PaymentBrowser = {
  open: async (checkoutUrl) => {
    await openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, {
      // Skips iOS's "wants to sign in" prompt.
      preferEphemeralSession: true,
      // Android otherwise destroys the page when the user switches apps for the bank's code.
      showInRecents: true,
    });
  },
};
