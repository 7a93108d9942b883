import { MAX_RADIUS_METERS } from '@noshwheel/contract';
import { z } from 'zod';

import { formatCount } from '../text/countText';

export const distanceUnitSchema = z.enum(['mi', 'km']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const METERS_PER_UNIT: Record<DistanceUnit, number> = { mi: 1609.34, km: 1000 };
const UNIT_NAMES: Record<DistanceUnit, string> = { mi: 'miles', km: 'kilometers' };
const MIN_DISPLAYED_DISTANCE = 0.1;
const MIN_WHOLE_NUMBER_DISTANCE = 100;

export function getRadiusMeters(radiusMiles: number): number {
  return Math.min(radiusMiles * Math.floor(METERS_PER_UNIT.mi), MAX_RADIUS_METERS);
}

export function formatRadius(radiusMeters: number, unit: DistanceUnit): string {
  const radius = radiusMeters / METERS_PER_UNIT[unit];
  return `${Number(radius.toPrecision(2))} ${unit}`;
}

function formatDistanceValue(distanceMeters: number, unit: DistanceUnit): string {
  const value = (distanceMeters / METERS_PER_UNIT[unit]).toFixed(1);
  if (Number(value) >= MIN_WHOLE_NUMBER_DISTANCE) {
    return formatCount(Math.round(Number(value)));
  }
  return Number(value) < MIN_DISPLAYED_DISTANCE ? `<${MIN_DISPLAYED_DISTANCE}` : value;
}

export function formatDistance(distanceMeters: number, unit: DistanceUnit): string {
  return `${formatDistanceValue(distanceMeters, unit)}\u00A0${unit}`;
}

/** The form that a screen reader speaks. */
export function describeDistance(distanceMeters: number, unit: DistanceUnit): string {
  return `${formatDistanceValue(distanceMeters, unit)} ${UNIT_NAMES[unit]} away`;
}
