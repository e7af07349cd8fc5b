// The navigator remounts at each sign-in, and by default would reopen the launch link every time.
import { Linking } from 'react-native';

import { useSession } from '@/stores/session';

export const PAYMENT_RETURN_URL = 'rifqa://payment-return';

let pendingUrl: string | null = null;

export async function captureLaunchLink(): Promise<void> {
  const url = await Linking.getInitialURL();
  // The system ended the app during the payment, so no checkout screen awaits the result.
  pendingUrl = url?.startsWith(PAYMENT_RETURN_URL) ? 'rifqa://bookings' : url;
}

/** Returns the pending link once, and only when there is a session. */
export function takePendingLink(): string | null {
  if (!useSession.getState().session) return null;
  const url = pendingUrl;
  pendingUrl = null;
  return url;
}

/** Passes each incoming link to `listener`, or keeps it until sign-in. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (useSession.getState().session) listener(url);
    else pendingUrl = url;
  });
  return () => subscription.remove();
}
