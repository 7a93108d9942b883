import { errorResponseSchema } from '@noshwheel/contract';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { type AxiosRequestConfig } from 'axios';

import type { ApiFailure } from './apiFailure';
import type { Services } from '../services/Services';

const REQUEST_TIMEOUT_MS = 10_000;

type ApiRequest = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data'>;

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

function classifyError(error: unknown): ApiFailure {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  if (response === undefined) {
    return 'offline';
  }
  // A proxy in front of the API can send a 429 with a body of its own.
  if (response.status === 429) {
    return { retryAfterMs: parseRetryAfterMs(String(response.headers['retry-after'])) };
  }
  switch (errorResponseSchema.safeParse(response.data).data?.error.code) {
    case 'zip_not_found':
      return 'zipNotFound';
    case 'restaurant_not_found':
      return 'restaurantNotFound';
    default:
      return 'unavailable';
  }
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (
  request,
  { extra },
) => {
  const { apiBaseUrl, network } = extra as Services;
  if (network.isOffline()) {
    return { error: 'offline' };
  }
  // On Android, axios reports its own `timeout` as a network error, the same as being offline.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const { signal } = controller;
  try {
    const response = await axios.request<unknown>({ ...request, baseURL: apiBaseUrl, signal });
    return { data: response.data };
  } catch (error) {
    return { error: signal.aborted ? 'timeout' : classifyError(error) };
  } finally {
    clearTimeout(timer);
  }
};
