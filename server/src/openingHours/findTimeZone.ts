import type { Coordinates } from '@noshwheel/contract';
import { find } from 'geo-tz';

/** Returns the IANA time zone of a point. On a border it is the first of the adjacent zones. */
export function findTimeZone({ latitude, longitude }: Coordinates): string {
  const [timeZone] = find(latitude, longitude);
  if (!timeZone) {
    throw new Error('geo-tz returned no time zone for valid coordinates');
  }
  return timeZone;
}
