import type { SerializedError } from '@reduxjs/toolkit';

export type ApiFailure =
  | 'offline'
  | 'timeout'
  | 'rateLimited'
  | 'unavailable'
  | 'malformedResponse'
  | 'zipNotFound'
  | 'restaurantNotFound';

/** RTK Query reports an exception inside an endpoint as a `SerializedError`. */
export function getApiFailure(error: ApiFailure | SerializedError): ApiFailure {
  return typeof error === 'string' ? error : 'unavailable';
}
