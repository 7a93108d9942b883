import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { ClientQuota } from './ClientQuota';
import { type Batch, fetchBatch, fetchBusiness } from './endpoints';
import { type SendRequest, sendYelpRequest } from './http';
import type { BatchRequest } from './searchRequests';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../openingHours/localTime';
import type { SpecialDay } from '../../openingHours/schedule';
import { SourceUnavailableError } from '../errors';
import type { Listing } from '../listing';
import type { RequestContext } from '../RestaurantSource';

const RESPONSE_TTL_MS = 5 * MS_PER_MINUTE;
const MAX_RESPONSE_COUNT = 500;

/** As long as Yelp's terms allow its content to be stored. */
const SPECIAL_DAYS_TTL_MS = MS_PER_DAY;
const MAX_SPECIAL_DAYS_COUNT = 5_000;

// Longer than a second, because calls that leave a second apart can arrive closer together.
const RATE_INTERVAL_MS = 1_100;

export interface YelpClientOptions {
  apiKey: string;
  /** The API's origin. */
  apiUrl: string;
  callsPerSecond: number;
  dailyCallsPerClient: number;
  /** How long one request waits for all of its Yelp calls together. */
  timeoutMs: number;
  /** The clock that expires cache entries. */
  getNow: () => Date;
}

/** Loads what one request to this server needs, under that request's deadline and quota. */
export interface YelpLoader {
  loadBatch(request: BatchRequest): Promise<Batch>;
  /** Resolves to null when Yelp does not list `businessId`. */
  loadBusiness(businessId: string): Promise<Listing | null>;
}

/** Concurrent fetches of a key share the call that the first one passes as its context. */
type ResponseCache<Value extends object> = LRUCache<string, Value, () => Promise<Value>>;

/** Caches, shares, counts and paces the calls to Yelp. */
export class YelpClient {
  private readonly options: YelpClientOptions;
  private readonly quota: ClientQuota;
  private readonly queue: PQueue;
  private readonly batches: ResponseCache<Batch>;
  private readonly businesses: ResponseCache<{ listing: Listing | null }>;
  /** Only the details endpoint sends special hours, such as a holiday closure. */
  private readonly specialDaysById: LRUCache<string, SpecialDay[]>;

  constructor(options: YelpClientOptions) {
    const expiryOptions = {
      // Yelp's terms limit how long its content is stored, not only how long it is served.
      ttlAutopurge: true,
      ttlResolution: 0,
      perf: { now: () => options.getNow().getTime() },
    };
    const createResponseCache = <Value extends object>(): ResponseCache<Value> =>
      new LRUCache({
        ...expiryOptions,
        max: MAX_RESPONSE_COUNT,
        ttl: RESPONSE_TTL_MS,
        fetchMethod: (_key, _staleValue, { context: startCall }) => startCall(),
        // An eviction would otherwise fail the requests that wait for the call.
        ignoreFetchAbort: true,
      });

    this.options = options;
    this.quota = new ClientQuota(options.dailyCallsPerClient);
    this.queue = new PQueue({
      intervalCap: options.callsPerSecond,
      interval: RATE_INTERVAL_MS,
      strict: true,
    });
    this.batches = createResponseCache();
    this.businesses = createResponseCache();
    this.specialDaysById = new LRUCache({
      ...expiryOptions,
      max: MAX_SPECIAL_DAYS_COUNT,
      ttl: SPECIAL_DAYS_TTL_MS,
    });
  }

  /** Requests with fewer items go first, so that refreshing a list delays nobody's search. */
  createLoader(context: RequestContext, itemCount = 1): YelpLoader {
    const deadline = sleep(this.options.timeoutMs, undefined, { ref: false });
    const sendRequest: SendRequest = path => this.sendRequest(path, -itemCount);

    const loadResponse = async <Value extends object>(
      cache: ResponseCache<Value>,
      key: string,
      fetchValue: () => Promise<Value>,
    ): Promise<Value> => {
      if (!cache.has(key)) {
        // Outside the shared call, so that no other client receives this one's error.
        this.quota.assertAvailable(context);
      }
      const startCall = (): Promise<Value> => this.quota.countCall(context, fetchValue());
      const value = await Promise.race([cache.forceFetch(key, { context: startCall }), deadline]);
      if (!value) {
        throw this.createTimeoutError();
      }
      return value;
    };

    return {
      loadBatch: async request => {
        const batch = await loadResponse(this.batches, request.path, () =>
          fetchBatch(request, sendRequest),
        );
        return { ...batch, listings: batch.listings.map(listing => this.addSpecialDays(listing)) };
      },
      loadBusiness: async businessId => {
        const business = await loadResponse(this.businesses, businessId, async () => {
          const listing = await fetchBusiness(businessId, sendRequest);
          this.specialDaysById.set(businessId, listing?.schedule?.specialDays);
          return { listing };
        });
        return business.listing;
      },
    };
  }

  getCachedBatch(request: BatchRequest): Batch | undefined {
    return this.batches.get(request.path);
  }

  close(): void {
    this.queue.clear();
    this.batches.clear();
    this.businesses.clear();
    this.specialDaysById.clear();
  }

  /** A call outlasts the deadline of the request that starts it, since a later one can join it. */
  private async sendRequest(path: string, priority: number): ReturnType<SendRequest> {
    const { apiUrl, apiKey, timeoutMs } = this.options;
    try {
      // The task is empty because the queue's signal would also cancel a call that was sent.
      await this.queue.add(() => {}, { priority, signal: AbortSignal.timeout(timeoutMs) });
    } catch {
      throw this.createTimeoutError();
    }
    return sendYelpRequest(new URL(path, apiUrl), apiKey, AbortSignal.timeout(2 * timeoutMs));
  }

  private createTimeoutError(): Error {
    return new SourceUnavailableError(
      `Yelp request failed: timeout, with ${this.queue.size} calls held by YELP_CALLS_PER_SECOND`,
    );
  }

  private addSpecialDays(listing: Listing): Listing {
    const specialDays = this.specialDaysById.get(listing.providerId);
    return { ...listing, schedule: listing.schedule && { ...listing.schedule, specialDays } };
  }
}
