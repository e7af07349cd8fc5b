import { openAuthSessionAsync } from 'expo-web-browser';

export interface PaymentBrowser {
  /** Shows the processor's page. Resolves when the user returns, whatever the outcome. */
  open: (checkoutUrl: string) => Promise<void>;
}

const RETURN_URL = 'rifqa://payment-return';

export const paymentBrowser: PaymentBrowser = {
  open: async (checkoutUrl) => {
    // An ephemeral session skips iOS's "wants to sign in" prompt.
    await openAuthSessionAsync(checkoutUrl, RETURN_URL, { preferEphemeralSession: true });
  },
};
