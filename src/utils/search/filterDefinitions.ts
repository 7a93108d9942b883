import {
  CATEGORY_ALIASES,
  type FilterName,
  getCategoryLabel,
  PRICE_LEVELS,
  type RestaurantKind,
  restaurantKindSchema,
  type SearchFilters,
} from '@noshwheel/contract';

import { type DistanceUnit, formatRadius, getRadiusMeters } from '../restaurant/distance';
import { describePrice, formatPrice } from '../restaurant/restaurantText';

export interface FilterDefinition<Value> {
  /** The heading of the filter's chips, or the label of its switch. */
  title: string;
  /** The values that the user can select. */
  values: readonly Value[];
  formatValue(value: Value, unit: DistanceUnit): string;
  /** For a screen reader, where the displayed label would be unclear. */
  describeValue?(value: Value): string;
}

type ItemOf<Value> = Value extends (infer Item)[] ? Item : Value;

export const RADIUS_OPTIONS_METERS = [1, 2, 5, 10, 25].map(getRadiusMeters);

export const KIND_LABELS: Record<RestaurantKind, string> = {
  meal: 'A meal',
  coffee: 'Coffee',
  dessert: 'Dessert',
};

/** Every filter's control and labels, with the most used first. */
export const FILTER_DEFINITIONS: {
  [Name in FilterName]: FilterDefinition<ItemOf<SearchFilters[Name]>>;
} = {
  categories: { title: 'Food', values: CATEGORY_ALIASES, formatValue: getCategoryLabel },
  priceLevels: {
    title: 'Price',
    values: PRICE_LEVELS,
    formatValue: formatPrice,
    describeValue: describePrice,
  },
  radiusMeters: { title: 'Distance', values: RADIUS_OPTIONS_METERS, formatValue: formatRadius },
  excludeChains: { title: 'No chains', values: [true], formatValue: () => 'No chains' },
  kinds: {
    title: 'Kind of place',
    values: restaurantKindSchema.options,
    formatValue: kind => KIND_LABELS[kind],
  },
  minRating: {
    title: 'Rating',
    values: [0, 3.5, 4, 4.5],
    formatValue: rating => (rating === 0 ? 'Any rating' : `${rating}+ stars`),
  },
  includeUnknownHours: {
    title: 'Include places with no listed hours',
    values: [true],
    formatValue: () => 'Unlisted hours too',
  },
};

export const FILTER_NAMES = Object.keys(FILTER_DEFINITIONS) as FilterName[];
