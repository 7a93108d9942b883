import type { NonPlaceKind, RawPlace } from './importedPlace';
import { isMapLink } from './readLink';
import { TEXT_RULES } from './textRules';
import { hasLetterOrDigit, joinParts } from '../text/text';

const DETAIL_RULES = [
  { field: 'address', pattern: TEXT_RULES.addressLine },
  { field: 'address', pattern: TEXT_RULES.cityLine },
  { field: 'category', pattern: TEXT_RULES.categoryLine },
  { field: 'notes', pattern: TEXT_RULES.notesLine },
] as const;

/** What remains around a name when a link or a marker beside it is removed. */
const OUTER_PUNCTUATION = /^[-–—,;:|<> ]{1,10}|([-–—,;|·<> ]|\($){1,10}$/g;

interface LineContext {
  /** The line without its marker, link and Markdown. */
  text: string;
  /** The line's link, or empty. */
  url: string;
  isMarked: boolean;
}

export interface PlacesLine extends LineContext {
  kind: 'places';
  places: RawPlace[];
}

export interface DetailLine extends LineContext {
  kind: 'detail';
  field: (typeof DETAIL_RULES)[number]['field'];
  value: string;
}

export type TextLine = PlacesLine | DetailLine | (LineContext & { kind: 'blank' | 'link' });

/** Returns the text before the match of `pattern`, and the group that matched. */
function splitAtPattern(text: string, pattern: RegExp): [before: string, group: string] {
  const match = pattern.exec(text);
  return match ? [text.slice(0, match.index), match[1] ?? match[2] ?? ''] : [text, ''];
}

/** Removes Markdown and links from `source`. Of several links, a map link is preferred. */
export function extractLink(source: string): { text: string; url: string } {
  const expandedSource = source.replace(TEXT_RULES.markdownLink, '$1 $2 ');
  const urls: string[] = expandedSource.match(TEXT_RULES.link) ?? [];
  const text = source
    .replace(TEXT_RULES.markdownLink, '$1')
    .replace(TEXT_RULES.link, '')
    .replace(TEXT_RULES.emphasis, '$1$3')
    .replace(OUTER_PUNCTUATION, '');
  return { text, url: urls.find(isMapLink) ?? urls[0] ?? '' };
}

/** Reads a name with the address and the notes that follow it. */
export function readPlaceText(text: string): RawPlace {
  const placeText = text.trim().replace(TEXT_RULES.recommendation, '$1');
  const [textBeforeNote, note] = splitAtPattern(placeText, TEXT_RULES.note);
  const [nameAndAddress, remark] = splitAtPattern(textBeforeNote, TEXT_RULES.parenthesizedNote);
  const [name, address] = splitAtPattern(nameAndAddress, TEXT_RULES.address);
  if (!hasLetterOrDigit(name) || TEXT_RULES.sentence.test(name) || TEXT_RULES.total.test(name)) {
    return { name: text, nonPlaceKind: 'sentence' };
  }
  const addressNote = address ? '' : [remark, note].find(part => TEXT_RULES.addressLine.test(part));
  const notes = [remark, note].filter(part => part !== addressNote);
  return { name, address: address || addressNote, notes: joinParts(notes, '\n') };
}

/** Reads a line without a marker, which can name several places. */
function readSeries(line: string): RawPlace[] {
  const text = line.replace(TEXT_RULES.leadIn, '').replace(TEXT_RULES.groupLabel, '');
  // A note or an address runs to the end of the line, so its commas separate nothing.
  const [textBeforeNote] = splitAtPattern(text, TEXT_RULES.note);
  const [series] = splitAtPattern(textBeforeNote, TEXT_RULES.address);
  const parts = (series.match(TEXT_RULES.seriesPart) ?? ['']).map(part =>
    part.replace(TEXT_RULES.conjunction, ''),
  );
  if (parts.length > 1 || text !== line) {
    parts.push(...(parts.pop() ?? '').replace(/[.?]$/, '').split(TEXT_RULES.lastSeparator));
  }
  parts.push(parts.pop() + text.slice(series.length));

  const places = parts.filter(hasLetterOrDigit).map(readPlaceText);
  const isProse = /[.?]$/.test(text) && places.some(place => place.nonPlaceKind);
  return places.length === 0 || isProse ? createNonPlace(line, 'sentence') : places;
}

function createNonPlace(name: string, nonPlaceKind: NonPlaceKind): RawPlace[] {
  return [{ name, nonPlaceKind }];
}

/** Reads one normalized line, without regard to its neighbors. */
export function readTextLine(line: string): TextLine {
  const { text, url } = extractLink(line.replace(TEXT_RULES.marker, '').trim());
  const context = { text, url, isMarked: TEXT_RULES.marker.test(line) };

  if (url !== '' && TEXT_RULES.linkLabel.test(text)) {
    return { ...context, kind: 'link' };
  }
  if (TEXT_RULES.divider.test(text) && !TEXT_RULES.emoji.test(line)) {
    return { ...context, kind: 'blank' };
  }
  for (const { field, pattern } of DETAIL_RULES) {
    const [, value] = splitAtPattern(text, pattern);
    if (value !== '') {
      return { ...context, kind: 'detail', field, value };
    }
  }
  return { ...context, kind: 'places', places: readLinePlaces(text || line, context) };
}

function readLinePlaces(text: string, context: LineContext): RawPlace[] {
  if (context.url !== '') {
    return [readPlaceText(text.replace(TEXT_RULES.heading, ''))];
  }
  const [, quotedName] = splitAtPattern(text, TEXT_RULES.quotedName);
  if (TEXT_RULES.heading.test(quotedName || text)) {
    return createNonPlace(text.replace(TEXT_RULES.heading, ''), 'heading');
  }
  if (quotedName !== '') {
    return [{ name: quotedName.replace(/""/g, '"') }];
  }
  return context.isMarked ? [readPlaceText(text.replace(TEXT_RULES.leadIn, ''))] : readSeries(text);
}
