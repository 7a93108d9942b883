import {
  type Coordinates,
  MAX_RADIUS_METERS,
  PRICE_LEVELS,
  restaurantKindSchema,
} from '@noshwheel/contract';

import { convertToYelpAliases } from './categories';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../openingHours/localTime';
import type { SearchCriteria } from '../RestaurantSource';

/** Yelp's maximum `limit`. */
const BATCH_SIZE = 50;
/** Yelp's maximum `offset + limit`. */
export const MAX_BUSINESS_COUNT = 240;

/** Searches within one step share their calls. Opening times are multiples of it. */
const OPEN_AT_STEP_MS = 5 * MS_PER_MINUTE;
/** Yelp is reported to return nothing for an `open_at` two or more days ahead. */
const MAX_OPEN_AT_LEAD_MS = MS_PER_DAY;

export interface BatchRequest {
  /** Equal for equivalent criteria. */
  path: string;
  offset: number;
  limit: number;
}

function createRequest(
  center: Coordinates,
  parameters: Record<string, string>,
  batchIndex: number,
): BatchRequest {
  const offset = batchIndex * BATCH_SIZE;
  const limit = Math.min(BATCH_SIZE, MAX_BUSINESS_COUNT - offset);
  const query = new URLSearchParams({
    latitude: String(center.latitude),
    longitude: String(center.longitude),
    ...parameters,
    offset: String(offset),
    limit: String(limit),
  });
  return { path: `/v3/businesses/search?${query}`, offset, limit };
}

export function canYelpFilterByTime(openAt: Date, now: Date): boolean {
  return openAt.getTime() - now.getTime() <= MAX_OPEN_AT_LEAD_MS;
}

/** With `open_at`, unlike `open_now`, batches that are fetched at different times fit together. */
export function createSearchRequest(
  criteria: SearchCriteria,
  batchIndex: number,
  now: Date,
): BatchRequest {
  const { center, radiusMeters, priceLevels, openAt } = criteria;
  const parameters: Record<string, string> = {
    radius: String(radiusMeters),
    categories: convertToYelpAliases(criteria).join(','),
    sort_by: 'distance',
  };
  if (canYelpFilterByTime(openAt, now)) {
    parameters.open_at = String((openAt.getTime() - (openAt.getTime() % OPEN_AT_STEP_MS)) / 1000);
  }
  // Any value excludes the businesses without a price, so "all prices" sends none.
  if (priceLevels.length > 0 && priceLevels.length < PRICE_LEVELS.length) {
    parameters.price = priceLevels.toSorted().join(',');
  }
  return createRequest(center, parameters, batchIndex);
}

/** Every kind of restaurant within the largest radius, open or not. */
const WHOLE_AREA_PARAMETERS = {
  radius: String(MAX_RADIUS_METERS),
  categories: convertToYelpAliases({ categories: [], kinds: restaurantKindSchema.options }).join(
    ',',
  ),
};

export function createNameRequest(name: string, center: Coordinates): BatchRequest {
  return createRequest(center, { ...WHOLE_AREA_PARAMETERS, term: name.toLowerCase() }, 0);
}

export function createCoverageRequest(center: Coordinates): BatchRequest {
  return createRequest(center, { ...WHOLE_AREA_PARAMETERS, sort_by: 'distance' }, 0);
}
