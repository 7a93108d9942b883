import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { isSamePosition } from './coordinates';
import {
  createFilterParameters,
  type SearchArea,
  type SearchRequest,
  searchRequestSchema,
} from './searchRequest';
import { resultSetSchema } from './searchResults';
import { DAY_MS } from '../hours/duration';
import { countUtf8Bytes } from '../text/utf8';

const MAX_CACHED_SEARCH_COUNT = 10;
const MAX_CACHE_BYTES = 1_000_000;
const MAX_CACHE_AGE_MS = DAY_MS;

export const cachedSearchSchema = z.object({
  request: searchRequestSchema,
  resultSet: resultSetSchema,
});
type CachedSearch = z.infer<typeof cachedSearchSchema>;

function isSameArea(first: SearchArea, second: SearchArea): boolean {
  if (first.mode === 'zip' || second.mode === 'zip') {
    return shallowEqual(first, second);
  }
  return isSamePosition(first, second);
}

function isSameRequest(first: SearchRequest, second: SearchRequest): boolean {
  return (
    isSameArea(first.area, second.area) &&
    shallowEqual(createFilterParameters(first.filters), createFilterParameters(second.filters))
  );
}

export function isExpired(search: CachedSearch, now: number): boolean {
  return now - search.resultSet.receivedAt >= MAX_CACHE_AGE_MS;
}

export function findCachedSearch(
  searches: CachedSearch[],
  request: SearchRequest,
  now: number,
): CachedSearch | undefined {
  return searches.find(search => isSameRequest(search.request, request) && !isExpired(search, now));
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
