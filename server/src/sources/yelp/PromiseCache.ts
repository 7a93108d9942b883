import { LRUCache } from 'lru-cache';

export interface PromiseCacheOptions {
  maxEntryCount: number;
  ttlMs: number;
  getNow: () => Date;
}

/** Holds promises, so that concurrent requests share one call. A rejected promise is evicted. */
export class PromiseCache<Value> {
  private readonly promises: LRUCache<string, Promise<Value>>;

  constructor({ maxEntryCount, ttlMs, getNow }: PromiseCacheOptions) {
    this.promises = new LRUCache({
      max: maxEntryCount,
      ttl: ttlMs,
      // Yelp's terms limit how long its content is stored, not only how long it is served.
      ttlAutopurge: true,
      ttlResolution: 0,
      perf: { now: () => getNow().getTime() },
    });
  }

  getOrLoad(key: string, load: () => Promise<Value>): Promise<Value> {
    let promise = this.promises.get(key);
    if (!promise) {
      promise = load();
      this.promises.set(key, promise);
      promise.catch(() => this.promises.delete(key));
    }
    return promise;
  }

  clear(): void {
    this.promises.clear();
  }
}
