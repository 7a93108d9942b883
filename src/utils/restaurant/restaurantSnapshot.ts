import {
  categoryAliasSchema,
  latitudeSchema,
  longitudeSchema,
  openIntervalSchema,
  priceLevelSchema,
  type Restaurant,
  type SearchResult,
  timestampSchema,
} from '@noshwheel/contract';
import { z } from 'zod';

import { normalizeLine, truncateText } from '../text/text';

export const MAX_NAME_LENGTH = 60;

/** The fields that a search result, a found entry and a custom entry have in common. */
export const restaurantSnapshotSchema = z.object({
  providerId: z.string().nullable(),
  name: z.string().min(1),
  categoryTitles: z.array(z.string()),
  categoryAliases: z.array(categoryAliasSchema),
  rating: z.number().min(0).max(5).nullable(),
  reviewCount: z.int().nullable(),
  priceLevel: priceLevelSchema.nullable(),
  latitude: latitudeSchema.nullable(),
  longitude: longitudeSchema.nullable(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  providerUrl: z.string().nullable(),
  imageUrl: z.string().nullable(),
  distanceMeters: z.number().nullable(),
  openIntervals: z.array(openIntervalSchema).nullable(),
  fetchedAt: timestampSchema.nullable(),
});
export type RestaurantSnapshot = z.infer<typeof restaurantSnapshotSchema>;

/** Copies only the snapshot's fields, and fits the provider's name to `MAX_NAME_LENGTH`. */
export function createSnapshot(restaurant: RestaurantSnapshot): RestaurantSnapshot {
  const name = truncateText(normalizeLine(restaurant.name), MAX_NAME_LENGTH) || 'Unnamed place';
  return restaurantSnapshotSchema.parse({ ...restaurant, name });
}

/** Applies `restaurant` unless `snapshot` is newer. A record without a distance keeps the old one. */
export function updateSnapshot<Snapshot extends RestaurantSnapshot>(
  snapshot: Snapshot,
  restaurant: Restaurant | SearchResult,
): Snapshot {
  if (snapshot.fetchedAt && Date.parse(snapshot.fetchedAt) > Date.parse(restaurant.fetchedAt)) {
    return snapshot;
  }
  const { distanceMeters } = snapshot;
  return { ...snapshot, ...createSnapshot({ distanceMeters, ...restaurant }) };
}
