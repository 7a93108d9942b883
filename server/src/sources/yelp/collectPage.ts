import { MAX_RESULT_COUNT } from '@noshwheel/contract';

import { canYelpFilterByTime, createSearchRequest } from './searchRequests';
import type { YelpLoader } from './YelpClient';
import {
  compareByDistance,
  createSearchResults,
  type NearbyListing,
  selectWithinRadius,
} from '../listing';
import { matchesCriteria } from '../matchesCriteria';
import type { PageCriteria, SearchCriteria, SearchPage } from '../RestaurantSource';

/** The price is not checked again: Yelp can filter on a price that it omits from the record. */
export function getLocalCriteria(criteria: SearchCriteria): SearchCriteria {
  return { ...criteria, priceLevels: [] };
}

/**
 * Loads as few batches as the page needs, and enforces what Yelp treats as hints: the radius, the
 * categories, the opening hours and the order.
 *
 * Results are sorted within each batch and within the page, but not across batches: a later batch
 * would otherwise shift the results that earlier pages have served.
 */
export async function collectPage(
  { loadBatch }: YelpLoader,
  criteria: PageCriteria,
  now: Date,
): Promise<SearchPage> {
  const localCriteria = {
    ...getLocalCriteria(criteria),
    // A business that lists no hours counts as open when Yelp says that it is.
    includeUnknownHours: canYelpFilterByTime(criteria.openAt, now),
  };
  const pageEnd = criteria.offset + criteria.limit;
  // One result beyond the page decides hasMore.
  const requiredCount = Math.min(pageEnd + 1, MAX_RESULT_COUNT);
  const matchesById = new Map<string, NearbyListing>();

  function createPage(hasMore: boolean): SearchPage {
    const listings = [...matchesById.values()].slice(criteria.offset, pageEnd);
    return { results: createSearchResults(listings.sort(compareByDistance), now), hasMore };
  }

  for (let batchIndex = 0; matchesById.size < requiredCount; batchIndex += 1) {
    const pendingBatch = loadBatch(createSearchRequest(criteria, batchIndex, now));
    const isPageFull = matchesById.size >= pageEnd;
    // A failed call that would only have decided hasMore does not fail the page.
    const batch = await (isPageFull ? pendingBatch.catch(() => null) : pendingBatch);
    if (batch === null) {
      return createPage(true);
    }

    const nearbyListings = selectWithinRadius(
      batch.listings,
      criteria.center,
      criteria.radiusMeters,
    );
    for (const listing of nearbyListings) {
      if (matchesCriteria(listing, localCriteria)) {
        matchesById.set(listing.providerId, listing);
      }
    }

    const isBeyondRadius = batch.listings.length > 0 && nearbyListings.length === 0;
    if (batch.isLast || isBeyondRadius) {
      break;
    }
  }

  return createPage(matchesById.size > pageEnd);
}
