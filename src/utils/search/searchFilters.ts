import {
  categoryAliasSchema,
  getCategoryLabel,
  type OptionalFilter,
  priceLevelSchema,
  type SourceInfo,
} from '@noshwheel/contract';
import { z } from 'zod';

import { type DistanceUnit, formatRadius } from '../restaurant/distance';
import { formatPrice } from '../restaurant/restaurantText';
import { joinParts } from '../text/text';

export const RADIUS_OPTIONS_MILES = [1, 2, 5, 10, 25] as const;

export const searchFiltersSchema = z.object({
  categories: z.array(categoryAliasSchema),
  priceLevels: z.array(priceLevelSchema),
  radiusMiles: z.literal(RADIUS_OPTIONS_MILES),
  includeUnknownHours: z.boolean(),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const DEFAULT_FILTERS: SearchFilters = {
  categories: [],
  priceLevels: [],
  radiusMiles: 5,
  includeUnknownHours: false,
};

export function isFilterSupported(sourceInfo: SourceInfo | null, filter: OptionalFilter): boolean {
  return sourceInfo?.supportedFilters.includes(filter) ?? false;
}

/** Resets the filters that the source is known not to support. */
export function restrictFilters(
  filters: SearchFilters,
  sourceInfo: SourceInfo | null,
): SearchFilters {
  if (sourceInfo === null) {
    return filters;
  }
  return {
    ...filters,
    priceLevels: isFilterSupported(sourceInfo, 'priceLevels') ? filters.priceLevels : [],
    includeUnknownHours:
      isFilterSupported(sourceInfo, 'includeUnknownHours') && filters.includeUnknownHours,
  };
}

/** The result is sorted, so equal selections give equal requests. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(candidate => candidate !== value)
    : [...values, value].sort();
}

/** Lists the filters that differ from the defaults, such as "Pizza, Thai · $ · within 2 mi". */
export function formatActiveFilters(filters: SearchFilters, unit: DistanceUnit): string {
  const hasDefaultRadius = filters.radiusMiles === DEFAULT_FILTERS.radiusMiles;
  return joinParts(
    [
      filters.categories.map(getCategoryLabel).join(', '),
      filters.priceLevels.map(formatPrice).join(', '),
      !hasDefaultRadius && `within ${formatRadius(filters.radiusMiles, unit)}`,
    ],
    ' · ',
  );
}
