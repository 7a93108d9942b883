import { createLenientArraySchema } from '@noshwheel/contract';
import { z } from 'zod';

import { entryListSchema } from '../../utils/lists/entryList';
import { wheelEntrySchema } from '../../utils/lists/wheelEntry';
import { spinRecordSchema, type WheelState, wheelStateSchema } from '../slices/listsSlice';

/** Drops the invalid entries, lists and spin records. Returns undefined when no list is valid. */
export function salvageWheelState(value: unknown): WheelState | undefined {
  const lenientSchema = z.object({
    lists: createLenientArraySchema(
      entryListSchema.extend({ entries: createLenientArraySchema(wheelEntrySchema) }),
    ),
    activeListId: z.string().catch(''),
    spinRecords: createLenientArraySchema(spinRecordSchema),
  });
  return wheelStateSchema.safeParse(lenientSchema.safeParse(value).data).data;
}
