import type { SearchResult } from '@noshwheel/contract';
import { skipToken } from '@reduxjs/toolkit/query';

import { useGetRestaurantQuery } from '../../api/restaurantApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { selectEntries } from '../../store/slices/listsSlice';
import { findEntry } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { type RestaurantSnapshot, updateSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { useRetryOnReconnect } from '../useRetryOnReconnect';

export type RefreshFailure = 'unlisted' | 'offline' | 'failed';

interface LatestRestaurant {
  restaurant: RestaurantSnapshot;
  /** The restaurant's entry in the active list. */
  savedEntry: WheelEntry | undefined;
  refreshFailure: RefreshFailure | null;
  retryRefresh: () => void;
}

/** Returns `snapshot` at once, and the source's current record when it arrives. */
export function useLatestRestaurant(snapshot: SearchResult | WheelEntry): LatestRestaurant {
  const isOffline = useAppSelector(selectIsOffline);
  const savedEntry = useAppSelector(state => findEntry(selectEntries(state), snapshot));
  const query = useGetRestaurantQuery(snapshot.providerId ?? skipToken);
  useRetryOnReconnect(query.isError, query.refetch);

  function getRefreshFailure(): RefreshFailure | null {
    if (snapshot.providerId === null) {
      return null;
    }
    if (savedEntry?.isUnlisted || query.error === 'restaurantNotFound') {
      return 'unlisted';
    }
    if (isOffline) {
      return 'offline';
    }
    return query.isError ? 'failed' : null;
  }

  const storedSnapshot = { ...(savedEntry ?? snapshot), distanceMeters: snapshot.distanceMeters };
  return {
    restaurant: query.currentData
      ? updateSnapshot(storedSnapshot, query.currentData)
      : storedSnapshot,
    savedEntry,
    refreshFailure: getRefreshFailure(),
    retryRefresh: query.refetch,
  };
}
