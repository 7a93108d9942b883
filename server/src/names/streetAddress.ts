import { normalizeName } from './normalizeName';

type Address = string | null | undefined;

/** The parts that stay the same between "5 N. Elm St" and "5 North Elm Street, Boston". */
interface StreetAddress {
  houseNumber: string;
  streetWord: string;
  directionLetter: string | undefined;
  zipCode: string | undefined;
}

/** A house number or range, a direction, and the street's first word after "Saint" or "Mount". */
const STREET_PATTERN =
  /^(\d+)[a-z]? (?:\d+ )?(?:(n|s|e|w|north|south|east|west) )?(?:(?:st|saint|mt|mount) )?(\S+)/;
const ZIP_CODE_PATTERN = / (\d{5})\b/;

/** Returns null unless `address` starts with a house number and a street. */
export function parseStreetAddress(address: Address): StreetAddress | null {
  const [streetLine = ''] = address?.split(',') ?? [];
  const [, houseNumber, direction, streetWord] =
    STREET_PATTERN.exec(normalizeName(streetLine)) ?? [];
  if (!houseNumber || !streetWord) {
    return null;
  }
  return {
    houseNumber,
    streetWord,
    directionLetter: direction?.[0],
    zipCode: address?.match(ZIP_CODE_PATTERN)?.[1],
  };
}

function isEqualOrMissing(first: string | undefined, second: string | undefined): boolean {
  return !first || !second || first === second;
}

/** Accepts a shortened street, such as "Mass" for "Massachusetts". */
export function isSameAddress(firstAddress: Address, secondAddress: Address): boolean {
  const first = parseStreetAddress(firstAddress);
  const second = parseStreetAddress(secondAddress);
  if (!first || !second) {
    return false;
  }
  return (
    first.houseNumber === second.houseNumber &&
    (first.streetWord.startsWith(second.streetWord) ||
      second.streetWord.startsWith(first.streetWord)) &&
    isEqualOrMissing(first.directionLetter, second.directionLetter) &&
    isEqualOrMissing(first.zipCode, second.zipCode)
  );
}
