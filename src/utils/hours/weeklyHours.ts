import type { Dayjs } from 'dayjs';

import { DAY_MS } from './duration';
import { convertToLocalTime, formatTimeRange, parseLocalTime } from './localTime';
import { getHoursExpiry, type OpeningHours } from './openStatus';

const DAY_COUNT = 7;

/** One day, or consecutive days with equal hours. */
export interface HoursRow {
  dayLabel: string;
  rangeLabels: string[];
  /** Whether the row holds the present. */
  isCurrent: boolean;
}

/** On the restaurant's clock. */
interface LocalRange {
  start: Dayjs;
  end: Dayjs;
  isDefinite: boolean;
  /** The end of an unknown period that directly follows. */
  latestEnd?: Dayjs;
}

/**
 * Lists yesterday's hours while they are in progress, and then up to 7 days from the restaurant's
 * current day. Days after the stored hours run out are omitted.
 */
export function getWeeklyHours(hours: OpeningHours, now: number): HoursRow[] {
  const periods = [
    ...[...hours.endedIntervals, ...(hours.openIntervals ?? [])].map(({ opensAt, closesAt }) => ({
      startsAt: opensAt,
      endsAt: closesAt,
      isDefinite: true,
    })),
    ...hours.unknownPeriods.map(period => ({ ...period, isDefinite: false })),
  ].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const nearestPeriod = periods.find(({ endsAt }) => now < Date.parse(endsAt)) ?? periods.at(-1);
  if (!nearestPeriod) {
    return [];
  }

  const ranges = joinOpenEnds(
    periods.map(({ startsAt, endsAt, isDefinite }) => ({
      start: parseLocalTime(startsAt),
      end: parseLocalTime(endsAt),
      isDefinite,
    })),
  );
  const localNow = convertToLocalTime(now, nearestPeriod.startsAt);
  const expiry = convertToLocalTime(getHoursExpiry(hours), nearestPeriod.startsAt);
  const [today, ...laterDays] = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
    localNow.startOf('day').add(dayIndex, 'day'),
  ).filter(day => day.add(1, 'day').isBefore(expiry));

  return today ? [...createTodayRows(ranges, localNow), ...groupEqualDays(ranges, laterDays)] : [];
}

/** Folds an unknown period into the range that it continues, when both fit in 24 hours. */
function joinOpenEnds(ranges: LocalRange[]): LocalRange[] {
  const joinedRanges: LocalRange[] = [];
  for (const range of ranges) {
    const lastRange = joinedRanges.at(-1);
    const isOpenEnd = !range.isDefinite && lastRange && lastRange.end.isSame(range.start);
    if (isOpenEnd && range.end.diff(lastRange.start) < DAY_MS) {
      lastRange.latestEnd = range.end;
    } else {
      joinedRanges.push({ ...range });
    }
  }
  return joinedRanges;
}

function createTodayRows(ranges: LocalRange[], localNow: Dayjs): HoursRow[] {
  const today = localNow.startOf('day');
  const overnightRange = ranges.find(
    range =>
      !spansWholeDay(range) &&
      range.start.isBefore(today) &&
      localNow.isBefore(range.latestEnd ?? range.end),
  );
  if (!overnightRange) {
    return [{ dayLabel: 'Today', rangeLabels: formatDay(ranges, today), isCurrent: true }];
  }
  return [
    { dayLabel: 'Since yesterday', rangeLabels: [formatRange(overnightRange)], isCurrent: true },
    { dayLabel: 'Later today', rangeLabels: formatDay(ranges, today), isCurrent: false },
  ];
}

function groupEqualDays(ranges: LocalRange[], days: Dayjs[]): HoursRow[] {
  const groups: { firstDay: Dayjs; lastDay: Dayjs; rangeLabels: string[] }[] = [];
  for (const day of days) {
    const rangeLabels = formatDay(ranges, day);
    const lastGroup = groups.at(-1);
    if (lastGroup?.rangeLabels.join() === rangeLabels.join()) {
      lastGroup.lastDay = day;
    } else {
      groups.push({ firstDay: day, lastDay: day, rangeLabels });
    }
  }
  return groups.map(({ firstDay, lastDay, rangeLabels }) => ({
    dayLabel: firstDay.format('ddd') + (lastDay === firstDay ? '' : lastDay.format(' – ddd')),
    rangeLabels,
    isCurrent: false,
  }));
}

function spansWholeDay({ start, end }: LocalRange): boolean {
  return end.diff(start) >= DAY_MS;
}

/** An overnight range belongs to the day on which it starts. A longer one is split by day. */
function getPartOnDay(range: LocalRange, day: Dayjs): LocalRange | null {
  if (!spansWholeDay(range)) {
    return range.start.isSame(day, 'day') ? range : null;
  }
  const nextDay = day.add(1, 'day');
  const start = range.start.isAfter(day) ? range.start : day;
  const end = range.end.isBefore(nextDay) ? range.end : nextDay;
  return start.isBefore(end) ? { ...range, start, end } : null;
}

function formatDay(ranges: LocalRange[], day: Dayjs): string[] {
  const rangeLabels = ranges.flatMap(range => getPartOnDay(range, day) ?? []).map(formatRange);
  return rangeLabels.length > 0 ? rangeLabels : ['Closed'];
}

function formatRange(range: LocalRange): string {
  if (spansWholeDay(range)) {
    return range.isDefinite ? 'Open 24 hours' : 'Hours unclear';
  }
  const times = formatTimeRange(range.start, range.end);
  if (!range.isDefinite) {
    return `${times} (unclear)`;
  }
  return range.latestEnd ? `${times} or later` : times;
}
