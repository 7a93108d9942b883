import {
  DEFAULT_FILTERS,
  getCategoryLabel,
  getUnsupportedFilterNames,
  type OptionalFilter,
  type SearchFilters,
  type SourceInfo,
} from '@noshwheel/contract';

import { type DistanceUnit, formatRadius, getRadiusMeters } from '../restaurant/distance';
import { formatPrice } from '../restaurant/restaurantText';
import { joinParts } from '../text/text';

export const RADIUS_OPTIONS_METERS = [1, 2, 5, 10, 25].map(getRadiusMeters);

export function isFilterSupported(sourceInfo: SourceInfo | null, filter: OptionalFilter): boolean {
  return sourceInfo?.supportedFilters.includes(filter) ?? false;
}

/** Resets the filters that the source is known not to support. */
export function restrictFilters(
  filters: SearchFilters,
  sourceInfo: SourceInfo | null,
): SearchFilters {
  const names = sourceInfo ? getUnsupportedFilterNames(filters, sourceInfo.supportedFilters) : [];
  return { ...filters, ...Object.fromEntries(names.map(name => [name, DEFAULT_FILTERS[name]])) };
}

/** The result is sorted, so equal selections give equal requests. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(candidate => candidate !== value)
    : [...values, value].sort();
}

/** Lists the filters that differ from the defaults, such as "Pizza, Thai · $ · within 2 mi". */
export function formatActiveFilters(filters: SearchFilters, unit: DistanceUnit): string {
  const hasDefaultRadius = filters.radiusMeters === DEFAULT_FILTERS.radiusMeters;
  return joinParts(
    [
      filters.categories.map(getCategoryLabel).join(', '),
      filters.priceLevels.map(formatPrice).join(', '),
      !hasDefaultRadius && `within ${formatRadius(filters.radiusMeters, unit)}`,
    ],
    ' · ',
  );
}
