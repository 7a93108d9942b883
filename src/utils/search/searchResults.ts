import {
  MAX_RESULT_COUNT,
  PAGE_SIZE,
  searchResponseSchema,
  type SearchResult,
} from '@noshwheel/contract';
import { z } from 'zod';

import { MINUTE_MS } from '../hours/duration';
import { getOpenStatus } from '../hours/openStatus';

const STALE_AFTER_MS = 30 * MINUTE_MS;

/** One page of a search, or several pages merged. */
export const resultSetSchema = searchResponseSchema.extend({
  /** Device time in epoch milliseconds. */
  receivedAt: z.number(),
});
export type ResultSet = z.infer<typeof resultSetSchema>;

/** Pages can overlap or be out of order, since restaurants open and close between requests. */
export function mergePages(pages: ResultSet[]): ResultSet | undefined {
  const [firstPage] = pages;
  if (firstPage === undefined) {
    return undefined;
  }
  const resultsById = new Map(
    pages.flatMap(page => page.results).map(result => [result.providerId, result]),
  );
  return {
    ...firstPage,
    results: [...resultsById.values()].sort((a, b) => a.distanceMeters - b.distanceMeters),
    hasMore: pages.every(page => page.hasMore),
  };
}

export function removeClosedResults(results: SearchResult[], now: number): SearchResult[] {
  return results.filter(result => !result.isClosed && getOpenStatus(result, now).kind !== 'closed');
}

export function isStale(resultSet: ResultSet, now: number): boolean {
  return now - resultSet.receivedAt > STALE_AFTER_MS;
}

/**
 * Returns undefined after the last page. The server omits the restaurants that have closed since
 * that page, which moves the later ones to lower offsets.
 */
export function getNextOffset(
  lastPage: ResultSet,
  pages: ResultSet[],
  lastOffset: number,
): number | undefined {
  if (!lastPage.hasMore || pages.length * PAGE_SIZE >= MAX_RESULT_COUNT) {
    return undefined;
  }
  const results = mergePages(pages)?.results ?? [];
  const closedCount =
    removeClosedResults(results, lastPage.receivedAt).length -
    removeClosedResults(results, Date.now()).length;
  return Math.max(lastOffset + PAGE_SIZE - Math.max(closedCount, 0), 0);
}
