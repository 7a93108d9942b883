import type { SearchResult } from '@noshwheel/contract';
import type { LightMyRequestResponse } from 'fastify';

import { FakeSource } from '../../../dev/fakeBackend/FakeSource';
import { NAME_ADJECTIVES, NAME_NOUNS } from '../../../dev/fakeBackend/vocabulary';
import { createCatalogSource } from '../../src/sources/catalog';
import { createDailySchedule, createListingAtDistance } from '../catalogFixtures';
import { createTestApi, type TestApi } from '../testApi';
import { createTestDatabase } from '../testDatabase';
import { createYelpBusiness, createYelpHours } from '../yelpFixtures';
import { startYelpTestApi } from '../yelpTestApi';

/** Every source has more than five branches of it near `BOSTON`. */
export const CHAIN_NAME = 'Burger Junction';

const CATEGORIES = ['pizza', 'burgers', 'vegan', 'kosher', 'dessert'] as const;

/** About 50 m apart and only roughly in order. Every seventh is closed at noon. */
const RESTAURANTS = Array.from({ length: 300 }, (_, index) => ({
  name:
    index % 20 === 1
      ? CHAIN_NAME
      : `${NAME_ADJECTIVES[index % 17]} ${NAME_NOUNS[Math.floor(index / 17)]}`,
  address: `${index + 1} Main St`,
  distanceMeters: 25 + index * 50 + (index % 2 === 0 ? 110 : 0),
  category: CATEGORIES[index % CATEGORIES.length],
  startHour: index % 7 === 0 ? 17 : 11,
  endHour: index % 3 === 0 ? 22 : 23,
}));

async function startFakeSourceApi(): Promise<TestApi> {
  return createTestApi({ source: new FakeSource() });
}

async function startYelpSourceApi(): Promise<TestApi> {
  const api = await startYelpTestApi();
  api.yelp.businesses = RESTAURANTS.map(({ name, address, category, ...restaurant }) =>
    createYelpBusiness(
      {
        name,
        location: { display_address: [address] },
        categories: [{ alias: category === 'dessert' ? 'desserts' : category, title: category }],
        business_hours: createYelpHours(`${restaurant.startHour}00`, `${restaurant.endHour}00`),
      },
      restaurant.distanceMeters,
    ),
  );
  return api;
}

async function startCatalogSourceApi(): Promise<TestApi> {
  const database = await createTestDatabase();
  await database.seed(
    RESTAURANTS.map(({ name, address, distanceMeters, category, startHour, endHour }) =>
      createListingAtDistance(distanceMeters, {
        name,
        address,
        categoryAliases: [category],
        kinds: [category === 'dessert' ? 'dessert' : 'meal'],
        brand: name === CHAIN_NAME ? name : null,
        schedule: createDailySchedule(startHour, endHour),
      }),
    ),
  );

  const api = createTestApi({ source: createCatalogSource(database) });
  return {
    ...api,
    async close() {
      await api.close();
      await database.drop();
    },
  };
}

const START_FUNCTIONS_BY_SOURCE = {
  fake: startFakeSourceApi,
  Yelp: startYelpSourceApi,
  catalog: startCatalogSourceApi,
};
type SourceName = keyof typeof START_FUNCTIONS_BY_SOURCE;

export const SOURCE_NAMES = Object.keys(START_FUNCTIONS_BY_SOURCE);

export function startSourceApi(sourceName: SourceName): Promise<TestApi> {
  return START_FUNCTIONS_BY_SOURCE[sourceName]();
}

/** Fails on an empty list, for which a test of every result would pass. */
export function expectResults(response: LightMyRequestResponse): SearchResult[] {
  expect(response.json()).toHaveProperty('results.0');
  return response.json().results;
}

/** Returns the results of all pages. Fails on an empty list. */
export async function searchAllResults(api: TestApi, query = {}): Promise<SearchResult[]> {
  const pages = await api.searchAllPages(query);
  expect(pages[0]).toHaveProperty('results.0');
  return pages.flatMap(page => page.results);
}

export function expectNearestFirst(results: SearchResult[]): void {
  const distances = results.map(result => result.distanceMeters);
  expect(distances.length).toBeGreaterThan(0);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
}

export function getIds(results: SearchResult[]): string[] {
  return results.map(result => result.providerId);
}

/** `time` is HH:MM on the Friday of the tests, in Boston. */
export function isOpenAt({ openIntervals }: SearchResult, time: string): boolean {
  const timestamp = `2027-01-08T${time}:00-05:00`;
  return openIntervals.some(
    ({ opensAt, closesAt }) => opensAt <= timestamp && timestamp < closesAt,
  );
}
