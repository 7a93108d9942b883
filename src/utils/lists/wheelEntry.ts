import { CATEGORY_ALIASES, getCategoryLabel, timestampSchema } from '@noshwheel/contract';
import { z } from 'zod';

import {
  createSnapshot,
  type RestaurantSnapshot,
  restaurantSnapshotSchema,
} from '../restaurant/restaurantSnapshot';
import { getNameKey } from '../text/nameMatching';
import { createId, type RandomByteSource } from '../wheel/random';

export const wheelEntrySchema = restaurantSnapshotSchema.extend({
  id: z.string(),
  source: z.enum(['found', 'custom']),
  notes: z.string().nullable(),
  addedAt: timestampSchema,
  /** Assigned by the list that the entry is added to. */
  sortIndex: z.int(),
  /** The end of a skip. `indefinite` lasts until an opening is known or the user ends it. */
  excludedUntil: z.union([timestampSchema, z.literal('indefinite')]).nullable(),
  isUnlisted: z.boolean(),
});
export type WheelEntry = z.infer<typeof wheelEntrySchema>;

/** An empty string is an omitted field. */
export interface CustomEntryInput {
  name: string;
  category: string;
  address: string;
  notes: string;
}

type EntryContent = RestaurantSnapshot & Pick<WheelEntry, 'source' | 'notes'>;

export function createCustomContent(input: CustomEntryInput): EntryContent {
  const alias = CATEGORY_ALIASES.find(candidate => candidate === getNameKey(input.category));
  const categoryTitle = alias ? getCategoryLabel(alias) : input.category;
  return {
    source: 'custom',
    name: input.name,
    categoryTitles: categoryTitle ? [categoryTitle] : [],
    categoryAliases: alias ? [alias] : [],
    address: input.address || null,
    notes: input.notes || null,
    providerId: null,
    rating: null,
    reviewCount: null,
    priceLevel: null,
    latitude: null,
    longitude: null,
    phone: null,
    providerUrl: null,
    imageUrl: null,
    distanceMeters: null,
    openIntervals: null,
    fetchedAt: null,
  };
}

function createEntry(content: EntryContent, getRandomBytes: RandomByteSource): WheelEntry {
  return {
    ...content,
    id: createId(getRandomBytes),
    addedAt: new Date().toISOString(),
    sortIndex: 0,
    excludedUntil: null,
    isUnlisted: false,
  };
}

export function createCustomEntry(
  input: CustomEntryInput,
  getRandomBytes: RandomByteSource,
): WheelEntry {
  return createEntry(createCustomContent(input), getRandomBytes);
}

export function createFoundEntry(
  restaurant: RestaurantSnapshot,
  getRandomBytes: RandomByteSource,
): WheelEntry {
  const content: EntryContent = { ...createSnapshot(restaurant), source: 'found', notes: null };
  return createEntry(content, getRandomBytes);
}
