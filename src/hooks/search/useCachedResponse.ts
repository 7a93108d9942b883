import { useMemo } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectCachedSearches } from '../../store/slices/searchCacheSlice';
import { findCachedSearch, recenterResponse } from '../../utils/search/searchCache';
import type { SearchRequest } from '../../utils/search/searchRequest';
import type { ReceivedSearchResponse } from '../../utils/search/searchResponse';

/** Returns the stored search that best answers `request`, with distances from its center. */
export function useCachedResponse(
  request: SearchRequest | null,
  now: number,
): ReceivedSearchResponse | undefined {
  const searches = useAppSelector(selectCachedSearches);
  const search = request && findCachedSearch(searches, request, now);
  const { latitude, longitude } = request && request.area.mode !== 'zip' ? request.area : {};

  return useMemo(
    () =>
      search && latitude !== undefined && longitude !== undefined
        ? recenterResponse(search, { latitude, longitude })
        : search?.response,
    [search, latitude, longitude],
  );
}
