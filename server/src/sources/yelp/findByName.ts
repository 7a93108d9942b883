import { type Coordinates, MAX_RADIUS_METERS, MIN_QUERY_NAME_LENGTH } from '@noshwheel/contract';

import { createNameRequest } from './searchRequests';
import type { YelpClient, YelpLoader } from './YelpClient';
import { normalizeName } from '../../names/normalizeName';
import { type NearbyListing, selectWithinRadius } from '../listing';
import type { SuggestionCriteria } from '../RestaurantSource';

/** Yelp matches `term` against more than names, so the caller checks them. */
export async function findByName(
  loader: YelpLoader,
  term: string,
  center: Coordinates,
): Promise<NearbyListing[]> {
  const { listings } = await loader.loadBatch(createNameRequest(term, center));
  return selectWithinRadius(listings, center, MAX_RADIUS_METERS);
}

/**
 * Saves a call for each further letter of a name: returns an earlier part of `name` whose cached
 * response is complete and already holds the name, or else `name` itself.
 */
export function selectSuggestionTerm(
  client: YelpClient,
  { name, center }: SuggestionCriteria,
): string {
  const normalizedName = normalizeName(name);
  for (let length = name.length; length >= MIN_QUERY_NAME_LENGTH; length -= 1) {
    const term = name.slice(0, length);
    const batch = client.getCachedBatch(createNameRequest(term, center));
    const holdsName = batch?.listings.some(listing =>
      normalizeName(listing.name).includes(normalizedName),
    );
    if (batch?.isLast && holdsName) {
      return term;
    }
  }
  return name;
}
