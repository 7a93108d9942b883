import { z } from 'zod';

import { categoryAliasSchema } from './categories';
import { DEFAULT_RADIUS_METERS, MAX_RADIUS_METERS } from './limits';
import { parseBoolean, parseList, parseNumber } from './queryValues';
import { priceLevelSchema, ratingSchema, restaurantKindSchema } from './restaurant';

/** Every search filter, with its default. Parses both JSON values and query string values. */
export const searchFiltersSchema = z.object({
  categories: z
    .preprocess(parseList, z.array(categoryAliasSchema))
    .default([])
    .describe('Matches a restaurant in any of these categories. Empty matches all.'),
  kinds: z
    .preprocess(parseList, z.array(restaurantKindSchema))
    .default([])
    .describe('Matches a restaurant of any of these kinds. Empty matches all.'),
  priceLevels: z
    .preprocess(parseList, z.array(z.preprocess(parseNumber, priceLevelSchema)))
    .default([])
    .describe('Matches a restaurant at any of these price levels. Empty matches all.'),
  minRating: z
    .preprocess(parseNumber, ratingSchema)
    .default(0)
    .describe('Matches a restaurant with at least this rating. 0 also matches unrated ones.'),
  excludeChains: z
    .preprocess(parseBoolean, z.boolean())
    .default(false)
    .describe('Omits restaurants that have a brand.'),
  includeUnknownHours: z
    .preprocess(parseBoolean, z.boolean())
    .default(false)
    .describe('Adds restaurants whose hours are unknown at openAt.'),
  radiusMeters: z
    .preprocess(parseNumber, z.number().min(1).max(MAX_RADIUS_METERS).int())
    .default(DEFAULT_RADIUS_METERS),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;
export type FilterName = keyof SearchFilters;

export const DEFAULT_FILTERS: SearchFilters = searchFiltersSchema.parse({});

const filterNameSchema = searchFiltersSchema.keyof();

/** The filters that need data which only some sources have. */
export const optionalFilterSchema = filterNameSchema.extract([
  'priceLevels',
  'minRating',
  'excludeChains',
  'includeUnknownHours',
]);
export type OptionalFilter = z.infer<typeof optionalFilterSchema>;

/** Returns the names of the filters that differ from their defaults. */
export function getActiveFilterNames(filters: SearchFilters): FilterName[] {
  return filterNameSchema.options.filter(
    name => String(filters[name]) !== String(DEFAULT_FILTERS[name]),
  );
}

/** Returns the active filters that a source with `supportedFilters` rejects. */
export function getUnsupportedFilterNames(
  filters: SearchFilters,
  supportedFilters: OptionalFilter[],
): OptionalFilter[] {
  const activeNames = getActiveFilterNames(filters);
  return optionalFilterSchema.options.filter(
    name => activeNames.includes(name) && !supportedFilters.includes(name),
  );
}
