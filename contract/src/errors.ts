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

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
