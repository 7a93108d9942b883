import path from 'node:path';

import {
  candidatesQuerySchema,
  type ErrorCode,
  localitiesQuerySchema,
  placesQuerySchema,
  searchModeSchema,
  searchQuerySchema,
  suggestionsQuerySchema,
} from '@noshwheel/contract';
import type { z } from 'zod';

import {
  createComponentSchemas,
  createContent,
  createQueryParameters,
  createResponses,
} from './openApiSchemas';
import { version } from '../package.json';

export const OPENAPI_PATH = path.join(__dirname, '../../docs/openapi.json');

const SOURCE_ERROR_CODES: ErrorCode[] = ['invalid_query', 'rate_limited', 'source_unavailable'];
const SEARCH_ERROR_CODES: ErrorCode[] = [
  ...SOURCE_ERROR_CODES,
  'unsupported_filter',
  'zip_not_found',
];

/** OpenAPI cannot make a parameter depend on another, so the modes' parameters form one list. */
function createSearchParameters([coordinatesQuery, zipQuery]: [
  z.ZodObject,
  z.ZodObject,
]): object[] {
  const shape = { ...coordinatesQuery.shape, ...zipQuery.shape, mode: searchModeSchema };
  return createQueryParameters(shape, ['mode']);
}

const PATHS = {
  '/search': {
    get: {
      operationId: 'searchRestaurants',
      summary: 'List open restaurants near a point or a zip code',
      parameters: createSearchParameters(searchQuerySchema.options),
      responses: createResponses('SearchResponse', SEARCH_ERROR_CODES),
    },
  },
  '/candidates': {
    get: {
      operationId: 'findCandidates',
      summary: 'List the nearest distinct restaurants that stay open for 45 minutes',
      parameters: createSearchParameters(candidatesQuerySchema.options),
      responses: createResponses('CandidatesResponse', SEARCH_ERROR_CODES),
    },
  },
  '/suggestions': {
    get: {
      operationId: 'findSuggestions',
      summary: 'List restaurants for a name that is being typed',
      parameters: createQueryParameters(suggestionsQuerySchema.shape),
      responses: createResponses('SuggestionsResponse', SOURCE_ERROR_CODES),
    },
  },
  '/matches': {
    post: {
      operationId: 'matchRestaurants',
      summary: 'Match a list of names to restaurants',
      requestBody: { required: true, content: createContent('MatchesRequest') },
      responses: createResponses('MatchesResponse', SOURCE_ERROR_CODES),
    },
  },
  '/places': {
    get: {
      operationId: 'getRestaurants',
      summary: 'Get several restaurants, open or not',
      parameters: createQueryParameters(placesQuerySchema.shape),
      responses: createResponses('PlacesResponse', SOURCE_ERROR_CODES),
    },
  },
  '/place/{providerId}': {
    get: {
      operationId: 'getRestaurant',
      summary: 'Get one restaurant, open or not',
      parameters: [{ name: 'providerId', in: 'path', required: true, schema: { type: 'string' } }],
      responses: createResponses('Restaurant', [...SOURCE_ERROR_CODES, 'restaurant_not_found']),
    },
  },
  '/localities': {
    get: {
      operationId: 'findLocalities',
      summary: 'List US cities and neighborhoods for a name that is being typed',
      parameters: createQueryParameters(localitiesQuerySchema.shape),
      responses: createResponses('LocalitiesResponse', ['invalid_query', 'rate_limited']),
    },
  },
  '/source': {
    get: {
      operationId: 'getSourceInfo',
      summary: "Get the source's attribution and optional filters",
      responses: createResponses('SourceInfo', ['rate_limited', 'source_unavailable']),
    },
  },
  '/health': {
    get: {
      operationId: 'checkHealth',
      summary: 'Check that the server can serve requests',
      responses: createResponses('HealthResponse', ['source_unavailable']),
    },
  },
};

/** Returns the content of `docs/openapi.json`. */
export function formatOpenApiDocument(): string {
  const document = {
    openapi: '3.1.0',
    info: { title: 'Noshwheel API', version },
    paths: PATHS,
    components: { schemas: createComponentSchemas() },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
