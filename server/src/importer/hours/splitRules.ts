import { TIMES } from './normalizeValue';

/** Hours since midnight, as written: `end` is at most `start` for `18:00-02:00`. */
export interface WrittenRange {
  start: number;
  /** Null for `18:00+`. */
  end: number | null;
  hasOpenEnd: boolean;
}

/** One rule of an `opening_hours` value. A part that it lacks is empty. */
export interface WrittenRule {
  /** What precedes the rule: `;` overrides earlier rules, while `,` and `||` add to them. */
  separator: string;
  days: string;
  ranges: WrittenRange[];
  /** `open`, `off` or `unknown`. */
  state: string;
  comment: string;
}

const RULE_PATTERN = new RegExp(
  String.raw`(?:^|(?<separator>;|,| \|\|) )(?<days>[^"]*?) ?(?<times>${TIMES})?` +
    String.raw` ?(?<state>open|off|unknown)? ?(?:"(?<comment>[^"]*)")?(?=$|; |, | \|\| )`,
  'gy',
);

const UNKNOWN_RULE: WrittenRule = {
  separator: ';',
  days: '',
  ranges: [],
  state: 'unknown',
  comment: '',
};

function parseTime(time: string): number {
  return Number(time.slice(0, 2)) + Number(time.slice(3, 5)) / 60;
}

function parseRange(text: string): WrittenRange {
  const [, end] = text.split('-');
  return {
    start: parseTime(text),
    end: end ? parseTime(end) : null,
    hasOpenEnd: text.endsWith('+'),
  };
}

/** Splits the result of `normalizeValue`, or throws. */
export function splitRules(normalizedValue: string): WrittenRule[] {
  if (normalizedValue.replace(RULE_PATTERN, '') !== '') {
    throw new Error(`opening_hours has an unsupported rule: ${normalizedValue}`);
  }

  const rules: WrittenRule[] = [];
  for (const { groups = {} } of normalizedValue.matchAll(RULE_PATTERN)) {
    const { separator = ';', days = '', times, state = '', comment = '' } = groups;
    const ranges = times?.split(',').map(parseRange) ?? [];
    const rule = { separator: separator.trim(), days, ranges, state, comment };
    const previousRule = rules.at(-1);

    if (days || !times || rule.separator === '||' || state === 'off') {
      rules.push(rule);
    } else if (previousRule?.ranges.length) {
      // Mo-Sa 11:00-15:00; 17:00-20:00
      rules.push({ ...rule, days: previousRule.days });
    } else {
      // Tu off; 11:00-22:00
      rules.unshift(rule);
    }
  }

  // `Mo,Su off` says nothing about the other days.
  const hasOpeningTimes = rules.some(rule => rule.ranges.length > 0 && rule.state !== 'off');
  return hasOpeningTimes
    ? rules
    : [UNKNOWN_RULE, ...rules.filter(rule => rule.ranges.length === 0)];
}
