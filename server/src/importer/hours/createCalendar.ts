import { LRUCache } from 'lru-cache';

import { parseValue } from './parseValue';
import { MS_PER_DAY } from '../../openingHours/localTime';

/** The days that a selector such as `Mo-Fr`, `PH` or `Nov Th[4]` stands for. */
export interface DaySelection {
  isWeekly: boolean;
  includesDay(epochDay: number): boolean;
}

/** The days for which hours that differ between weeks are known, in days since 1970-01-01. */
export interface Calendar {
  firstDay: number;
  dayCount: number;
  /** Throws when `days` is not a supported selector. An empty one selects every day. */
  selectDays(days: string, countryCode: string): DaySelection;
}

const FUTURE_DAY_COUNT = 390;

/** A search can ask about yesterday, and west of Greenwich the local date can be a day behind. */
const PAST_DAY_COUNT = 2;

const MAX_CACHED_SELECTION_COUNT = 5_000;

/** What remains of a rule that has more than days and plain times. */
const UNSUPPORTED_SELECTOR_PATTERN = /\d:\d|\b(dawn|sunrise|sunset|dusk|open|off|unknown)\b/;

/**
 * The library reads a Date's local fields, so those stand for the restaurant's wall clock. Noon
 * exists on every day of the process's time zone.
 */
function evaluateSelector(
  days: string,
  countryCode: string,
  firstDay: number,
  dayCount: number,
): DaySelection {
  if (UNSUPPORTED_SELECTOR_PATTERN.test(days)) {
    throw new Error(`opening_hours has an unsupported selector: ${days}`);
  }
  const selector = parseValue(`${days} 00:00-24:00`, countryCode);
  const isSelectedByDay = Array.from(
    { length: selector.isWeekStable() ? 7 : dayCount },
    (_, index) => selector.getState(new Date(1970, 0, 1 + firstDay + index, 12)),
  );
  return {
    isWeekly: isSelectedByDay.every(
      (isSelected, index) => isSelected === isSelectedByDay[index % 7],
    ),
    includesDay: epochDay =>
      isSelectedByDay[(epochDay - firstDay) % isSelectedByDay.length] === true,
  };
}

export function createCalendar(now: Date): Calendar {
  const firstDay = Math.floor(now.getTime() / MS_PER_DAY) - PAST_DAY_COUNT;
  const dayCount = PAST_DAY_COUNT + FUTURE_DAY_COUNT;
  const cache = new LRUCache<string, DaySelection>({ max: MAX_CACHED_SELECTION_COUNT });

  function selectDays(days: string, countryCode: string): DaySelection {
    const key = `${countryCode} ${days}`;
    // The hours of the day before `firstDay` can run into it.
    const selection =
      cache.get(key) ?? evaluateSelector(days, countryCode, firstDay - 1, dayCount + 1);
    cache.set(key, selection);
    return selection;
  }

  return { firstDay, dayCount, selectDays };
}
