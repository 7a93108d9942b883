import OpeningHours from 'opening_hours';

import { formatHoursAndMinutes } from '../../openingHours/timestamps';
import { MINUTES_PER_DAY } from '../../openingHours/localTime';
import type { MinuteRange } from '../../openingHours/ranges';

export interface ParsedOpeningHours {
  isWeekly: boolean;
  /** Returns the ranges that start on a day. Throws when its hours are not definite. */
  getDayRanges(epochDay: number): MinuteRange[];
}

/** A time range of a normalized value, unless its rule closes the restaurant. */
const OPEN_RANGE_PATTERN = /(\d\d:\d\d)-(\d\d:\d\d)(?![\d:,-]* (?:off|closed))/g;

/** The syntax has no empty range. This one is ignored because it does not start at 00:00. */
const PLACEHOLDER_RANGE: MinuteRange = {
  startMinute: MINUTES_PER_DAY - 1,
  endMinute: MINUTES_PER_DAY,
};

/** The library would estimate solar times, and needs a school district for school holidays. */
const UNSUPPORTED_SELECTOR_PATTERN = /\b(dawn|sunrise|sunset|dusk|SH)\b/;

/** The library reads days without times, such as `We-Sa`, as open for 24 hours. */
const DEFINITE_HOURS_PATTERN = /\d\d:\d\d|24\/7|^(closed|off)\b/;

function parseValue(value: string, countryCode: string): OpeningHours {
  if (UNSUPPORTED_SELECTOR_PATTERN.test(value)) {
    throw new Error('opening_hours depends on solar times or school holidays');
  }
  const address = { country_code: countryCode.toLowerCase(), state: '' };
  return new OpeningHours(value, { lat: 0, lon: 0, address });
}

function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function mapOpenRanges(value: string, mapRange: (range: MinuteRange) => MinuteRange): string {
  return value.replace(OPEN_RANGE_PATTERN, (_match, start: string, end: string) => {
    const { startMinute, endMinute } = mapRange({
      startMinute: parseTime(start),
      endMinute: parseTime(end) + (end <= start ? MINUTES_PER_DAY : 0),
    });
    return `${formatHoursAndMinutes(startMinute)}-${formatHoursAndMinutes(endMinute)}`;
  });
}

function getPartBeforeMidnight({ startMinute, endMinute }: MinuteRange): MinuteRange {
  return { startMinute, endMinute: Math.min(endMinute, MINUTES_PER_DAY) };
}

function getPartAfterMidnight({ endMinute }: MinuteRange): MinuteRange {
  return endMinute > MINUTES_PER_DAY
    ? { startMinute: 0, endMinute: endMinute - MINUTES_PER_DAY }
    : PLACEHOLDER_RANGE;
}

/**
 * The library reads a Date's local fields, so those stand for the restaurant's wall clock. The
 * process's time zone must have no clock changes; the importer's entry point sets it to UTC.
 */
function evaluateDay(openingHours: OpeningHours, epochDay: number): MinuteRange[] {
  const dayStart = new Date(1970, 0, 1 + epochDay);
  const dayEnd = new Date(1970, 0, 2 + epochDay);
  const getMinute = (date: Date): number =>
    date < dayEnd ? date.getHours() * 60 + date.getMinutes() : MINUTES_PER_DAY;

  return openingHours.getOpenIntervals(dayStart, dayEnd).map(([start, end, isUnknown]) => {
    if (isUnknown) {
      throw new Error('opening_hours has an open end, or a comment in place of a state');
    }
    return { startMinute: getMinute(start), endMinute: getMinute(end) };
  });
}

/**
 * Parses an `opening_hours` value, or throws. `countryCode` selects the public holidays.
 *
 * The library assigns the hours after midnight to the next day, whose rule then overrides them:
 * it reads `Fr-Sa 11:00-02:00; Su 11:00-22:00` as closed on Sunday at 01:00. The value is therefore
 * evaluated as two that never cross midnight, one for each day's own hours (`Fr-Sa 11:00-24:00`)
 * and one for how far they extend into the next day (`Fr-Sa 00:00-02:00`).
 */
export function parseOpeningHours(value: string, countryCode: string): ParsedOpeningHours {
  const normalized = parseValue(value, countryCode).prettifyValue();
  if (!DEFINITE_HOURS_PATTERN.test(normalized)) {
    throw new Error('opening_hours names days but no times');
  }
  const beforeMidnight = parseValue(mapOpenRanges(normalized, getPartBeforeMidnight), countryCode);
  const afterMidnight = parseValue(mapOpenRanges(normalized, getPartAfterMidnight), countryCode);

  function countMinutesAfterMidnight(epochDay: number): number {
    const [range] = evaluateDay(afterMidnight, epochDay);
    // A rule without times, such as 24/7, covers the whole day in both values.
    return range?.startMinute === 0 && range.endMinute < MINUTES_PER_DAY ? range.endMinute : 0;
  }

  return {
    isWeekly: beforeMidnight.isWeekStable(),
    getDayRanges: epochDay =>
      evaluateDay(beforeMidnight, epochDay).map(range =>
        range.endMinute === MINUTES_PER_DAY
          ? { ...range, endMinute: MINUTES_PER_DAY + countMinutesAfterMidnight(epochDay) }
          : range,
      ),
  };
}
