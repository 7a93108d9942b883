import { z } from 'zod';

import { coordinatesSchema } from './coordinates';
import { queryNameSchema } from './queryName';

export const localitiesQuerySchema = z.object({ name: queryNameSchema });
export type LocalitiesQuery = z.infer<typeof localitiesQuerySchema>;

/** A city or a neighborhood. */
export const localitySchema = z.object({
  name: z.string().min(1),
  state: z.string().describe('The two-letter postal code.'),
  ...coordinatesSchema.shape,
});
export type Locality = z.infer<typeof localitySchema>;

export const localitiesResponseSchema = z.object({ localities: z.array(localitySchema) });
export type LocalitiesResponse = z.infer<typeof localitiesResponseSchema>;
