import { findEntry, type RestaurantKey } from '../../utils/lists/entryList';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { selectEntries } from '../slices/listsSlice';
import { selectCandidatePool } from '../slices/quickSpinSlice';
import { selectOpenedSnapshot } from '../slices/searchSlice';
import type { RootState } from '../store';

/** Resolves the key in a route: to an entry of either wheel, or to the opened search result. */
export function selectSnapshot(
  state: RootState,
  key: RestaurantKey,
): RestaurantSnapshot | undefined {
  return 'entryId' in key
    ? (findEntry(selectEntries(state), key) ?? findEntry(selectCandidatePool(state), key))
    : (selectOpenedSnapshot(state) ?? undefined);
}

export function getSnapshot(state: RootState, key: RestaurantKey): RestaurantSnapshot {
  const snapshot = selectSnapshot(state, key);
  if (!snapshot) {
    throw new Error('key matches neither an entry nor the opened search result');
  }
  return snapshot;
}
