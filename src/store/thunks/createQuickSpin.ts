import type { SearchFilters, SearchResult } from '@noshwheel/contract';

import { locateDevice, type LocationFailure } from './locateDevice';
import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { getSourceInfo, searchRestaurants } from '../../api/restaurantApi';
import { createFoundEntry, type FoundEntry } from '../../utils/lists/wheelEntry';
import { createFoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { restrictFilters } from '../../utils/search/searchFilters';
import type { SearchRequest } from '../../utils/search/searchRequest';
import { mergePages } from '../../utils/search/searchResponse';
import { selectQuickSpinCandidates } from '../../utils/wheel/quickSpinCandidates';
import { selectIsOffline } from '../slices/deviceSlice';
import { selectSourceInfo } from '../slices/searchCacheSlice';
import { selectSavedFilters } from '../slices/searchSlice';
import type { AppDispatch, AppThunk } from '../store';

export type QuickSpinFailure =
  | { status: 'locationFailed'; failure: LocationFailure }
  | { status: 'searchFailed'; failure: ApiFailure }
  | { status: 'noResults' };

type QuickSpinResult =
  { status: 'success'; entries: FoundEntry[]; filters: SearchFilters } | QuickSpinFailure;

/** Resolves to the first two pages: the nearest 40 restaurants. */
async function fetchNearestResults(
  dispatch: AppDispatch,
  request: SearchRequest,
): Promise<SearchResult[] | ApiFailure> {
  const firstQuery = await dispatch(
    searchRestaurants.initiate(request, { subscribe: false, forceRefetch: true }),
  );
  if (firstQuery.isError) {
    return getApiFailure(firstQuery.error);
  }
  // When the second page fails, `data` still holds the first.
  const { data } = firstQuery.hasNextPage
    ? await dispatch(
        searchRestaurants.initiate(request, { subscribe: false, direction: 'forward' }),
      )
    : firstQuery;
  return mergePages(data?.pages ?? [])?.results ?? [];
}

/** Finds the entries of a temporary wheel near the device, with the saved filters. */
export function createQuickSpin(): AppThunk<Promise<QuickSpinResult>> {
  return async (dispatch, getState, { getRandomBytes }) => {
    // Checked first, so the user does not wait for a position that cannot be used.
    if (selectIsOffline(getState())) {
      return { status: 'searchFailed', failure: 'offline' };
    }
    const location = await dispatch(locateDevice({ canPrompt: true }));
    if (location.status !== 'success') {
      return { status: 'locationFailed', failure: location.status };
    }

    const savedFilters = selectSavedFilters(getState());
    if (savedFilters.priceLevels.length > 0) {
      // The server's source, and with it the support for prices, can have changed.
      await dispatch(getSourceInfo.initiate(undefined, { subscribe: false }));
    }
    const filters = {
      ...restrictFilters(savedFilters, selectSourceInfo(getState())),
      includeUnknownHours: false,
    };
    const request: SearchRequest = { area: { mode: 'near', ...location.coordinates }, filters };
    const results = await fetchNearestResults(dispatch, request);
    if (!Array.isArray(results)) {
      return { status: 'searchFailed', failure: results };
    }

    const entries = selectQuickSpinCandidates(results, Date.now(), getRandomBytes).map(result =>
      createFoundEntry(createFoundSnapshot(result, null), getRandomBytes),
    );
    return entries.length > 0 ? { status: 'success', entries, filters } : { status: 'noResults' };
  };
}
