import type { ApiErrorBody, ApiErrorDetails } from '@riwaq/core';
import { AxiosError, isAxiosError } from 'axios';

/** A failed request. `status` is null when no response arrived. */
export interface ApiError {
  status: number | null;
  code: string;
  details: ApiErrorDetails;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'details' in error;
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError<Partial<ApiErrorBody> | undefined>(error)) {
    return { status: null, code: 'UNEXPECTED', details: {} };
  }
  if (!error.response) {
    return {
      status: null,
      code: error.code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'NETWORK_ERROR',
      details: {},
    };
  }
  // A reverse proxy's error page has no ApiErrorBody.
  const { code = 'INTERNAL_ERROR', details = {} } = error.response.data?.error ?? {};
  return { status: error.response.status, code, details };
}

export function isTransientError({ status }: ApiError): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}
