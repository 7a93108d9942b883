import path from 'node:path';

import {
  type ErrorCode,
  errorResponseSchema,
  healthResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  openIntervalSchema,
  restaurantSchema,
  searchModeSchema,
  searchQuerySchema,
  searchResponseSchema,
  searchResultSchema,
  sourceInfoSchema,
  timestampSchema,
} from '@noshwheel/contract';
import { z } from 'zod';

import { version } from '../package.json';

export const OPENAPI_PATH = path.join(__dirname, '../../docs/openapi.json');

const SCHEMAS_BY_NAME = {
  SearchResponse: searchResponseSchema,
  SearchResult: searchResultSchema,
  Restaurant: restaurantSchema,
  OpenInterval: openIntervalSchema,
  Timestamp: timestampSchema,
  SourceInfo: sourceInfoSchema,
  HealthResponse: healthResponseSchema,
  ErrorResponse: errorResponseSchema,
};
type SchemaName = keyof typeof SCHEMAS_BY_NAME;

function getSchemaUri(name: string): string {
  return `#/components/schemas/${name}`;
}

/** Removes the keywords of a standalone document, which an embedded schema must not have. */
function embedSchema(jsonSchema: object): object {
  return { ...jsonSchema, $schema: undefined, $id: undefined };
}

function buildComponentSchemas(): object {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(SCHEMAS_BY_NAME)) {
    registry.add(schema, { id });
  }
  const { schemas } = z.toJSONSchema(registry, { uri: getSchemaUri, io: 'input' });
  return Object.fromEntries(
    Object.entries(schemas).map(([id, schema]) => [id, embedSchema(schema)]),
  );
}

/** OpenAPI cannot make a parameter depend on another, so the modes' parameters form one list. */
function buildSearchParameters(): object[] {
  const [coordinatesQuery, zipQuery] = searchQuerySchema.options;
  const shape = { ...coordinatesQuery.shape, ...zipQuery.shape, mode: searchModeSchema };

  return Object.entries(shape).map(([name, parameterSchema]) => {
    const { description, ...schema } = z.toJSONSchema(parameterSchema);
    return {
      name,
      in: 'query',
      description,
      required: name === 'mode',
      explode: false,
      schema: embedSchema(schema),
    };
  });
}

function buildResponse(description: string, schemaName: SchemaName): object {
  return {
    description,
    content: { 'application/json': { schema: { $ref: getSchemaUri(schemaName) } } },
  };
}

function buildResponses(schemaName: SchemaName, errorCodes: ErrorCode[]): object {
  const responses: Record<number, object> = { 200: buildResponse('OK', schemaName) };
  for (const status of new Set(errorCodes.map(code => HTTP_STATUS_BY_ERROR_CODE[code]))) {
    const codes = errorCodes.filter(code => HTTP_STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = buildResponse(codes.join(' or '), 'ErrorResponse');
  }
  return responses;
}

/** Returns the content of `docs/openapi.json`. */
export function formatOpenApiDocument(): string {
  const document = {
    openapi: '3.1.0',
    info: { title: 'Noshwheel API', version },
    paths: {
      '/search': {
        get: {
          operationId: 'searchRestaurants',
          summary: 'List open restaurants near a point or a zip code',
          parameters: buildSearchParameters(),
          responses: buildResponses('SearchResponse', [
            'invalid_query',
            'unsupported_filter',
            'zip_not_found',
            'rate_limited',
            'source_unavailable',
          ]),
        },
      },
      '/place/{providerId}': {
        get: {
          operationId: 'getRestaurant',
          summary: 'Get one restaurant, open or not',
          parameters: [
            { name: 'providerId', in: 'path', required: true, schema: { type: 'string' } },
          ],
          responses: buildResponses('Restaurant', [
            'invalid_query',
            'restaurant_not_found',
            'rate_limited',
            'source_unavailable',
          ]),
        },
      },
      '/source': {
        get: {
          operationId: 'getSourceInfo',
          summary: "Get the source's attribution and optional filters",
          responses: buildResponses('SourceInfo', ['rate_limited']),
        },
      },
      '/health': {
        get: {
          operationId: 'checkHealth',
          summary: 'Check that the server can serve requests',
          responses: buildResponses('HealthResponse', ['source_unavailable']),
        },
      },
    },
    components: { schemas: buildComponentSchemas() },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
