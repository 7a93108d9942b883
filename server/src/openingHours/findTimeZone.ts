import type { Coordinates } from '@noshwheel/contract';
import { find, setCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_TILE_COUNT = 100;

// By default geo-tz keeps the polygons of every border tile that it has read.
setCache({ store: new LRUCache<string, object>({ max: MAX_CACHED_TILE_COUNT }) });

/** Returns the IANA time zone of a point. On a border it is the first of the adjacent zones. */
export function findTimeZone({ latitude, longitude }: Coordinates): string {
  const [timeZone] = find(latitude, longitude);
  if (!timeZone) {
    throw new Error('geo-tz returned no time zone for valid coordinates');
  }
  return timeZone;
}
