import type { Coordinates } from '@noshwheel/contract';

import { MINUTES_PER_WEEK } from '../src/openingHours/localTime';
import { sliceRanges } from '../src/openingHours/ranges';
import type { Schedule } from '../src/openingHours/schedule';
import type { Listing } from '../src/sources/listing';
import type { SearchCriteria } from '../src/sources/RestaurantSource';

export const BOSTON: Coordinates = { latitude: 42.3576, longitude: -71.0684 };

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
    ...BOSTON,
    address: null,
    phone: null,
    providerUrl: `https://www.openstreetmap.org/node/${lastNodeId}`,
    websiteUrl: null,
    menuUrl: null,
    isUnconfirmed: false,
    timeZone: 'America/New_York',
    schedule: createDailySchedule(0, 24),
    ...overrides,
  };
}

/** Creates the criteria of an unfiltered first page within 8 km of Boston. */
export function createCatalogCriteria(overrides: Partial<SearchCriteria> = {}): SearchCriteria {
  return {
    center: BOSTON,
    radiusMeters: 8_000,
    categories: [],
    priceLevels: [],
    includeUnknownHours: false,
    offset: 0,
    limit: 20,
    ...overrides,
  };
}
