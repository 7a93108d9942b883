import type { Restaurant } from '@noshwheel/contract';

import { calculateOpenStatus } from '../../openingHours/calculateOpenStatus';
import type { LocalDay } from '../../openingHours/localDay';
import { getLocalMinute, MINUTES_PER_DAY } from '../../openingHours/localTime';
import { sliceRanges, type MinuteRange } from '../../openingHours/ranges';

export interface Schedule {
  /** Minutes since Monday 00:00 when `datedPeriod` is null, otherwise local minutes. */
  openRanges: MinuteRange[];
  /** Set for hours that differ between weeks: the local minutes at which they are known. */
  datedPeriod: MinuteRange | null;
}

function isKnownAt({ datedPeriod }: Schedule, localMinute: number): boolean {
  return (
    !datedPeriod || (datedPeriod.startMinute <= localMinute && localMinute < datedPeriod.endMinute)
  );
}

export function getDayRanges({ openRanges, datedPeriod }: Schedule, day: LocalDay): MinuteRange[] {
  const midnight = (datedPeriod ? day.epochDay : day.weekday) * MINUTES_PER_DAY;
  return sliceRanges(openRanges, midnight, MINUTES_PER_DAY);
}

export function evaluateSchedule(
  schedule: Schedule | null,
  timeZone: string,
  now: Date,
): Pick<Restaurant, 'isClosed' | 'openIntervals'> {
  if (!schedule || !isKnownAt(schedule, getLocalMinute(timeZone, now))) {
    return { isClosed: false, openIntervals: null };
  }
  return calculateOpenStatus(day => getDayRanges(schedule, day), timeZone, now);
}
