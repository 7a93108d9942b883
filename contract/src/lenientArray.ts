import { z } from 'zod';

/** Keeps the items that match `itemSchema`. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null));
}
