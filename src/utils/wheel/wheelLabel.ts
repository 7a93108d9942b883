import { RADIANS_PER_DEGREE } from '@noshwheel/contract';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getSegmentAngle, HUB_RADIUS, SEGMENT_RADIUS } from './wheelGeometry';
import { truncateText } from '../text/text';

/** A label runs along its segment's center line, between these two radii, and ends at the outer. */
export const LABEL_OUTER_RADIUS = SEGMENT_RADIUS - 12;
export const LABEL_INNER_RADIUS = HUB_RADIUS + 6;

const MAX_LABEL_LENGTH = 18;
const MAX_FONT_SIZE = 15;
const HALF_LINE_HEIGHT_EM = 0.65;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Upper bounds of advance widths in Poppins SemiBold. SVG text cannot be measured before layout. */
const GLYPH_WIDTHS = [
  { pattern: /^[ijlI .,:'’]/, widthEm: 0.3 },
  { pattern: /^[frt1!]/, widthEm: 0.42 },
  { pattern: /^[mwMW…]/, widthEm: 1.06 },
  { pattern: /^[a-z0-9]/, widthEm: 0.68 },
  { pattern: /^[A-Z&-]/, widthEm: 0.8 },
  { pattern: /^[\u0590-\u06FF\u0E00-\u0E7F]/, widthEm: 0.7 }, // Hebrew, Arabic, Thai
  { pattern: /^[α-ωа-я]/, widthEm: 0.8 },
  { pattern: /^[Α-ΩА-Я]/, widthEm: 1.06 },
];
/** Covers emoji, CJK and the other scripts that a system font draws. */
const DEFAULT_GLYPH_WIDTH_EM = 1.4;

export interface WheelLabel {
  text: string;
  fontSize: number;
  isRightToLeft: boolean;
}

function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const grapheme of splitGraphemes(text.normalize('NFD'))) {
    const glyphWidth = GLYPH_WIDTHS.find(({ pattern }) => pattern.test(grapheme));
    widthEm += glyphWidth?.widthEm ?? DEFAULT_GLYPH_WIDTH_EM;
  }
  return widthEm;
}

export function createWheelLabel(name: string, segmentCount: number): WheelLabel {
  const text = truncateText(name, MAX_LABEL_LENGTH);
  const widthEm = estimateWidthEm(text);
  const lengthLimit = (LABEL_OUTER_RADIUS - LABEL_INNER_RADIUS) / widthEm;

  // The segment is narrowest at the label's inner end, where half a line must fit on each side:
  // fontSize * HALF_LINE_HEIGHT_EM <= (LABEL_OUTER_RADIUS - fontSize * widthEm) * boundarySlope
  const boundarySlope = Math.tan(
    Math.min(getSegmentAngle(segmentCount) / 2, 45) * RADIANS_PER_DEGREE,
  );
  const heightLimit =
    (LABEL_OUTER_RADIUS * boundarySlope) / (HALF_LINE_HEIGHT_EM + widthEm * boundarySlope);

  return {
    text,
    fontSize: Math.min(MAX_FONT_SIZE, lengthLimit, heightLimit),
    isRightToLeft: RIGHT_TO_LEFT_CHARACTER.test(text),
  };
}
