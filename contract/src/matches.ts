import { z } from 'zod';

import { coordinatesSchema, latitudeSchema, longitudeSchema } from './coordinates';
import { MAX_BATCH_SIZE } from './limits';
import { queryNameSchema, queryTextSchema } from './queryName';
import { searchResultSchema } from './searchResponse';

export const MAX_MATCH_ADDRESS_LENGTH = 300;

export const matchItemSchema = z
  .object({
    name: queryNameSchema,
    address: queryTextSchema.max(MAX_MATCH_ADDRESS_LENGTH).optional(),
    latitude: latitudeSchema.optional().describe('With longitude, replaces center for this item.'),
    longitude: longitudeSchema.optional(),
  })
  .superRefine(({ latitude, longitude }, context) => {
    if ((latitude === undefined) !== (longitude === undefined)) {
      const path = [latitude === undefined ? 'latitude' : 'longitude'];
      context.addIssue({ code: 'custom', path, message: 'is required' });
    }
  });
export type MatchItem = z.infer<typeof matchItemSchema>;

export const matchesRequestSchema = z.object(
  {
    center: coordinatesSchema,
    items: z.array(matchItemSchema).min(1).max(MAX_BATCH_SIZE),
  },
  'body must be a JSON object',
);
export type MatchesRequest = z.infer<typeof matchesRequestSchema>;

export const matchSchema = z.object({
  status: z.enum(['matched', 'ambiguous', 'unmatched', 'failed']),
  results: z.array(searchResultSchema).describe('One when matched, up to 5 when ambiguous.'),
});
export type Match = z.infer<typeof matchSchema>;

export const matchesResponseSchema = z.object({
  matches: z.array(matchSchema).describe('In the order of items.'),
});
export type MatchesResponse = z.infer<typeof matchesResponseSchema>;
