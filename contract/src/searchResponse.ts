import { z } from 'zod';

import { coordinatesSchema } from './coordinates';
import { restaurantSchema, timestampSchema } from './restaurant';

export const searchResultSchema = restaurantSchema.extend({
  distanceMeters: z.number().min(0),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const candidatesResponseSchema = z.object({
  results: z.array(searchResultSchema),
  center: coordinatesSchema,
  openAt: timestampSchema.describe("The requested time, with the center's UTC offset."),
  isAreaCovered: z.boolean().describe('False when the source has no restaurant within 40 km.'),
});
export type CandidatesResponse = z.infer<typeof candidatesResponseSchema>;

export const searchResponseSchema = candidatesResponseSchema.extend({ hasMore: z.boolean() });
export type SearchResponse = z.infer<typeof searchResponseSchema>;
