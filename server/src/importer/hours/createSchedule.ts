import type { Calendar } from './createCalendar';
import { expandRules, getPossibleRanges, type CalendarRule } from './expandRules';
import { readRules } from './readRules';
import type { ServiceType } from './timeMistakes';
import type { LocalRanges } from '../../openingHours/expandSchedule';
import {
  getEpochDay,
  getWeekStart,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
} from '../../openingHours/localTime';
import {
  clipRanges,
  intersectRanges,
  shiftRanges,
  subtractRanges,
  type MinuteRange,
} from '../../openingHours/ranges';
import type { Schedule } from '../../openingHours/schedule';

/** Everything about a restaurant that its schedule depends on. */
export interface ScheduleInput {
  openingHours: string | undefined;
  kitchenHours: string | undefined;
  countryCode: string;
  serviceType: ServiceType;
}

/** OpenStreetMap's limit for a tag value. */
const MAX_VALUE_LENGTH = 255;

/** Returns null when `value` is absent or unreadable. */
function readCalendarRules(
  value: string | undefined,
  { countryCode, serviceType }: ScheduleInput,
  calendar: Calendar,
): CalendarRule[] | null {
  if (!value || value.length > MAX_VALUE_LENGTH) {
    return null;
  }
  try {
    const rules = readRules(value, countryCode, serviceType);
    return rules.map(rule => ({ ...rule, ...calendar.selectDays(rule.days, countryCode) }));
  } catch {
    return null;
  }
}

/** Returns the calendar's first whole week, or all of it, in local minutes. */
function getPeriod({ firstDay, dayCount }: Calendar, isWeekly: boolean): MinuteRange {
  const startMinute = firstDay * MINUTES_PER_DAY;
  const weekStart = getWeekStart(startMinute) + MINUTES_PER_WEEK;
  return isWeekly
    ? { startMinute: weekStart, endMinute: weekStart + MINUTES_PER_WEEK }
    : { startMinute, endMinute: startMinute + dayCount * MINUTES_PER_DAY };
}

/** Returns the days whose hours can overlap `period`. */
function listDays({ startMinute, endMinute }: MinuteRange): number[] {
  const firstDay = getEpochDay(startMinute) - 1;
  return Array.from({ length: getEpochDay(endMinute) - firstDay }, (_, index) => firstDay + index);
}

function limitToKitchen(
  hours: LocalRanges,
  kitchenHours: LocalRanges,
  serviceType: ServiceType,
): LocalRanges {
  const possibleRanges = getPossibleRanges(hours);
  return {
    openRanges: intersectRanges(hours.openRanges, kitchenHours.openRanges),
    // A cafe whose kitchen has closed serves no meal, but is not closed for coffee.
    unknownRanges:
      serviceType === 'cafe'
        ? possibleRanges
        : intersectRanges(possibleRanges, getPossibleRanges(kitchenHours)),
  };
}

/** Returns the hours during which food is served, or null when nothing is known about them. */
export function createSchedule(input: ScheduleInput, calendar: Calendar): Schedule | null {
  const kitchenRules = readCalendarRules(input.kitchenHours, input, calendar);
  const rules = readCalendarRules(input.openingHours, input, calendar) ?? kitchenRules;
  if (!rules) {
    return null;
  }

  const isWeekly = [...rules, ...(kitchenRules ?? [])].every(rule => rule.isWeekly);
  const period = getPeriod(calendar, isWeekly);
  const epochDays = listDays(period);
  let hours = expandRules(rules, epochDays);
  if (kitchenRules) {
    hours = limitToKitchen(hours, expandRules(kitchenRules, epochDays), input.serviceType);
  }

  const openRanges = clipRanges(hours.openRanges, period);
  const unknownRanges = subtractRanges(clipRanges(hours.unknownRanges, period), openRanges);
  const isAlwaysUnknown = subtractRanges([period], unknownRanges).length === 0;
  // Such as `2020 Mo-Fr 11:00-22:00`.
  const hasExpired =
    getPossibleRanges(hours).length === 0 && rules.some(rule => rule.openRanges.length > 0);
  if (isAlwaysUnknown || hasExpired) {
    return null;
  }
  const origin = isWeekly ? period.startMinute : 0;
  return {
    openRanges: shiftRanges(openRanges, -origin),
    unknownRanges: shiftRanges(unknownRanges, -origin),
    datedPeriod: isWeekly ? null : period,
  };
}
