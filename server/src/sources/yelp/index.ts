import { ClientQuota } from './ClientQuota';
import { collectPage } from './collectPage';
import {
  type Batch,
  BUSINESS_ID_PATTERN,
  createBatchRequest,
  fetchBatch,
  fetchBusiness,
} from './endpoints';
import { type SendRequest, sendYelpRequest } from './http';
import { PromiseCache } from './PromiseCache';
import { createRestaurant, type Listing } from '../listing';
import type { RequestContext, RestaurantSource } from '../RestaurantSource';

// Leaves time to respond within 8 s, before the app's own timeout of 10 s.
const DEFAULT_TIMEOUT_MS = 7_500;
const CACHE_TTL_MS = 5 * 60_000;
const MAX_CACHE_ENTRY_COUNT = 500;

export interface YelpSourceOptions {
  apiKey: string;
  /** The API's origin. */
  apiUrl: string;
  /** The time allowed for all the Yelp calls of one request together. */
  timeoutMs?: number;
  /** The clock that expires cache entries. */
  getNow?: () => Date;
}

export function createYelpSource({
  apiKey,
  apiUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  getNow = () => new Date(),
}: YelpSourceOptions): RestaurantSource {
  const cacheOptions = { maxEntryCount: MAX_CACHE_ENTRY_COUNT, ttlMs: CACHE_TTL_MS, getNow };
  const batchCache = new PromiseCache<Batch>(cacheOptions);
  const businessCache = new PromiseCache<Listing | null>(cacheOptions);
  const quota = new ClientQuota();

  function createSender(context: RequestContext, deadline: AbortSignal): SendRequest {
    // Throws before a promise is cached, so that no other client receives this one's quota error.
    quota.assertAvailable(context);
    return path => {
      quota.consumeCall(context);
      return sendYelpRequest(new URL(path, apiUrl), apiKey, deadline);
    };
  }

  return {
    info: {
      attributionText: 'Powered by Yelp',
      attributionUrl: 'https://www.yelp.com',
      supportedFilters: ['priceLevels'],
    },

    searchRestaurants(criteria, context) {
      const deadline = AbortSignal.timeout(timeoutMs);

      async function loadBatch(batchIndex: number): Promise<Batch> {
        const request = createBatchRequest(criteria, batchIndex);
        return batchCache.getOrLoad(request.path, () =>
          fetchBatch(request, createSender(context, deadline)),
        );
      }

      return collectPage(loadBatch, criteria, context.now);
    },

    async getRestaurant(providerId, context) {
      if (!BUSINESS_ID_PATTERN.test(providerId)) {
        return null;
      }
      const listing = await businessCache.getOrLoad(providerId, () =>
        fetchBusiness(providerId, createSender(context, AbortSignal.timeout(timeoutMs))),
      );
      return listing && createRestaurant(listing, context.now);
    },

    // Each call is billed, so a health check makes none.
    async checkHealth() {},

    async close() {
      batchCache.clear();
      businessCache.clear();
    },
  };
}
