import { z } from 'zod';

import { type WheelEntry, wheelEntrySchema } from './wheelEntry';

const MIN_SPIN_ENTRY_COUNT = 2;
export const MAX_ENTRY_COUNT = 30;
export const MAX_LIST_COUNT = 20;
export const LIST_FULL_MESSAGE = `The wheel holds up to ${MAX_ENTRY_COUNT} places`;

export const entryListSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  /** In `sortIndex` order. */
  entries: z.array(wheelEntrySchema),
  /** Never decreases, so a removed entry can be restored to its former position. */
  nextSortIndex: z.int(),
});
export type EntryList = z.infer<typeof entryListSchema>;

type InsertionFailure = 'duplicate' | 'listFull';

export function createEntryList(id: string, name: string): EntryList {
  return { id, name, entries: [], nextSortIndex: 0 };
}

export function hasEnoughToSpin(entries: unknown[]): boolean {
  return entries.length >= MIN_SPIN_ENTRY_COUNT;
}

/** Matches a found restaurant by `providerId` and a custom entry by `id`. */
export function findEntry(
  entries: WheelEntry[],
  { id, providerId }: { id?: string; providerId: string | null },
): WheelEntry | undefined {
  return entries.find(entry =>
    providerId === null ? entry.id === id : entry.providerId === providerId,
  );
}

export function getInsertionFailure(list: EntryList, entry: WheelEntry): InsertionFailure | null {
  if (findEntry(list.entries, entry)) {
    return 'duplicate';
  }
  return list.entries.length >= MAX_ENTRY_COUNT ? 'listFull' : null;
}
