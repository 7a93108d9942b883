import { z } from 'zod';

import { entryListSchema } from '../../utils/entryList';
import { wheelEntrySchema } from '../../utils/wheelEntry';
import { spinRecordSchema, type WheelState, wheelStateSchema } from '../slices/wheelSlice';

function createValidItemsSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform(items => items.flatMap(item => itemSchema.safeParse(item).data ?? []));
}

/** Drops the invalid entries, lists and spin records. Returns undefined when no list is valid. */
export function salvageWheelState(value: unknown): WheelState | undefined {
  const lenientSchema = z.object({
    lists: createValidItemsSchema(
      entryListSchema.extend({ entries: createValidItemsSchema(wheelEntrySchema) }),
    ),
    activeListId: z.string().catch(''),
    spinRecords: createValidItemsSchema(spinRecordSchema),
  });
  return wheelStateSchema.safeParse(lenientSchema.safeParse(value).data).data;
}
