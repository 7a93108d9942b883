import { z } from 'zod';

import { httpsUrlSchema } from './restaurant';
import { optionalFilterSchema } from './searchFilters';

export const sourceInfoSchema = z.object({
  attributionText: z.string(),
  attributionUrl: httpsUrlSchema.nullable(),
  supportedFilters: z.array(optionalFilterSchema),
});
export type SourceInfo = z.infer<typeof sourceInfoSchema>;
