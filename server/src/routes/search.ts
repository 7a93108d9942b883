import {
  type CandidatesQuery,
  type CandidatesResponse,
  type Coordinates,
  getUnsupportedFilterNames,
  MAX_RESULT_COUNT,
  searchFiltersSchema,
  type SearchQuery,
  type SearchResponse,
  type SearchResult,
} from '@noshwheel/contract';

import { resolveOpenAt } from './resolveOpenAt';
import { ApiError } from '../ApiError';
import { findZipCodeCenter } from '../geocoding/zipTable';
import { findTimeZone } from '../openingHours/findTimeZone';
import { formatTimestamp } from '../openingHours/timestamps';
import type { RequestContext, RestaurantSource, SearchCriteria } from '../sources/RestaurantSource';

interface ResolvedQuery {
  criteria: SearchCriteria;
  /** The center's. */
  timeZone: string;
}

function resolveCenter(query: CandidatesQuery): Coordinates {
  if (query.mode !== 'zip') {
    return { latitude: query.latitude, longitude: query.longitude };
  }

  const center = findZipCodeCenter(query.zip);
  if (!center) {
    throw new ApiError('zip_not_found', `zip ${query.zip} is not a known US zip code`);
  }
  return center;
}

function resolveQuery(source: RestaurantSource, query: CandidatesQuery, now: Date): ResolvedQuery {
  const filters = searchFiltersSchema.parse(query);
  const [unsupportedName] = getUnsupportedFilterNames(filters, source.supportedFilters);
  if (unsupportedName) {
    throw new ApiError('unsupported_filter', `${unsupportedName} is not supported by this source`);
  }

  const center = resolveCenter(query);
  const timeZone = findTimeZone(center);
  const openAt = query.openAt ? resolveOpenAt(query.openAt, timeZone, now) : now;
  return { criteria: { ...filters, center, openAt }, timeZone };
}

async function createResponse(
  source: RestaurantSource,
  { criteria: { center, openAt }, timeZone }: ResolvedQuery,
  results: SearchResult[],
  context: RequestContext,
): Promise<CandidatesResponse> {
  const isAreaCovered = results.length > 0 || (await source.isAreaCovered(center, context));
  return { results, center, openAt: formatTimestamp(openAt, timeZone), isAreaCovered };
}

export async function runSearchQuery(
  source: RestaurantSource,
  query: SearchQuery,
  context: RequestContext,
): Promise<SearchResponse> {
  const { offset, limit } = query;
  const resolvedQuery = resolveQuery(source, query, context.now);
  const page = await source.searchRestaurants(
    { ...resolvedQuery.criteria, offset, limit },
    context,
  );
  return {
    ...(await createResponse(source, resolvedQuery, page.results, context)),
    hasMore: page.hasMore && offset + limit < MAX_RESULT_COUNT,
  };
}

export async function runCandidatesQuery(
  source: RestaurantSource,
  query: CandidatesQuery,
  context: RequestContext,
): Promise<CandidatesResponse> {
  const resolvedQuery = resolveQuery(source, query, context.now);
  const results = await source.findCandidates(resolvedQuery.criteria, context);
  return createResponse(source, resolvedQuery, results, context);
}
