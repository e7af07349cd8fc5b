import { isAxiosError } from 'axios';

import { findCodeText, t } from '@/i18n';

import type { ErrorBody } from './generated';

/** Typed input that the app cannot convert into a request. It is shown like a server field error. */
export class InputError extends Error {
  readonly body: ErrorBody;

  constructor(field: string, code: string, limit?: number) {
    super(`Invalid value for ${field}: ${code}.`);
    this.body = {
      code: 'invalid_input',
      message: this.message,
      fields: { [field]: { code, limit } },
    };
  }
}

export function getErrorBody(error: unknown): ErrorBody {
  if (error instanceof InputError) return error.body;
  if (!isAxiosError<ErrorBody | undefined>(error))
    return { code: 'unknown', message: String(error) };
  if (!error.response) return { code: 'network', message: error.message };
  return error.response.data?.code
    ? error.response.data
    : { code: 'unknown', message: error.message };
}

export function getErrorCode(error: unknown): string {
  return getErrorBody(error).code;
}

/** Returns true when the same request may succeed later: no response, a 5xx or a rate limit. */
export function isTransientError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  return !error.response || error.response.status >= 500 || error.response.status === 429;
}

/** Returns the translated message of each invalid field, by its dotted name in the request. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(getErrorBody(error).fields ?? {}).map(([field, { code, limit }]) => [
      field,
      findCodeText('fieldErrors', code, { limit }) ?? t('common.fieldErrors.invalid'),
    ]),
  );
}

/** Returns the translated message: that of the only invalid field, or that of the error's code. */
export function getErrorMessage(error: unknown): string {
  const { code, details } = getErrorBody(error);
  const [fieldMessage, otherFieldMessage] = Object.values(getFieldErrors(error));
  if (fieldMessage && !otherFieldMessage) return fieldMessage;
  return findCodeText('errors', code, details) ?? t('common.errors.unknown');
}
