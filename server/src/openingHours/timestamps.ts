import { convertToEpochMinute, getUtcOffset, MS_PER_MINUTE } from './localTime';
import { memoizeByTimeZone } from './memoizeByTimeZone';

export function formatHoursAndMinutes(minuteCount: number): string {
  const hours = String(Math.floor(minuteCount / 60)).padStart(2, '0');
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Formats `instant` as ISO 8601, in whole seconds, with the UTC offset that `timeZone` has then. */
export function formatTimestamp(instant: Date, timeZone: string): string {
  const offset = getUtcOffset(timeZone, Math.floor(instant.getTime() / MS_PER_MINUTE));
  const localTime = new Date(instant.getTime() + offset * MS_PER_MINUTE).toISOString().slice(0, 19);
  return `${localTime}${offset < 0 ? '-' : '+'}${formatHoursAndMinutes(Math.abs(offset))}`;
}

export const formatLocalMinute = memoizeByTimeZone((timeZone, localMinute): string =>
  formatTimestamp(new Date(convertToEpochMinute(timeZone, localMinute) * MS_PER_MINUTE), timeZone),
);

/** Returns the instant at which the clocks of `timeZone` show `dateTime`, which has no offset. */
export function parseLocalDateTime(dateTime: string, timeZone: string): Date {
  const localMs = Date.parse(`${dateTime}Z`);
  const epochMinute = convertToEpochMinute(timeZone, Math.floor(localMs / MS_PER_MINUTE));
  return new Date(epochMinute * MS_PER_MINUTE + (localMs % MS_PER_MINUTE));
}
