import { createListing, createDailySchedule, getPointNorthOfBoston } from './catalogFixtures';
import { createTestApi, type TestApi } from './testApi';
import { createTestDatabase } from './testDatabase';
import { createYelpBusiness, createYelpHours } from './yelpFixtures';
import { startYelpTestApi } from './yelpTestApi';
import { FakeSource } from '../../dev/fakeBackend/FakeSource';
import { createCatalogSource } from '../src/sources/catalog';

const CATEGORIES = ['pizza', 'burgers', 'vegan', 'kosher', 'cajun'] as const;

/** About 50 m apart and only roughly in order. Every seventh is closed at noon. */
const RESTAURANTS = Array.from({ length: 300 }, (_, index) => ({
  distanceMeters: 25 + index * 50 + (index % 2 === 0 ? 110 : 0),
  category: CATEGORIES[index % CATEGORIES.length],
  startHour: index % 7 === 0 ? 17 : 11,
}));

export async function startFakeSourceApi(): Promise<TestApi> {
  return createTestApi({ source: new FakeSource() });
}

export async function startYelpSourceApi(): Promise<TestApi> {
  const api = await startYelpTestApi();
  api.yelp.businesses = RESTAURANTS.map(({ distanceMeters, category, startHour }) =>
    createYelpBusiness(
      {
        categories: [{ alias: category, title: category }],
        business_hours: createYelpHours(`${startHour}00`, '2200'),
      },
      distanceMeters,
    ),
  );
  return api;
}

export async function startCatalogSourceApi(): Promise<TestApi> {
  const database = await createTestDatabase();
  await database.seed(
    RESTAURANTS.map(({ distanceMeters, category, startHour }) =>
      createListing({
        ...getPointNorthOfBoston(distanceMeters),
        categoryAliases: [category],
        schedule: createDailySchedule(startHour, 22),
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
