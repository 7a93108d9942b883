import dayjs from 'dayjs';

import type { WheelEntry } from './wheelEntry';
import { getOpenStatus } from '../hours/openStatus';

/** A late dinner still counts as today. */
const DAY_ROLLOVER_HOUR = 4;

export interface Exclusion {
  entryId: string;
  excludedUntil: WheelEntry['excludedUntil'];
}

export function isExcluded({ excludedUntil }: WheelEntry, now: number): boolean {
  if (excludedUntil === null) {
    return false;
  }
  return excludedUntil === 'indefinite' || now < Date.parse(excludedUntil);
}

export function getIncludedEntries(entries: WheelEntry[], now: number): WheelEntry[] {
  return entries.filter(entry => !isExcluded(entry, now));
}

/** Returns the next 4 AM in the device's time zone. */
export function getNextDayRollover(now: number): string {
  const today = dayjs(now);
  const day = today.hour() < DAY_ROLLOVER_HOUR ? today : today.add(1, 'day');
  return day.hour(DAY_ROLLOVER_HOUR).startOf('hour').toISOString();
}

/** Returns one exclusion for each closed entry, which ends when the restaurant opens. */
export function createClosedExclusions(entries: WheelEntry[], now: number): Exclusion[] {
  return entries.flatMap(entry => {
    const status = getOpenStatus(entry, now);
    return status.kind === 'closed'
      ? [{ entryId: entry.id, excludedUntil: status.opensAt ?? 'indefinite' }]
      : [];
  });
}

export function formatExclusion({ excludedUntil }: WheelEntry, now: number): string {
  if (excludedUntil === 'indefinite') {
    return 'Skipped until you bring it back';
  }
  return excludedUntil === getNextDayRollover(now) ? 'Skipped today' : 'Skipped until it opens';
}
