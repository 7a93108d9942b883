import { createLenientArraySchema } from '@noshwheel/contract';
import { z } from 'zod';

import { MINUTES_PER_DAY, MS_PER_DAY } from '../../openingHours/localTime';
import type { MinuteRange } from '../../openingHours/ranges';
import { createWeeklySchedule, type Schedule } from '../../openingHours/schedule';

/** Parses local `HHMM` to minutes since midnight. */
const timeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3])[0-5]\d|2400)$/)
  .transform(time => Number(time.slice(0, 2)) * 60 + Number(time.slice(2)));

const shiftSchema = z.object({ start: timeSchema, end: timeSchema });

/** One invalid shift drops the whole week: partial hours would show an open business as closed. */
export const weeklyHoursSchema = createLenientArraySchema(
  z.object({
    hours_type: z.literal('REGULAR').optional(),
    open: z.array(shiftSchema.extend({ day: z.int().min(0).max(6) })).min(1),
  }),
).catch([]);

export const specialHoursSchema = createLenientArraySchema(
  z.union([
    z.object({ date: z.iso.date(), is_closed: z.literal(true) }),
    shiftSchema.extend({ date: z.iso.date() }),
  ]),
).catch([]);

// is_overnight is unreliable: it is false for a shift that ends at midnight, and can be either
// value for one of 24 hours.
function convertToRange({ start, end }: z.infer<typeof shiftSchema>): MinuteRange {
  return { startMinute: start, endMinute: end <= start ? end + MINUTES_PER_DAY : end };
}

/** Special hours replace the regular hours of their date. Returns null for unknown hours. */
export function createSchedule(
  [regularHours]: z.infer<typeof weeklyHoursSchema>,
  specialHours: z.infer<typeof specialHoursSchema>,
): Schedule | null {
  if (!regularHours) {
    return null;
  }

  return {
    ...createWeeklySchedule(weekday =>
      regularHours.open.filter(shift => shift.day === weekday).map(convertToRange),
    ),
    specialDays: specialHours.map(entry => ({
      epochDay: Date.parse(entry.date) / MS_PER_DAY,
      openRanges: 'start' in entry ? [convertToRange(entry)] : [],
    })),
  };
}
