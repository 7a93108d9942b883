import { findEntry, type RestaurantKey } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import {
  createFoundSnapshot,
  type RestaurantSnapshot,
} from '../../utils/restaurant/restaurantSnapshot';
import { getOriginName } from '../../utils/search/searchRequest';
import { selectEntries } from '../slices/listsSlice';
import { selectQuickSpinEntries } from '../slices/quickSpinSlice';
import { selectCachedSearches } from '../slices/searchCacheSlice';
import type { RootState } from '../store';

/** Looks in the active list, then on the temporary wheel. */
export function selectEntry(state: RootState, key: RestaurantKey): WheelEntry | undefined {
  return findEntry(selectEntries(state), key) ?? findEntry(selectQuickSpinEntries(state), key);
}

function findSearchSnapshot(state: RootState, providerId: string): RestaurantSnapshot | undefined {
  for (const { request, resultSet } of selectCachedSearches(state)) {
    const searchResult = resultSet.results.find(result => result.providerId === providerId);
    if (searchResult) {
      return createFoundSnapshot(searchResult, getOriginName(request.area));
    }
  }
  return undefined;
}

/** Resolves the key in a route. Not memoized, so it is not for `useAppSelector`. */
export function getSnapshot(state: RootState, key: RestaurantKey): RestaurantSnapshot {
  const snapshot =
    selectEntry(state, key) ?? ('providerId' in key && findSearchSnapshot(state, key.providerId));
  if (!snapshot) {
    throw new Error('key matches no entry and no search result');
  }
  return snapshot;
}
