import { getLocalDay } from './localDay';
import { getUtcOffset, MINUTES_PER_DAY } from './localTime';

export function formatHoursAndMinutes(minuteCount: number): string {
  const hours = String(Math.floor(minuteCount / 60)).padStart(2, '0');
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Formats `epochMinute` as ISO 8601 with the UTC offset that `timeZone` has at that time. */
export function formatTimestamp(timeZone: string, epochMinute: number): string {
  const offset = getUtcOffset(timeZone, epochMinute);
  const localMinute = epochMinute + offset;
  const { epochDay, isoDate } = getLocalDay(Math.floor(localMinute / MINUTES_PER_DAY));
  const time = formatHoursAndMinutes(localMinute - epochDay * MINUTES_PER_DAY);
  const sign = offset < 0 ? '-' : '+';
  return `${isoDate}T${time}:00${sign}${formatHoursAndMinutes(Math.abs(offset))}`;
}
