import dayjs from 'dayjs';

/** Names a day on the device's calendar: "today", "yesterday", "tomorrow", "Friday" or "Jan 8". */
export function formatRelativeDay(time: dayjs.ConfigType, now: number, datePrefix = ''): string {
  const day = dayjs(time).startOf('day');
  const dayOffset = day.diff(dayjs(now).startOf('day'), 'day');
  const adverb = ['yesterday', 'today', 'tomorrow'][dayOffset + 1];
  return adverb ?? datePrefix + day.format(Math.abs(dayOffset) < 7 ? 'dddd' : 'MMM D');
}
