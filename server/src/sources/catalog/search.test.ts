import { searchResultSchema } from '@noshwheel/contract';

import {
  BOSTON,
  CATALOG_CONTEXT,
  createCatalogCriteria,
  createListing,
  createListingAtDistance,
} from '../../../test/catalogFixtures';
import { createTestCatalog } from '../../../test/testCatalog';

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog();
});

afterAll(() => catalog.drop());

const searchRestaurants = criteria =>
  catalog.source.searchRestaurants(createCatalogCriteria(criteria), CATALOG_CONTEXT);
const searchDistances = async criteria =>
  (await searchRestaurants(criteria)).results.map(result => result.distanceMeters);

describe('searchRestaurants', () => {
  it('returns the restaurants inside the radius, nearest first', async () => {
    await catalog.seed([900, 300, 1_620, 2_400].map(distance => createListingAtDistance(distance)));

    expect(await searchDistances({ radiusMeters: 1_609 })).toEqual([300, 900]);
  });

  it('returns records that satisfy the contract', async () => {
    await catalog.seed([createListingAtDistance(300)]);

    const { results } = await searchRestaurants();

    expect(searchResultSchema.parse(results[0])).toEqual(results[0]);
  });

  it('returns an empty page far from every restaurant', async () => {
    await catalog.seed([createListing()]);

    const page = await searchRestaurants({ center: { latitude: 40, longitude: -100 } });

    expect(page).toEqual({ results: [], hasMore: false });
  });

  it('searches across the antimeridian', async () => {
    await catalog.seed([createListing({ latitude: 0, longitude: -179.999 })]);

    expect(await searchDistances({ center: { latitude: 0, longitude: 179.999 } })).toEqual([223]);
  });

  it('matches any of several categories', async () => {
    await catalog.seed([
      createListingAtDistance(100, { categoryAliases: ['thai'] }),
      createListingAtDistance(200, { categoryAliases: ['burgers'] }),
      createListingAtDistance(300, { categoryAliases: ['pizza'] }),
      createListingAtDistance(400, { categoryAliases: [] }),
    ]);

    expect(await searchDistances({ categories: ['pizza', 'thai'] })).toEqual([100, 300]);
  });

  it('returns a restaurant once when it matches two categories', async () => {
    await catalog.seed([createListingAtDistance(100, { categoryAliases: ['italian', 'pizza'] })]);

    expect(await searchDistances({ categories: ['italian', 'pizza'] })).toEqual([100]);
  });

  it('matches any of several kinds', async () => {
    await catalog.seed([
      createListingAtDistance(100, { kinds: ['meal'] }),
      createListingAtDistance(200, { kinds: ['coffee', 'meal'] }),
      createListingAtDistance(300, { kinds: ['dessert'] }),
    ]);

    expect(await searchDistances({ kinds: ['coffee', 'dessert'] })).toEqual([200, 300]);
  });

  it('omits restaurants that have a brand with excludeChains', async () => {
    await catalog.seed([
      createListingAtDistance(100, { brand: 'Subway' }),
      createListingAtDistance(200),
    ]);

    expect(await searchDistances({ excludeChains: true })).toEqual([200]);
  });

  it('includes an unconfirmed restaurant', async () => {
    await catalog.seed([createListingAtDistance(100, { isUnconfirmed: true })]);

    expect(await searchDistances()).toEqual([100]);
  });

  it.each([
    [0, [100, 200], true],
    [2, [300, 400], false],
    [4, [], false],
  ])('at offset %d returns %j with hasMore %s', async (offset, expectedDistances, hasMore) => {
    await catalog.seed([400, 100, 300, 200].map(distance => createListingAtDistance(distance)));

    const page = await searchRestaurants({ offset, limit: 2 });

    expect(page).toMatchObject({
      results: expectedDistances.map(distanceMeters => ({ distanceMeters })),
      hasMore,
    });
  });

  it('pages through restaurants at the same point without repeats or omissions', async () => {
    const restaurants = Array.from({ length: 50 }, () => createListingAtDistance(100));
    await catalog.seed(restaurants);

    const pages = await Promise.all([0, 20, 40].map(offset => searchRestaurants({ offset })));

    expect(pages.flatMap(page => page.results.map(result => result.providerId))).toEqual(
      restaurants.map(restaurant => restaurant.providerId).sort(),
    );
  });
});

describe('isAreaCovered', () => {
  it.each([
    [39_900, true],
    [40_100, false],
  ])('with a restaurant without hours at %d m is %s', async (distanceMeters, isCovered) => {
    await catalog.seed([createListingAtDistance(distanceMeters, { schedule: null })]);

    expect(await catalog.source.isAreaCovered(BOSTON, CATALOG_CONTEXT)).toBe(isCovered);
  });
});
