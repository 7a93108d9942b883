import type { OptionalFilter, Restaurant } from '@noshwheel/contract';

import { createFakeServer } from './createFakeServer';
import { FakeSource } from './FakeSource';
import type { Scenario } from './scenarios';
import { allowPreviewOrigin } from '../allowPreviewOrigin';

export type { Scenario };

export interface FakeBackendOptions {
  getNow?: () => Date;
}

export interface FakeBackend {
  readonly url: string;
  /** The path and query of each request received, oldest first. */
  readonly requestUrls: string[];
  /** The body of each POST request received, oldest first. */
  readonly requestBodies: unknown[];
  /** Affects every route that returns restaurants. `SCENARIOS` describes each one. */
  setScenario(scenario: Scenario): void;
  setSupportedFilters(filters: OptionalFilter[]): void;
  /** Replaces fields of a record in every later response. Filters apply to the new values. */
  overrideRestaurant(providerId: string, fields: Partial<Restaurant>): void;
  unlistRestaurant(providerId: string): void;
  /** Reverts the four methods above and forgets the requests received. */
  reset(): void;
  /** Also ends requests in flight. */
  close(): Promise<void>;
}

/**
 * Starts the real API server over the fake source, on the loopback interface.
 *
 * Under Jest's fake timers, Fastify starts only with
 * `doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']`.
 */
export async function startFakeBackend({ getNow }: FakeBackendOptions = {}): Promise<FakeBackend> {
  const source = new FakeSource();
  const server = createFakeServer(source, getNow);
  await allowPreviewOrigin(server);

  const requestUrls: string[] = [];
  server.addHook('onRequest', async request => {
    requestUrls.push(request.url);
  });

  const requestBodies: unknown[] = [];
  server.addHook('preHandler', async request => {
    if (request.method === 'POST') {
      requestBodies.push(request.body);
    }
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    requestUrls,
    requestBodies,
    setScenario(scenario) {
      source.scenario = scenario;
    },
    setSupportedFilters(filters) {
      source.supportedFiltersOverride = filters;
    },
    overrideRestaurant: (providerId, fields) => source.overrideRestaurant(providerId, fields),
    unlistRestaurant: providerId => source.unlistRestaurant(providerId),
    reset() {
      source.reset();
      requestUrls.length = 0;
      requestBodies.length = 0;
    },
    close: () => server.close(),
  };
}
