import { z } from 'zod';

import { coordinatesSchema } from './coordinates';
import { restaurantSchema } from './restaurant';

export const searchResultSchema = restaurantSchema.extend({
  distanceMeters: z.number().min(0),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({
  results: z.array(searchResultSchema),
  center: coordinatesSchema,
  hasMore: z.boolean(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
