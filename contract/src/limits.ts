export const MAX_RADIUS_METERS = 40_000;

/** `radiusMeters` of a search that omits it: 5 miles. */
export const DEFAULT_RADIUS_METERS = 8_045;

/** Default and maximum `limit` of a search. */
export const PAGE_SIZE = 20;

/** Maximum `offset + limit` of a search. */
export const MAX_RESULT_COUNT = 200;

/** Length of the period, starting at `fetchedAt`, that `openIntervals` covers: 8 days. */
export const OPEN_INTERVALS_WINDOW_MS = 8 * 24 * 60 * 60 * 1000;

/** `openAt` ranges from this long before the present: 24 hours. */
export const MAX_OPEN_AT_PAST_MS = 24 * 60 * 60 * 1000;

/** `openAt` ranges to this long after the present: 7 days. */
export const MAX_OPEN_AT_FUTURE_MS = 7 * 24 * 60 * 60 * 1000;

export const MAX_CANDIDATE_COUNT = 50;

/** A candidate stays open for at least this long after `openAt`. */
export const CANDIDATE_OPEN_MINUTES = 45;

export const MAX_SUGGESTION_COUNT = 10;
export const MAX_LOCALITY_COUNT = 10;

/** Length limits of a `name` in a request. */
export const MIN_QUERY_NAME_LENGTH = 2;
export const MAX_QUERY_NAME_LENGTH = 100;

/** Maximum number of `providerIds` of `/places`, and of `items` of `/matches`. */
export const MAX_BATCH_SIZE = 30;

/** Maximum number of `results` of an ambiguous match. */
export const MAX_MATCH_RESULT_COUNT = 5;
