import {
  CATEGORY_ALIASES,
  type Coordinates,
  getCategoryLabel,
  timestampSchema,
} from '@noshwheel/contract';
import { z } from 'zod';

import { skipSchema } from './skip';
import {
  type CustomSnapshot,
  customSnapshotSchema,
  type FoundSnapshot,
  foundSnapshotSchema,
} from '../restaurant/restaurantSnapshot';
import { getNameKey } from '../text/nameMatching';
import { createId, type RandomByteSource } from '../wheel/random';

const entryFieldsSchema = z.object({
  id: z.string(),
  notes: z.string().nullable(),
  addedAt: timestampSchema,
  /** Assigned by the list that the entry is added to. */
  sortIndex: z.int(),
  /** Can have ended. `getEligibility` decides whether it applies. */
  skip: skipSchema.nullable(),
});
type EntryFields = z.infer<typeof entryFieldsSchema>;

export const wheelEntrySchema = z.discriminatedUnion('source', [
  foundSnapshotSchema.extend(entryFieldsSchema.shape),
  customSnapshotSchema.extend(entryFieldsSchema.shape),
]);
export type WheelEntry = z.infer<typeof wheelEntrySchema>;
export type FoundEntry = Extract<WheelEntry, { source: 'found' }>;
export type CustomEntry = Extract<WheelEntry, { source: 'custom' }>;

/** An empty string is an omitted field. */
export interface CustomEntryInput {
  name: string;
  category: string;
  address: string;
  notes: string;
}

export function isFoundEntry(entry: WheelEntry): entry is FoundEntry {
  return entry.source === 'found';
}

function createEntryFields(getRandomBytes: RandomByteSource): EntryFields {
  return {
    id: createId(getRandomBytes),
    notes: null,
    addedAt: new Date().toISOString(),
    sortIndex: 0,
    skip: null,
  };
}

export function createFoundEntry(
  snapshot: FoundSnapshot,
  getRandomBytes: RandomByteSource,
): FoundEntry {
  return { ...snapshot, ...createEntryFields(getRandomBytes) };
}

function parseInput(input: CustomEntryInput): CustomSnapshot & Pick<EntryFields, 'notes'> {
  const alias = CATEGORY_ALIASES.find(candidate => candidate === getNameKey(input.category));
  const categoryTitle = alias ? getCategoryLabel(alias) : input.category;
  return {
    source: 'custom',
    name: input.name,
    categoryTitles: categoryTitle ? [categoryTitle] : [],
    categoryAliases: alias ? [alias] : [],
    address: input.address || null,
    latitude: null,
    longitude: null,
    notes: input.notes || null,
  };
}

export function createCustomEntry(
  input: CustomEntryInput & { coordinates?: Coordinates | null },
  getRandomBytes: RandomByteSource,
): CustomEntry {
  return { ...createEntryFields(getRandomBytes), ...parseInput(input), ...input.coordinates };
}

/** With `restaurant`, only the notes of `input` are used. */
export function createEntry(
  input: CustomEntryInput & { coordinates?: Coordinates | null },
  restaurant: FoundSnapshot | null,
  getRandomBytes: RandomByteSource,
): WheelEntry {
  const entry = createCustomEntry(input, getRandomBytes);
  return restaurant ? { ...entry, ...restaurant } : entry;
}

/** A new address replaces the entry's coordinates, which Directions would otherwise prefer. */
export function updateCustomEntry(entry: CustomEntry, input: CustomEntryInput): CustomEntry {
  const updatedEntry = { ...entry, ...parseInput(input) };
  const { address, latitude, longitude } = entry;
  return updatedEntry.address === address ? { ...updatedEntry, latitude, longitude } : updatedEntry;
}
