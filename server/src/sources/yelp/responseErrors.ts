import { z } from 'zod';

import type { YelpResponse } from './http';
import { SourceRateLimitError, SourceUnavailableError } from '../errors';

const RETRY_AFTER_SECONDS = 1;

// An error body can echo the API key, so only a code listed here is ever copied from one.
const CAUSES_BY_ERROR_CODE = new Map([
  ['ACCESS_LIMIT_REACHED', 'the daily quota is exhausted until midnight UTC'],
  ['AUTHORIZATION_ERROR', 'the plan of YELP_API_KEY does not include this endpoint'],
  ['INVALID_REQUEST', 'Yelp rejected the request'],
  ['TOKEN_INVALID', 'YELP_API_KEY is invalid'],
  ['TRIAL_EXPIRED', 'the trial of YELP_API_KEY has expired'],
  ['UNAUTHORIZED_ACCESS_TOKEN', 'YELP_API_KEY is not authorized'],
  ['UNAUTHORIZED_API_KEY', 'YELP_API_KEY is not authorized'],
  ['VALIDATION_ERROR', 'YELP_API_KEY or a parameter is malformed'],
]);

const errorBodySchema = z.object({ error: z.object({ code: z.string() }) });

/** Returns an empty string when the body has no error code. */
export function getErrorCode(response: YelpResponse): string {
  return errorBodySchema.safeParse(response.body).data?.error.code ?? '';
}

/** Returns the error to throw for a response that lacks the expected data. */
export function createResponseError(response: YelpResponse): Error {
  const { status } = response;
  const code = getErrorCode(response);
  if (status === 429 && code !== 'ACCESS_LIMIT_REACHED') {
    return new SourceRateLimitError("exceeded Yelp's per-second rate limit", RETRY_AFTER_SECONDS);
  }

  const cause = CAUSES_BY_ERROR_CODE.get(code);
  if (cause) {
    return new SourceUnavailableError(`Yelp responded with ${status} ${code}: ${cause}`);
  }
  const fallbackCause = status >= 500 ? 'server error' : 'unexpected body';
  return new SourceUnavailableError(`Yelp responded with ${status}: ${fallbackCause}`);
}
