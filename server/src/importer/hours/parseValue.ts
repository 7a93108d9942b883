import OpeningHours from 'opening_hours';

/** Parses an `opening_hours` value, or throws. `countryCode` selects the public holidays. */
export function parseValue(value: string, countryCode: string): OpeningHours {
  if (/\bSH\b/i.test(value)) {
    throw new Error('opening_hours depends on school holidays, which need a school district');
  }
  const address = { country_code: countryCode.toLowerCase(), state: '' };
  return new OpeningHours(value, { lat: 0, lon: 0, address });
}
