import { coordinatesSchema, PAGE_SIZE } from '@noshwheel/contract';
import { z } from 'zod';

import { type SearchFilters, searchFiltersSchema } from './searchFilters';
import { getRadiusMeters } from '../restaurant/distance';

const searchAreaSchema = z.discriminatedUnion('mode', [
  coordinatesSchema.extend({ mode: z.enum(['near', 'map']) }),
  z.object({ mode: z.literal('zip'), zip: z.string() }),
]);
export type SearchArea = z.infer<typeof searchAreaSchema>;

export const searchRequestSchema = z.object({
  area: searchAreaSchema,
  filters: searchFiltersSchema,
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** An undefined value is left out of the URL. */
export type QueryParameters = Record<string, string | number | boolean | undefined>;

export function createFilterParameters(filters: SearchFilters): QueryParameters {
  return {
    categories: filters.categories.join(',') || undefined,
    priceLevels: filters.priceLevels.join(',') || undefined,
    radiusMeters: getRadiusMeters(filters.radiusMiles),
    includeUnknownHours: filters.includeUnknownHours || undefined,
  };
}

export function createSearchParameters(request: SearchRequest, offset: number): QueryParameters {
  return { ...request.area, ...createFilterParameters(request.filters), offset, limit: PAGE_SIZE };
}
