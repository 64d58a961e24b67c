import { isAxiosError } from 'axios';

import { t } from '@/i18n';
import { formatWait } from '@/utils/compoundTime';

import type { Schemas } from './types';

export type ErrorCode = Schemas['Error']['code'] | 'offline' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly status?: number,
    readonly fields: Record<string, string> = {},
    readonly retryAfterSeconds = 0,
  ) {
    super(`The request failed with code ${code}.`);
  }

  /** True for a network failure or a 5xx status, after which the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<Schemas['Error']> | undefined>(error)) return new ApiError('server_error');
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');

  const { status, data, headers } = error.response;
  // A proxy answers with its own page, which has no code.
  const code = data?.code ?? (status === 413 ? 'too_large' : 'service_unavailable');
  return new ApiError(code, status, data?.fields, Number(headers['retry-after'] ?? 0));
}

export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSeconds } = convertToApiError(error);
  // A newer server can send a code that this release has no text for.
  return t([`errors.${code}`, 'errors.server_error'], { wait: formatWait(retryAfterSeconds) });
}

/** `code` is a reason code or one of the server's field validation codes. */
export function getFieldErrorMessage(code: string): string {
  return t([`common.fieldErrors.${code}`, `errors.${code}`], { defaultValue: t('common.validation.invalid') });
}
