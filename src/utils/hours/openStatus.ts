import { OPEN_INTERVALS_WINDOW_MS, type OpenInterval } from '@noshwheel/contract';

import { DAY_MS, MINUTE_MS } from './duration';
import { formatTimeOfDay, parseLocalTime } from './localTime';
import { getVisitInstant, type VisitTime } from './visitTime';
import type { FoundSnapshot } from '../restaurant/restaurantSnapshot';

const CLOSING_SOON_MS = 30 * MINUTE_MS;

export type OpeningHours = Pick<
  FoundSnapshot,
  'openIntervals' | 'endedIntervals' | 'unknownPeriods' | 'fetchedAt'
>;

export type OpenStatus =
  | { kind: 'open' | 'closingSoon' | 'unknown' | 'expired'; label: string }
  /** `opensAt` is the next time at which the restaurant is not known to be closed. */
  | { kind: 'closed'; label: string; opensAt: string | null };

/** The time that a status describes. */
interface StatusTime {
  instant: number;
  /** How a label refers to `instant`. */
  adverb: 'now' | 'then';
}

/** Returns the epoch milliseconds from which `hours` say nothing. */
export function getHoursExpiry({ fetchedAt }: OpeningHours): number {
  return Date.parse(fetchedAt) + OPEN_INTERVALS_WINDOW_MS;
}

export function getOpenStatus(hours: OpeningHours, now: number): OpenStatus {
  return getVisitOpenStatus(hours, { now, plannedTime: null });
}

/** Returns the status at the planned time, or else at present. */
export function getVisitOpenStatus(hours: OpeningHours, visitTime: VisitTime): OpenStatus {
  const { openIntervals, unknownPeriods, fetchedAt } = hours;
  if (openIntervals === null) {
    return { kind: 'unknown', label: 'Hours not listed' };
  }
  // The device clock can be behind the server's, and the intervals omit the past.
  const instant = Math.max(getVisitInstant(visitTime, openIntervals), Date.parse(fetchedAt));
  if (instant >= getHoursExpiry(hours)) {
    return { kind: 'expired', label: 'Hours out of date' };
  }

  const time: StatusTime = { instant, adverb: visitTime.plannedTime === null ? 'now' : 'then' };
  const interval = openIntervals.find(({ closesAt }) => instant < Date.parse(closesAt));
  const period = unknownPeriods.find(({ endsAt }) => instant < Date.parse(endsAt));
  if (period && (!interval || Date.parse(period.startsAt) < Date.parse(interval.opensAt))) {
    return instant < Date.parse(period.startsAt)
      ? getStatusBeforeOpening('may open', period.startsAt, time)
      : { kind: 'unknown', label: `Hours unclear ${time.adverb}` };
  }
  if (!interval) {
    return { kind: 'closed', label: `Closed ${time.adverb}`, opensAt: null };
  }
  return instant < Date.parse(interval.opensAt)
    ? getStatusBeforeOpening('opens', interval.opensAt, time)
    : getStatusDuringInterval(hours, interval, time);
}

function getStatusBeforeOpening(
  verb: 'opens' | 'may open',
  opensAt: string,
  { instant, adverb }: StatusTime,
): OpenStatus {
  const openingTime = parseLocalTime(opensAt);
  const weekday = Date.parse(opensAt) - instant < DAY_MS ? '' : openingTime.format('ddd ');
  const state = adverb === 'now' ? 'Closed' : 'Closed then';
  // Midnight is only where a day without definite hours begins.
  const hasTime = verb === 'opens' || openingTime.isAfter(openingTime.startOf('day'));
  const openingText = hasTime ? weekday + formatTimeOfDay(openingTime) : openingTime.format('ddd');
  return { kind: 'closed', label: `${state} · ${verb} ${openingText}`, opensAt };
}

function getStatusDuringInterval(
  hours: OpeningHours,
  interval: OpenInterval,
  { instant, adverb }: StatusTime,
): OpenStatus {
  const closesAt = Date.parse(interval.closesAt);
  const closingTime = formatTimeOfDay(parseLocalTime(interval.closesAt));
  const remainingMs = closesAt - instant;

  if (closesAt >= getHoursExpiry(hours)) {
    const isOpenAllDay = closesAt - Date.parse(interval.opensAt) >= DAY_MS;
    return { kind: 'open', label: isOpenAllDay ? 'Open 24 hours' : `Open ${adverb}` };
  }
  if (remainingMs >= DAY_MS) {
    return { kind: 'open', label: 'Open 24 hours' };
  }
  if (hours.unknownPeriods.some(({ startsAt }) => Date.parse(startsAt) === closesAt)) {
    return { kind: 'open', label: `Open until at least ${closingTime}` };
  }
  if (remainingMs <= CLOSING_SOON_MS) {
    const remainingMinutes = Math.ceil(remainingMs / MINUTE_MS);
    const label =
      adverb === 'now' ? `Closes in ${remainingMinutes} min` : `Closes at ${closingTime}`;
    return { kind: 'closingSoon', label };
  }
  return { kind: 'open', label: `Open until ${closingTime}` };
}
