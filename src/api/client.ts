import { isAxiosError } from 'axios';

import { getLanguage } from '@/i18n';
import { endSession, useSession } from '@/stores/session';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const TIMEOUT_MS = 30_000;

export function configureApiClient(baseURL: string): void {
  client.setConfig({ baseURL, timeout: TIMEOUT_MS, auth: getToken });
  client.instance.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', getLanguage());
    return request;
  });
  client.instance.interceptors.response.use(undefined, async (error: unknown) => {
    if (isCurrentTokenRejected(error)) await endSession();
    throw error;
  });
}

export function getApiUrl(): string {
  return client.getConfig().baseURL ?? '';
}

function getToken(): string | undefined {
  return useSession.getState().session?.token;
}

/** A late rejection of an earlier user's token must not end the current session. */
function isCurrentTokenRejected(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    getErrorCode(error) === 'invalid_token' &&
    error.config?.headers.Authorization === `Bearer ${getToken()}`
  );
}
