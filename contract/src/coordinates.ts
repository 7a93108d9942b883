import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export type EarthCenteredPoint = [x: number, y: number, z: number];

const WGS84_SEMI_MAJOR_AXIS_METERS = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts a point on the WGS84 ellipsoid to earth-centered, earth-fixed meters. */
export function convertToEarthCenteredPoint(coordinates: Coordinates): EarthCenteredPoint {
  const latitude = coordinates.latitude * RADIANS_PER_DEGREE;
  const longitude = coordinates.longitude * RADIANS_PER_DEGREE;
  const primeVerticalRadius =
    WGS84_SEMI_MAJOR_AXIS_METERS /
    Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2);

  return [
    primeVerticalRadius * Math.cos(latitude) * Math.cos(longitude),
    primeVerticalRadius * Math.cos(latitude) * Math.sin(longitude),
    primeVerticalRadius * (1 - WGS84_ECCENTRICITY_SQUARED) * Math.sin(latitude),
  ];
}

/** Returns the chord length, which is within 0.07 m of the surface distance at 40 km. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const [fromX, fromY, fromZ] = convertToEarthCenteredPoint(from);
  const [toX, toY, toZ] = convertToEarthCenteredPoint(to);
  return Math.hypot(toX - fromX, toY - fromY, toZ - fromZ);
}
