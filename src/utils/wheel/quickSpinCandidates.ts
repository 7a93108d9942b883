import type { SearchResult } from '@noshwheel/contract';

import { type RandomByteSource, sampleItems } from './random';
import { getOpenStatus } from '../hours/openStatus';
import { removeClosedResults } from '../search/searchResponse';

const MAX_CANDIDATE_COUNT = 8;

/** Samples uniformly from the results that are not closed or about to close. */
export function selectQuickSpinCandidates(
  results: SearchResult[],
  now: number,
  getRandomBytes: RandomByteSource,
): SearchResult[] {
  const eligibleResults = removeClosedResults(results, now).filter(
    result => getOpenStatus(result, now).kind !== 'closingSoon',
  );
  return sampleItems(eligibleResults, MAX_CANDIDATE_COUNT, getRandomBytes);
}
