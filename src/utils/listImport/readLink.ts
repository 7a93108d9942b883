import { parseCoordinates, type RawPlace } from './importedPlace';

const MAP_LINK =
  /^geo:|^https?:\/\/(maps\.(app\.goo\.gl|apple|google)\b|(www\.)?(google\.[a-z.]{2,6}|goo\.gl)\/maps)/i;

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d{1,25})?(?:e-\d+)?)`;

/** Most exact first. Google's `@LAT,LON` is absent, since it is only the center of the view. */
const COORDINATE_PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&](?:coordinate|q|query|destination|daddr)=${DEGREES}, ?${DEGREES}`,
  `/maps/(?:search|place)/${DEGREES}, ?${DEGREES}`,
  `^https?://maps\\.apple.*[?&]ll=${DEGREES},${DEGREES}`,
  `^geo:${DEGREES},${DEGREES}`,
].map(source => new RegExp(source));

/** Numbers alone, such as `42.36,-71.06` and `42°21'36"N 71°03'36"W`, with an optional label. */
const POSITION_WITH_LABEL = /^-?\d[-\d.e]*[,°][-\d.e,°'" NSEW]+(?:\((.*)\))?$/;

function decodeComponent(text: string): string {
  const spacedText = text.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(spacedText);
  } catch {
    return spacedText;
  }
}

function getParameter(url: string, name: string): string {
  return decodeComponent(new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1] ?? '');
}

export function isMapLink(url: string): boolean {
  return MAP_LINK.test(url);
}

/** Returns what the text of a map link says about its place. The link is never requested. */
export function readLink(url: string): RawPlace {
  if (!isMapLink(url)) {
    return {};
  }
  const query =
    getParameter(url, 'name') ||
    getParameter(url, '(?:q|query|destination|daddr)') ||
    decodeComponent(/\/maps\/(?:place|search)\/(?!@|data=)([^/?]*)/.exec(url)?.[1] ?? '');
  const decodedUrl = decodeComponent(url);
  const position = COORDINATE_PATTERNS.map(pattern => pattern.exec(decodedUrl)).find(Boolean);
  return {
    name: query.replace(POSITION_WITH_LABEL, '$1'),
    address: getParameter(url, 'address'),
    coordinates: position ? parseCoordinates(position[1], position[2]) : null,
  };
}

/** Fills the fields that `place` lacks from its link. */
export function mergeLink(place: RawPlace, url: string): RawPlace {
  const linkedPlace = readLink(url);
  return {
    ...place,
    name: place.name || linkedPlace.name,
    address: place.address || linkedPlace.address,
    coordinates: place.coordinates ?? linkedPlace.coordinates,
  };
}
