import { SourceRateLimitError, SourceUnavailableError } from '../../server/src/sources/errors';

export const SCENARIOS = [
  'normal',
  'thinData', // Records and supportedFilters like the catalog's.
  'empty', // No restaurant is listed.
  'uncovered', // As empty, and isAreaCovered is false.
  'rateLimited', // 429 with a Retry-After of 1 minute.
  'quotaExceeded', // 429 with a Retry-After of 6 hours.
  'unavailable', // 503.
  'timeout', // No response.
  'malformed', // 200 with a body that breaks the contract.
] as const;
export type Scenario = (typeof SCENARIOS)[number];

export async function simulateFailure(scenario: Scenario): Promise<void> {
  switch (scenario) {
    case 'rateLimited':
      throw new SourceRateLimitError('scenario is rateLimited', 60);
    case 'quotaExceeded':
      throw new SourceRateLimitError('scenario is quotaExceeded', 6 * 60 * 60);
    case 'unavailable':
      throw new SourceUnavailableError('scenario is unavailable');
    case 'timeout':
      // Never settles.
      return new Promise(() => {});
  }
}
