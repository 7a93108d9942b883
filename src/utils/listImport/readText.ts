import { MAX_IMPORT_PLACE_COUNT, type RawPlace } from './importedPlace';
import { isMapLink, mergeLink, readLink } from './readLink';
import { type DetailLine, readPlaceText, readTextLine, type TextLine } from './readTextLine';
import { TEXT_RULES } from './textRules';
import { isShareHeading, parseShareLine } from '../lists/shareText';
import { getNameKey } from '../text/nameMatching';
import { joinParts, normalizeLine } from '../text/text';

/** The place that a following link or detail line describes. */
interface CurrentPlace {
  place: RawPlace;
  hasMapLink: boolean;
}

/** In the app's own shared text a value is literal, even if it resembles a note or a link. */
function readSharedLine(text: string): TextLine {
  const sharedLine = parseShareLine(text);
  if (!sharedLine) {
    return readTextLine(isShareHeading(text) ? '' : text);
  }
  const { field, value } = sharedLine;
  return field === 'name'
    ? { kind: 'places', places: [{ name: value }], url: '', isMarked: true }
    : { kind: 'detail', field, value, url: '', isMarked: false };
}

function isLinkOfPlace(url: string, { place, hasMapLink }: CurrentPlace): boolean {
  if (place.nonPlaceKind || (hasMapLink && isMapLink(url))) {
    return false;
  }
  const nameKey = getNameKey(place.name ?? '');
  const linkNameKey = getNameKey(readLink(url).name ?? '');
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

function applyDetail(place: RawPlace, { field, value }: DetailLine): void {
  place[field] = joinParts([place[field] ?? null, value], field === 'notes' ? '\n' : ', ');
  // A heading that has an address or a cuisine is a place's name.
  if (place.nonPlaceKind === 'heading' && field !== 'notes') {
    place.nonPlaceKind = null;
  }
}

/** Reads a message or a note. Stops as soon as it has more than `MAX_IMPORT_PLACE_COUNT`. */
export function readText(lines: string[]): RawPlace[] {
  const places: RawPlace[] = [];
  let current: CurrentPlace | undefined;
  /** The places of the unmarked lines since the last marked or blank one. */
  let unmarkedPlaces: RawPlace[] = [];
  let isAfterBlankLine = false;
  let isSharedText = false;

  for (const rawLine of lines) {
    const text = normalizeLine(rawLine.trim().replace(/\t+/g, ', ')).replace(TEXT_RULES.sender, '');
    isSharedText ||= isShareHeading(text);
    const line: TextLine = isSharedText ? readSharedLine(text) : readTextLine(text);

    if (line.kind === 'places') {
      const [heading] = unmarkedPlaces;
      if (line.isMarked && heading && unmarkedPlaces.length === 1) {
        heading.nonPlaceKind ??= 'heading';
      }
      if (line.isMarked || isAfterBlankLine) {
        unmarkedPlaces = [];
      }
      unmarkedPlaces.push(...(line.isMarked || line.url ? [] : line.places));
      places.push(...line.places);
    } else if (line.kind === 'detail') {
      unmarkedPlaces = [];
      if (current && (line.field === 'notes' || !current.place[line.field])) {
        applyDetail(current.place, line);
      } else {
        places.push({ [line.field]: line.value });
      }
    } else if (line.kind === 'link') {
      unmarkedPlaces = [];
      if (!current || !isLinkOfPlace(line.url, current)) {
        places.push(readLinkLine(line.url));
      }
    }

    const place = places.at(-1);
    if (place) {
      Object.assign(place, mergeLink(place, line.url));
      const hadMapLink = current?.place === place && current.hasMapLink;
      current = { place, hasMapLink: hadMapLink || isMapLink(line.url) };
    }
    isAfterBlankLine = line.kind === 'blank';
    if (places.length > MAX_IMPORT_PLACE_COUNT) {
      break;
    }
  }
  return places;
}
