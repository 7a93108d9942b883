export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rounds down to whole minutes, or to whole hours from one hour on. */
export function formatDuration(durationMs: number): string {
  return durationMs < HOUR_MS
    ? `${Math.floor(durationMs / MINUTE_MS)} min`
    : `${Math.floor(durationMs / HOUR_MS)} hr`;
}
