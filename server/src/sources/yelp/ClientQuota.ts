import { LRUCache } from 'lru-cache';

import { MS_PER_DAY } from '../../openingHours/localTime';
import { SourceRateLimitError } from '../errors';
import type { RequestContext } from '../RestaurantSource';

/** A tenth of the 5,000 calls that Yelp allows a day. */
const MAX_DAILY_CALLS_PER_CLIENT = 500;

// Exceeds the number of clients that can make a successful call in one day.
const MAX_COUNTER_COUNT = 50_000;

function getCounterKey({ now, clientKey }: RequestContext): string {
  return `${Math.floor(now.getTime() / MS_PER_DAY)} ${clientKey}`;
}

/** Counts each client's Yelp calls. The counts reset with Yelp's own quota, at midnight UTC. */
export class ClientQuota {
  private readonly callCounts = new LRUCache<string, number>({ max: MAX_COUNTER_COUNT });

  /** Throws `SourceRateLimitError` when the client has no calls left. */
  assertAvailable(context: RequestContext): void {
    if (this.getCallCount(context) >= MAX_DAILY_CALLS_PER_CLIENT) {
      const msUntilReset = MS_PER_DAY - (context.now.getTime() % MS_PER_DAY);
      throw new SourceRateLimitError(
        `client exceeded ${MAX_DAILY_CALLS_PER_CLIENT} Yelp calls a day`,
        Math.ceil(msUntilReset / 1000),
      );
    }
  }

  consumeCall(context: RequestContext): void {
    this.assertAvailable(context);
    this.callCounts.set(getCounterKey(context), this.getCallCount(context) + 1);
  }

  private getCallCount(context: RequestContext): number {
    return this.callCounts.get(getCounterKey(context)) ?? 0;
  }
}
