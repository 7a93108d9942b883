import { searchResultSchema } from '@noshwheel/contract';

import { createCatalogSource } from '.';
import {
  createCatalogCriteria,
  createListing,
  getPointNorthOfBoston,
} from '../../../test/catalogFixtures';
import { createTestDatabase } from '../../../test/testDatabase';

const CONTEXT = { now: new Date('2027-01-08T17:00:00Z'), clientKey: 'client' };

let database;
let source;

beforeAll(async () => {
  database = await createTestDatabase();
  source = createCatalogSource(database);
});

afterAll(async () => {
  await source.close();
  await database.drop();
});

const createAtDistance = (distanceMeters, overrides = {}) =>
  createListing({ ...getPointNorthOfBoston(distanceMeters), ...overrides });
const search = criteria => source.searchRestaurants(createCatalogCriteria(criteria), CONTEXT);
const searchDistances = async criteria =>
  (await search(criteria)).results.map(result => result.distanceMeters);

describe('searchRestaurants', () => {
  it('returns the restaurants inside the radius, nearest first', async () => {
    await database.seed([900, 300, 1_620, 2_400].map(distance => createAtDistance(distance)));

    expect(await searchDistances({ radiusMeters: 1_609 })).toEqual([300, 900]);
  });

  it('returns records that satisfy the contract', async () => {
    await database.seed([createAtDistance(300)]);

    const { results } = await search();

    expect(searchResultSchema.parse(results[0])).toEqual(results[0]);
  });

  it('returns an empty page far from every restaurant', async () => {
    await database.seed([createListing()]);

    const page = await search({ center: { latitude: 40, longitude: -100 } });

    expect(page).toEqual({ results: [], hasMore: false });
  });

  it('searches across the antimeridian', async () => {
    await database.seed([createListing({ latitude: 0, longitude: -179.999 })]);

    expect(await searchDistances({ center: { latitude: 0, longitude: 179.999 } })).toEqual([223]);
  });

  it('matches any of several categories', async () => {
    await database.seed([
      createAtDistance(100, { categoryAliases: ['thai'] }),
      createAtDistance(200, { categoryAliases: ['burgers'] }),
      createAtDistance(300, { categoryAliases: ['pizza'] }),
      createAtDistance(400, { categoryAliases: [] }),
    ]);

    expect(await searchDistances({ categories: ['pizza', 'thai'] })).toEqual([100, 300]);
  });

  it('returns a restaurant once when it matches two categories', async () => {
    await database.seed([createAtDistance(100, { categoryAliases: ['italian', 'pizza'] })]);

    expect(await searchDistances({ categories: ['italian', 'pizza'] })).toEqual([100]);
  });

  it.each([
    [0, [100, 200], true],
    [2, [300, 400], false],
    [4, [], false],
  ])('at offset %d returns %j with hasMore %s', async (offset, expectedDistances, hasMore) => {
    await database.seed([400, 100, 300, 200].map(distance => createAtDistance(distance)));

    const page = await search({ offset, limit: 2 });

    expect(page).toMatchObject({
      results: expectedDistances.map(distanceMeters => ({ distanceMeters })),
      hasMore,
    });
  });

  it('pages through restaurants at the same point without repeats or omissions', async () => {
    const restaurants = Array.from({ length: 50 }, () => createAtDistance(100));
    await database.seed(restaurants);

    const pages = await Promise.all([0, 20, 40].map(offset => search({ offset })));

    expect(pages.flatMap(page => page.results.map(result => result.providerId))).toEqual(
      restaurants.map(restaurant => restaurant.providerId).sort(),
    );
  });
});

describe('getRestaurant', () => {
  it('returns the stored fields, and null for those that the catalog lacks', async () => {
    const fields = {
      providerId: 'osm-way-7',
      name: 'مطعم "الشام" 🌮',
      categoryTitles: ['Fish, {Chips}', 'NULL'],
      categoryAliases: ['vegan'],
      latitude: 42.3576123,
      longitude: -71.0684321,
      address: '5 Elm St #2',
      phone: '+16175550100',
      providerUrl: 'https://example.com/',
    };
    await database.seed([createListing({ ...fields, schedule: null })]);

    expect(await source.getRestaurant('osm-way-7', CONTEXT)).toEqual({
      ...fields,
      rating: null,
      reviewCount: null,
      priceLevel: null,
      imageUrl: null,
      isClosed: false,
      openIntervals: null,
      fetchedAt: '2027-01-08T17:00:00.000Z',
    });
  });

  it.each(['osm-way-404', 'r1', 'osm-node-1\u0000'])('returns null for %j', async providerId => {
    await database.seed([createListing()]);

    expect(await source.getRestaurant(providerId, CONTEXT)).toBeNull();
  });
});
