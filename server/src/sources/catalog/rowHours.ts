import { MINUTES_PER_WEEK } from '../../openingHours/localTime';
import { sliceRanges, type MinuteRange } from '../../openingHours/ranges';
import type { Schedule } from '../../openingHours/schedule';

/** A `Schedule` in PostgreSQL's text format. `open_minutes` is null when there is none. */
export interface HoursColumns {
  open_minutes: string | null;
  unknown_minutes: string | null;
  dated_period: string | null;
}

/** Parses `[1,2)` or `{[1,2),[3,4)}`, which differ from JSON only in their brackets. */
function parseRanges(text: string | null): MinuteRange[] {
  if (!text) {
    return [];
  }
  const bounds: [number, number][] = JSON.parse(
    `[${text.replace(/[{}]/g, '').replaceAll(')', ']')}]`,
  );
  return bounds.map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
}

function formatRange({ startMinute, endMinute }: MinuteRange): string {
  return `[${startMinute},${endMinute})`;
}

/** The SQL looks up a minute of the week, so Sunday's hours after midnight move to Monday. */
function wrapIntoWeek(ranges: MinuteRange[]): MinuteRange[] {
  return [MINUTES_PER_WEEK, 0].flatMap(origin => sliceRanges(ranges, origin, MINUTES_PER_WEEK));
}

function formatMultirange(ranges: MinuteRange[], isWeekly: boolean): string {
  return `{${(isWeekly ? wrapIntoWeek(ranges) : ranges).map(formatRange).join(',')}}`;
}

export function parseSchedule(row: HoursColumns): Schedule | null {
  if (row.open_minutes === null) {
    return null;
  }
  return {
    openRanges: parseRanges(row.open_minutes),
    unknownRanges: parseRanges(row.unknown_minutes),
    datedPeriod: parseRanges(row.dated_period)[0] ?? null,
  };
}

export function formatSchedule(schedule: Schedule | null): HoursColumns {
  if (!schedule) {
    return { open_minutes: null, unknown_minutes: null, dated_period: null };
  }
  const { openRanges, unknownRanges, datedPeriod } = schedule;
  return {
    open_minutes: formatMultirange(openRanges, !datedPeriod),
    unknown_minutes:
      unknownRanges.length > 0 ? formatMultirange(unknownRanges, !datedPeriod) : null,
    dated_period: datedPeriod && formatRange(datedPeriod),
  };
}
