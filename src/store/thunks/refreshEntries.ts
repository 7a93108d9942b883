import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { getRestaurants } from '../../api/restaurantApi';
import { isFoundEntry } from '../../utils/lists/wheelEntry';
import { selectEntries } from '../slices/listsSlice';
import type { AppThunk } from '../store';

/** Refreshes the found entries of the active list. Resolves to the failure, if any. */
export function refreshEntries(): AppThunk<Promise<ApiFailure | null>> {
  return async (dispatch, getState) => {
    const entries = selectEntries(getState()).filter(isFoundEntry);
    if (entries.length === 0) {
      return null;
    }
    const providerIds = entries.map(entry => entry.providerId);
    const { error } = await dispatch(
      getRestaurants.initiate(providerIds, { subscribe: false, forceRefetch: true }),
    );
    return error ? getApiFailure(error) : null;
  };
}
