import { LONG_NAME } from './fixtures';
import {
  createTestFoundEntry,
  createTestInterval,
  createTestPeriod,
} from '../../__tests__/support/fixtures';

const NAME_ONLY_FIELDS = {
  name: 'Golden Lotus',
  categoryTitles: [],
  rating: null,
  reviewCount: null,
  priceLevel: null,
  address: null,
  phone: null,
  providerUrl: 'https://www.openstreetmap.org/node/1',
  openIntervals: null,
};

/** As much as a catalog record can hold, with split shifts and partly unknown hours. */
export const FULL_FIELDS = {
  name: LONG_NAME,
  categoryTitles: ['Breakfast', 'Pancake', 'Waffles'],
  address: '1 Constellation Boulevard, Los Angeles, CA 90067',
  phone: '+13105550100',
  websiteUrl: 'https://www.theoriginalpancakeandwafflehouse.example/',
  menuUrl: 'https://menus.example/pancakes',
  features: ['takeout', 'outdoorSeating', 'vegetarianOptions', 'glutenFreeOptions'],
  endedIntervals: [createTestInterval('08T11:30', '08T14:30')],
  openIntervals: ['08', '09', '12', '13'].map(day =>
    createTestInterval(`${day}T17:30`, `${day}T22:30`),
  ),
  unknownPeriods: [
    createTestPeriod('08T22:30', '09T04:00'),
    createTestPeriod('10T00:00', '11T00:00'),
  ],
};

/** Returns an entry that has nothing but a name, a position and `fields`. */
export function createCatalogEntry(fields = {}) {
  return createTestFoundEntry({ ...NAME_ONLY_FIELDS, ...fields });
}
