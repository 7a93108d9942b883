import { QueryStatus } from '@reduxjs/toolkit/query';

import { getRestaurants } from '../../api/restaurantApi';
import type { RootState } from '../store';

/** Whether a request for the hours of saved entries is pending. */
export function selectIsRefreshing(state: RootState): boolean {
  return Object.values(state.api.queries).some(
    query => query?.endpointName === getRestaurants.name && query.status === QueryStatus.pending,
  );
}
