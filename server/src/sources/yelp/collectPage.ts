import { MAX_RESULT_COUNT, type SearchResult } from '@noshwheel/contract';

import type { Batch } from './endpoints';
import { createRestaurant, compareByDistance, matchesAny, selectWithinRadius } from '../listing';
import type { SearchCriteria, SearchPage } from '../RestaurantSource';

/**
 * Loads as few batches as the page needs, and enforces what Yelp treats as hints: the radius, the
 * categories, the opening hours and the order.
 *
 * Results are sorted within each batch and within the page, but not across batches: a later batch
 * would otherwise shift the results that earlier pages have served.
 */
export async function collectPage(
  loadBatch: (batchIndex: number) => Promise<Batch>,
  criteria: SearchCriteria,
  now: Date,
): Promise<SearchPage> {
  const pageEnd = criteria.offset + criteria.limit;
  // One result beyond the page decides hasMore.
  const requiredCount = Math.min(pageEnd + 1, MAX_RESULT_COUNT);
  const resultsById = new Map<string, SearchResult>();

  function selectPageResults(): SearchResult[] {
    return [...resultsById.values()].slice(criteria.offset, pageEnd).sort(compareByDistance);
  }

  for (let batchIndex = 0; resultsById.size < requiredCount; batchIndex += 1) {
    const isPageFull = resultsById.size >= pageEnd;
    // A failed call that would only have decided hasMore does not fail the page.
    const batch = isPageFull
      ? await loadBatch(batchIndex).catch(() => null)
      : await loadBatch(batchIndex);
    if (batch === null) {
      return { results: selectPageResults(), hasMore: true };
    }
    const { listings, isLast } = batch;
    const nearbyListings = selectWithinRadius(listings, criteria);

    for (const { listing, distanceMeters } of nearbyListings) {
      const restaurant = createRestaurant(listing, now);
      // The price is not checked again: Yelp can filter on a price that it omits from the record.
      if (!restaurant.isClosed && matchesAny(restaurant.categoryAliases, criteria.categories)) {
        resultsById.set(restaurant.providerId, { ...restaurant, distanceMeters });
      }
    }

    const isBeyondRadius = listings.length > 0 && nearbyListings.length === 0;
    if (isLast || isBeyondRadius) {
      break;
    }
  }

  return {
    results: selectPageResults(),
    hasMore: resultsById.size > pageEnd,
  };
}
