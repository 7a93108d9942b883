import { z } from 'zod';

/** Keeps the items that match `itemSchema`. Anything other than an array parses as empty. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform(items => items.filter(item => item !== null));
}
