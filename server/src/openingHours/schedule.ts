import { MINUTES_PER_DAY } from './localTime';
import { shiftRanges, type MinuteRange } from './ranges';

/**
 * A restaurant's opening hours on its own wall clock. The ranges count minutes since Monday 00:00
 * when `datedPeriod` is null, and local minutes otherwise.
 */
export interface Schedule {
  openRanges: MinuteRange[];
  /** When the restaurant may be open or closed. `openRanges` take precedence. */
  unknownRanges: MinuteRange[];
  /** Set for hours that differ between weeks: the local minutes at which they are known. */
  datedPeriod: MinuteRange | null;
  specialDays?: SpecialDay[];
}

/** Replaces the open ranges that start on one date. The catalog stores dated hours instead. */
export interface SpecialDay {
  /** Days since 1970-01-01. */
  epochDay: number;
  /** Minutes since the day's midnight. */
  openRanges: MinuteRange[];
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/**
 * `getDayRanges` returns the ranges that start on a weekday, where 0 is Monday, in minutes since
 * its midnight. A range that runs past midnight has an `endMinute` above 1440.
 */
export function createWeeklySchedule(getDayRanges: (weekday: number) => MinuteRange[]): Schedule {
  return {
    openRanges: WEEKDAYS.flatMap(weekday =>
      shiftRanges(getDayRanges(weekday), weekday * MINUTES_PER_DAY),
    ),
    unknownRanges: [],
    datedPeriod: null,
  };
}

export const CLOSED_SCHEDULE = createWeeklySchedule(() => []);
