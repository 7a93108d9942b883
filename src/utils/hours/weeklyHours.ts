import { OPEN_INTERVALS_WINDOW_MS, type OpenInterval } from '@noshwheel/contract';
import type { Dayjs } from 'dayjs';

import { DAY_MS } from './duration';
import { convertToLocalTime, formatTimeOfDay, parseLocalTime } from './localTime';
import type { OpeningHours } from './openStatus';

interface DailyHours {
  dayLabel: string;
  rangeLabels: string[];
}

/** Lists up to 7 days from the restaurant's current day. Days with unknown hours are omitted. */
export function getWeeklyHours(
  { openIntervals, fetchedAt }: OpeningHours,
  now: number,
): DailyHours[] {
  const nextInterval = openIntervals?.find(({ closesAt }) => now < Date.parse(closesAt));
  if (!openIntervals || !nextInterval) {
    return [];
  }
  const today = convertToLocalTime(now, nextInterval.opensAt).startOf('day');
  const windowEnd = convertToLocalTime(
    Date.parse(fetchedAt) + OPEN_INTERVALS_WINDOW_MS,
    nextInterval.opensAt,
  );

  return Array.from({ length: 7 }, (_, dayIndex) => today.add(dayIndex, 'day'))
    .filter(day => day.add(1, 'day').isBefore(windowEnd))
    .map((day, dayIndex) => {
      const rangeLabels = openIntervals.flatMap(interval => formatRange(interval, day) ?? []);
      // The intervals omit the hours that ended earlier today.
      const closedLabel = dayIndex === 0 ? 'Closed for the day' : 'Closed';
      return {
        dayLabel: dayIndex === 0 ? 'Today' : day.format('dddd'),
        rangeLabels: rangeLabels.length > 0 ? rangeLabels : [closedLabel],
      };
    });
}

/** An overnight interval belongs to the day it opens. One of 24 hours or more is split by day. */
function formatRange(interval: OpenInterval, dayStart: Dayjs): string | null {
  const opensAt = parseLocalTime(interval.opensAt);
  const closesAt = parseLocalTime(interval.closesAt);
  if (closesAt.diff(opensAt) < DAY_MS) {
    return opensAt.isSame(dayStart, 'day') ? formatTimes(opensAt, closesAt) : null;
  }

  const dayEnd = dayStart.add(1, 'day');
  const start = opensAt.isAfter(dayStart) ? opensAt : dayStart;
  const end = closesAt.isBefore(dayEnd) ? closesAt : dayEnd;
  if (!start.isBefore(end)) {
    return null;
  }
  return end.diff(start) === DAY_MS ? 'Open 24 hours' : formatTimes(start, end);
}

function formatTimes(start: Dayjs, end: Dayjs): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}
