import type { Restaurant } from '@noshwheel/contract';
import { LRUCache } from 'lru-cache';

import { evaluateSchedule, getDayRanges, type Schedule } from './schedule';
import {
  expandRanges,
  type FormattedRange,
  getDayWindow,
  selectOpenStatus,
} from '../../openingHours/calculateOpenStatus';
import type { MinuteRange } from '../../openingHours/ranges';

/** The ranges are in PostgreSQL's text format. */
export interface HoursColumns {
  time_zone: string;
  open_minutes: string | null;
  dated_period: string | null;
}

/**
 * Weekly hours expand to the same ranges all day. The key holds the hours, so none goes stale.
 * Dated hours are not cached: the query cuts them to a window that moves every minute.
 */
const weeklyRangeCache = new LRUCache<string, FormattedRange[]>({ max: 20_000 });

/** Parses `[1,2)` or `{[1,2),[3,4)}`, which differ from JSON only in their brackets. */
function parseRanges(text: string): MinuteRange[] {
  const bounds: [number, number][] = JSON.parse(
    `[${text.replace(/[{}]/g, '').replaceAll(')', ']')}]`,
  );
  return bounds.map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
}

function parseSchedule(row: HoursColumns): Schedule | null {
  if (row.open_minutes === null) {
    return null;
  }
  const [datedPeriod = null] = parseRanges(row.dated_period ?? '');
  return { openRanges: parseRanges(row.open_minutes), datedPeriod };
}

function expandWeeklyHours(openMinutes: string, timeZone: string, now: Date): FormattedRange[] {
  const dayWindow = getDayWindow(timeZone, now);
  const key = `${timeZone} ${dayWindow.firstEpochDay} ${dayWindow.lastEpochDay} ${openMinutes}`;
  let ranges = weeklyRangeCache.get(key);
  if (!ranges) {
    const schedule = { openRanges: parseRanges(openMinutes), datedPeriod: null };
    ranges = expandRanges(day => getDayRanges(schedule, day), dayWindow);
    weeklyRangeCache.set(key, ranges);
  }
  return ranges;
}

export function evaluateRowHours(
  row: HoursColumns,
  now: Date,
): Pick<Restaurant, 'isClosed' | 'openIntervals'> {
  if (row.open_minutes !== null && row.dated_period === null) {
    return selectOpenStatus(expandWeeklyHours(row.open_minutes, row.time_zone, now), now);
  }
  return evaluateSchedule(parseSchedule(row), row.time_zone, now);
}
