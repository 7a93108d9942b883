import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Upper bounds of advance widths in Poppins SemiBold. The first match applies. */
const GLYPH_WIDTHS = [
  { pattern: /^[ijlI .,:'’]/, widthEm: 0.28 },
  { pattern: /^[frt1!]/, widthEm: 0.41 },
  { pattern: /^[sxzEFL7()/]/, widthEm: 0.55 },
  { pattern: /^[cekvyJPSTZ23-]/, widthEm: 0.62 },
  { pattern: /^[wM#%]/, widthEm: 0.9 },
  { pattern: /^[mW@]/, widthEm: 1.06 },
  { pattern: /^[a-z0-9BKRY+]/, widthEm: 0.68 },
  { pattern: /^[ADHUVX…]/, widthEm: 0.72 },
  { pattern: /^[A-Z&]/, widthEm: 0.79 },
  { pattern: /^[\u0590-\u06FF\u0E00-\u0E7F]/, widthEm: 0.7 }, // Hebrew, Arabic, Thai
  { pattern: /^[α-ωа-я]/, widthEm: 0.8 },
  { pattern: /^[Α-ΩА-Я]/, widthEm: 1.06 },
  { pattern: /^[\u3040-\u9FFF]/, widthEm: 1.05 }, // Chinese, Japanese
];
/** Covers emoji and the other scripts that a system font draws. */
const DEFAULT_GLYPH_WIDTH_EM = 1.4;

/** SVG text cannot be measured before layout. */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const grapheme of splitGraphemes(text.normalize('NFD'))) {
    const glyphWidth = GLYPH_WIDTHS.find(({ pattern }) => pattern.test(grapheme));
    widthEm += glyphWidth?.widthEm ?? DEFAULT_GLYPH_WIDTH_EM;
  }
  return widthEm;
}
