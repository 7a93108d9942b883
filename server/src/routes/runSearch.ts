import {
  type Coordinates,
  MAX_RESULT_COUNT,
  type OptionalFilter,
  optionalFilterSchema,
  type SearchQuery,
  type SearchResponse,
} from '@noshwheel/contract';

import { ApiError } from '../ApiError';
import { findZipCodeCenter } from '../geocoding/zipTable';
import type { RequestContext, RestaurantSource } from '../sources/RestaurantSource';

function assertFiltersSupported(query: SearchQuery, supportedFilters: OptionalFilter[]): void {
  const isRequested: Record<OptionalFilter, boolean> = {
    priceLevels: query.priceLevels.length > 0,
    includeUnknownHours: query.includeUnknownHours,
  };

  for (const filter of optionalFilterSchema.options) {
    if (isRequested[filter] && !supportedFilters.includes(filter)) {
      throw new ApiError('unsupported_filter', `${filter} is not supported by this source`);
    }
  }
}

function resolveCenter(query: SearchQuery): Coordinates {
  if (query.mode !== 'zip') {
    return { latitude: query.latitude, longitude: query.longitude };
  }

  const center = findZipCodeCenter(query.zip);
  if (!center) {
    throw new ApiError('zip_not_found', `zip ${query.zip} is not a known US zip code`);
  }
  return center;
}

export async function runSearch(
  source: RestaurantSource,
  query: SearchQuery,
  context: RequestContext,
): Promise<SearchResponse> {
  assertFiltersSupported(query, source.info.supportedFilters);

  const center = resolveCenter(query);
  const { radiusMeters, categories, priceLevels, includeUnknownHours, offset, limit } = query;
  const { results, hasMore } = await source.searchRestaurants(
    { center, radiusMeters, categories, priceLevels, includeUnknownHours, offset, limit },
    context,
  );
  return { results, center, hasMore: hasMore && offset + limit < MAX_RESULT_COUNT };
}
