import { z } from 'zod';

import { httpsUrlSchema } from './restaurant';

export const optionalFilterSchema = z.enum(['priceLevels', 'includeUnknownHours']);
export type OptionalFilter = z.infer<typeof optionalFilterSchema>;

export const sourceInfoSchema = z.object({
  attributionText: z.string(),
  attributionUrl: httpsUrlSchema.nullable(),
  supportedFilters: z.array(optionalFilterSchema),
});
export type SourceInfo = z.infer<typeof sourceInfoSchema>;
