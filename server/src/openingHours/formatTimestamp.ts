import { getUtcOffset, MS_PER_MINUTE } from './localTime';
import { memoizeByTimeZone } from './memoizeByTimeZone';

export function formatHoursAndMinutes(minuteCount: number): string {
  const hours = String(Math.floor(minuteCount / 60)).padStart(2, '0');
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Formats `epochMinute` as ISO 8601 with the UTC offset that `timeZone` has at that time. */
export const formatTimestamp = memoizeByTimeZone((timeZone, epochMinute): string => {
  const offset = getUtcOffset(timeZone, epochMinute);
  const localTime = new Date((epochMinute + offset) * MS_PER_MINUTE).toISOString().slice(0, 19);
  return `${localTime}${offset < 0 ? '-' : '+'}${formatHoursAndMinutes(Math.abs(offset))}`;
});
