import { stringify } from 'node:querystring';

import { PAGE_SIZE, type SearchResponse } from '@noshwheel/contract';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import { BOSTON } from './catalogFixtures';
import { createServer, type ServerOptions } from '../src/createServer';

export const FRIDAY_NOON_IN_BOSTON = new Date('2027-01-08T12:00:00-05:00');

type Query = Record<string, string | number | boolean>;

export interface TestApi {
  server: FastifyInstance;
  logLines: string[];
  /** Searches near `BOSTON` unless `query` says otherwise. */
  search(query?: Query, options?: InjectOptions): Promise<LightMyRequestResponse>;
  /** Requests one page after another until `hasMore` is false. */
  searchAllPages(query?: Query): Promise<SearchResponse[]>;
  getPlace(providerId: string, options?: InjectOptions): Promise<LightMyRequestResponse>;
  close(): Promise<void>;
}

/** Builds the real server with a fixed clock, a captured log and no effective rate limit. */
export function createTestApi(serverOptions: ServerOptions): TestApi {
  const logLines: string[] = [];
  const server = createServer({
    getNow: () => FRIDAY_NOON_IN_BOSTON,
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
    logging: { level: 'info', stream: { write: line => logLines.push(line) } },
    ...serverOptions,
  });

  function search(query?: Query, options?: InjectOptions): Promise<LightMyRequestResponse> {
    const queryString = stringify({ mode: 'near', ...BOSTON, ...query });
    return server.inject({ url: `/search?${queryString}`, ...options });
  }

  return {
    server,
    logLines,
    search,
    async searchAllPages(query) {
      const pages: SearchResponse[] = [];
      do {
        const response = await search({ ...query, offset: pages.length * PAGE_SIZE });
        pages.push(response.json());
      } while (pages.at(-1)?.hasMore);
      return pages;
    },
    getPlace: (providerId, options) =>
      server.inject({ url: `/place/${encodeURIComponent(providerId)}`, ...options }),
    close: () => server.close(),
  };
}
