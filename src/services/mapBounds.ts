import type { Coordinates } from '@noshwheel/contract';

import type { MapRegion } from '../utils/search/mapRegion';

/** About 450 m, so that a single point shows the streets around it. */
const MIN_DELTA_DEGREES = 0.004;
/** Leaves room for a whole pin above the northern point of a map that is 130 pt high. */
const STILL_MAP_SCALE = 3;

/** In points. Opposite edges are equal, or showing a region would not center the map on it. */
export const PIN_CLEARANCE = { top: 16, right: 28, bottom: 16, left: 28 };

export function getStillRegion(pins: Coordinates[], userPosition?: Coordinates | null): MapRegion {
  const points = userPosition ? [...pins, userPosition] : pins;
  const latitudes = points.map(point => point.latitude);
  const longitudes = points.map(point => point.longitude);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(Math.max((north - south) * STILL_MAP_SCALE, MIN_DELTA_DEGREES), 60),
    longitudeDelta: Math.min(Math.max((east - west) * STILL_MAP_SCALE, MIN_DELTA_DEGREES), 180),
  };
}
