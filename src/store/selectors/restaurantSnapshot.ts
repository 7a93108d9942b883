import { findEntry, type RestaurantKey } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { selectEntries } from '../slices/listsSlice';
import { selectQuickSpinEntries } from '../slices/quickSpinSlice';
import { selectOpenedSnapshot } from '../slices/searchSlice';
import type { RootState } from '../store';

/** Looks in the active list. Only an entry id can also refer to the temporary wheel. */
export function selectEntry(state: RootState, key: RestaurantKey): WheelEntry | undefined {
  const temporaryEntries = 'entryId' in key ? selectQuickSpinEntries(state) : [];
  return findEntry(selectEntries(state), key) ?? findEntry(temporaryEntries, key);
}

/** Resolves the key in a route: to an entry, or else to the search result that was opened. */
export function getSnapshot(state: RootState, key: RestaurantKey): RestaurantSnapshot {
  const entry = selectEntry(state, key);
  if (entry) {
    return entry;
  }
  const openedSnapshot = selectOpenedSnapshot(state);
  if ('providerId' in key && openedSnapshot?.providerId === key.providerId) {
    return openedSnapshot;
  }
  throw new Error('key matches neither an entry nor the opened search result');
}
