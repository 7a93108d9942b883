import { type SearchFilters, type SearchResult } from '@noshwheel/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCachedResponse } from './useCachedResponse';
import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { useSearchRestaurantsInfiniteQuery } from '../../api/restaurantApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { getOriginName, type SearchArea } from '../../utils/search/searchRequest';
import {
  hasReachedLimit,
  isStale,
  mergePages,
  type ReceivedSearchResponse,
  removeClosedResults,
} from '../../utils/search/searchResponse';
import { useAppForeground } from '../useAppForeground';
import { useCurrentTime } from '../useCurrentTime';
import { useRetryOnReconnect } from '../useRetryOnReconnect';

export interface RestaurantSearch {
  /** Changes with the area and the filters. */
  requestKey: string;
  /** What the distances are measured from. */
  originName: string | null;
  filters: SearchFilters;
  /** The loaded pages or, after a failure, the cached ones. */
  response: ReceivedSearchResponse | undefined;
  /** The results of `response` that are not closed at `now`. */
  openResults: SearchResult[];
  now: number;
  isLoading: boolean;
  failure: ApiFailure | null;
  nextPageFailure: ApiFailure | null;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  /** Null until the last page is loaded. */
  endReason: 'limitReached' | 'noMoreMatches' | null;
  loadNextPage: () => void;
  /** Loads the first page again. */
  refreshSearch: () => Promise<void>;
}

/** Searches whenever `area` or `filters` change. A null `area` means that none is known yet. */
export function useRestaurantSearch(
  area: SearchArea | null,
  filters: SearchFilters,
): RestaurantSearch {
  const now = useCurrentTime();
  const isOffline = useAppSelector(selectIsOffline);
  const request = area && { area, filters };
  const query = useSearchRestaurantsInfiniteQuery(request ?? skipToken);

  const queryFailure = query.isError ? getApiFailure(query.error) : null;
  const firstPageFailure = query.isFetchNextPageError ? null : queryFailure;
  const failure = isOffline ? 'offline' : firstPageFailure;

  const pages = query.currentData?.pages;
  const loadedResponse = useMemo(() => mergePages(pages ?? []), [pages]);
  // `error` remains set during a retry, so the cached results stay listed.
  const cachedResponse = useCachedResponse(failure || query.error ? request : null, now);
  const response = loadedResponse ?? cachedResponse;

  function getEndReason(): RestaurantSearch['endReason'] {
    if (pages === undefined || query.hasNextPage) {
      return null;
    }
    return hasReachedLimit(pages) ? 'limitReached' : 'noMoreMatches';
  }

  async function refreshSearch(): Promise<void> {
    if (!query.isUninitialized) {
      await query.refetch();
    }
  }

  useRetryOnReconnect(firstPageFailure !== null, refreshSearch);
  useAppForeground(() => {
    if (response && isStale(response, Date.now())) {
      refreshSearch();
    }
  });

  return {
    requestKey: JSON.stringify(request),
    originName: area && getOriginName(area),
    filters,
    response,
    openResults: useMemo(() => removeClosedResults(response?.results ?? [], now), [response, now]),
    now,
    isLoading: query.isFetching && !query.isFetchingNextPage,
    failure,
    nextPageFailure: query.isFetchNextPageError ? queryFailure : null,
    hasNextPage: query.hasNextPage && !isOffline,
    isLoadingNextPage: query.isFetchingNextPage,
    endReason: getEndReason(),
    loadNextPage: query.fetchNextPage,
    refreshSearch,
  };
}
