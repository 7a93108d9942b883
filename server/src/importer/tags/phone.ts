import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { readTagValues, type Tags } from './readTag';

/** Returns the first complete number in E.164. `countryCode` applies to those without a prefix. */
export function readPhone(tags: Tags, countryCode: string): string | null {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = readTagValues(tags, 'phone', 'contact:phone', 'mobile', 'contact:mobile')
    // The library would read the digits after a comma as an extension.
    .flatMap(value => value.split(','))
    .map(value => parsePhoneNumberFromString(value, defaultCountry))
    .find(candidate => candidate?.isPossible());
  return phoneNumber?.number ?? null;
}
