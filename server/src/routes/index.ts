import type { HealthResponse, Restaurant, SearchResponse, SourceInfo } from '@noshwheel/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';
import { getClientKey } from '../clientKey';
import { parseSearchQuery } from './parseSearchQuery';
import { runSearch } from './runSearch';
import type { RequestContext, RestaurantSource } from '../sources/RestaurantSource';

interface RouteDependencies {
  source: RestaurantSource;
  getNow: () => Date;
}

export async function registerRoutes(
  server: FastifyInstance,
  { source, getNow }: RouteDependencies,
): Promise<void> {
  function createContext(request: FastifyRequest): RequestContext {
    return { now: getNow(), clientKey: getClientKey(request) };
  }

  server.get<{ Querystring: Record<string, unknown> }>(
    '/search',
    async (request): Promise<SearchResponse> => {
      return runSearch(source, parseSearchQuery(request.query), createContext(request));
    },
  );

  server.get<{ Params: { providerId: string } }>(
    '/place/:providerId',
    async (request): Promise<Restaurant> => {
      const { providerId } = request.params;
      const restaurant = await source.getRestaurant(providerId, createContext(request));
      if (!restaurant) {
        throw new ApiError('restaurant_not_found', `providerId ${providerId} is not listed`);
      }
      return restaurant;
    },
  );

  server.get('/source', async (): Promise<SourceInfo> => source.info);

  // A 429 here would make a load balancer remove a healthy instance.
  server.get('/health', { config: { rateLimit: false } }, async (): Promise<HealthResponse> => {
    await source.checkHealth();
    return { status: 'ok' };
  });
}
