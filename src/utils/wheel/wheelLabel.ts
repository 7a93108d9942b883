import { HALF_GLYPH_HEIGHT_EM, type LabelLayout, LINE_HEIGHT_EM } from './labelLayout';
import { estimateWidthEm } from './textWidth';
import { truncateText } from '../text/text';

const MAX_LABEL_LENGTH = 18;
const MAX_LINE_COUNT = 3;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** A line can end after a space, a hyphen, a slash, or a Chinese or Japanese character. */
const LINE_END_CHARACTERS = /[ \-/\u3040-\u9FFF](?![ …]|$)/g;
/** Too little of a word to read, after enough text to stand without it: "Boston Burger Com…". */
const TRAILING_FRAGMENT = /^(.{6,}) \S{1,3}…$/;
const TRAILING_CONNECTOR = / [&+-]…$/;

export interface WheelLabel {
  lines: string[];
  isRightToLeft: boolean;
}

function truncateName(name: string, maxLength: number): string {
  const text = truncateText(name, maxLength);
  const endsWithWholeWord = name.startsWith(`${text.slice(0, -1)} `);
  const readableText = endsWithWholeWord ? text : text.replace(TRAILING_FRAGMENT, '$1…');
  return readableText.replace(TRAILING_CONNECTOR, '…');
}

/** Returns every way to break `text` into at most `maxLineCount` lines. */
function listWrappings(text: string, maxLineCount: number): string[][] {
  const lineEnds = maxLineCount > 1 ? [...text.matchAll(LINE_END_CHARACTERS)] : [];
  const wrappings = lineEnds.flatMap(({ index }) => {
    const firstLine = text.slice(0, index + 1).trimEnd();
    const remainder = text.slice(index + 1);
    return listWrappings(remainder, maxLineCount - 1).map(lines => [firstLine, ...lines]);
  });
  return [[text], ...wrappings];
}

/** Returns the diameter of the circle around centered `lines`, and the mark above them. */
function measureUprightEm(lines: string[], hasMark: boolean): number {
  const rowWidths = [...(hasMark ? [LINE_HEIGHT_EM] : []), ...lines.map(estimateWidthEm)];
  const diameters = rowWidths.map((width, index) => {
    const rowOffset = Math.abs(index - (rowWidths.length - 1) / 2) * LINE_HEIGHT_EM;
    return Math.hypot(width, 2 * (rowOffset + HALF_GLYPH_HEIGHT_EM));
  });
  return Math.max(...diameters);
}

/** Returns the most compact lines of `text`, or undefined when they do not fit. */
function fitText(text: string, hasMark: boolean, layout: LabelLayout): string[] | undefined {
  const maxWidthEm = layout.width / layout.fontSize;
  if (!layout.isUpright) {
    const widthEm = estimateWidthEm(text) + (hasMark ? LINE_HEIGHT_EM : 0);
    return widthEm <= maxWidthEm ? [text] : undefined;
  }
  return listWrappings(text, MAX_LINE_COUNT)
    .map(lines => ({ lines, diameterEm: measureUprightEm(lines, hasMark) }))
    .filter(({ diameterEm }) => diameterEm <= maxWidthEm)
    .sort((a, b) => a.diameterEm - b.diameterEm)[0]?.lines;
}

/** Shortens `name` until it fits. A mark takes one line's height, or as much width when radial. */
export function createWheelLabel(name: string, hasMark: boolean, layout: LabelLayout): WheelLabel {
  for (let length = MAX_LABEL_LENGTH; length > 1; length--) {
    const text = truncateName(name, length);
    const lines = fitText(text, hasMark, layout);
    if (lines) {
      return { lines, isRightToLeft: RIGHT_TO_LEFT_CHARACTER.test(text) };
    }
  }
  return { lines: ['…'], isRightToLeft: false };
}
