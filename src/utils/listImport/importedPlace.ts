import { type Coordinates, coordinatesSchema } from '@noshwheel/contract';

import { MAX_FIELD_LENGTHS } from '../lists/formSchemas';
import type { CustomEntryInput } from '../lists/wheelEntry';
import { normalizeLine, truncateText } from '../text/text';

export const MAX_IMPORT_PLACE_COUNT = 5_000;
export const MAX_IMPORT_BYTE_COUNT = 5_000_000;
/** Applies to messages and spreadsheets, and bounds the time that one text rule can take. */
export const MAX_LINE_LENGTH = 5_000;

/** The longest emoji has 15. Without a bound, one grapheme could fill the device's storage. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** Why a reader doubts that a piece of its input is a place. */
export type NonPlaceKind = 'heading' | 'sentence' | 'namelessLink' | 'namelessRecord';

export interface ImportedPlace extends CustomEntryInput {
  coordinates: Coordinates | null;
  nonPlaceKind: NonPlaceKind | null;
}

/** A place as a reader extracts it, before `normalizePlace`. */
export type RawPlace = Partial<ImportedPlace>;

export type ImportFailure =
  | 'empty'
  | 'tooLarge'
  | 'tooManyPlaces'
  | 'lineTooLong'
  | 'binary'
  | 'unreadable'
  | 'malformed'
  | 'unclosedQuote'
  | 'unsupportedFormat'
  | 'networkLink'
  | 'namelessLink'
  | 'noPlaces';

/** Returns null for values that are missing or out of range, and for the placeholder 0, 0. */
export function parseCoordinates(latitude: unknown, longitude: unknown): Coordinates | null {
  const { data } = coordinatesSchema.safeParse({
    latitude: parseDegrees(latitude),
    longitude: parseDegrees(longitude),
  });
  return data && (data.latitude !== 0 || data.longitude !== 0) ? data : null;
}

function parseDegrees(value: unknown): number {
  const text = String(value).trim();
  return text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
}

function normalizeField(place: RawPlace, field: keyof CustomEntryInput): string {
  const maxLength = MAX_FIELD_LENGTHS[field];
  const text = (place[field] ?? '').trim().slice(0, maxLength * MAX_CODE_UNITS_PER_GRAPHEME);
  const lines = field === 'notes' ? text.split('\n') : [text];
  return truncateText(lines.map(normalizeLine).filter(Boolean).join('\n'), maxLength);
}

/** Returns a place that the entry form would accept. */
export function normalizePlace(place: RawPlace): ImportedPlace {
  const name = normalizeField(place, 'name');
  return {
    name: name || 'Unnamed place',
    category: normalizeField(place, 'category'),
    address: normalizeField(place, 'address'),
    notes: normalizeField(place, 'notes'),
    coordinates: place.coordinates ?? null,
    nonPlaceKind: name === '' ? 'namelessRecord' : (place.nonPlaceKind ?? null),
  };
}
