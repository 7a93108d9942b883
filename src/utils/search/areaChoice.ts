import { localitySchema } from '@noshwheel/contract';
import { z } from 'zod';

/** Where the user chose to look. `near` is resolved to a position for each request. */
export const areaChoiceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('near') }),
  z.object({ kind: z.literal('zip'), zip: z.string() }),
  z.object({ kind: z.literal('locality'), locality: localitySchema }),
]);
export type AreaChoice = z.infer<typeof areaChoiceSchema>;
