import {
  MAX_CANDIDATE_COUNT,
  type SearchFilters,
  searchFiltersSchema,
  type SourceInfo,
} from '@noshwheel/contract';
import { z } from 'zod';

import { type DistanceUnit, formatRadius } from '../restaurant/distance';
import { type AreaChoice, areaChoiceSchema, formatAreaChoice } from '../search/areaChoice';
import { RADIUS_OPTIONS_METERS } from '../search/filterDefinitions';
import { formatActiveFilters } from '../search/searchFilters';

export const quickSpinOptionsSchema = z.object({
  areaChoice: areaChoiceSchema,
  filters: searchFiltersSchema,
});
export type QuickSpinOptions = z.infer<typeof quickSpinOptionsSchema>;

/** One quick spin. Its filters can be relaxed without changing the stored options. */
export interface QuickSpinRequest extends QuickSpinOptions {
  rejectedProviderIds: string[];
}

interface FilterRelaxation {
  label: string;
  filters: SearchFilters;
}

/** Returns the changes that can add candidates without changing the food. */
export function getFilterRelaxations(
  { filters, rejectedProviderIds }: QuickSpinRequest,
  sourceInfo: SourceInfo | null,
  unit: DistanceUnit,
): FilterRelaxation[] {
  const relaxations: FilterRelaxation[] = [];
  const radiusMeters = RADIUS_OPTIONS_METERS.find(radius => radius > filters.radiusMeters);
  // After a full pool, a wider radius returns the same nearest restaurants.
  if (radiusMeters !== undefined && rejectedProviderIds.length < MAX_CANDIDATE_COUNT) {
    relaxations.push({
      label: `Look within ${formatRadius(radiusMeters, unit)}`,
      filters: { ...filters, radiusMeters },
    });
  }
  if (
    sourceInfo?.supportedFilters.includes('includeUnknownHours') &&
    !filters.includeUnknownHours
  ) {
    relaxations.push({
      label: 'Add places with no listed hours',
      filters: { ...filters, includeUnknownHours: true },
    });
  }
  return relaxations;
}

/** Returns "A meal · within 5 mi", followed by "of Boston, MA" away from the user. */
export function formatQuickSpinOptions(
  { areaChoice, filters }: QuickSpinOptions,
  unit: DistanceUnit,
): string {
  const filtersText = formatActiveFilters(filters, unit);
  return areaChoice.kind === 'near'
    ? filtersText
    : `${filtersText} of ${formatAreaChoice(areaChoice)}`;
}

/** Names the list that a temporary wheel is saved as. */
export function formatQuickSpinListName(areaChoice: AreaChoice): string {
  return areaChoice.kind === 'near' ? 'Nearby picks' : formatAreaChoice(areaChoice);
}
