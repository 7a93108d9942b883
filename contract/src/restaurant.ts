import { z } from 'zod';

import { categoryAliasSchema } from './categories';
import { latitudeSchema, longitudeSchema } from './coordinates';

export const PRICE_LEVELS = [1, 2, 3, 4] as const;
export const priceLevelSchema = z.literal(PRICE_LEVELS);
export type PriceLevel = z.infer<typeof priceLevelSchema>;

export const timestampSchema = z.iso.datetime({ offset: true });

// z.url() depends on the URL class, which accepts invalid input in React Native.
export const httpsUrlSchema = z.string().regex(/^https:\/\/[^\s/]\S*$/i);

/** Both timestamps carry the restaurant's own UTC offset. `closesAt` is exclusive. */
export const openIntervalSchema = z.object({
  opensAt: timestampSchema,
  closesAt: timestampSchema,
});
export type OpenInterval = z.infer<typeof openIntervalSchema>;

export const restaurantSchema = z.object({
  providerId: z.string().min(1),
  name: z.string().min(1),
  categoryTitles: z.array(z.string()),
  categoryAliases: z.array(categoryAliasSchema),
  rating: z.number().min(0).max(5).nullable(),
  reviewCount: z.int().min(0).nullable(),
  priceLevel: priceLevelSchema.nullable(),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  address: z.string().nullable(),
  phone: z.string().nullable(),
  providerUrl: httpsUrlSchema,
  imageUrl: httpsUrlSchema.nullable(),
  isClosed: z.boolean().describe('Known to be closed at fetchedAt, by its hours or permanently.'),
  openIntervals: z
    .array(openIntervalSchema)
    .nullable()
    .describe(
      'Sorted, merged intervals that overlap the 8 days from fetchedAt. A closesAt at or after ' +
        'the end of that period is not a closing time. Null when the hours are unknown.',
    ),
  fetchedAt: timestampSchema,
});
export type Restaurant = z.infer<typeof restaurantSchema>;
