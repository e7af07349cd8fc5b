import { CanceledError, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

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
  client.instance.interceptors.response.use(
    (response) => {
      cancelIfSessionReplaced(response.config);
      return response;
    },
    async (error: unknown) => {
      if (isAxiosError(error)) cancelIfSessionReplaced(error.config);
      if (isTokenRejected(error)) await endSession();
      throw error;
    },
  );
}

export function getApiUrl(): string {
  return client.getConfig().baseURL ?? '';
}

function getToken(): string | undefined {
  return useSession.getState().session?.token;
}

function isTokenRejected(error: unknown): boolean {
  const hasToken = isAxiosError(error) && Boolean(error.config?.headers.Authorization);
  return hasToken && getErrorCode(error) === 'invalid_token';
}

/** A late response to an earlier user must not show a toast in the current session, or end it. */
function cancelIfSessionReplaced(request: InternalAxiosRequestConfig | undefined): void {
  const authorization = request?.headers.Authorization;
  const token = getToken();
  if (authorization && token && authorization !== `Bearer ${token}`)
    throw new CanceledError('The request’s token belongs to an earlier session.');
}
