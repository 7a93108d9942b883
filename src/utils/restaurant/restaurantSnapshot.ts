import {
  type Coordinates,
  latitudeSchema,
  longitudeSchema,
  type Restaurant,
  restaurantKindSchema,
  restaurantSchema,
  type SearchResult,
} from '@noshwheel/contract';
import { z } from 'zod';

import { normalizeLine, truncateText } from '../text/text';

export const MAX_NAME_LENGTH = 60;

const recordFieldsSchema = restaurantSchema.omit({ isClosed: true }).extend({
  /** Empty when the server named no kind that the app knows. */
  kinds: z.array(restaurantKindSchema),
});

export const foundSnapshotSchema = recordFieldsSchema.extend({
  source: z.literal('found'),
  /** From the center of the search that found the restaurant. No later search changes it. */
  searchDistance: z
    .object({
      meters: z.number(),
      /** A zip code or a locality. Null when the center was a position. */
      originName: z.string().nullable(),
    })
    .nullable(),
  isUnlisted: z.boolean(),
});
export type FoundSnapshot = z.infer<typeof foundSnapshotSchema>;

export const customSnapshotSchema = restaurantSchema
  .pick({ name: true, categoryTitles: true, categoryAliases: true, address: true })
  .extend({
    source: z.literal('custom'),
    latitude: latitudeSchema.nullable(),
    longitude: longitudeSchema.nullable(),
  });
export type CustomSnapshot = z.infer<typeof customSnapshotSchema>;

/** What the device knows about a restaurant, whether or not it is on a list. */
export type RestaurantSnapshot = FoundSnapshot | CustomSnapshot;

export function getCoordinates({ latitude, longitude }: RestaurantSnapshot): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

function copyRecordFields(restaurant: Restaurant): z.infer<typeof recordFieldsSchema> {
  const name = truncateText(normalizeLine(restaurant.name), MAX_NAME_LENGTH) || 'Unnamed place';
  return recordFieldsSchema.parse({ ...restaurant, name });
}

export function createFoundSnapshot(
  searchResult: SearchResult,
  originName: string | null,
): FoundSnapshot {
  return {
    ...copyRecordFields(searchResult),
    source: 'found',
    searchDistance: { meters: searchResult.distanceMeters, originName },
    isUnlisted: false,
  };
}

/** Applies `restaurant` unless `snapshot` is newer. */
export function updateSnapshot<Snapshot extends FoundSnapshot>(
  snapshot: Snapshot,
  restaurant: Restaurant,
): Snapshot {
  if (Date.parse(snapshot.fetchedAt) > Date.parse(restaurant.fetchedAt)) {
    return snapshot;
  }
  return { ...snapshot, ...copyRecordFields(restaurant), isUnlisted: false };
}
