import { z } from 'zod';

import { MAX_BATCH_SIZE } from './limits';
import { parseList } from './queryValues';
import { restaurantSchema } from './restaurant';

export const placesQuerySchema = z.object({
  providerIds: z.preprocess(parseList, z.array(z.string()).min(1).max(MAX_BATCH_SIZE)),
});

/** An id that is in neither list could not be refreshed now. */
export const placesResponseSchema = z.object({
  results: z.array(restaurantSchema),
  unlistedIds: z.array(z.string()),
});
export type PlacesResponse = z.infer<typeof placesResponseSchema>;
