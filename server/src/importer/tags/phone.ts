import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';

import { readTagValues, type Tags } from './readTag';

/** Returns the first complete number in E.164. `countryCode` applies to those without a prefix. */
export function readPhone(tags: Tags, countryCode: string): string | null {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const [match] = readTagValues(tags, 'phone', 'contact:phone', 'mobile', 'contact:mobile')
    // The library would read the digits after a comma as an extension.
    .flatMap(value => value.split(','))
    .flatMap(value => findPhoneNumbersInText(value, { defaultCountry }));
  return match?.number.number ?? null;
}
