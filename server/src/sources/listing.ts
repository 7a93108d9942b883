import {
  calculateDistanceMeters,
  type Coordinates,
  type Restaurant,
  type SearchResult,
} from '@noshwheel/contract';

import { evaluateSchedule, type HoursFields } from '../openingHours/evaluateSchedule';
import type { Schedule } from '../openingHours/schedule';

/** A source's record of a restaurant, in a form that does not depend on the time. */
export interface Listing extends Omit<Restaurant, keyof HoursFields | 'fetchedAt'> {
  timeZone: string;
  /** Null when the hours are unknown. */
  schedule: Schedule | null;
}

export interface NearbyListing extends Listing {
  distanceMeters: number;
}

export function createRestaurant(
  { schedule, timeZone, ...fields }: Listing,
  now: Date,
): Restaurant {
  return { ...fields, ...evaluateSchedule(schedule, timeZone, now), fetchedAt: now.toISOString() };
}

export function createSearchResults(listings: NearbyListing[], now: Date): SearchResult[] {
  return listings.map(listing => ({
    ...createRestaurant(listing, now),
    distanceMeters: listing.distanceMeters,
  }));
}

export function compareByDistance(first: NearbyListing, second: NearbyListing): number {
  return first.distanceMeters - second.distanceMeters;
}

/** Returns the listings inside the radius with their distance in whole meters, nearest first. */
export function selectWithinRadius(
  listings: Listing[],
  center: Coordinates,
  radiusMeters: number,
): NearbyListing[] {
  return listings
    .map(listing => ({
      ...listing,
      distanceMeters: Math.round(calculateDistanceMeters(center, listing)),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort(compareByDistance);
}
