import { normalizeName } from './normalizeName';

/** The parts of an address that stay the same between "5 N. Elm St" and "5 North Elm Street, Boston". */
export interface StreetAddress {
  houseNumber: string;
  streetWord: string;
}

const STREET_ADDRESS_PATTERN =
  /^(\d+)[a-z]? (?:\d+ )?(?:(?:n|s|e|w|north|south|east|west|st|saint|mt|mount) )?(\S+)/;

/** Returns null unless `address` starts with a house number and a street. */
export function parseStreetAddress(address: string | null | undefined): StreetAddress | null {
  const [, houseNumber, streetWord] =
    STREET_ADDRESS_PATTERN.exec(normalizeName(address ?? '')) ?? [];
  return houseNumber && streetWord ? { houseNumber, streetWord } : null;
}

/** Accepts a shortened street, such as "Mass" for "Massachusetts". */
export function isSameStreetAddress(first: StreetAddress, second: StreetAddress): boolean {
  return (
    first.houseNumber === second.houseNumber &&
    (first.streetWord.startsWith(second.streetWord) ||
      second.streetWord.startsWith(first.streetWord))
  );
}
