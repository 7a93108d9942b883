import { type Coordinates, RADIANS_PER_DEGREE } from '@noshwheel/contract';

export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

const METERS_PER_LATITUDE_DEGREE = 111_320;
const MIN_RADIUS_METERS = 100;

export const UNITED_STATES_REGION: MapRegion = {
  latitude: 39.5,
  longitude: -98.35,
  latitudeDelta: 30,
  longitudeDelta: 60,
};

export function createRegionAround(center: Coordinates, radiusMeters: number): MapRegion {
  const diameterMeters = 2 * Math.max(radiusMeters, MIN_RADIUS_METERS);
  const latitudeDelta = diameterMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos(center.latitude * RADIANS_PER_DEGREE);
  return { ...center, latitudeDelta, longitudeDelta: Math.min(longitudeDelta, 180) };
}
