/** Hours since a day's midnight. `end` is above 24 for a range that runs into the next day. */
export interface HourRange {
  start: number;
  end: number;
}

/** Fast food may open before dawn and close at dawn. A cafe may open before dawn. */
export type ServiceType = 'fastFood' | 'cafe' | 'tableService';

export interface DayRange extends HourRange {
  /** The end is written as a time no later than the start, as in `18:00-02:00`. */
  isWrapped: boolean;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** What the whole value and its restaurant say about how to read one range. */
export interface ValueContext {
  serviceType: ServiceType;
  /** No time in the value is 13:00 or later. */
  mayUseTwelveHourClock: boolean;
  /** The value has a closing time such as `3` or `2:30`. */
  hasUnpaddedEnd: boolean;
  /** The value starts from `24/7` and lists exceptions. */
  isOpenByDefault: boolean;
  /** The value's ranges other than `00:00-24:00`. */
  partialDayRanges: HourRange[];
}

/** The hours that are open in every reading of a range, and those that are open in any. */
export interface Reading {
  open?: HourRange;
  possible?: HourRange;
}

interface TimeMistake {
  matches(range: DayRange, context: ValueContext): boolean;
  getReading(range: HourRange): Reading;
}

/** 05:00 on the next day. */
const DAWN = 24 + 5;

export function isWholeDay({ start, end }: HourRange): boolean {
  return start === 0 && end === 24;
}

function canEndBeforeMidnight({ isWrapped, start, end }: DayRange): boolean {
  return isWrapped && end >= 25 && end - 12 > start;
}

/** Valid times that their author probably did not mean. The first match applies. */
const TIME_MISTAKES: TimeMistake[] = [
  {
    // The dinner of `11:00-02:00,05:00-09:00`.
    matches: ({ start, end, isFirstOfDay }, { mayUseTwelveHourClock }) =>
      mayUseTwelveHourClock && !isFirstOfDay && start >= 1 && start < 8 && end <= 12,
    getReading: ({ start, end }) => ({ open: { start: start + 12, end: end + 12 } }),
  },
  {
    // `01:30-14:00` is either reversed or in 12-hour form.
    matches: ({ start }) => start > 0 && start < 3,
    getReading: ({ start }) => ({ possible: { start, end: start + 24 } }),
  },
  {
    // `11:30-10:00`, and the lunch of `11:30-02:30,17:00-22:00`.
    matches: range =>
      canEndBeforeMidnight(range) &&
      (!range.isLastOfDay || (range.end >= DAWN + 2 && range.end < range.start + 24)),
    getReading: ({ start, end }) => ({ open: { start, end: end - 12 } }),
  },
  {
    // `05:00-10:00` can be breakfast, dinner or both.
    matches: ({ start, end, isLastOfDay }, { mayUseTwelveHourClock, serviceType }) =>
      mayUseTwelveHourClock &&
      isLastOfDay &&
      start > 0 &&
      start <= 6 &&
      end < (serviceType === 'tableService' && start < 6 ? 13 : 12),
    getReading: ({ start, end }) => ({ possible: { start, end: end + 12 } }),
  },
  {
    // `06:30-08:00` can end in the evening, and `11:00-12:00` at midnight.
    matches: ({ start, end, isLastOfDay }, { mayUseTwelveHourClock }) =>
      isLastOfDay && (start >= 10 ? end < 13 : mayUseTwelveHourClock && start > 0 && end < 12),
    getReading: range => ({ open: range, possible: { start: range.start, end: range.end + 12 } }),
  },
  {
    // `00:00-02:00` alone can start at noon.
    matches: ({ start, end, isFirstOfDay, isLastOfDay }) =>
      isFirstOfDay && isLastOfDay && start === 0 && end <= 12,
    getReading: ({ start, end }) => ({ possible: { start, end: end + 24 } }),
  },
  {
    // `Mo-Fr 06:00-16:00; Su 00:00-24:00`: store locators list a closed day as 12 am to 12 am.
    matches: (range, { partialDayRanges }) =>
      isWholeDay(range) &&
      partialDayRanges.length > 0 &&
      partialDayRanges.every(({ end }) => end <= 20),
    getReading: range => ({ possible: range }),
  },
  {
    // `00:00-22:00` can start at noon, and a dining room's `04:30-22:00` at 16:30.
    matches: isStartDoubtful,
    getReading: range => ({ open: { start: range.start + 12, end: range.end }, possible: range }),
  },
  {
    // `09:00-05:00`, `07:00-02:00` and `11-3` can end in the afternoon.
    matches: (range, context) => canEndBeforeMidnight(range) && isEndDoubtful(range, context),
    getReading: range => ({ open: { start: range.start, end: range.end - 12 }, possible: range }),
  },
];

function isStartDoubtful(
  range: DayRange,
  { serviceType, partialDayRanges }: ValueContext,
): boolean {
  const { start, end } = range;
  if (isWholeDay(range)) {
    // A day such as `Su 00:00-23:00` shows that the restaurant does stay open overnight.
    return (
      serviceType === 'tableService' &&
      partialDayRanges.length > 0 &&
      partialDayRanges.every(partialRange => partialRange.start > 0)
    );
  }
  if (start === 0) {
    return end > 12;
  }
  return serviceType === 'tableService' && (start < 5 || (start < 6 && end > 20));
}

function isEndDoubtful({ end }: DayRange, context: ValueContext): boolean {
  if (context.mayUseTwelveHourClock && context.hasUnpaddedEnd) {
    return true;
  }
  if (context.serviceType === 'fastFood') {
    return end > DAWN;
  }
  // `08:00-02:00` is plausible for a restaurant with a bar, but not for a cafe.
  const maxDayHours = context.serviceType === 'cafe' ? 17.5 : 18.5;
  return end >= DAWN || context.partialDayRanges.some(day => day.end - day.start > maxDayHours);
}

export function getReading(range: DayRange, context: ValueContext): Reading {
  if (context.isOpenByDefault) {
    return { open: range };
  }
  const mistake = TIME_MISTAKES.find(({ matches }) => matches(range, context));
  return mistake ? mistake.getReading(range) : { open: range };
}
