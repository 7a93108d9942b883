import { RADIANS_PER_DEGREE } from '@noshwheel/contract';

import { getSegmentAngle, HUB_RADIUS, SEGMENT_RADIUS, WHEEL_RADIUS } from './wheelGeometry';

export const LINE_HEIGHT_EM = 1.2;
/** How far letters reach above and below the center of their line. */
export const HALF_GLYPH_HEIGHT_EM = 0.5;

const MAX_UPRIGHT_SEGMENT_COUNT = 8;
const MIN_FONT_SIZE = 12;
const MAX_UPRIGHT_FONT_SIZE = 18;
const MAX_RADIAL_FONT_SIZE = 15;
/** Text grows past `MIN_FONT_SIZE` only while a label keeps this width. */
const PREFERRED_UPRIGHT_WIDTH_EM = 6.8;
const PREFERRED_RADIAL_WIDTH_EM = 10;
/** About 10 letters. Radial text shrinks below `MIN_FONT_SIZE` only to keep this width. */
const MIN_RADIAL_WIDTH_EM = 6;
/** SVG units between a radial label and the rim or the hub. */
const RADIAL_MARGIN = 8;

/** The box and the text size that all labels of a wheel share. Lengths are in points. */
export interface LabelLayout {
  /** An upright label stays level while the wheel turns. Otherwise it runs along the radius. */
  isUpright: boolean;
  fontSize: number;
  width: number;
  /** From the center of the wheel to the center of the label. */
  centerRadius: number;
}

function clampFontSize(fontSize: number, maxFontSize: number): number {
  return Math.min(Math.max(fontSize, MIN_FONT_SIZE), maxFontSize);
}

/** The segment turns around an upright label, which must therefore fit its inscribed circle. */
function createUprightLayout(halfSegmentRadians: number, scale: number): LabelLayout {
  const sine = Math.sin(halfSegmentRadians);
  const circleRadius = Math.min(
    (SEGMENT_RADIUS * sine) / (1 + sine),
    (SEGMENT_RADIUS - HUB_RADIUS) / 2,
  );
  const width = 2 * circleRadius * scale;
  return {
    isUpright: true,
    fontSize: clampFontSize(width / PREFERRED_UPRIGHT_WIDTH_EM, MAX_UPRIGHT_FONT_SIZE),
    width,
    centerRadius: (SEGMENT_RADIUS - circleRadius) * scale,
  };
}

function createRadialLayout(halfSegmentRadians: number, scale: number): LabelLayout {
  const outerRadius = (SEGMENT_RADIUS - RADIAL_MARGIN) * scale;
  const maxWidth = outerRadius - (HUB_RADIUS + RADIAL_MARGIN) * scale;
  // Closer to the center than this, the segment is narrower than a line of text.
  const innerRadiusEm = HALF_GLYPH_HEIGHT_EM / Math.tan(halfSegmentRadians);
  const fontSize = Math.min(
    clampFontSize(maxWidth / PREFERRED_RADIAL_WIDTH_EM, MAX_RADIAL_FONT_SIZE),
    outerRadius / (innerRadiusEm + MIN_RADIAL_WIDTH_EM),
  );
  const width = Math.min(maxWidth, outerRadius - innerRadiusEm * fontSize);
  return { isUpright: false, fontSize, width, centerRadius: outerRadius - width / 2 };
}

export function createLabelLayout(segmentCount: number, wheelDiameter: number): LabelLayout {
  const halfSegmentRadians = Math.min(getSegmentAngle(segmentCount) / 2, 90) * RADIANS_PER_DEGREE;
  const scale = wheelDiameter / (2 * WHEEL_RADIUS);
  return segmentCount <= MAX_UPRIGHT_SEGMENT_COUNT
    ? createUprightLayout(halfSegmentRadians, scale)
    : createRadialLayout(halfSegmentRadians, scale);
}
