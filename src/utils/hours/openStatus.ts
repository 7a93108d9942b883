import { OPEN_INTERVALS_WINDOW_MS, type OpenInterval } from '@noshwheel/contract';

import { DAY_MS, MINUTE_MS } from './duration';
import { formatTimeOfDay, parseLocalTime } from './localTime';
import type { FoundSnapshot } from '../restaurant/restaurantSnapshot';

const CLOSING_SOON_MS = 30 * MINUTE_MS;

export type OpeningHours = Pick<FoundSnapshot, 'openIntervals' | 'fetchedAt'>;

export type OpenStatus =
  | { kind: 'open' | 'closingSoon' | 'unknown' | 'expired'; label: string }
  | { kind: 'closed'; label: string; opensAt: string | null };

export function getOpenStatus({ openIntervals, fetchedAt }: OpeningHours, now: number): OpenStatus {
  if (openIntervals === null) {
    return { kind: 'unknown', label: 'Hours not listed' };
  }
  const windowStart = Date.parse(fetchedAt);
  const windowEnd = windowStart + OPEN_INTERVALS_WINDOW_MS;
  if (now >= windowEnd) {
    return { kind: 'expired', label: 'Hours out of date' };
  }

  // The device clock can be behind the server's, and the intervals omit the past.
  const instant = Math.max(now, windowStart);
  const interval = openIntervals.find(({ closesAt }) => instant < Date.parse(closesAt));
  if (interval === undefined) {
    return { kind: 'closed', label: 'Closed now', opensAt: null };
  }
  return instant < Date.parse(interval.opensAt)
    ? getStatusBeforeInterval(interval, instant)
    : getStatusDuringInterval(interval, instant, windowEnd);
}

function getStatusBeforeInterval({ opensAt }: OpenInterval, instant: number): OpenStatus {
  const openingTime = parseLocalTime(opensAt);
  const weekday = Date.parse(opensAt) - instant < DAY_MS ? '' : openingTime.format('ddd ');
  const label = `Closed · opens ${weekday}${formatTimeOfDay(openingTime)}`;
  return { kind: 'closed', label, opensAt };
}

function getStatusDuringInterval(
  interval: OpenInterval,
  instant: number,
  windowEnd: number,
): OpenStatus {
  const closesAt = Date.parse(interval.closesAt);
  const remainingMs = closesAt - instant;

  if (closesAt >= windowEnd) {
    const isOpenAllDay = closesAt - Date.parse(interval.opensAt) >= DAY_MS;
    return { kind: 'open', label: isOpenAllDay ? 'Open 24 hours' : 'Open now' };
  }
  if (remainingMs >= DAY_MS) {
    return { kind: 'open', label: 'Open 24 hours' };
  }
  if (remainingMs <= CLOSING_SOON_MS) {
    return { kind: 'closingSoon', label: `Closes in ${Math.ceil(remainingMs / MINUTE_MS)} min` };
  }
  const closingTime = formatTimeOfDay(parseLocalTime(interval.closesAt));
  return { kind: 'open', label: `Open until ${closingTime}` };
}
