// Angles are in degrees, clockwise from the pointer at the top. At rotation 0, the center of
// segment 0 is under the pointer. Lengths are in SVG units from the center of the wheel.

import { RADIANS_PER_DEGREE } from '@noshwheel/contract';

export const WHEEL_RADIUS = 180;
export const SEGMENT_RADIUS = 167;
export const HUB_RADIUS = 27;

interface Point {
  x: number;
  y: number;
}

export function normalizeAngle(angle: number): number {
  'worklet';
  return ((angle % 360) + 360) % 360;
}

export function getSegmentAngle(segmentCount: number): number {
  'worklet';
  return 360 / segmentCount;
}

/** Returns the index of the segment under the pointer. */
export function getSegmentIndexAtAngle(rotationAngle: number, segmentCount: number): number {
  'worklet';
  return Math.round(normalizeAngle(-rotationAngle) / getSegmentAngle(segmentCount)) % segmentCount;
}

export function getPointAtAngle(angle: number, radius: number): Point {
  const radians = angle * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the SVG path of a sector. It has two arcs, since one cannot span 360 degrees. */
export function createSectorPath(centerAngle: number, spanAngle: number): string {
  const [start, middle, end] = [-0.5, 0, 0.5].map(fraction =>
    formatPoint(getPointAtAngle(centerAngle + fraction * spanAngle, SEGMENT_RADIUS)),
  );
  const arcCommand = `A ${SEGMENT_RADIUS} ${SEGMENT_RADIUS} 0 0 1`;
  return `M 0 0 L ${start} ${arcCommand} ${middle} ${arcCommand} ${end} Z`;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
