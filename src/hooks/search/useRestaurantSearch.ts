import type { SearchFilters, SearchResult } from '@noshwheel/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { useSearchRestaurantsInfiniteQuery } from '../../api/restaurantApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { selectCachedSearches } from '../../store/slices/searchCacheSlice';
import { findCachedSearch } from '../../utils/search/searchCache';
import { getOriginName, type SearchArea } from '../../utils/search/searchRequest';
import {
  isStale,
  mergePages,
  removeClosedResults,
  type ResultSet,
} from '../../utils/search/searchResults';
import { useAppForeground } from '../useAppForeground';
import { useCurrentTime } from '../useCurrentTime';
import { useRetryOnReconnect } from '../useRetryOnReconnect';

export interface RestaurantSearch {
  /** The loaded pages or, after a failure, the cached ones. */
  resultSet: ResultSet | undefined;
  /** The results of `resultSet` that are not closed at `now`. */
  results: SearchResult[];
  /** What the distances are measured from. */
  originName: string | null;
  filters: SearchFilters;
  now: number;
  failure: ApiFailure | null;
  /** False while the device has no connection. The search then resumes by itself. */
  canRetry: boolean;
  nextPageFailure: ApiFailure | null;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
  /** Loads the first page again. */
  refreshResults: () => Promise<void>;
}

/** Searches whenever `area` or `filters` change. A null `area` means that none is known yet. */
export function useRestaurantSearch(
  area: SearchArea | null,
  filters: SearchFilters,
): RestaurantSearch {
  const now = useCurrentTime();
  const isOffline = useAppSelector(selectIsOffline);
  const cachedSearches = useAppSelector(selectCachedSearches);
  const request = area && { area, filters };
  const query = useSearchRestaurantsInfiniteQuery(request ?? skipToken);

  const queryFailure = query.isError ? getApiFailure(query.error) : null;
  const firstPageFailure = query.isFetchNextPageError ? null : queryFailure;
  const failure = isOffline ? 'offline' : firstPageFailure;

  const pages = query.currentData?.pages;
  const loadedResultSet = useMemo(() => mergePages(pages ?? []), [pages]);
  // `error` remains set during a retry, so the cached results stay listed.
  const cachedSearch =
    request && (failure || query.error) ? findCachedSearch(cachedSearches, request, now) : null;
  const resultSet = loadedResultSet ?? cachedSearch?.resultSet;

  async function refreshResults(): Promise<void> {
    if (!query.isUninitialized) {
      await query.refetch();
    }
  }

  useRetryOnReconnect(firstPageFailure !== null, refreshResults);
  useAppForeground(() => {
    if (resultSet && isStale(resultSet, Date.now())) {
      refreshResults();
    }
  });

  return {
    resultSet,
    results: useMemo(() => removeClosedResults(resultSet?.results ?? [], now), [resultSet, now]),
    originName: area && getOriginName(area),
    filters,
    now,
    failure,
    canRetry: !isOffline,
    nextPageFailure: query.isFetchNextPageError ? queryFailure : null,
    hasNextPage: query.hasNextPage && !isOffline,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage: query.fetchNextPage,
    refreshResults,
  };
}
