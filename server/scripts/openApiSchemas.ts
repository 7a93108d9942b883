import {
  candidatesResponseSchema,
  type ErrorCode,
  errorResponseSchema,
  healthResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  localitiesResponseSchema,
  matchesRequestSchema,
  matchesResponseSchema,
  openIntervalSchema,
  placesResponseSchema,
  restaurantSchema,
  searchResponseSchema,
  searchResultSchema,
  sourceInfoSchema,
  suggestionsResponseSchema,
  timestampSchema,
} from '@noshwheel/contract';
import { z } from 'zod';

const SCHEMAS_BY_NAME = {
  SearchResponse: searchResponseSchema,
  CandidatesResponse: candidatesResponseSchema,
  SuggestionsResponse: suggestionsResponseSchema,
  MatchesRequest: matchesRequestSchema,
  MatchesResponse: matchesResponseSchema,
  PlacesResponse: placesResponseSchema,
  LocalitiesResponse: localitiesResponseSchema,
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

export function createComponentSchemas(): object {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(SCHEMAS_BY_NAME)) {
    registry.add(schema, { id });
  }
  const { schemas } = z.toJSONSchema(registry, { uri: getSchemaUri, io: 'input' });
  return Object.fromEntries(
    Object.entries(schemas).map(([id, schema]) => [id, embedSchema(schema)]),
  );
}

export function createQueryParameters(
  shape: z.ZodRawShape,
  requiredNames = Object.keys(shape),
): object[] {
  return Object.entries(shape).map(([name, parameterSchema]) => {
    const { description, ...schema } = z.toJSONSchema(parameterSchema);
    return {
      name,
      in: 'query',
      description,
      required: requiredNames.includes(name),
      explode: false,
      schema: embedSchema(schema),
    };
  });
}

export function createContent(schemaName: SchemaName): object {
  return { 'application/json': { schema: { $ref: getSchemaUri(schemaName) } } };
}

function createResponse(description: string, schemaName: SchemaName): object {
  return { description, content: createContent(schemaName) };
}

export function createResponses(schemaName: SchemaName, errorCodes: ErrorCode[]): object {
  const responses: Record<number, object> = { 200: createResponse('OK', schemaName) };
  for (const status of new Set(errorCodes.map(code => HTTP_STATUS_BY_ERROR_CODE[code]))) {
    const codes = errorCodes.filter(code => HTTP_STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = createResponse(codes.join(' or '), 'ErrorResponse');
  }
  return responses;
}
