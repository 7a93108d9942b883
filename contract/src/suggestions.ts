import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './coordinates';
import { queryNameSchema } from './queryName';
import { parseNumber } from './queryValues';
import { searchResultSchema } from './searchResponse';

export const suggestionsQuerySchema = z.object({
  name: queryNameSchema,
  latitude: z.preprocess(parseNumber, latitudeSchema),
  longitude: z.preprocess(parseNumber, longitudeSchema),
});
export type SuggestionsQuery = z.infer<typeof suggestionsQuerySchema>;

export const suggestionsResponseSchema = z.object({
  results: z.array(searchResultSchema).describe('Open or not; best match first, then nearest.'),
});
export type SuggestionsResponse = z.infer<typeof suggestionsResponseSchema>;
