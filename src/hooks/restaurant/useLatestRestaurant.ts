import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useGetRestaurantQuery } from '../../api/restaurantApi';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { getSnapshot, selectSnapshot } from '../../store/selectors/restaurantSnapshot';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { selectEntries } from '../../store/slices/listsSlice';
import { findEntry, type RestaurantKey } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { type RestaurantSnapshot, updateSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { useLastDefined } from '../useLastDefined';
import { useRetryOnReconnect } from '../useRetryOnReconnect';

export type RefreshFailure = 'unlisted' | 'offline' | 'failed';

interface LatestRestaurant {
  restaurant: RestaurantSnapshot;
  /** The restaurant's entry in the active list. */
  savedEntry: WheelEntry | undefined;
  refreshFailure: RefreshFailure | null;
  retryRefresh: () => void;
}

interface LatestRestaurantOptions {
  /** True when the snapshot has just been fetched, so that no request is needed. */
  isFresh?: boolean;
}

/**
 * Returns the stored snapshot at once, and the source's current record when it arrives. The
 * snapshot outlasts the removal of its entry. `key` must not change while the caller is mounted.
 */
export function useLatestRestaurant(
  key: RestaurantKey,
  { isFresh = false }: LatestRestaurantOptions = {},
): LatestRestaurant {
  const store = useAppStore();
  const [initialSnapshot] = useState(() => getSnapshot(store.getState(), key));
  const storedSnapshot = useAppSelector(state => selectSnapshot(state, key));
  const snapshot = useLastDefined(storedSnapshot) ?? initialSnapshot;
  const providerId = snapshot.source === 'found' ? snapshot.providerId : null;
  const savedEntry = useAppSelector(state =>
    findEntry(selectEntries(state), providerId === null ? key : { providerId }),
  );
  const isOffline = useAppSelector(selectIsOffline);
  const query = useGetRestaurantQuery(providerId ?? skipToken, { skip: isFresh });
  useRetryOnReconnect(query.isError, query.refetch);

  function getRefreshFailure(): RefreshFailure | null {
    if (snapshot.source === 'custom') {
      return null;
    }
    if (snapshot.isUnlisted || query.error === 'restaurantNotFound') {
      return 'unlisted';
    }
    if (isOffline) {
      return 'offline';
    }
    return query.isError ? 'failed' : null;
  }

  return {
    restaurant:
      snapshot.source === 'found' && query.currentData
        ? updateSnapshot(snapshot, query.currentData)
        : snapshot,
    savedEntry,
    refreshFailure: getRefreshFailure(),
    retryRefresh: query.refetch,
  };
}
