import {
  MAX_MATCH_RESULT_COUNT,
  type Coordinates,
  type Match,
  type MatchItem,
  type SearchResult,
} from '@noshwheel/contract';

import { removeGenericWords } from './genericWords';
import { extendsName, parseName } from './parseName';
import { rankByName } from './rankSuggestions';
import { isSameAddress } from './streetAddress';

/** `distanceMeters` is measured from the result of `getMatchCenter`. */
type NearbyRestaurant = Pick<SearchResult, 'name' | 'address' | 'distanceMeters'>;

export interface MatchDecision<Item> {
  status: Exclude<Match['status'], 'failed'>;
  results: Item[];
}

/** Covers the rounding of coordinates in a shared link. */
const SAME_POINT_METERS = 2;
/** Two maps can place one restaurant this far apart. */
export const SAME_SITE_METERS = 100;

const OPTIONAL_WORDS = ['and', 'restaurant', 'the'];
/** A shorter text, such as "Home" or "Lucky", begins the name of an unrelated restaurant too often. */
const MIN_DISTINCTIVE_LENGTH = 7;

function hasCoordinates(item: MatchItem): item is MatchItem & Coordinates {
  return item.latitude !== undefined && item.longitude !== undefined;
}

export function getMatchCenter(item: MatchItem, center: Coordinates): Coordinates {
  return hasCoordinates(item) ? { latitude: item.latitude, longitude: item.longitude } : center;
}

function removeOptionalWords(name: string): string {
  const { words, compactName } = parseName(name);
  return words.filter(word => !OPTIONAL_WORDS.includes(word)).join('') || compactName;
}

function isSameName(first: string, second: string): boolean {
  return removeOptionalWords(first) === removeOptionalWords(second);
}

/** Returns the name without its generic words and spaces: "tatte" for "Tatte Bakery & Cafe". */
function getSpecificText(name: string): string {
  return removeGenericWords(parseName(name).words).join('');
}

/** Whether one restaurant can go by both names, such as "Tatte" and "Tatte Bakery & Cafe". */
function isNameVariant(firstName: string, secondName: string): boolean {
  const first = parseName(firstName);
  const second = parseName(secondName);
  const specificText = getSpecificText(firstName);
  return (
    isSameName(firstName, secondName) ||
    extendsName(first, second) ||
    extendsName(second, first) ||
    (specificText !== '' && specificText === getSpecificText(secondName))
  );
}

/** Whether people say `shortName` for `fullName`, as "Zuni" for "Zuni Café". */
function isShortForm(shortName: string, fullName: string): boolean {
  const specificText = getSpecificText(shortName);
  return (
    extendsName(parseName(fullName), parseName(shortName)) &&
    (specificText.length >= MIN_DISTINCTIVE_LENGTH || specificText === getSpecificText(fullName))
  );
}

/**
 * Returns the restaurant with `typedName` if it has no other branch, or else the only one whose name
 * contains `typedName`, if that is its short form.
 */
function findByNameAlone<Item extends NearbyRestaurant>(
  typedName: string,
  restaurants: Item[],
): Item | undefined {
  const specificText = getSpecificText(typedName);
  const candidates = restaurants.filter(
    ({ name }) => isSameName(name, typedName) || getSpecificText(name).includes(specificText),
  );
  const [branch, otherBranch] = candidates.filter(({ name }) => isNameVariant(name, typedName));
  if (!branch || otherBranch) {
    return undefined;
  }
  const isOnlyFullName = candidates.length === 1 && isShortForm(typedName, branch.name);
  return isSameName(branch.name, typedName) || isOnlyFullName ? branch : undefined;
}

/** Returns the restaurants at the item's location, by the most precise evidence that finds any. */
function selectAtLocation<Item extends NearbyRestaurant>(
  item: MatchItem,
  restaurants: Item[],
): Item[] {
  const isAtAddress = ({ address }: Item): boolean => isSameAddress(item.address, address);
  if (!hasCoordinates(item)) {
    return restaurants.filter(isAtAddress);
  }

  const atSite = restaurants.filter(({ distanceMeters }) => distanceMeters <= SAME_SITE_METERS);
  const atPoint = atSite.filter(
    ({ name, distanceMeters }) =>
      distanceMeters <= SAME_POINT_METERS && isSameName(name, item.name),
  );
  return (
    [atPoint.slice(0, 1), atSite.filter(isAtAddress)].find(({ length }) => length > 0) ?? atSite
  );
}

/**
 * An item with a location is matched to the only restaurant there with a variant of its name. One
 * without is matched by `findByNameAlone`. Any other similar name is ambiguous, even if it is alone.
 */
export function decideMatch<Item extends NearbyRestaurant>(
  item: MatchItem,
  restaurants: Item[],
): MatchDecision<Item> {
  const similar = rankByName(item.name, restaurants);
  const variants = similar.filter(({ name }) => isNameVariant(name, item.name));
  const located = selectAtLocation(item, variants);

  if (located.length === 1) {
    return { status: 'matched', results: located };
  }
  const hasLocation = hasCoordinates(item) || Boolean(item.address);
  const restaurant = hasLocation ? undefined : findByNameAlone(item.name, similar);
  if (restaurant) {
    return { status: 'matched', results: [restaurant] };
  }
  const results = [...new Set([...located, ...variants, ...similar])].slice(
    0,
    MAX_MATCH_RESULT_COUNT,
  );
  return { status: results.length > 0 ? 'ambiguous' : 'unmatched', results };
}
