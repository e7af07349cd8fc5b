import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Gives equal requests one key, so that a retry after a lost response is applied once. */
export function useIdempotencyKey() {
  const lastAttempt = useRef<{ fingerprint: string; key: string } | null>(null);
  return {
    getKey: (request: unknown): string => {
      const fingerprint = JSON.stringify(request);
      if (lastAttempt.current?.fingerprint !== fingerprint) {
        lastAttempt.current = { fingerprint, key: randomUUID() };
      }
      return lastAttempt.current.key;
    },
    /** Makes the next request a new one, even if it equals the last. */
    discardKey: (): void => {
      lastAttempt.current = null;
    },
  };
}
