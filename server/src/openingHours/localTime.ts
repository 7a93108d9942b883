import { tzOffset } from '@date-fns/tz';

import { memoizeByTimeZone } from './memoizeByTimeZone';

// An epoch minute counts minutes since 1970-01-01T00:00 UTC. A local minute counts minutes since
// 1970-01-01T00:00 on the wall clock of a time zone.

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Returns the minutes by which `timeZone` is ahead of UTC at `epochMinute`. */
export const getUtcOffset = memoizeByTimeZone((timeZone, epochMinute): number =>
  tzOffset(timeZone, new Date(epochMinute * MS_PER_MINUTE)),
);

/**
 * Returns the first epoch minute at which the wall clock reaches `localMinute`. A repeated time
 * resolves to its first occurrence, and a skipped time to the clock change.
 */
export function convertToEpochMinute(timeZone: string, localMinute: number): number {
  const earlierOffset = getUtcOffset(timeZone, localMinute - MINUTES_PER_DAY);
  const laterOffset = getUtcOffset(timeZone, localMinute + MINUTES_PER_DAY);
  const validOffset = [earlierOffset, laterOffset].find(
    offset => getUtcOffset(timeZone, localMinute - offset) === offset,
  );
  return validOffset === undefined
    ? convertToEpochMinute(timeZone, localMinute + 1)
    : localMinute - validOffset;
}

/**
 * Returns the latest local minute that the wall clock has reached at `instant`. It does not move
 * back during a repeated hour, so it orders times exactly as `convertToEpochMinute` does.
 */
export function getLocalMinute(timeZone: string, instant: Date): number {
  const epochMinute = Math.floor(instant.getTime() / MS_PER_MINUTE);
  let localMinute = epochMinute + getUtcOffset(timeZone, epochMinute);
  while (convertToEpochMinute(timeZone, localMinute + 1) <= epochMinute) {
    localMinute += 1;
  }
  return localMinute;
}

/** Returns the day of `localMinute`, in days since 1970-01-01. */
export function getEpochDay(localMinute: number): number {
  return Math.floor(localMinute / MINUTES_PER_DAY);
}

/** Returns the local minute of the last Monday 00:00. Local minute 0 is on a Thursday. */
export function getWeekStart(localMinute: number): number {
  return localMinute - ((localMinute + 3 * MINUTES_PER_DAY) % MINUTES_PER_WEEK);
}
