import { timestampSchema } from '@noshwheel/contract';
import dayjs from 'dayjs';
import { z } from 'zod';

import { formatRelativeDay } from './relativeDay';

/** A late dinner still counts as the day before. */
const DAY_END_HOUR = 4;

export const skipSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('user'), endsAt: timestampSchema }),
  /** `endsAt` is the next opening, or null while none is known. */
  z.object({ reason: z.literal('closed'), endsAt: timestampSchema.nullable() }),
  /** Ends with the round. */
  z.object({ reason: z.literal('hadTurn'), pickedAt: timestampSchema }),
]);
export type Skip = z.infer<typeof skipSchema>;

/** Lasts through the device's calendar day at `instant`, and the night that follows. */
export function createUserSkip(instant: number): Skip {
  const endsAt = dayjs(instant).add(1, 'day').hour(DAY_END_HOUR).startOf('hour').toISOString();
  return { reason: 'user', endsAt };
}

export function createClosedSkip(opensAt: string | null): Skip {
  return { reason: 'closed', endsAt: opensAt };
}

/** Returns "today", or text such as "through Monday" when `lastDay` is later. */
export function formatSkipPeriod(lastDay: dayjs.ConfigType, now: number): string {
  return dayjs(lastDay).isAfter(now, 'day')
    ? `through ${formatRelativeDay(lastDay, now)}`
    : 'today';
}

export function formatSkip(skip: Skip, now: number): string {
  switch (skip.reason) {
    case 'user':
      return `Skipped ${formatSkipPeriod(dayjs(skip.endsAt).subtract(1, 'day'), now)}`;
    case 'closed':
      return 'Skipped until it opens';
    case 'hadTurn':
      return `Had its turn ${formatRelativeDay(skip.pickedAt, now, 'on ')}`;
  }
}
