import { isAxiosError } from 'axios';
import i18next from 'i18next';

import { en } from '../../locales/en';

/** A refusal by the server, or a failure to reach it: `code` is then `network` or `timeout`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<{ code?: string; message?: string } | null>(error)) return null;
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network', error.message);
  }
  const { code, message } = error.response.data ?? {};
  // Every refusal by the API has both fields, so any other reply is from a proxy in front of it.
  return new ApiError(code ?? 'service_unavailable', message ?? error.message);
}

/** Returns the `code` of a failed request or socket event, and `unknown` for any other error. */
export function getErrorCode(error: unknown): string {
  return toApiError(error)?.code ?? 'unknown';
}

/** Returns `errors.<code>` from any feature's locale file, and otherwise the server's message. */
export function getErrorMessage(error: unknown): string {
  const apiError = toApiError(error);
  if (!apiError) return i18next.t('common.errors.unknown');
  const keys = Object.keys(en).map((feature) => `${feature}.errors.${apiError.code}`);
  return i18next.t(keys, { defaultValue: '' }) || apiError.message;
}

/** Tells whether the same request may succeed when it is repeated. */
export function isTransientError(error: unknown): boolean {
  return ['network', 'timeout', 'service_unavailable', 'mail_unavailable'].includes(
    getErrorCode(error),
  );
}
