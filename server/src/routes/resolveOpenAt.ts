import { MAX_OPEN_AT_FUTURE_MS, MAX_OPEN_AT_PAST_MS } from '@noshwheel/contract';

import { ApiError } from '../ApiError';
import { formatTimestamp, parseLocalDateTime } from '../openingHours/timestamps';

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const DATE_AND_MINUTE_LENGTH = '2027-01-09T19:00'.length;

function createOpenAtError(constraint: string, openAt: string): ApiError {
  return new ApiError('invalid_query', `openAt ${constraint}, received ${openAt}`);
}

/** A local time that a clock change repeats resolves to its first occurrence. */
export function resolveOpenAt(openAt: string, timeZone: string, now: Date): Date {
  const isLocal = !UTC_OFFSET_PATTERN.test(openAt);
  const instant = isLocal ? parseLocalDateTime(openAt, timeZone) : new Date(openAt);

  const msFromNow = instant.getTime() - now.getTime();
  if (msFromNow < -MAX_OPEN_AT_PAST_MS || msFromNow > MAX_OPEN_AT_FUTURE_MS) {
    throw createOpenAtError('must be from 24 hours ago to 7 days ahead', openAt);
  }

  const dateAndMinute = openAt.slice(0, DATE_AND_MINUTE_LENGTH);
  if (isLocal && !formatTimestamp(instant, timeZone).startsWith(dateAndMinute)) {
    throw createOpenAtError(`must not be a time that a clock change skips in ${timeZone}`, openAt);
  }
  return instant;
}
