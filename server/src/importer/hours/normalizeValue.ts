import { convertMeridiemTimes } from './convertMeridiemTimes';
import { parseValue } from './parseValue';

const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)';
const DAYS = `${DAY}(?:[-,]${DAY})*`;
const START_TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const END_TIME = String.raw`(?:[0-3]\d|4[0-7]):[0-5]\d`;
const TIME_RANGE = String.raw`${START_TIME}(?:-${END_TIME}\+?|\+)`;
export const TIMES = `${TIME_RANGE}(?:,${TIME_RANGE})*`;

const WEEKLY_RULE = `${DAYS} (?:${TIMES}|off|closed)`;

/** Most values already have this form, and parsing one takes longer than all later steps. */
const CANONICAL_VALUE_PATTERN = new RegExp(`^${WEEKLY_RULE}(?:[;,] ${WEEKLY_RULE})*$`);

/** Forms that the library accepts but does not read as a person does. They apply in order. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/24\/7|00:0[01]-(?:23:59|24:00)/g, '00:00-24:00'],
  [/\bclosed\b/g, 'off'],
  // 11:00-sunset
  [/(\d\d:\d\d)-(?:sunset|dusk)/g, '$1+'],
  // 11:00-14:00 17:00-22:00
  [new RegExp(`(${TIME_RANGE}) (?=${TIME_RANGE})`, 'g'), '$1,'],
  // 12:00-17:00, Tu-Fr
  [new RegExp(`(?=.*${DAY}$)([;,]? |^)(${TIMES})[;,]? (${DAYS})`, 'gy'), '$1$3 $2'],
  // Tu-Sa; 14:00-22:00
  [new RegExp(`(${DAY}); (?=${TIME_RANGE})`, 'g'), '$1 '],
  // Mo-Sa 11:00-22:00 closed Su
  [new RegExp(`(${TIME_RANGE}),? off (${DAYS})$`), '$1; $2 off'],
  // Mo-Fr 09:00-17:00 Sa 09:00-14:00
  [new RegExp(`(${TIME_RANGE}|${DAY} off) (?=${DAY})`, 'g'), '$1; '],
];

function prettifyValue(value: string, countryCode: string): string {
  const text = value
    .replace(/\s+/g, ' ')
    .replace(/\b(?:12 ?)?noon\b/gi, '12pm')
    .replace(/\b(?:12 ?)?midnight\b/gi, '12am');
  return parseValue(convertMeridiemTimes(text), countryCode).prettifyValue();
}

/** Returns an `opening_hours` value in the library's canonical form, or throws. */
export function normalizeValue(value: string, countryCode: string): string {
  return REWRITES.reduce(
    (normalized, [pattern, replacement]) => normalized.replace(pattern, replacement),
    CANONICAL_VALUE_PATTERN.test(value) ? value : prettifyValue(value, countryCode),
  );
}
