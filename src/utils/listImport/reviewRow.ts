import { calculateDistanceMeters, type Coordinates, type Match } from '@noshwheel/contract';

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
function isSameBranch(
  address: string,
  coordinates: Coordinates | null,
  entry: WheelEntry,
): boolean {
  const entryCoordinates = getCoordinates(entry);
  if (coordinates && entryCoordinates) {
    return calculateDistanceMeters(coordinates, entryCoordinates) <= SAME_BRANCH_METERS;
  }
  const [houseNumber, entryHouseNumber] = [address, entry.address].map(getHouseNumber);
  return !houseNumber || !entryHouseNumber || houseNumber === entryHouseNumber;
}

/** `entries` are those of the list that would receive the rows. */
export function classifyRows(rows: ReviewRow[], entries: WheelEntry[]): ClassifiedRow[] {
  const entryNameKeys = entries.map(entry => getNameKey(entry.name));
  const earlierKeys = new Set<string>();

  return rows.map(row => {
    const { place, restaurant } = row;
    if (place.nonPlaceKind && !restaurant) {
      return { row, omissionReason: place.nonPlaceKind, isAddable: true };
    }
    const { name, address, coordinates } = place;
    const nameKey = getNameKey(name);
    const isOnList = restaurant
      ? findEntry(entries, restaurant) !== undefined
      : entries.some(
          (entry, index) =>
            entryNameKeys[index] === nameKey && isSameBranch(address, coordinates, entry),
        );
    const typedKey = JSON.stringify([nameKey, getNameKey(address), coordinates]);
    const key = restaurant?.providerId ?? typedKey;
    const isRepeated = earlierKeys.has(key);
    earlierKeys.add(key).add(typedKey);
    if (isOnList || isRepeated) {
      return {
        row,
        omissionReason: isOnList ? 'alreadyOnList' : 'repeated',
        isAddable: !restaurant,
      };
    }
    return { row, omissionReason: null, isAddable: true };
  });
}
