import type { OptionalFilter } from '@noshwheel/contract';

import { createSeededRandom } from './seededRandom';
import type { Listing } from '../../server/src/sources/listing';

export const THIN_DATA_FILTERS: OptionalFilter[] = ['excludeChains', 'includeUnknownHours'];

/** Keeps each field about as often as a catalog of OpenStreetMap alone has it. */
export function createThinListing(listing: Listing): Listing {
  const { generateBoolean } = createSeededRandom(listing.providerId);
  return {
    ...listing,
    rating: null,
    reviewCount: null,
    priceLevel: null,
    imageUrl: null,
    schedule: generateBoolean(0.55) ? listing.schedule : null,
    address: generateBoolean(0.7) ? listing.address : null,
    phone: generateBoolean(0.45) ? listing.phone : null,
    websiteUrl: generateBoolean(0.6) ? listing.websiteUrl : null,
    menuUrl: generateBoolean(0.1) ? listing.menuUrl : null,
    features: listing.features.filter(() => generateBoolean(0.3)),
    isUnconfirmed: generateBoolean(0.15),
  };
}
