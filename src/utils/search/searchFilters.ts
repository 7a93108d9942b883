import {
  DEFAULT_FILTERS,
  type FilterName,
  getActiveFilterNames,
  getUnsupportedFilterNames,
  optionalFilterSchema,
  type SearchFilters,
  type SourceInfo,
} from '@noshwheel/contract';

import { FILTER_DEFINITIONS, FILTER_NAMES, type FilterDefinition } from './filterDefinitions';
import type { DistanceUnit } from '../restaurant/distance';

export interface FilterOption {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  /** The filters after a tap on this option. */
  nextFilters: SearchFilters;
}

/** Leaves out every optional filter until `sourceInfo` is known. */
export function getSupportedFilterNames(sourceInfo: SourceInfo | null): FilterName[] {
  const unsupportedNames: FilterName[] = optionalFilterSchema.options.filter(
    name => !sourceInfo?.supportedFilters.includes(name),
  );
  return FILTER_NAMES.filter(name => !unsupportedNames.includes(name));
}

/** Resets the filters that the source is known not to support. */
export function restrictFilters(
  filters: SearchFilters,
  sourceInfo: SourceInfo | null,
): SearchFilters {
  const names = sourceInfo ? getUnsupportedFilterNames(filters, sourceInfo.supportedFilters) : [];
  return { ...filters, ...Object.fromEntries(names.map(name => [name, DEFAULT_FILTERS[name]])) };
}

export function getControlRole(name: FilterName): 'checkbox' | 'radio' | 'switch' {
  const defaultValue = DEFAULT_FILTERS[name];
  if (typeof defaultValue === 'boolean') {
    return 'switch';
  }
  return Array.isArray(defaultValue) ? 'checkbox' : 'radio';
}

function getValueAfterTap(filterValue: unknown, optionValue: unknown): unknown {
  if (!Array.isArray(filterValue)) {
    return typeof filterValue === 'boolean' ? !filterValue : optionValue;
  }
  // Sorted, so equal selections give equal requests.
  return filterValue.includes(optionValue)
    ? filterValue.filter(value => value !== optionValue)
    : [...filterValue, optionValue].sort();
}

export function getFilterOptions(
  name: FilterName,
  filters: SearchFilters,
  unit: DistanceUnit,
): FilterOption[] {
  const definition: FilterDefinition<unknown> = FILTER_DEFINITIONS[name];
  const selectedValues: unknown[] = [filters[name]].flat();
  return definition.values.map(value => {
    const label = definition.formatValue(value, unit);
    return {
      label,
      accessibilityLabel: definition.describeValue?.(value) ?? label,
      isSelected: selectedValues.includes(value),
      nextFilters: { ...filters, [name]: getValueAfterTap(filters[name], value) },
    };
  });
}

function getSelectedLabels(name: FilterName, filters: SearchFilters, unit: DistanceUnit): string[] {
  return getFilterOptions(name, filters, unit)
    .filter(option => option.isSelected)
    .map(option => option.label);
}

/** Lists one filter's selected options, such as "Pizza, Thai". Empty when there is none. */
export function formatFilter(name: FilterName, filters: SearchFilters, unit: DistanceUnit): string {
  return getSelectedLabels(name, filters, unit).join(', ');
}

/** Returns, for example, "Pizza +1", or the filter's title when no option is selected. */
export function abbreviateFilter(
  name: FilterName,
  filters: SearchFilters,
  unit: DistanceUnit,
): string {
  const [label = FILTER_DEFINITIONS[name].title, ...otherLabels] = getSelectedLabels(
    name,
    filters,
    unit,
  );
  return otherLabels.length > 0 ? `${label} +${otherLabels.length}` : label;
}

/** Lists the active filters and the distance, such as "A meal · No chains · within 5 mi". */
export function formatActiveFilters(filters: SearchFilters, unit: DistanceUnit): string {
  const labels = getActiveFilterNames(filters)
    .filter(name => name !== 'radiusMeters')
    .map(name => formatFilter(name, filters, unit));
  return [...labels, `within ${formatFilter('radiusMeters', filters, unit)}`].join(' · ');
}
