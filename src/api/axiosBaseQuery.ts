import { errorResponseSchema } from '@noshwheel/contract';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios from 'axios';

import type { ApiFailure } from './apiFailure';
import type { Services } from '../services/Services';
import { type DeviceState, selectIsOffline } from '../store/slices/deviceSlice';
import type { QueryParameters } from '../utils/search/searchRequest';

const REQUEST_TIMEOUT_MS = 10_000;

interface GetRequest {
  url: string;
  params?: QueryParameters;
}

function classifyError(error: unknown): ApiFailure {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  if (response === undefined) {
    return 'offline';
  }
  // A proxy in front of the API can send a 429 with a body of its own.
  if (response.status === 429) {
    return 'rateLimited';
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

export const axiosBaseQuery: BaseQueryFn<GetRequest, unknown, ApiFailure> = async (
  { url, params },
  { extra, getState },
) => {
  if (selectIsOffline(getState() as { device: DeviceState })) {
    return { error: 'offline' };
  }
  const { apiBaseUrl } = extra as Services;
  // On Android, axios reports its own `timeout` as a network error, the same as being offline.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const { signal } = controller;
  try {
    const response = await axios.get<unknown>(url, { baseURL: apiBaseUrl, params, signal });
    return { data: response.data };
  } catch (error) {
    return { error: signal.aborted ? 'timeout' : classifyError(error) };
  } finally {
    clearTimeout(timer);
  }
};
