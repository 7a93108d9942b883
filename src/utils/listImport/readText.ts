import { categoryAliasSchema } from '@noshwheel/contract';

import { MAX_IMPORT_PLACE_COUNT, MAX_LINE_LENGTH, type RawPlace } from './importedPlace';
import { isMapLink, mergeLink, readLink } from './readLink';
import {
  type DetailLine,
  type PlacesLine,
  readPlaceText,
  readTextLine,
  type TextLine,
} from './readTextLine';
import { TEXT_RULES } from './textRules';
import { isShareHeading, parseShareLine } from '../lists/shareText';
import { getNameKey } from '../text/nameMatching';
import { joinParts, normalizeLine } from '../text/text';

interface TextState {
  /** A link or a detail line describes the last one. */
  places: RawPlace[];
  placesWithMapLink: Set<RawPlace>;
  /** The bare names since the last marked line, or since the start of their paragraph. */
  headingCandidates: RawPlace[];
  /** The last marked line that named a place. A line indented below it is nested in it. */
  listItem: { place: RawPlace; indentation: number } | null;
  isAfterBlankLine: boolean;
}

/** In the app's own shared text a value is literal, even if it resembles a note or a link. */
function readSharedLine(text: string): TextLine {
  const sharedLine = parseShareLine(text);
  if (!sharedLine) {
    return readTextLine(isShareHeading(text) ? '' : text);
  }
  const { field, value } = sharedLine;
  return field === 'name'
    ? { kind: 'places', places: [{ name: value }], text, url: '', isMarked: true }
    : { kind: 'detail', field, value, text, url: '', isMarked: false };
}

function isLinkOfPlace(url: string, place: RawPlace, hasMapLink: boolean): boolean {
  if (place.nonPlaceKind || (hasMapLink && isMapLink(url))) {
    return false;
  }
  const linkNameKey = getNameKey(readLink(url).name ?? '');
  if (linkNameKey === '') {
    return true;
  }
  const nameKey = getNameKey(place.name ?? '');
  return nameKey.includes(linkNameKey) || linkNameKey.includes(nameKey);
}

function readLinkLine(url: string): RawPlace {
  const { name, address, coordinates } = readLink(url);
  if (name) {
    return mergeLink({ ...readPlaceText(name), nonPlaceKind: null }, url);
  }
  return address || coordinates
    ? { address, coordinates }
    : { name: url, nonPlaceKind: 'namelessLink' };
}

function addPlaces(state: TextState, { places, isMarked, url }: PlacesLine): void {
  const [heading, ...otherCandidates] = state.headingCandidates;
  if (isMarked && heading && otherCandidates.length === 0) {
    heading.nonPlaceKind ??= 'heading';
  }
  const earlierCandidates = state.isAfterBlankLine ? [] : state.headingCandidates.slice(-1);
  state.headingCandidates = isMarked || url ? [] : [...earlierCandidates, ...places];
  state.places.push(...places);
}

function addDetail({ places }: TextState, { field, value }: DetailLine): void {
  const place = places.at(-1);
  if (place && field === 'notes') {
    place.notes = joinParts([place.notes ?? null, value], '\n').slice(0, MAX_LINE_LENGTH);
  } else if (place?.address && field === 'address' && TEXT_RULES.cityLine.test(value)) {
    place.address += `, ${value}`;
  } else if (place && !place[field]) {
    place[field] = value;
    // Even a heading names a place if it has an address or a cuisine.
    place.nonPlaceKind = place.nonPlaceKind === 'heading' ? null : place.nonPlaceKind;
  } else {
    places.push({ [field]: value });
  }
}

function addLink({ places, placesWithMapLink }: TextState, { kind, url }: TextLine): void {
  let place = places.at(-1);
  if (!place || (kind === 'link' && !isLinkOfPlace(url, place, placesWithMapLink.has(place)))) {
    place = readLinkLine(url);
    places.push(place);
  }
  if (isMapLink(url)) {
    Object.assign(place, mergeLink(place, url));
    placesWithMapLink.add(place);
  }
}

function isCuisine({ name = '' }: RawPlace): boolean {
  return categoryAliasSchema.safeParse(getNameKey(name)).success;
}

function endsInLowerCase({ name = '' }: RawPlace): boolean {
  return TEXT_RULES.lowerCaseEnd.test(name);
}

/**
 * Below a cuisine, nested lines are its places. Below a capitalized name, a nested line or a sentence
 * that ends in lower case is a note, such as a dish. Returns `line` as that note, or unchanged.
 */
function applyNesting(state: TextState, line: TextLine, indentation: number): TextLine {
  if (line.kind !== 'places') {
    return line;
  }
  const [place] = line.places;
  if (state.listItem && place) {
    const parent = state.listItem.place;
    const isNested = indentation > state.listItem.indentation;
    const isDescription = !line.isMarked && !state.isAfterBlankLine && line.text.endsWith('.');
    const isRemark = !line.url && endsInLowerCase(place) && !endsInLowerCase(parent);
    if (isNested && isCuisine(parent)) {
      parent.nonPlaceKind = 'heading';
    } else if (isRemark && (isNested || isDescription)) {
      return { ...line, kind: 'detail', field: 'notes', value: line.text };
    }
  }
  state.listItem = line.isMarked && place && !place.nonPlaceKind ? { place, indentation } : null;
  return line;
}

function addLine(state: TextState, line: TextLine): void {
  if (line.kind === 'places') {
    addPlaces(state, line);
  } else if (line.kind !== 'blank') {
    state.headingCandidates = [];
  }
  if (line.kind === 'detail') {
    addDetail(state, line);
  }
  if (line.url !== '') {
    addLink(state, line);
  }
  state.isAfterBlankLine = line.kind === 'blank';
}

/** Reads a message or a note. Stops as soon as it has more than `MAX_IMPORT_PLACE_COUNT`. */
export function readText(lines: string[]): RawPlace[] {
  const state: TextState = {
    places: [],
    placesWithMapLink: new Set(),
    headingCandidates: [],
    listItem: null,
    isAfterBlankLine: false,
  };
  let isSharedText = false;

  for (const line of lines) {
    const text = normalizeLine(line.trim().replace(/\t+/g, ', ')).replace(TEXT_RULES.sender, '');
    isSharedText ||= isShareHeading(text);
    const textLine = isSharedText ? readSharedLine(text) : readTextLine(text);
    addLine(state, applyNesting(state, textLine, line.search(/\S/)));
    if (state.places.length > MAX_IMPORT_PLACE_COUNT) {
      break;
    }
  }
  return state.places;
}
