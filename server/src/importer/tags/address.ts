import { readTag, readTagValues, type Tags } from './readTag';

function joinParts(parts: string[], separator: string): string {
  return parts.filter(part => part !== '').join(separator);
}

/** A bare `101` or `B` gets a number sign; `Suite 101` and `#200` stay as they are. */
function formatUnit(unit: string): string {
  return /^[\w-]+$/.test(unit) ? `#${unit}` : unit;
}

/** Returns the address on one line in US order, or null when no street is tagged. */
export function readAddress(tags: Tags): string | null {
  const readPart = (name: string): string => readTagValues(tags, `addr:${name}`)[0] ?? '';

  const street = readPart('street') || readPart('place');
  if (!street) {
    return readTag(tags, 'addr:full') || null;
  }

  const streetLine = joinParts(
    [readPart('housenumber'), street, formatUnit(readPart('unit'))],
    ' ',
  );
  const region = joinParts([readPart('state'), readPart('postcode')], ' ');
  return joinParts([streetLine, readPart('city'), region], ', ');
}
