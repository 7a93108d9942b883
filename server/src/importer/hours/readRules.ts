import { normalizeValue } from './normalizeValue';
import { splitRules, type WrittenRange, type WrittenRule } from './splitRules';
import {
  getReading,
  isWholeDay,
  type HourRange,
  type Reading,
  type ServiceType,
  type ValueContext,
} from './timeMistakes';
import { mergeRanges, type MinuteRange } from '../../openingHours/ranges';

/** What one rule says about each of its days, in minutes since the day's midnight. */
export interface HoursRule {
  /** A selector such as `Mo-Fr` or `Dec 25`. Empty for every day. */
  days: string;
  /** The rule replaces earlier rules on its days. */
  isOverride: boolean;
  /** The meal or service that the rule's comment names, or empty. */
  shiftName: string;
  openRanges: MinuteRange[];
  unknownRanges: MinuteRange[];
  closedRanges: MinuteRange[];
}

/** An open end is taken to be over by 04:00 on the next day. */
const OPEN_END_HOUR = 24 + 4;

const SHIFT_COMMENT_PATTERN =
  /\b(breakfast|brunch|lunch|dinner|supper|kitchen|dining|drive|to go|take.?(out|away))\b/i;
const CONDITION_COMMENT_PATTERN =
  /\b(only|except|if|closed|off|appointment|call|holidays?|season(al)?|summer|winter|weather)\b/i;

function convertToHourRange({ start, end }: WrittenRange): HourRange {
  if (end === null) {
    return { start, end: start };
  }
  return { start, end: end <= start ? end + 24 : end };
}

function convertToMinuteRanges(ranges: HourRange[]): MinuteRange[] {
  return mergeRanges(
    ranges.map(({ start, end }) => ({
      startMinute: Math.round(start * 60),
      endMinute: Math.round(end * 60),
    })),
  );
}

function getReadings(writtenRanges: WrittenRange[], context: ValueContext): Reading[] {
  if (writtenRanges.length === 0) {
    return [{ possible: { start: 0, end: 24 } }];
  }
  return writtenRanges.flatMap((writtenRange, index) => {
    const range = {
      ...convertToHourRange(writtenRange),
      isWrapped: writtenRange.end !== null && writtenRange.end <= writtenRange.start,
      isFirstOfDay: index === 0,
      isLastOfDay: index === writtenRanges.length - 1,
    };
    return [
      writtenRange.end === null ? {} : getReading(range, context),
      writtenRange.hasOpenEnd ? { possible: { start: range.start, end: OPEN_END_HOUR } } : {},
    ];
  });
}

function interpretRule(rule: WrittenRule, context: ValueContext): HoursRule {
  const { separator, days, ranges, state, comment } = rule;
  const shiftName = SHIFT_COMMENT_PATTERN.exec(comment)?.[0].toLowerCase() ?? '';
  if (state === 'off') {
    const isOverride = ranges.length === 0 && separator !== '||';
    const closedRanges = convertToMinuteRanges(ranges.map(convertToHourRange));
    return { days, isOverride, shiftName, openRanges: [], unknownRanges: [], closedRanges };
  }

  const isDefinite =
    state !== 'unknown' &&
    (state === 'open' || !comment || shiftName !== '') &&
    !CONDITION_COMMENT_PATTERN.test(comment);
  const readings = getReadings(ranges, context);
  const openHours = readings.flatMap(reading => reading.open ?? []);
  const possibleHours = readings.flatMap(reading => reading.possible ?? []);
  return {
    days,
    isOverride: separator === ';',
    shiftName,
    openRanges: convertToMinuteRanges(isDefinite ? openHours : []),
    unknownRanges: convertToMinuteRanges(
      isDefinite ? possibleHours : [...openHours, ...possibleHours],
    ),
    closedRanges: [],
  };
}

/** Reads an `opening_hours` value as a person would, or throws. */
export function readRules(
  value: string,
  countryCode: string,
  serviceType: ServiceType,
): HoursRule[] {
  const rules = splitRules(normalizeValue(value, countryCode));
  const ranges = rules.filter(rule => rule.state !== 'off').flatMap(rule => rule.ranges);
  const context: ValueContext = {
    serviceType,
    mayUseTwelveHourClock: ranges.every(({ start, end }) => Math.max(start, end ?? 0) < 13),
    hasUnpaddedEnd: /[-–] ?[1-9]\b/.test(value),
    isOpenByDefault: /^(24\/7|(Mo-Su )?00:00-24:00)/.test(value),
    partialDayRanges: ranges.map(convertToHourRange).filter(range => !isWholeDay(range)),
  };
  return rules.map(rule => interpretRule(rule, context));
}
