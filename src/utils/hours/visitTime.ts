import type { OpenInterval } from '@noshwheel/contract';

import { convertToLocalTime, formatTimeOfDay, parseLocalTime } from './localTime';
import { joinParts } from '../text/text';

/** When the user means to eat. */
export interface VisitTime {
  /** Epoch milliseconds. */
  now: number;
  /**
   * Null for "now". Its date and time apply on each restaurant's own clock, and its UTC offset only
   * determines when the plan has passed.
   */
  plannedTime: string | null;
}

/** Returns the epoch milliseconds at which the user means to be at a restaurant. */
export function getVisitInstant(
  { now, plannedTime }: VisitTime,
  openIntervals: OpenInterval[] | null,
): number {
  if (plannedTime === null) {
    return now;
  }
  const localTime = parseLocalTime(plannedTime);
  const timestamps = openIntervals?.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]);
  // The next opening or closing has the UTC offset that decides the status, also across a DST change.
  const reference =
    timestamps?.find(timestamp => !parseLocalTime(timestamp).isBefore(localTime)) ??
    timestamps?.at(-1) ??
    plannedTime;
  return Date.parse(reference) + localTime.diff(parseLocalTime(reference));
}

/** Returns "12:30 PM" for today, and otherwise "Sat 7 PM" or, a whole week ahead, "next Fri 7 PM". */
export function formatPlannedTime(plannedTime: string, now: number): string {
  const localTime = parseLocalTime(plannedTime);
  const dayCount = localTime.diff(convertToLocalTime(now, plannedTime).startOf('day'), 'day');
  return joinParts(
    [dayCount >= 7 && 'next', dayCount > 0 && localTime.format('ddd'), formatTimeOfDay(localTime)],
    ' ',
  );
}
