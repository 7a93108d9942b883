import { iso1A2Code } from '@rapideditor/country-coder';

import { createScheduleReader } from './hours/createScheduleReader';
import type { LocatedElement } from './osm/findElements';
import { readAddress } from './tags/address';
import { isOpenToPublic } from './tags/amenity';
import { readCategoryAliases, readCategoryTitles } from './tags/categories';
import { readPhone } from './tags/phone';
import { readTag, readTagValues } from './tags/readTag';
import { readWebsite } from './tags/website';
import { findTimeZone } from '../openingHours/findTimeZone';
import type { CatalogRestaurant } from '../sources/catalog/restaurantRow';

/** Returns null for an element that has no name or position, or is not open to the public. */
export type ConvertElement = (element: LocatedElement) => CatalogRestaurant | null;

export function formatProviderId({ type, id }: LocatedElement): string {
  return `osm-${type}-${id}`;
}

export function createElementConverter(now: Date): ConvertElement {
  const readSchedule = createScheduleReader(now);

  return element => {
    const { type, id, tags, center } = element;
    const [name] = readTagValues(tags, 'name');
    if (!name || !center || !isOpenToPublic(tags)) {
      return null;
    }

    const countryCode = iso1A2Code([center.longitude, center.latitude]) ?? '';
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
      schedule: readSchedule(tags, countryCode),
    };
  };
}
