import { calculateDistanceMeters, type Restaurant, type SearchResult } from '@noshwheel/contract';

import type { SearchCriteria } from './RestaurantSource';
import { evaluateSchedule, type HoursFields } from '../openingHours/evaluateSchedule';
import type { Schedule } from '../openingHours/schedule';

/** A restaurant in a form that does not depend on the time, for a source that filters in memory. */
export interface Listing extends Omit<Restaurant, keyof HoursFields | 'fetchedAt'> {
  timeZone: string;
  /** Null when the hours are unknown. */
  schedule: Schedule | null;
}

export interface NearbyListing {
  listing: Listing;
  distanceMeters: number;
}

export function createRestaurant(
  { schedule, timeZone, ...fields }: Listing,
  now: Date,
): Restaurant {
  return { ...fields, ...evaluateSchedule(schedule, timeZone, now), fetchedAt: now.toISOString() };
}

export function compareByDistance(
  first: Pick<SearchResult, 'distanceMeters'>,
  second: Pick<SearchResult, 'distanceMeters'>,
): number {
  return first.distanceMeters - second.distanceMeters;
}

/** Returns the listings inside the radius with their distance in whole meters, nearest first. */
export function selectWithinRadius(
  listings: Listing[],
  { center, radiusMeters }: SearchCriteria,
): NearbyListing[] {
  return listings
    .map(listing => ({
      listing,
      distanceMeters: Math.round(calculateDistanceMeters(center, listing)),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort(compareByDistance);
}

/** Applies an any-of filter. An empty `selectedValues` matches everything. */
export function matchesAny<Value>(values: Value[], selectedValues: Value[]): boolean {
  return selectedValues.length === 0 || values.some(value => selectedValues.includes(value));
}
