import type { FilterName } from '@noshwheel/contract';

import type { NearbyListing } from './listing';
import type { SearchCriteria } from './RestaurantSource';
import { getScheduleState } from '../openingHours/evaluateSchedule';

type FilterPredicate = (listing: NearbyListing, criteria: SearchCriteria) => boolean;

/** An empty `selectedValues` matches everything. */
function matchesAny<Value>(values: Value[], selectedValues: Value[]): boolean {
  return selectedValues.length === 0 || values.some(value => selectedValues.includes(value));
}

const PREDICATES_BY_FILTER: Record<FilterName, FilterPredicate> = {
  radiusMeters: (listing, { radiusMeters }) => listing.distanceMeters <= radiusMeters,
  categories: (listing, { categories }) => matchesAny(listing.categoryAliases, categories),
  kinds: (listing, { kinds }) => matchesAny(listing.kinds, kinds),
  priceLevels: (listing, { priceLevels }) => matchesAny([listing.priceLevel], priceLevels),
  minRating: (listing, { minRating }) => (listing.rating ?? 0) >= minRating,
  excludeChains: (listing, { excludeChains }) => !excludeChains || listing.brand === null,
  includeUnknownHours({ schedule, timeZone }, { openAt, includeUnknownHours }) {
    const state = getScheduleState(schedule, timeZone, openAt);
    return state === 'open' || (state === 'unknown' && includeUnknownHours);
  },
};

/** Applies every search filter, for a source that filters in memory. */
export function matchesCriteria(listing: NearbyListing, criteria: SearchCriteria): boolean {
  return Object.values(PREDICATES_BY_FILTER).every(predicate => predicate(listing, criteria));
}
