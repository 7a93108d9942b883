import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
/** Zero-width spaces and direction controls. Joiners stay, since emoji and Persian need them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const WHITESPACE_RUNS = /[\s\p{Control}]+/gu;
const LETTER_OR_DIGIT = /[\p{Letter}\d]/u;

/** Returns one trimmed line of well-formed UTF-16 with single spaces. */
export function normalizeLine(text: string): string {
  return text
    .replace(SURROGATES, units => (units.length === 2 ? units : '\uFFFD'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_RUNS, ' ')
    .trim();
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

/** `maxGraphemeCount` includes the ellipsis. */
export function truncateText(text: string, maxGraphemeCount: number): string {
  if (text.length <= maxGraphemeCount) {
    return text;
  }
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxGraphemeCount) {
      return graphemes.slice(0, -1).join('').trimEnd() + ELLIPSIS;
    }
    graphemes.push(grapheme);
  }
  return text;
}

/** Joins the parts that are not null, false or empty. */
export function joinParts(parts: (string | null | false)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
