import {
  coordinatesSchema,
  createLenientArraySchema,
  httpsUrlSchema,
  priceLevelSchema,
  restaurantSchema,
  webUrlSchema,
} from '@noshwheel/contract';
import { z } from 'zod';

import { convertFromYelpAliases, convertToFeatures } from './categories';
import { createSchedule, specialHoursSchema, weeklyHoursSchema } from './hours';
import { convertToKinds } from './kinds';
import { findTimeZone } from '../../openingHours/findTimeZone';
import { CLOSED_SCHEDULE } from '../../openingHours/schedule';
import type { Listing } from '../listing';

const textSchema = z.string().trim().min(1);

/** One currency symbol for each level. */
const priceSchema = z
  .string()
  .transform(price => [...price].length)
  .pipe(priceLevelSchema);

/** Selects the 600×400 variant instead of the 1000 px original. */
const imageUrlSchema = httpsUrlSchema.transform(url => url.replace(/\/o\.jpg$/, '/l.jpg'));

/** A business needs the first four fields. Any other invalid field counts as absent. */
const businessSchema = z.object({
  id: textSchema,
  name: textSchema,
  coordinates: coordinatesSchema,
  url: httpsUrlSchema,
  is_closed: z.boolean().catch(false),
  rating: restaurantSchema.shape.rating.catch(null),
  review_count: restaurantSchema.shape.reviewCount.catch(null),
  price: priceSchema.nullable().catch(null),
  phone: textSchema.nullable().catch(null),
  image_url: imageUrlSchema.nullable().catch(null),
  location: z
    .object({ display_address: createLenientArraySchema(textSchema).catch([]) })
    .catch({ display_address: [] }),
  categories: createLenientArraySchema(z.object({ alias: textSchema, title: textSchema })).catch(
    [],
  ),
  transactions: createLenientArraySchema(textSchema).catch([]),
  attributes: z
    .object({
      menu_url: webUrlSchema.nullable().catch(null),
      // A Unix time during a temporary closure, and otherwise null.
      business_temp_closed: z.number().nullable().catch(null),
    })
    .nullable()
    .catch(null),
  // The search endpoint sends business_hours, and the details endpoint the other two.
  business_hours: weeklyHoursSchema,
  hours: weeklyHoursSchema,
  special_hours: specialHoursSchema,
});

/** Returns null when `value` lacks a field that every restaurant must have. */
export function parseBusiness(value: unknown): Listing | null {
  const business = businessSchema.safeParse(value).data;
  if (!business) {
    return null;
  }

  const yelpAliases = business.categories.map(({ alias }) => alias);
  return {
    providerId: business.id,
    name: business.name,
    categoryTitles: business.categories.map(({ title }) => title),
    categoryAliases: convertFromYelpAliases(yelpAliases),
    kinds: convertToKinds(yelpAliases),
    brand: null,
    features: convertToFeatures([...yelpAliases, ...business.transactions]),
    rating: business.rating,
    reviewCount: business.review_count,
    priceLevel: business.price,
    ...business.coordinates,
    address: business.location.display_address.join(', ') || null,
    phone: business.phone,
    providerUrl: business.url,
    websiteUrl: null,
    menuUrl: business.attributes?.menu_url ?? null,
    imageUrl: business.image_url,
    isUnconfirmed: false,
    timeZone: findTimeZone(business.coordinates),
    schedule:
      business.is_closed || business.attributes?.business_temp_closed
        ? CLOSED_SCHEDULE
        : createSchedule([...business.business_hours, ...business.hours], business.special_hours),
  };
}
