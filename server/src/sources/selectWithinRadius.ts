import { calculateDistanceMeters, type Coordinates } from '@noshwheel/contract';

import type { SearchCriteria } from './RestaurantSource';

interface Distance {
  distanceMeters: number;
}

export function compareByDistance(first: Distance, second: Distance): number {
  return first.distanceMeters - second.distanceMeters;
}

/** Returns the points inside the radius with their distance in whole meters, nearest first. */
export function selectWithinRadius<Point extends Coordinates>(
  points: Point[],
  { center, radiusMeters }: Pick<SearchCriteria, 'center' | 'radiusMeters'>,
): (Point & Distance)[] {
  return points
    .map(point => ({
      ...point,
      distanceMeters: Math.round(calculateDistanceMeters(center, point)),
    }))
    .filter(point => point.distanceMeters <= radiusMeters)
    .sort(compareByDistance);
}
