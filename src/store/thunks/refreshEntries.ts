import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { getRestaurant } from '../../api/restaurantApi';
import { selectEntries } from '../slices/listsSlice';
import type { AppThunk } from '../store';

const BATCH_SIZE = 3;

/** Refreshes the found entries of the active list. Stops at the first failure and resolves to it. */
export function refreshEntries(): AppThunk<Promise<ApiFailure | null>> {
  return async (dispatch, getState) => {
    // Oldest first, so a retry continues where a failed refresh stopped.
    const foundEntries = selectEntries(getState())
      .flatMap(({ providerId, fetchedAt }) =>
        providerId && fetchedAt ? { providerId, fetchedAt } : [],
      )
      .sort((a, b) => Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt));

    for (let index = 0; index < foundEntries.length; index += BATCH_SIZE) {
      const queries = foundEntries
        .slice(index, index + BATCH_SIZE)
        .map(({ providerId }) =>
          dispatch(getRestaurant.initiate(providerId, { subscribe: false, forceRefetch: true })),
        );
      for (const { error } of await Promise.all(queries)) {
        if (error && error !== 'restaurantNotFound') {
          return getApiFailure(error);
        }
      }
    }
    return null;
  };
}
