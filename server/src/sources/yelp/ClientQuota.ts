import { LRUCache } from 'lru-cache';

import { MS_PER_DAY } from '../../openingHours/localTime';
import { SourceRateLimitError } from '../errors';
import type { RequestContext } from '../RestaurantSource';

// Exceeds the number of clients that can make a successful call in one day.
const MAX_COUNTER_COUNT = 50_000;

function getCounterKey({ now, clientKey }: RequestContext): string {
  return `${Math.floor(now.getTime() / MS_PER_DAY)} ${clientKey}`;
}

/** Counts each client's Yelp calls. The counts reset with Yelp's own quota, at midnight UTC. */
export class ClientQuota {
  private readonly callCounts = new LRUCache<string, number>({ max: MAX_COUNTER_COUNT });
  private readonly dailyCallLimit: number;

  constructor(dailyCallLimit: number) {
    this.dailyCallLimit = dailyCallLimit;
  }

  /** Throws `SourceRateLimitError` when the client has no calls left. */
  assertAvailable(context: RequestContext): void {
    if (this.getCallCount(context) >= this.dailyCallLimit) {
      const msUntilReset = MS_PER_DAY - (context.now.getTime() % MS_PER_DAY);
      throw new SourceRateLimitError(
        `client exceeded ${this.dailyCallLimit} Yelp calls a day`,
        Math.ceil(msUntilReset / 1000),
      );
    }
  }

  /** Counts `call` from its start, so that concurrent calls stay in the limit, unless it fails. */
  async countCall<Value>(context: RequestContext, call: Promise<Value>): Promise<Value> {
    this.addToCallCount(context, 1);
    try {
      return await call;
    } catch (error) {
      this.addToCallCount(context, -1);
      throw error;
    }
  }

  private getCallCount(context: RequestContext): number {
    return this.callCounts.get(getCounterKey(context)) ?? 0;
  }

  private addToCallCount(context: RequestContext, delta: number): void {
    this.callCounts.set(getCounterKey(context), this.getCallCount(context) + delta);
  }
}
