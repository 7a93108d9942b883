import type { SerializedError } from '@reduxjs/toolkit';

export type ApiFailureCode =
  | 'offline'
  | 'timeout'
  | 'unavailable'
  | 'malformedResponse'
  | 'zipNotFound'
  | 'restaurantNotFound';

/** HTTP 429. */
export interface RateLimitFailure {
  /** 0 when the response has no valid `Retry-After`. */
  retryAfterMs: number;
}

export type ApiFailure = ApiFailureCode | RateLimitFailure;

/** RTK Query reports an exception inside an endpoint as a `SerializedError`. */
export function getApiFailure(error: ApiFailure | SerializedError): ApiFailure {
  return typeof error === 'string' || 'retryAfterMs' in error ? error : 'unavailable';
}
