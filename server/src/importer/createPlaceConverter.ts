import type { Coordinates } from '@noshwheel/contract';
import { iso1A2Code } from '@rapideditor/country-coder';

import { createScheduleReader, type ReadSchedule } from './hours/createScheduleReader';
import type { Dataset, ListingRecord, OmissionReason } from './importRecord';
import { readAddress } from './tags/address';
import { readBrand, readChainKeys } from './tags/brand';
import { readCategoryAliases, readCategoryTitles, readDietTitles } from './tags/categories';
import { readLastCheckDate } from './tags/checkDate';
import { readCuisines } from './tags/cuisines';
import { readFeatures } from './tags/features';
import { readKinds } from './tags/kinds';
import { readOmissionReason } from './tags/omission';
import { readPhone } from './tags/phone';
import { readTagValues, type Tags } from './tags/readTag';
import { mentionsTerminal } from './tags/terminal';
import { readMenuUrl, readWebsiteUrl } from './tags/website';
import { findTimeZone } from '../openingHours/findTimeZone';
import { MS_PER_DAY } from '../openingHours/localTime';
import type { Listing } from '../sources/listing';

/** A place of either dataset, described with OpenStreetMap's tags. */
export interface TaggedPlace {
  dataset: Dataset;
  providerId: string;
  center: Coordinates;
  tags: Tags;
  /** The `providerUrl` of a place without an HTTPS website. */
  mapUrl: string;
  /** Null when the file has no timestamps. */
  editedAt: Date | null;
}

export type ConvertPlace = (place: TaggedPlace) => ListingRecord;

const CONFIRMATION_PERIOD_MS = 3 * 365.25 * MS_PER_DAY;

function readListing(
  { providerId, center, tags, mapUrl }: TaggedPlace,
  isUnconfirmed: boolean,
  readSchedule: ReadSchedule,
): Listing {
  const countryCode = iso1A2Code([center.longitude, center.latitude]) ?? '';
  const websiteUrl = readWebsiteUrl(tags);
  return {
    providerId,
    name: readTagValues(tags, 'name')[0] ?? '',
    categoryTitles: readCategoryTitles(tags),
    categoryAliases: readCategoryAliases(tags),
    kinds: readKinds(tags),
    brand: readBrand(tags),
    features: readFeatures(tags),
    rating: null,
    reviewCount: null,
    priceLevel: null,
    latitude: center.latitude,
    longitude: center.longitude,
    address: readAddress(tags),
    phone: readPhone(tags, countryCode),
    providerUrl: websiteUrl?.startsWith('https:') ? websiteUrl : mapUrl,
    websiteUrl,
    menuUrl: readMenuUrl(tags),
    imageUrl: null,
    isUnconfirmed,
    timeZone: findTimeZone(center),
    schedule: readSchedule(tags, countryCode),
  };
}

function findOmissionReason({ name, kinds }: Listing, tags: Tags): OmissionReason | null {
  if (name === '') {
    return 'noName';
  }
  return readOmissionReason(tags) ?? (kinds.length === 0 ? 'notRestaurant' : null);
}

/** `now` starts the hours that differ between weeks, and decides which listings are old. */
export function createPlaceConverter(now: Date): ConvertPlace {
  const readSchedule = createScheduleReader(now);
  const confirmedSince = new Date(now.getTime() - CONFIRMATION_PERIOD_MS);

  return place => {
    const { dataset, tags, editedAt } = place;
    const lastCheckedAt = readLastCheckDate(tags, editedAt, now);
    const isConfirming = lastCheckedAt !== null && lastCheckedAt >= confirmedSince;
    // Without a timestamp, an old check_date does not show that nobody has edited the place since.
    const listing = readListing(place, editedAt !== null && !isConfirming, readSchedule);

    return {
      type: 'listing',
      dataset,
      listing,
      omissionReason: findOmissionReason(listing, tags),
      isConfirming,
      lastCheckedAt,
      hasCuisine: readCuisines(tags).length > 0,
      dietTitles: readDietTitles(tags),
      hasHoursTag: Boolean(tags.opening_hours),
      mentionsTerminal: mentionsTerminal(tags),
      chainKeys: readChainKeys(tags),
    };
  };
}
