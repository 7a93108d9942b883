import { calculateDistanceMeters, type Coordinates } from '@noshwheel/contract';

import { type DistanceUnit, formatDistance, METERS_PER_UNIT } from './distance';
import { getCoordinates, type RestaurantSnapshot } from './restaurantSnapshot';

/** 80 m a minute, on streets that are a quarter longer than the straight line. */
const STRAIGHT_METERS_PER_WALKING_MINUTE = 64;

/** Where the user is at present. */
export interface UserFix {
  coordinates: Coordinates;
  /** An approximate fix can be off by a mile. */
  isApproximate: boolean;
}

function measureFromUser(restaurant: RestaurantSnapshot, userFix: UserFix | null): number | null {
  const coordinates = getCoordinates(restaurant);
  return userFix && coordinates && calculateDistanceMeters(userFix.coordinates, coordinates);
}

/** Returns the distance from the user, or else from the search that found the restaurant. */
export function formatDistanceWithOrigin(
  restaurant: RestaurantSnapshot,
  userFix: UserFix | null,
  unit: DistanceUnit,
): string | null {
  const meters = measureFromUser(restaurant, userFix);
  if (meters !== null) {
    return `${formatDistance(meters, unit)} from ${userFix?.isApproximate ? 'your area' : 'you'}`;
  }
  if (restaurant.source === 'custom' || restaurant.searchDistance === null) {
    return null;
  }
  const { searchDistance } = restaurant;
  const originName = searchDistance.originName ?? 'where you searched';
  return `${formatDistance(searchDistance.meters, unit)} from ${originName}`;
}

/** Returns null unless a precise fix puts the user less than a mile away. */
export function formatWalkingTime(
  restaurant: RestaurantSnapshot,
  userFix: UserFix | null,
): string | null {
  const meters = measureFromUser(restaurant, userFix);
  if (meters === null || meters >= METERS_PER_UNIT.mi || userFix?.isApproximate) {
    return null;
  }
  const minuteCount = Math.max(1, Math.round(meters / STRAIGHT_METERS_PER_WALKING_MINUTE));
  return `about\u00A0${minuteCount}\u00A0min\u00A0walk`;
}
