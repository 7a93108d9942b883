import { createLenientArraySchema } from '@noshwheel/contract';
import { z } from 'zod';

import { entryListSchema } from '../../utils/lists/entryList';
import { wheelEntrySchema } from '../../utils/lists/wheelEntry';
import { type ListsState, listsStateSchema } from '../slices/listsSlice';

/** Drops the invalid entries and lists. Returns undefined when no list is valid. */
export function recoverListsState(value: unknown): ListsState | undefined {
  const lenientSchema = z.object({
    lists: createLenientArraySchema(
      entryListSchema.extend({ entries: createLenientArraySchema(wheelEntrySchema) }),
    ),
    activeListId: z.string().catch(''),
  });
  return listsStateSchema.safeParse(lenientSchema.safeParse(value).data).data;
}
