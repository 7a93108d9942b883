import { calculateDistanceMeters, type Coordinates } from '@noshwheel/contract';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { isSamePosition } from './coordinates';
import {
  areFiltersEqual,
  type SearchArea,
  type SearchRequest,
  searchRequestSchema,
} from './searchRequest';
import { type ReceivedSearchResponse, receivedSearchResponseSchema } from './searchResponse';
import { DAY_MS } from '../hours/duration';
import { countUtf8Bytes } from '../text/utf8';

const MAX_CACHED_SEARCH_COUNT = 10;
const MAX_CACHE_BYTES = 1_000_000;
const MAX_CACHE_AGE_MS = DAY_MS;

export const cachedSearchSchema = z.object({
  request: searchRequestSchema,
  response: receivedSearchResponseSchema,
});
type CachedSearch = z.infer<typeof cachedSearchSchema>;

function isSameArea(first: SearchArea, second: SearchArea): boolean {
  if (first.mode === 'zip' || second.mode === 'zip') {
    return shallowEqual(first, second);
  }
  return isSamePosition(first, second);
}

function isSameRequest(first: SearchRequest, second: SearchRequest): boolean {
  return isSameArea(first.area, second.area) && areFiltersEqual(first.filters, second.filters);
}

export function isExpired(search: CachedSearch, now: number): boolean {
  return now - search.response.receivedAt >= MAX_CACHE_AGE_MS;
}

/** Returns the search with the same filters that is centered nearest, within their radius. */
export function findCachedSearch(
  searches: CachedSearch[],
  { area, filters }: SearchRequest,
  now: number,
): CachedSearch | undefined {
  const candidates = searches.filter(
    search => areFiltersEqual(search.request.filters, filters) && !isExpired(search, now),
  );
  if (area.mode === 'zip') {
    return candidates.find(search => isSameArea(search.request.area, area));
  }
  const getOffsetMeters = (search: CachedSearch): number =>
    calculateDistanceMeters(area, search.response.center);
  return candidates
    .filter(search => getOffsetMeters(search) <= filters.radiusMeters)
    .sort((a, b) => getOffsetMeters(a) - getOffsetMeters(b))[0];
}

/** Measures, limits and sorts the results of a search as if it had been made at `center`. */
export function recenterResponse(
  { request, response }: CachedSearch,
  center: Coordinates,
): ReceivedSearchResponse {
  const results = response.results
    .map(record => ({ ...record, distanceMeters: calculateDistanceMeters(center, record) }))
    .filter(({ distanceMeters }) => distanceMeters <= request.filters.radiusMeters)
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  return { ...response, center, results };
}

/** Applies the age, count and size limits to `searches`, which is ordered newest first. */
export function pruneSearches(searches: CachedSearch[], now: number): CachedSearch[] {
  const retainedSearches: CachedSearch[] = [];
  let byteCount = 0;
  for (const search of searches.filter(candidate => !isExpired(candidate, now))) {
    byteCount += countUtf8Bytes(JSON.stringify(search));
    if (byteCount > MAX_CACHE_BYTES || retainedSearches.length === MAX_CACHED_SEARCH_COUNT) {
      break;
    }
    retainedSearches.push(search);
  }
  return retainedSearches;
}

export function insertSearch(
  searches: CachedSearch[],
  search: CachedSearch,
  now: number,
): CachedSearch[] {
  const otherSearches = searches.filter(({ request }) => !isSameRequest(request, search.request));
  return pruneSearches([search, ...otherSearches], now);
}
