import { z } from 'zod';

import { categoryAliasSchema } from './categories';
import { latitudeSchema, longitudeSchema } from './coordinates';

export const PRICE_LEVELS = [1, 2, 3, 4] as const;
export const priceLevelSchema = z.literal(PRICE_LEVELS);
export type PriceLevel = z.infer<typeof priceLevelSchema>;

export const ratingSchema = z.number().min(0).max(5);

export const restaurantKindSchema = z.enum(['meal', 'coffee', 'dessert']);
export type RestaurantKind = z.infer<typeof restaurantKindSchema>;

export const restaurantFeatureSchema = z.enum([
  'takeout',
  'outdoorSeating',
  'driveThrough',
  'wheelchair',
  'vegetarianOptions',
  'veganOptions',
  'glutenFreeOptions',
  'halalOptions',
]);
export type RestaurantFeature = z.infer<typeof restaurantFeatureSchema>;

export const timestampSchema = z.iso.datetime({ offset: true });

// z.url() depends on the URL class, which accepts invalid input in React Native.
export const httpsUrlSchema = z.string().regex(/^https:\/\/[^\s/]\S*$/i);
export const webUrlSchema = z.string().regex(/^https?:\/\/[^\s/]\S*$/i);

/** Both timestamps carry the restaurant's own UTC offset. `closesAt` is exclusive. */
export const openIntervalSchema = z.object({
  opensAt: timestampSchema,
  closesAt: timestampSchema,
});
export type OpenInterval = z.infer<typeof openIntervalSchema>;

/** Both timestamps carry the restaurant's own UTC offset. `endsAt` is exclusive. */
export const periodSchema = z.object({ startsAt: timestampSchema, endsAt: timestampSchema });

export const restaurantSchema = z.object({
  providerId: z.string().min(1),
  name: z.string().min(1),
  categoryTitles: z.array(z.string()),
  categoryAliases: z.array(categoryAliasSchema),
  kinds: z.array(restaurantKindSchema).min(1),
  brand: z.string().nullable().describe("The chain's name."),
  features: z.array(restaurantFeatureSchema),
  rating: ratingSchema.nullable(),
  reviewCount: z.int().min(0).nullable(),
  priceLevel: priceLevelSchema.nullable(),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  address: z.string().nullable(),
  phone: z.string().nullable(),
  providerUrl: httpsUrlSchema,
  websiteUrl: webUrlSchema.nullable(),
  menuUrl: webUrlSchema.nullable(),
  imageUrl: httpsUrlSchema.nullable(),
  isUnconfirmed: z.boolean().describe('The listing is over 3 years old and nothing confirms it.'),
  isClosed: z.boolean().describe('Known to be closed at fetchedAt, by its hours or by a closure.'),
  openIntervals: z
    .array(openIntervalSchema)
    .nullable()
    .describe(
      'Sorted, merged intervals that overlap the 8 days from fetchedAt. A closesAt at or after ' +
        'the end of that period is not a closing time. Null when the hours are unknown.',
    ),
  endedIntervals: z
    .array(openIntervalSchema)
    .describe("The intervals of the restaurant's current day that ended before fetchedAt."),
  unknownPeriods: z
    .array(periodSchema)
    .describe(
      'Sorted parts of the 8 days, outside openIntervals, for which the hours are not definite. ' +
        'The restaurant is not known to be closed during them.',
    ),
  fetchedAt: timestampSchema,
});
export type Restaurant = z.infer<typeof restaurantSchema>;
