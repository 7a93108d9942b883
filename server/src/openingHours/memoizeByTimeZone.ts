import { LRUCache } from 'lru-cache';

/** Exceeds the quarter hours of an `openIntervals` window, on which nearly all times fall. */
const MAX_ENTRY_COUNT_PER_TIME_ZONE = 4_000;

/**
 * Caches a pure function of a time zone and a minute. Intl takes microseconds for one UTC offset,
 * and a page of results holds hundreds of times, most of them shared between restaurants.
 */
export function memoizeByTimeZone<Value extends number | string>(
  calculate: (timeZone: string, minute: number) => Value,
): (timeZone: string, minute: number) => Value {
  const cachesByTimeZone = new Map<string, LRUCache<number, Value>>();

  return (timeZone, minute) => {
    let cache = cachesByTimeZone.get(timeZone);
    if (!cache) {
      cache = new LRUCache({ max: MAX_ENTRY_COUNT_PER_TIME_ZONE });
      cachesByTimeZone.set(timeZone, cache);
    }

    let result = cache.get(minute);
    if (result === undefined) {
      result = calculate(timeZone, minute);
      cache.set(minute, result);
    }
    return result;
  };
}
