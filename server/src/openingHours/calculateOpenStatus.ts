import { OPEN_INTERVALS_WINDOW_MS, type OpenInterval } from '@noshwheel/contract';

import { formatTimestamp } from './formatTimestamp';
import { getLocalDay, type LocalDay } from './localDay';
import { convertToEpochMinute, getLocalMinute, MINUTES_PER_DAY, MS_PER_MINUTE } from './localTime';
import { mergeRanges, type MinuteRange } from './ranges';

/**
 * Returns the ranges that start on `day`, in minutes since its local midnight and in any order.
 * A range that runs past midnight has an `endMinute` above 1440.
 */
export type GetDayRanges = (day: LocalDay) => readonly MinuteRange[];

/** The fields of a restaurant record that follow from its opening hours. */
export interface OpenStatus {
  isClosed: boolean;
  openIntervals: OpenInterval[];
}

/** The local days from yesterday to the end of the contract's window. */
export interface DayWindow {
  timeZone: string;
  firstEpochDay: number;
  lastEpochDay: number;
}

/** A range in epoch minutes, with its timestamps. */
export interface FormattedRange extends MinuteRange {
  interval: OpenInterval;
}

function getEpochDay(timeZone: string, instant: Date): number {
  return Math.floor(getLocalMinute(timeZone, instant) / MINUTES_PER_DAY);
}

export function getDayWindow(timeZone: string, now: Date): DayWindow {
  return {
    timeZone,
    firstEpochDay: getEpochDay(timeZone, now) - 1,
    lastEpochDay: getEpochDay(timeZone, new Date(now.getTime() + OPEN_INTERVALS_WINDOW_MS)),
  };
}

export function expandRanges(
  getDayRanges: GetDayRanges,
  { timeZone, firstEpochDay, lastEpochDay }: DayWindow,
): FormattedRange[] {
  const epochRanges: MinuteRange[] = [];
  for (let epochDay = firstEpochDay; epochDay <= lastEpochDay; epochDay += 1) {
    const localMidnight = epochDay * MINUTES_PER_DAY;
    for (const { startMinute, endMinute } of getDayRanges(getLocalDay(epochDay))) {
      epochRanges.push({
        startMinute: convertToEpochMinute(timeZone, localMidnight + startMinute),
        endMinute: convertToEpochMinute(timeZone, localMidnight + endMinute),
      });
    }
  }

  return mergeRanges(epochRanges).map(({ startMinute, endMinute }) => ({
    startMinute,
    endMinute,
    interval: {
      opensAt: formatTimestamp(timeZone, startMinute),
      closesAt: formatTimestamp(timeZone, endMinute),
    },
  }));
}

export function selectOpenStatus(ranges: FormattedRange[], now: Date): OpenStatus {
  const nowMinute = now.getTime() / MS_PER_MINUTE;
  const windowEndMinute = (now.getTime() + OPEN_INTERVALS_WINDOW_MS) / MS_PER_MINUTE;
  const windowRanges = ranges.filter(
    range => range.endMinute > nowMinute && range.startMinute < windowEndMinute,
  );

  return {
    isClosed: !windowRanges.some(range => range.startMinute <= nowMinute),
    openIntervals: windowRanges.map(range => range.interval),
  };
}

/**
 * Lists the intervals that overlap the contract's window from `now`. One that has been in
 * progress since before yesterday starts at yesterday's local midnight.
 */
export function calculateOpenStatus(
  getDayRanges: GetDayRanges,
  timeZone: string,
  now: Date,
): OpenStatus {
  return selectOpenStatus(expandRanges(getDayRanges, getDayWindow(timeZone, now)), now);
}
