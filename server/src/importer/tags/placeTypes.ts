import type { RestaurantKind } from '@noshwheel/contract';

import { readTagValues, type Tags } from './readTag';

export interface PlaceType {
  key: 'amenity' | 'shop';
  value: string;
  /** The kind when no other tag tells. Null for a place that may serve only drinks. */
  defaultKind: RestaurantKind | null;
}

export const PLACE_TYPES: PlaceType[] = [
  { key: 'amenity', value: 'restaurant', defaultKind: 'meal' },
  { key: 'amenity', value: 'fast_food', defaultKind: 'meal' },
  { key: 'amenity', value: 'food_court', defaultKind: 'meal' },
  { key: 'amenity', value: 'cafe', defaultKind: 'coffee' },
  { key: 'amenity', value: 'ice_cream', defaultKind: 'dessert' },
  { key: 'amenity', value: 'pub', defaultKind: null },
  { key: 'amenity', value: 'bar', defaultKind: null },
  { key: 'amenity', value: 'biergarten', defaultKind: null },
  { key: 'shop', value: 'deli', defaultKind: 'meal' },
  { key: 'shop', value: 'bakery', defaultKind: 'dessert' },
  { key: 'shop', value: 'pastry', defaultKind: 'dessert' },
];

export function readPlaceTypes(tags: Tags): PlaceType[] {
  const values = { amenity: readTagValues(tags, 'amenity'), shop: readTagValues(tags, 'shop') };
  return PLACE_TYPES.filter(({ key, value }) => values[key].includes(value));
}
