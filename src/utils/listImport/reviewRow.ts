import { calculateDistanceMeters, type Match } from '@noshwheel/contract';

import type { ImportedPlace, NonPlaceKind } from './importedPlace';
import { findEntry } from '../lists/entryList';
import type { WheelEntry } from '../lists/wheelEntry';
import { type FoundSnapshot, getCoordinates } from '../restaurant/restaurantSnapshot';
import { getNameKey } from '../text/nameMatching';

/** Two maps can place one restaurant this far apart. */
const SAME_BRANCH_METERS = 100;

export interface ReviewRow {
  /** The row's index among all rows. */
  id: number;
  place: ImportedPlace;
  matchStatus: Match['status'] | 'notRequested';
  /** The choices of an ambiguous match. They remain after the user has chosen. */
  branches: FoundSnapshot[];
  /** Null while the row would be added as typed. */
  restaurant: FoundSnapshot | null;
}

/** Why a row starts unchecked. */
export type OmissionReason = NonPlaceKind | 'alreadyOnList' | 'repeated';

export interface ClassifiedRow {
  row: ReviewRow;
  omissionReason: OmissionReason | null;
  /** False for a restaurant that the list would reject as a duplicate. */
  isAddable: boolean;
}

export function createReviewRow(place: ImportedPlace, id: number): ReviewRow {
  return { id, place, matchStatus: 'notRequested', branches: [], restaurant: null };
}

function getHouseNumber(address: string | null): string | undefined {
  return /^\d+/.exec(address ?? '')?.[0];
}

/** Places with one name are the same, unless their locations show two branches. */
function isSameBranch({ address, coordinates }: ImportedPlace, entry: WheelEntry): boolean {
  const entryCoordinates = getCoordinates(entry);
  if (coordinates && entryCoordinates) {
    return calculateDistanceMeters(coordinates, entryCoordinates) <= SAME_BRANCH_METERS;
  }
  const [houseNumber, entryHouseNumber] = [address, entry.address].map(getHouseNumber);
  return !houseNumber || !entryHouseNumber || houseNumber === entryHouseNumber;
}

/** Ends with a space, so that a prefix of it consists of whole words. */
function getWordsKey(name: string): string {
  return `${getNameKey(name.replace(/^the | and |[-&+.,!]/gi, ' '))} `;
}

/** `entries` are those of the list that would receive the rows. */
export function classifyRows(rows: ReviewRow[], entries: WheelEntry[]): ClassifiedRow[] {
  const keyedEntries = entries.map(entry => ({ entry, entryKey: getWordsKey(entry.name) }));
  const earlierKeys = new Set<string>();

  function isTypedPlaceOnList(place: ImportedPlace, wordsKey: string): boolean {
    const compactKey = wordsKey.replace(/ /g, '');
    return keyedEntries.some(({ entry, entryKey }) => {
      // A found entry has the listing's full name, such as "Tatte Bakery" for a typed "Tatte".
      const isFullName = entry.source === 'found' && entryKey.startsWith(wordsKey);
      const hasSameName = isFullName || entryKey.replace(/ /g, '') === compactKey;
      return hasSameName && isSameBranch(place, entry);
    });
  }

  return rows.map(row => {
    const { place, restaurant } = row;
    if (place.nonPlaceKind && !restaurant) {
      return { row, omissionReason: place.nonPlaceKind, isAddable: true };
    }
    const wordsKey = getWordsKey(place.name);
    const typedKey = JSON.stringify([wordsKey, getNameKey(place.address), place.coordinates]);
    const key = restaurant?.providerId ?? typedKey;
    const isRepeated = earlierKeys.has(key);
    earlierKeys.add(key).add(typedKey);

    if (restaurant ? findEntry(entries, restaurant) : isTypedPlaceOnList(place, wordsKey)) {
      return { row, omissionReason: 'alreadyOnList', isAddable: !restaurant };
    }
    return isRepeated
      ? { row, omissionReason: 'repeated', isAddable: !restaurant }
      : { row, omissionReason: null, isAddable: true };
  });
}
