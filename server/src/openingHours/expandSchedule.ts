import { getEpochDay, getWeekStart, MINUTES_PER_DAY, MINUTES_PER_WEEK } from './localTime';
import { clipRanges, mergeRanges, shiftRanges, subtractRanges, type MinuteRange } from './ranges';
import type { Schedule, SpecialDay } from './schedule';

/** Ranges in local minutes. */
export type LocalRanges = Pick<Schedule, 'openRanges' | 'unknownRanges'>;

function repeatWeekly(weekRanges: MinuteRange[], period: MinuteRange): MinuteRange[] {
  const ranges: MinuteRange[] = [];
  // A Sunday's range can run into the next week.
  let weekStart = getWeekStart(period.startMinute - MINUTES_PER_DAY);
  for (; weekStart < period.endMinute; weekStart += MINUTES_PER_WEEK) {
    ranges.push(...shiftRanges(weekRanges, weekStart));
  }
  return ranges;
}

function applySpecialDays(ranges: MinuteRange[], specialDays: SpecialDay[]): MinuteRange[] {
  const isRegular = (range: MinuteRange): boolean =>
    specialDays.every(day => day.epochDay !== getEpochDay(range.startMinute));
  return [
    ...ranges.filter(isRegular),
    ...specialDays.flatMap(day => shiftRanges(day.openRanges, day.epochDay * MINUTES_PER_DAY)),
  ];
}

function convertToLocalRanges(schedule: Schedule, period: MinuteRange): LocalRanges {
  const { openRanges, unknownRanges, datedPeriod, specialDays } = schedule;
  if (datedPeriod) {
    return {
      openRanges: clipRanges(openRanges, datedPeriod),
      unknownRanges: [...unknownRanges, ...subtractRanges([period], [datedPeriod])],
    };
  }
  const regularRanges = repeatWeekly(openRanges, period);
  return {
    openRanges: specialDays ? applySpecialDays(regularRanges, specialDays) : regularRanges,
    unknownRanges: repeatWeekly(unknownRanges, period),
  };
}

/** Returns the sorted, disjoint ranges of `schedule` during `period`, which is in local minutes. */
export function expandSchedule(schedule: Schedule, period: MinuteRange): LocalRanges {
  const localRanges = convertToLocalRanges(schedule, period);
  const openRanges = mergeRanges(clipRanges(localRanges.openRanges, period));
  const unknownRanges = mergeRanges(clipRanges(localRanges.unknownRanges, period));
  return { openRanges, unknownRanges: subtractRanges(unknownRanges, openRanges) };
}
