import { calculateDistanceMeters, type Coordinates } from '@noshwheel/contract';

/** After rounding, successive fixes of a stationary device differ by up to this distance. */
const POSITION_TOLERANCE_METERS = 160;

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return calculateDistanceMeters(first, second) <= POSITION_TOLERANCE_METERS;
}

/** Rounds to about 100 m, so the exact position is never sent or stored. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  // A map that is panned across the antimeridian reports longitudes beyond 180.
  const wrappedLongitude = longitude - 360 * Math.round(longitude / 360);
  return {
    latitude: Number(latitude.toFixed(3)),
    longitude: Number(wrappedLongitude.toFixed(3)),
  };
}
