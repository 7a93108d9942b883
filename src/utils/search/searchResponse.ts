import {
  MAX_RESULT_COUNT,
  PAGE_SIZE,
  searchResponseSchema,
  type SearchResult,
  searchResultSchema,
} from '@noshwheel/contract';
import { z } from 'zod';

import { MINUTE_MS } from '../hours/duration';
import { getOpenStatus } from '../hours/openStatus';
import { foundSnapshotSchema } from '../restaurant/restaurantSnapshot';

const STALE_AFTER_MS = 30 * MINUTE_MS;

/** One page of a search, or several pages merged. */
export const receivedSearchResponseSchema = searchResponseSchema.extend({
  results: z.array(searchResultSchema.extend({ kinds: foundSnapshotSchema.shape.kinds })),
  /** Device time in epoch milliseconds. */
  receivedAt: z.number(),
});
export type ReceivedSearchResponse = z.infer<typeof receivedSearchResponseSchema>;

/** Pages can overlap or be out of order, since Yelp's order is loose. */
export function mergePages(pages: ReceivedSearchResponse[]): ReceivedSearchResponse | undefined {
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

export function isStale(response: ReceivedSearchResponse, now: number): boolean {
  return now - response.receivedAt > STALE_AFTER_MS;
}

/** Whether the last page that the API serves is full. Its `hasMore` is false either way. */
export function hasReachedLimit(pages: ReceivedSearchResponse[]): boolean {
  return pages[MAX_RESULT_COUNT / PAGE_SIZE - 1]?.results.length === PAGE_SIZE;
}

export interface PageCursor {
  offset: number;
  /** The first page's time. Without it, restaurants that open or close would shift the offsets. */
  openAt?: string;
}

/** Returns undefined after the last page. */
export function getNextPageCursor(
  lastPage: ReceivedSearchResponse,
  pages: ReceivedSearchResponse[],
): PageCursor | undefined {
  const offset = pages.length * PAGE_SIZE;
  return lastPage.hasMore && offset < MAX_RESULT_COUNT
    ? { offset, openAt: lastPage.openAt }
    : undefined;
}
