import { LRUCache } from 'lru-cache';

import { createSchedule } from './createSchedule';
import type { Schedule } from '../../openingHours/schedule';

/** Returns null when the hours are unknown. `countryCode` selects the public holidays. */
export type ReadSchedule = (
  tags: Partial<Record<string, string>>,
  countryCode: string,
) => Schedule | null;

const MAX_CACHED_SCHEDULE_COUNT = 10_000;

export function createScheduleReader(now: Date): ReadSchedule {
  const cache = new LRUCache<string, { schedule: Schedule | null }>({
    max: MAX_CACHED_SCHEDULE_COUNT,
  });

  return (tags, countryCode) => {
    const value = tags.opening_hours ?? '';
    const key = `${countryCode} ${value}`;
    const entry = cache.get(key) ?? { schedule: createSchedule(value, countryCode, now) };
    cache.set(key, entry);
    return entry.schedule;
  };
}
