import type { DaySelection } from './createCalendar';
import type { HoursRule } from './readRules';
import type { LocalRanges } from '../../openingHours/expandSchedule';
import { MINUTES_PER_DAY } from '../../openingHours/localTime';
import {
  intersectRanges,
  mergeRanges,
  shiftRanges,
  subtractRanges,
  type MinuteRange,
} from '../../openingHours/ranges';

export type CalendarRule = HoursRule & DaySelection;

export function getPossibleRanges({ openRanges, unknownRanges }: LocalRanges): MinuteRange[] {
  return mergeRanges([...openRanges, ...unknownRanges]);
}

/** Nobody writes hours in order to replace them on each of their days. */
function isAlwaysOverridden(
  rule: CalendarRule,
  laterRules: CalendarRule[],
  epochDays: number[],
): boolean {
  return epochDays
    .filter(rule.includesDay)
    .every(day => laterRules.some(laterRule => laterRule.isOverride && laterRule.includesDay(day)));
}

/**
 * Returns what remains of `rule` on a day of `override`. By the syntax nothing does, but people
 * also write a second shift that way: `Mo-Su 11:00-15:00; Mo-Su 17:00-22:00`.
 */
function applyOverride(
  rule: CalendarRule,
  override: CalendarRule,
  isShift: boolean,
): CalendarRule[] {
  if (rule.shiftName && override.shiftName && rule.shiftName !== override.shiftName) {
    return [rule];
  }
  const ranges = getPossibleRanges(rule);
  const overrideRanges = getPossibleRanges(override);
  if (
    overrideRanges.length === 0 ||
    ranges.length === 0 ||
    intersectRanges(ranges, overrideRanges).length > 0
  ) {
    return [];
  }
  if (isShift) {
    return [rule];
  }
  // `Mo-Su 17:00-22:00; Su 10:00-15:00` may or may not serve dinner on Sunday.
  return override.isWeekly ? [{ ...rule, openRanges: [], unknownRanges: ranges }] : [];
}

/**
 * Returns, in local minutes, the hours that start on `epochDays`. Hours after midnight belong to
 * the day on which they start. The library gives them to the next day's rule instead, and so reads
 * `Fr-Sa 11:00-02:00; Su 11:00-22:00` as closed on Sunday at 01:00.
 */
export function expandRules(rules: CalendarRule[], epochDays: number[]): LocalRanges {
  const shifts = rules.filter(
    (rule, index) => rule.shiftName || isAlwaysOverridden(rule, rules.slice(index + 1), epochDays),
  );
  const openRanges: MinuteRange[] = [];
  const unknownRanges: MinuteRange[] = [];
  const closedRanges: MinuteRange[] = [];

  for (const epochDay of epochDays) {
    let dayRules: CalendarRule[] = [];
    for (const rule of rules.filter(({ includesDay }) => includesDay(epochDay))) {
      if (rule.isOverride) {
        dayRules = dayRules.flatMap(dayRule =>
          applyOverride(dayRule, rule, shifts.includes(dayRule)),
        );
      }
      dayRules.push(rule);
    }

    const midnight = epochDay * MINUTES_PER_DAY;
    for (const rule of dayRules) {
      openRanges.push(...shiftRanges(rule.openRanges, midnight));
      unknownRanges.push(...shiftRanges(rule.unknownRanges, midnight));
      closedRanges.push(...shiftRanges(rule.closedRanges, midnight));
    }
  }

  return {
    openRanges: subtractRanges(mergeRanges(openRanges), closedRanges),
    unknownRanges: subtractRanges(mergeRanges(unknownRanges), closedRanges),
  };
}
