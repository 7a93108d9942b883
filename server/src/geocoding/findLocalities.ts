import { calculateDistanceMeters, type Locality, MAX_LOCALITY_COUNT } from '@noshwheel/contract';

import { createQueryKeys, splitWords } from './localityKeys';
import { getLocalityRows, type LocalityRow } from './localityTable';

/** The zip code and the country that end a pasted address. */
const ADDRESS_SUFFIX_PATTERN = /([\s,]+\d{5}(-\d{4})?)?([\s,]+(usa?|united states))?$/i;

/** One of this many largest cities can follow the name of a locality within the radius. */
const LARGE_CITY_COUNT = 400;
const CITY_RADIUS_METERS = 35_000;

function hasPrefix(keys: string[], prefixes: string[]): boolean {
  return keys.some(key => prefixes.some(prefix => key.startsWith(prefix)));
}

function hasKey(keys: string[], queryKeys: string[]): boolean {
  return keys.some(key => queryKeys.includes(key));
}

/** `areaWords` begin a state, such as "me" or "maine", or a large city, such as "boston ma". */
function selectInArea(rows: LocalityRow[], areaWords: string[]): LocalityRow[] {
  const queryKeys = createQueryKeys(areaWords);
  const cities = getLocalityRows()
    .slice(0, LARGE_CITY_COUNT)
    .filter(city => hasPrefix(city.qualifiedKeys, queryKeys));

  return rows.filter(
    ({ locality, stateKeys }) =>
      hasPrefix(stateKeys, queryKeys) ||
      cities.some(city => calculateDistanceMeters(city.locality, locality) <= CITY_RADIUS_METERS),
  );
}

function findByNameAndArea(nameWords: string[], areaWords: string[]): LocalityRow[] {
  const queryKeys = createQueryKeys(nameWords);
  const namedRows = getLocalityRows().filter(row => hasPrefix(row.nameKeys, queryKeys));
  const rows = selectInArea(namedRows, areaWords);

  // Larger localities whose names only begin alike must not push a whole name past the limit.
  const exactRows = rows.filter(row => hasKey(row.nameKeys, queryKeys));
  const keptRows = [...new Set([...exactRows, ...rows])].slice(0, MAX_LOCALITY_COUNT);
  return rows.filter(row => keptRows.includes(row));
}

/** Reads as many words as possible as the name, and the rest as its area. */
function findByWords(words: string[]): LocalityRow[] {
  for (let nameLength = words.length; nameLength > 0; nameLength -= 1) {
    const rows = findByNameAndArea(words.slice(0, nameLength), words.slice(nameLength));
    if (rows.length > 0) {
      return rows;
    }
  }
  return [];
}

/** A user could not tell two with the same name and state apart. */
function isFirstOfItsName(locality: Locality, index: number, localities: Locality[]): boolean {
  return (
    index ===
    localities.findIndex(({ name, state }) => name === locality.name && state === locality.state)
  );
}

/**
 * `query` is the beginning of a name, and optionally its area. A whole name with its state comes
 * first, so that "lincoln pa" is not only Lincoln Park. The rest are largest first.
 */
export function findLocalities(query: string): Locality[] {
  const words = splitWords(query.replace(ADDRESS_SUFFIX_PATTERN, ''));
  const queryKeys = createQueryKeys(words);
  const exactRows = getLocalityRows().filter(row => hasKey(row.qualifiedKeys, queryKeys));

  return [...exactRows, ...findByWords(words)]
    .map(row => row.locality)
    .filter(isFirstOfItsName)
    .slice(0, MAX_LOCALITY_COUNT);
}
