import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

/**
 * Returns the local date and time that are written in `timestamp`. The value is in UTC mode, so the
 * device's time zone does not affect it.
 */
export function parseLocalTime(timestamp: string): Dayjs {
  return dayjs.utc(timestamp.replace(UTC_OFFSET_SUFFIX, ''));
}

/** Returns the local time of `instant` at the UTC offset of `referenceTimestamp`. */
export function convertToLocalTime(instant: number, referenceTimestamp: string): Dayjs {
  return parseLocalTime(referenceTimestamp).add(instant - Date.parse(referenceTimestamp), 'ms');
}

/** Returns `timestamp` without its seconds and UTC offset: "2027-01-09T19:00". */
export function formatLocalDateTime(timestamp: string): string {
  return parseLocalTime(timestamp).format('YYYY-MM-DDTHH:mm');
}

export function formatTimeOfDay(time: Dayjs): string {
  return time.format(time.minute() === 0 ? 'h A' : 'h:mm A');
}

/** A range inside one morning or afternoon names that once: "5 – 9:30 PM". */
export function formatTimeRange(start: Dayjs, end: Dayjs): string {
  const startText = formatTimeOfDay(start);
  const isSameHalfDay = start.format('D A') === end.format('D A');
  return `${isSameHalfDay ? startText.replace(/ [AP]M$/, '') : startText} – ${formatTimeOfDay(end)}`;
}
