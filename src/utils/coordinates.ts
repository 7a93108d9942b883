import type { Coordinates } from '@noshwheel/contract';

/** Rounds to about 100 m, so the exact position is never sent or stored. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  // A map that is panned across the antimeridian reports longitudes beyond 180.
  const wrappedLongitude = longitude - 360 * Math.round(longitude / 360);
  return {
    latitude: Number(latitude.toFixed(3)),
    longitude: Number(wrappedLongitude.toFixed(3)),
  };
}
