import { OPEN_INTERVALS_WINDOW_MS, type OpenInterval, type Restaurant } from '@noshwheel/contract';

import { expandSchedule } from './expandSchedule';
import { getEpochDay, getLocalMinute, MINUTES_PER_DAY } from './localTime';
import { subtractRanges, type MinuteRange } from './ranges';
import type { Schedule } from './schedule';
import { formatLocalMinute } from './timestamps';

/** The fields of a restaurant record that follow from its schedule. */
export type HoursFields = Pick<
  Restaurant,
  'isClosed' | 'openIntervals' | 'endedIntervals' | 'unknownPeriods'
>;

export type ScheduleState = 'open' | 'closed' | 'unknown';

function containsMinute({ startMinute, endMinute }: MinuteRange, minute: number): boolean {
  return startMinute <= minute && minute < endMinute;
}

/** An overnight range belongs to the day on which it starts, unless it lasts over 24 hours. */
function belongsToDay({ startMinute, endMinute }: MinuteRange, midnight: number): boolean {
  return (
    startMinute >= midnight || (endMinute > midnight && endMinute - startMinute > MINUTES_PER_DAY)
  );
}

/** Leaves out a range that lies inside the hour that a clock change skips. */
function formatRanges(ranges: MinuteRange[], timeZone: string): OpenInterval[] {
  return ranges
    .map(range => ({
      opensAt: formatLocalMinute(timeZone, range.startMinute),
      closesAt: formatLocalMinute(timeZone, range.endMinute),
    }))
    .filter(({ opensAt, closesAt }) => opensAt !== closesAt);
}

/**
 * Lists the hours that overlap the contract's window from `now`. An interval that has been in
 * progress since before yesterday starts at yesterday's local midnight.
 */
export function evaluateSchedule(
  schedule: Schedule | null,
  timeZone: string,
  now: Date,
): HoursFields {
  const nowMinute = getLocalMinute(timeZone, now);
  if (!schedule || (schedule.datedPeriod && !containsMinute(schedule.datedPeriod, nowMinute))) {
    return { isClosed: false, openIntervals: null, endedIntervals: [], unknownPeriods: [] };
  }

  const midnight = getEpochDay(nowMinute) * MINUTES_PER_DAY;
  const windowEnd = getLocalMinute(timeZone, new Date(now.getTime() + OPEN_INTERVALS_WINDOW_MS));
  const { openRanges, unknownRanges } = expandSchedule(schedule, {
    startMinute: midnight - MINUTES_PER_DAY,
    // The last day's hours can run past its midnight.
    endMinute: (getEpochDay(windowEnd) + 2) * MINUTES_PER_DAY,
  });
  const isInWindow = (range: MinuteRange): boolean =>
    range.endMinute > nowMinute && range.startMinute < windowEnd;
  const hasEndedToday = (range: MinuteRange): boolean =>
    range.endMinute <= nowMinute && belongsToDay(range, midnight);

  return {
    isClosed: ![...openRanges, ...unknownRanges].some(range => containsMinute(range, nowMinute)),
    openIntervals: formatRanges(openRanges.filter(isInWindow), timeZone),
    endedIntervals: formatRanges(openRanges.filter(hasEndedToday), timeZone),
    unknownPeriods: formatRanges(unknownRanges.filter(isInWindow), timeZone).map(
      ({ opensAt, closesAt }) => ({ startsAt: opensAt, endsAt: closesAt }),
    ),
  };
}

/**
 * Returns 'open' when the restaurant is open at `instant` and for `durationMinutes` after it, and
 * 'closed' when it is known to be closed for any part of that time.
 */
export function getScheduleState(
  schedule: Schedule | null,
  timeZone: string,
  instant: Date,
  durationMinutes = 0,
): ScheduleState {
  if (!schedule) {
    return 'unknown';
  }

  const startMinute = getLocalMinute(timeZone, instant);
  const period = { startMinute, endMinute: startMinute + Math.max(durationMinutes, 1) };
  const { openRanges, unknownRanges } = expandSchedule(schedule, period);
  if (subtractRanges([period], [...openRanges, ...unknownRanges]).length > 0) {
    return 'closed';
  }
  return unknownRanges.length > 0 ? 'unknown' : 'open';
}
