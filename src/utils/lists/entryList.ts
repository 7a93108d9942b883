import { timestampSchema } from '@noshwheel/contract';
import { z } from 'zod';

import { type WheelEntry, wheelEntrySchema } from './wheelEntry';
import { findByName } from '../text/nameMatching';
import { truncateText } from '../text/text';

const MIN_SPIN_ENTRY_COUNT = 2;
export const MAX_ENTRY_COUNT = 30;
export const MAX_LIST_COUNT = 20;
export const MAX_LIST_NAME_LENGTH = 30;
export const LIST_LIMIT_MESSAGE = `You can keep up to ${MAX_LIST_COUNT} lists. Delete one to make room.`;
export const LIST_FULL_MESSAGE = `The wheel holds up to ${MAX_ENTRY_COUNT} places`;

const lastPickSchema = z.object({
  /** Can name an entry that has been removed. */
  entryId: z.string(),
  pickedAt: timestampSchema,
  /** False until `commitTurn` has stored the pick as its entry's turn. */
  isCommitted: z.boolean(),
});

export const entryListSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  /** In `sortIndex` order. */
  entries: z.array(wheelEntrySchema),
  /** Never decreases, so a removed entry can be restored to its former position. */
  nextSortIndex: z.int(),
  takesTurns: z.boolean(),
  lastPick: lastPickSchema.nullable(),
});
export type EntryList = z.infer<typeof entryListSchema>;

/** Identifies a found restaurant on any list or on none, or else a custom entry. */
export type RestaurantKey = { providerId: string } | { entryId: string };

export type InsertionFailure = 'duplicate' | 'listFull';

export function createEntryList(id: string, name: string, entries: WheelEntry[] = []): EntryList {
  const list = { id, name, entries: [], nextSortIndex: 0, takesTurns: false, lastPick: null };
  appendEntries(list, entries);
  return list;
}

/** Changes `list` in place. Omits duplicates, and entries past `MAX_ENTRY_COUNT`. */
export function appendEntries(list: EntryList, entries: WheelEntry[]): void {
  for (const entry of entries) {
    if (getInsertionFailure(list, entry) === null) {
      list.entries.push({ ...entry, sortIndex: list.nextSortIndex });
      list.nextSortIndex += 1;
    }
  }
}

/** Returns the first of "Name", "Name 2" and so on that no list has, cut to the length limit. */
export function findFreeListName(lists: EntryList[], preferredName: string): string {
  let name = truncateText(preferredName, MAX_LIST_NAME_LENGTH);
  for (let number = 2; findByName(lists, name); number++) {
    const suffix = ` ${number}`;
    name = truncateText(preferredName, MAX_LIST_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

export function hasEnoughToSpin(entries: unknown[]): boolean {
  return entries.length >= MIN_SPIN_ENTRY_COUNT;
}

export function getRestaurantKey(entry: WheelEntry): RestaurantKey {
  return entry.source === 'found' ? { providerId: entry.providerId } : { entryId: entry.id };
}

export function findEntry(entries: WheelEntry[], key: RestaurantKey): WheelEntry | undefined {
  return entries.find(entry =>
    'entryId' in key
      ? entry.id === key.entryId
      : entry.source === 'found' && entry.providerId === key.providerId,
  );
}

export function getInsertionFailure(list: EntryList, entry: WheelEntry): InsertionFailure | null {
  if (findEntry(list.entries, getRestaurantKey(entry))) {
    return 'duplicate';
  }
  return list.entries.length >= MAX_ENTRY_COUNT ? 'listFull' : null;
}
