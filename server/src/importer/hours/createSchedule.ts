import { OPEN_INTERVALS_WINDOW_MS } from '@noshwheel/contract';

import { parseOpeningHours, type ParsedOpeningHours } from './parseOpeningHours';
import {
  getEpochDay,
  getWeekStart,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  MS_PER_DAY,
} from '../../openingHours/localTime';
import { mergeRanges, sliceRanges, type MinuteRange } from '../../openingHours/ranges';
import type { Schedule } from '../../openingHours/schedule';

/** Days from the import for which hours that differ between weeks are known. */
const DATED_DAY_COUNT = 390;

const WINDOW_DAY_COUNT = OPEN_INTERVALS_WINDOW_MS / MS_PER_DAY;

/** Returns, in local minutes, the ranges that overlap the days `firstDay` to `lastDay`. */
function expandDays(hours: ParsedOpeningHours, firstDay: number, lastDay: number): MinuteRange[] {
  const ranges: MinuteRange[] = [];
  for (let epochDay = firstDay - 1; epochDay <= lastDay; epochDay += 1) {
    const midnight = epochDay * MINUTES_PER_DAY;
    for (const { startMinute, endMinute } of hours.getDayRanges(epochDay)) {
      ranges.push({ startMinute: midnight + startMinute, endMinute: midnight + endMinute });
    }
  }
  return mergeRanges(ranges);
}

function createWeeklySchedule(hours: ParsedOpeningHours, today: number): Schedule {
  const monday = getEpochDay(getWeekStart(today * MINUTES_PER_DAY));
  const ranges = expandDays(hours, monday, monday + 6);
  return {
    openRanges: sliceRanges(ranges, monday * MINUTES_PER_DAY, MINUTES_PER_WEEK),
    unknownRanges: [],
    datedPeriod: null,
  };
}

function createDatedSchedule(hours: ParsedOpeningHours, today: number): Schedule {
  // West of Greenwich the local date can be a day behind.
  const startDay = today - 1;
  const endDay = today + DATED_DAY_COUNT;
  return {
    // openIntervals reaches one day back and a whole window ahead.
    openRanges: expandDays(hours, startDay - 1, endDay + WINDOW_DAY_COUNT),
    unknownRanges: [],
    datedPeriod: { startMinute: startDay * MINUTES_PER_DAY, endMinute: endDay * MINUTES_PER_DAY },
  };
}

/** Returns null when the `opening_hours` value is malformed or its hours are not definite. */
export function createSchedule(value: string, countryCode: string, now: Date): Schedule | null {
  const today = Math.floor(now.getTime() / MS_PER_DAY);
  try {
    const hours = parseOpeningHours(value, countryCode);
    return hours.isWeekly ? createWeeklySchedule(hours, today) : createDatedSchedule(hours, today);
  } catch {
    return null;
  }
}
