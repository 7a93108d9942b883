import { DEFAULT_FILTERS, type Coordinates } from '@noshwheel/contract';

import { MINUTES_PER_WEEK } from '../src/openingHours/localTime';
import { sliceRanges } from '../src/openingHours/ranges';
import type { Schedule } from '../src/openingHours/schedule';
import type { Listing } from '../src/sources/listing';
import type { PageCriteria, RequestContext } from '../src/sources/RestaurantSource';

export const BOSTON: Coordinates = { latitude: 42.3576, longitude: -71.0684 };

/** A Friday at noon in Boston. */
export const CATALOG_CONTEXT: RequestContext = {
  now: new Date('2027-01-08T12:00:00-05:00'),
  clientKey: 'client',
};

const METERS_PER_DEGREE_OF_LATITUDE_IN_BOSTON = 111_080;

let lastNodeId = 0;

export function getPointNorthOfBoston(distanceMeters: number): Coordinates {
  const latitude = BOSTON.latitude + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE_IN_BOSTON;
  return { ...BOSTON, latitude };
}

/** An `endHour` above 24 runs past midnight. */
export function createDailySchedule(startHour: number, endHour: number): Schedule {
  // Day -1 is the previous Sunday, whose hours can reach into Monday.
  const ranges = [-1, 0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    startMinute: (weekday * 24 + startHour) * 60,
    endMinute: (weekday * 24 + endHour) * 60,
  }));
  return {
    openRanges: sliceRanges(ranges, 0, MINUTES_PER_WEEK),
    unknownRanges: [],
    datedPeriod: null,
  };
}

/** Creates an always-open restaurant in Boston with a unique id. */
export function createListing(overrides: Partial<Listing> = {}): Listing {
  lastNodeId += 1;
  return {
    providerId: `osm-node-${lastNodeId}`,
    name: `Restaurant ${lastNodeId}`,
    categoryTitles: ['Restaurant'],
    categoryAliases: [],
    kinds: ['meal'],
    brand: null,
    features: [],
    rating: null,
    reviewCount: null,
    priceLevel: null,
    ...BOSTON,
    address: null,
    phone: null,
    providerUrl: `https://www.openstreetmap.org/node/${lastNodeId}`,
    websiteUrl: null,
    menuUrl: null,
    imageUrl: null,
    isUnconfirmed: false,
    timeZone: 'America/New_York',
    schedule: createDailySchedule(0, 24),
    ...overrides,
  };
}

export function createListingAtDistance(
  distanceMeters: number,
  overrides: Partial<Listing> = {},
): Listing {
  return createListing({ ...getPointNorthOfBoston(distanceMeters), ...overrides });
}

/** Creates the criteria of an unfiltered first page near Boston. */
export function createCatalogCriteria(overrides: Partial<PageCriteria> = {}): PageCriteria {
  return {
    ...DEFAULT_FILTERS,
    center: BOSTON,
    openAt: CATALOG_CONTEXT.now,
    offset: 0,
    limit: 20,
    ...overrides,
  };
}
