export const MAX_RADIUS_METERS = 40_000;

/** `radiusMeters` of a search that omits it: 5 miles. */
export const DEFAULT_RADIUS_METERS = 8_045;

/** Default and maximum `limit` of a search. */
export const PAGE_SIZE = 20;

/** Maximum `offset + limit` of a search. */
export const MAX_RESULT_COUNT = 200;

/** Length of the period, starting at `fetchedAt`, that `openIntervals` covers: 8 days. */
export const OPEN_INTERVALS_WINDOW_MS = 8 * 24 * 60 * 60 * 1000;
