import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from '@/domain/types';

/** Returns the API's error code, or `network_error` if `error` carries no answer from the API. */
export function getErrorCode(error: unknown): ErrorCode | 'network_error' {
  const body = isAxiosError<Partial<ErrorResponse> | null>(error) ? error.response?.data : null;
  return body?.code ?? 'network_error';
}

/** Rethrows `error` unless it is a failed request, which callers expect while offline. */
export function rethrowUnlessRequestError(error: unknown): void {
  if (!isAxiosError(error)) {
    throw error;
  }
}
