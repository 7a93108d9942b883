import { stringify } from 'node:querystring';

import { type MatchItem, PAGE_SIZE, type SearchResponse } from '@noshwheel/contract';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import { BOSTON } from './catalogFixtures';
import { createServer, type ServerOptions } from '../src/createServer';

export const FRIDAY_NOON_IN_BOSTON = new Date('2027-01-08T12:00:00-05:00');

type Query = Record<string, string | number | boolean>;
type PendingResponse = Promise<LightMyRequestResponse>;

/** Each request is centered on `BOSTON` unless `query` says otherwise. */
export interface TestApi {
  server: FastifyInstance;
  logLines: string[];
  getSearchPage(query?: Query, options?: InjectOptions): PendingResponse;
  /** Requests one page after another until `hasMore` is false. */
  searchAllPages(query?: Query): Promise<SearchResponse[]>;
  getCandidates(query?: Query): PendingResponse;
  getSuggestions(name: string, query?: Query): PendingResponse;
  postMatches(items: MatchItem[]): PendingResponse;
  getPlace(providerId: string, options?: InjectOptions): PendingResponse;
  getPlaces(providerIds: string[]): PendingResponse;
  getLocalities(name: string): PendingResponse;
  close(): Promise<void>;
}

/** Creates the real server with a fixed clock, a captured log and no effective rate limit. */
export function createTestApi(serverOptions: ServerOptions): TestApi {
  const logLines: string[] = [];
  const server = createServer({
    getNow: () => FRIDAY_NOON_IN_BOSTON,
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
    logging: { level: 'info', stream: { write: line => logLines.push(line) } },
    ...serverOptions,
  });

  function sendQuery(path: string, query: Query, options?: InjectOptions): PendingResponse {
    return server.inject({ url: `${path}?${stringify(query)}`, ...options });
  }

  function getSearchPage(query?: Query, options?: InjectOptions): PendingResponse {
    return sendQuery('/search', { mode: 'near', ...BOSTON, ...query }, options);
  }

  return {
    server,
    logLines,
    getSearchPage,
    async searchAllPages(query) {
      const pages: SearchResponse[] = [];
      do {
        const response = await getSearchPage({ ...query, offset: pages.length * PAGE_SIZE });
        pages.push(response.json());
      } while (pages.at(-1)?.hasMore);
      return pages;
    },
    getCandidates: query => sendQuery('/candidates', { mode: 'near', ...BOSTON, ...query }),
    getSuggestions: (name, query) => sendQuery('/suggestions', { name, ...BOSTON, ...query }),
    postMatches: items =>
      server.inject({ method: 'POST', url: '/matches', body: { center: BOSTON, items } }),
    getPlace: (providerId, options) =>
      server.inject({ url: `/place/${encodeURIComponent(providerId)}`, ...options }),
    getPlaces: providerIds => sendQuery('/places', { providerIds: providerIds.join(',') }),
    getLocalities: name => sendQuery('/localities', { name }),
    close: () => server.close(),
  };
}
