import {
  candidatesQuerySchema,
  type CandidatesResponse,
  type HealthResponse,
  localitiesQuerySchema,
  type LocalitiesResponse,
  matchesRequestSchema,
  type MatchesResponse,
  placesQuerySchema,
  type PlacesResponse,
  type Restaurant,
  searchQuerySchema,
  type SearchResponse,
  type SourceInfo,
  suggestionsQuerySchema,
  type SuggestionsResponse,
} from '@noshwheel/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { parseParameters } from './parseParameters';
import { runCandidatesQuery, runSearchQuery } from './search';
import { ApiError } from '../ApiError';
import { getClientKey } from '../clientKey';
import { findLocalities } from '../geocoding/findLocalities';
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

  server.get('/search', async (request): Promise<SearchResponse> => {
    const query = parseParameters(searchQuerySchema, request.query);
    return runSearchQuery(source, query, createContext(request));
  });

  server.get('/candidates', async (request): Promise<CandidatesResponse> => {
    const query = parseParameters(candidatesQuerySchema, request.query);
    return runCandidatesQuery(source, query, createContext(request));
  });

  server.get('/suggestions', async (request): Promise<SuggestionsResponse> => {
    const { name, ...center } = parseParameters(suggestionsQuerySchema, request.query);
    return { results: await source.findSuggestions({ name, center }, createContext(request)) };
  });

  server.post('/matches', async (request): Promise<MatchesResponse> => {
    const body = parseParameters(matchesRequestSchema, request.body);
    return { matches: await source.matchRestaurants(body, createContext(request)) };
  });

  server.get('/places', async (request): Promise<PlacesResponse> => {
    const { providerIds } = parseParameters(placesQuerySchema, request.query);
    return source.getRestaurants(providerIds, createContext(request));
  });

  server.get<{ Params: { providerId: string } }>(
    '/place/:providerId',
    async (request): Promise<Restaurant> => {
      const { providerId } = request.params;
      const { results } = await source.getRestaurants([providerId], createContext(request));
      if (!results[0]) {
        throw new ApiError('restaurant_not_found', `providerId ${providerId} is not listed`);
      }
      return results[0];
    },
  );

  server.get('/localities', async (request): Promise<LocalitiesResponse> => {
    const { name } = parseParameters(localitiesQuerySchema, request.query);
    return { localities: findLocalities(name) };
  });

  server.get('/source', async (): Promise<SourceInfo> => {
    return { ...(await source.getAttribution()), supportedFilters: source.supportedFilters };
  });

  // A 429 here would make a load balancer remove a healthy instance.
  server.get('/health', { config: { rateLimit: false } }, async (): Promise<HealthResponse> => {
    await source.checkHealth();
    return { status: 'ok' };
  });
}
