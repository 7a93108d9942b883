import { SEARCH_CACHE_FORMAT } from './storedFormats';
import { readStoredState } from './storedState';
import type { KeyValueStorage } from '../../services/Services';
import { pruneSearches } from '../../utils/search/searchCache';
import type { SearchCacheState } from '../slices/searchCacheSlice';

/** The cache is disposable, so an unreadable one counts as absent and is replaced. */
export async function readSearchCache(
  storage: KeyValueStorage,
): Promise<SearchCacheState | undefined> {
  // The wheel does not need the cache, and is rendered first.
  await new Promise(resolve => requestAnimationFrame(resolve));
  const result = await readStoredState(storage, SEARCH_CACHE_FORMAT);
  return 'reason' in result ? undefined : result.state;
}

/** Responses that arrived during the read take precedence over the stored ones. */
export function mergeSearchCaches(
  stored: SearchCacheState,
  current: SearchCacheState,
): SearchCacheState {
  return {
    searches: pruneSearches([...current.searches, ...stored.searches], Date.now()),
    sourceInfo: current.sourceInfo ?? stored.sourceInfo,
  };
}
