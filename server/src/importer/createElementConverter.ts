import { iso1A2Code } from '@rapideditor/country-coder';
import { LRUCache } from 'lru-cache';

import { buildSchedule } from './hours/buildSchedule';
import type { LocatedElement } from './osm/findElements';
import { readAddress } from './tags/address';
import { isOpenToPublic } from './tags/amenity';
import { readCategoryAliases, readCategoryTitles } from './tags/categories';
import { readPhone } from './tags/phone';
import { readTag, readTagValues } from './tags/readTag';
import { readWebsite } from './tags/website';
import { findTimeZone } from '../openingHours/findTimeZone';
import type { CatalogRestaurant } from '../sources/catalog/restaurantRow';
import type { Schedule } from '../sources/catalog/schedule';

/** Returns null for an element that has no name or position, or is not open to the public. */
export type ConvertElement = (element: LocatedElement) => CatalogRestaurant | null;

const MAX_CACHED_SCHEDULE_COUNT = 10_000;

export function formatProviderId({ type, id }: LocatedElement): string {
  return `osm-${type}-${id}`;
}

export function createElementConverter(now: Date): ConvertElement {
  // Many restaurants share a value, and one with holidays takes tens of milliseconds.
  const scheduleCache = new LRUCache<string, { schedule: Schedule | null }>({
    max: MAX_CACHED_SCHEDULE_COUNT,
  });

  function getSchedule(value: string, countryCode: string): Schedule | null {
    const key = `${countryCode} ${value}`;
    const entry = scheduleCache.get(key) ?? { schedule: buildSchedule(value, countryCode, now) };
    scheduleCache.set(key, entry);
    return entry.schedule;
  }

  return element => {
    const { type, id, tags, center } = element;
    const [name] = readTagValues(tags, 'name');
    if (!name || !center || !isOpenToPublic(tags)) {
      return null;
    }

    const countryCode = iso1A2Code([center.longitude, center.latitude]) ?? '';
    const openingHours = readTag(tags, 'opening_hours');
    return {
      providerId: formatProviderId(element),
      name,
      categoryTitles: readCategoryTitles(tags),
      categoryAliases: readCategoryAliases(tags),
      ...center,
      address: readAddress(tags),
      phone: readPhone(tags, countryCode),
      providerUrl: readWebsite(tags) ?? `https://www.openstreetmap.org/${type}/${id}`,
      timeZone: findTimeZone(center),
      schedule: openingHours ? getSchedule(openingHours, countryCode) : null,
    };
  };
}
