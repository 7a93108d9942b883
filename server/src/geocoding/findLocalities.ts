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

function findByName(nameWords: string[]): LocalityRow[] {
  const queryKeys = createQueryKeys(nameWords);
  return getLocalityRows().filter(row => hasPrefix(row.nameKeys, queryKeys));
}

/** `areaWords` begin a state, such as "me" or "maine", or a large city, such as "boston ma". */
function selectInArea(rows: LocalityRow[], areaWords: string[]): LocalityRow[] {
  const queryKeys = createQueryKeys(areaWords);
  const cities = getLocalityRows()
    .slice(0, LARGE_CITY_COUNT)
    .filter(({ nameKeys: [nameKey], stateKeys }) => {
      const qualifiedKeys = stateKeys.map(stateKey => nameKey + stateKey);
      return hasPrefix(qualifiedKeys, queryKeys);
    });

  return rows.filter(
    ({ locality, stateKeys }) =>
      hasPrefix(stateKeys, queryKeys) ||
      cities.some(city => calculateDistanceMeters(city.locality, locality) <= CITY_RADIUS_METERS),
  );
}

/** Keeps the order. Larger localities whose names only begin alike do not displace a whole name. */
function limitRows(rows: LocalityRow[], nameWords: string[]): LocalityRow[] {
  const queryKeys = createQueryKeys(nameWords);
  const exactRows = rows.filter(row => row.nameKeys.some(key => queryKeys.includes(key)));
  const keptRows = [...new Set([...exactRows, ...rows])].slice(0, MAX_LOCALITY_COUNT);
  return rows.filter(row => keptRows.includes(row));
}

/** `query` is the beginning of a name, and optionally its area. Larger localities come first. */
export function findLocalities(query: string): Locality[] {
  const words = splitWords(query.replace(ADDRESS_SUFFIX_PATTERN, ''));

  // Any word can be the first of the area: "lincoln pa" is Lincoln Park, or else Lincoln, PA.
  const rows: LocalityRow[] = [];
  for (let nameLength = words.length; nameLength > 0; nameLength -= 1) {
    const nameWords = words.slice(0, nameLength);
    rows.push(
      ...limitRows(selectInArea(findByName(nameWords), words.slice(nameLength)), nameWords),
    );
  }
  return [...new Set(rows)].slice(0, MAX_LOCALITY_COUNT).map(row => row.locality);
}
