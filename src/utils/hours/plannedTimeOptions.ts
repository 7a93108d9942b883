// The times that a user can plan for, on the device's clock.

import { MAX_OPEN_AT_FUTURE_MS } from '@noshwheel/contract';
import dayjs, { type Dayjs } from 'dayjs';

import { HOUR_MS, MINUTE_MS } from './duration';
import { formatLocalDateTime } from './localTime';

const MEALS = [
  { name: 'Lunch', hour: 12, minute: 30 },
  { name: 'Dinner', hour: 19, minute: 0 },
];

/** Today and the 7 days after it. */
const PLANNABLE_DAY_COUNT = 8;
const SLOT_INTERVAL_MS = 30 * MINUTE_MS;
/** From the Atlantic coast to Hawaii. The server applies its limit on the area's clock. */
const MAX_TIME_ZONE_DIFFERENCE_MS = 6 * HOUR_MS;

export interface PlannedTimePreset {
  label: string;
  plannedTime: string | null;
}

/** Returns now, and the next lunch and dinner. */
export function getPlannedTimePresets(now: number): PlannedTimePreset[] {
  const mealPresets = MEALS.map(({ name, hour, minute }) => {
    const timeToday = dayjs(now).hour(hour).minute(minute).startOf('minute');
    return timeToday.isAfter(now)
      ? { label: name, plannedTime: timeToday.format() }
      : { label: `${name} tomorrow`, plannedTime: timeToday.add(1, 'day').format() };
  });
  return [{ label: 'Now', plannedTime: null }, ...mealPresets];
}

/** Returns the half hours of `day` that can be planned for. A clock change skips or repeats some. */
export function getTimeSlots(day: Dayjs, now: number): Dayjs[] {
  const latestInstant = now + MAX_OPEN_AT_FUTURE_MS - MAX_TIME_ZONE_DIFFERENCE_MS;
  const slotsByTime = new Map<string, Dayjs>();
  for (let slot = day.startOf('day'); slot.isSame(day, 'day'); slot = slot.add(SLOT_INTERVAL_MS)) {
    if (slot.isAfter(now) && slot.isBefore(latestInstant)) {
      slotsByTime.set(slot.format('HH:mm'), slot);
    }
  }
  return [...slotsByTime.values()];
}

/** Returns the start of each day of the coming week that has a slot. */
export function getPlannableDays(now: number): Dayjs[] {
  const today = dayjs(now).startOf('day');
  const days = Array.from({ length: PLANNABLE_DAY_COUNT }, (_, index) => today.add(index, 'day'));
  return days.filter(day => getTimeSlots(day, now).length > 0);
}

/** Ignores the UTC offsets, since a plan applies on each restaurant's own clock. */
export function isSamePlannedTime(first: string | null, second: string | null): boolean {
  return first === null || second === null
    ? first === second
    : formatLocalDateTime(first) === formatLocalDateTime(second);
}

export function postponeByOneDay(plannedTime: string): string {
  return dayjs(formatLocalDateTime(plannedTime)).add(1, 'day').format();
}
