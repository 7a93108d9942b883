import { LRUCache } from 'lru-cache';

import { createCalendar } from './createCalendar';
import { createSchedule, type ScheduleInput } from './createSchedule';
import type { ServiceType } from './timeMistakes';
import type { Schedule } from '../../openingHours/schedule';

/**
 * Returns null when the hours are unknown. `countryCode` selects the public holidays. Restaurants
 * with the same hours share one `Schedule` object.
 */
export type ReadSchedule = (
  tags: Partial<Record<string, string>>,
  countryCode: string,
) => Schedule | null;

const MAX_CACHED_SCHEDULE_COUNT = 2_000;

/** A weekly schedule has about 10 ranges, and a dated one up to 800. */
const MAX_CACHED_RANGE_COUNT = 50_000;

function getServiceType(amenity = ''): ServiceType {
  if (amenity === 'fast_food') {
    return 'fastFood';
  }
  return ['restaurant', 'bar', 'pub'].includes(amenity) ? 'tableService' : 'cafe';
}

export function createScheduleReader(now: Date): ReadSchedule {
  const calendar = createCalendar(now);
  const cache = new LRUCache<string, { schedule: Schedule | null }>({
    max: MAX_CACHED_SCHEDULE_COUNT,
    maxSize: MAX_CACHED_RANGE_COUNT,
    sizeCalculation: ({ schedule }) =>
      1 + (schedule ? schedule.openRanges.length + schedule.unknownRanges.length : 0),
  });

  return (tags, countryCode) => {
    const input: ScheduleInput = {
      openingHours: tags.opening_hours,
      kitchenHours: tags['opening_hours:kitchen'],
      countryCode,
      serviceType: getServiceType(tags.amenity),
    };
    const key = JSON.stringify(Object.values(input));
    const entry = cache.get(key) ?? { schedule: createSchedule(input, calendar) };
    cache.set(key, entry);
    return entry.schedule;
  };
}
