import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_query',
  'unsupported_filter',
  'zip_not_found',
  'restaurant_not_found',
  'route_not_found',
  'rate_limited',
  'internal_error',
  'source_unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_query: 400,
  unsupported_filter: 400,
  zip_not_found: 404,
  restaurant_not_found: 404,
  route_not_found: 404,
  rate_limited: 429,
  internal_error: 500,
  source_unavailable: 503,
};

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
