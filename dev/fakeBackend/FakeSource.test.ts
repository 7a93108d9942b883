import { CATEGORY_ALIASES, PRICE_LEVELS } from '@noshwheel/contract';
import fc from 'fast-check';

import { FakeSource } from './FakeSource';
import { createCatalogCriteria } from '../../server/test/catalogFixtures';
import { FRIDAY_NOON_IN_BOSTON } from '../../server/test/testApi';

const GRID_EDGE_POINTS = [
  { latitude: 90, longitude: 0 },
  { latitude: -90, longitude: 0 },
  { latitude: 0, longitude: 180 },
  { latitude: 65, longitude: -180 },
];

const source = new FakeSource();

async function searchResults(criteria, now = FRIDAY_NOON_IN_BOSTON) {
  return (
    await source.searchRestaurants(createCatalogCriteria({ ...criteria, openAt: now }), { now })
  ).results;
}

const searchIds = async criteria =>
  (await searchResults(criteria)).map(result => result.providerId);

describe('FakeSource', () => {
  it('returns the same records for a repeated query', async () => {
    expect(await searchResults()).toEqual(await searchResults());
  });

  it('returns different records in a different area', async () => {
    const ids = [
      ...(await searchIds()),
      ...(await searchIds({ center: { latitude: 34, longitude: -118 } })),
    ];

    expect(new Set(ids).size).toBe(40);
  });

  it.each(GRID_EDGE_POINTS)('has 200 distinct records near %j', async center => {
    const ids = await searchIds({ center, radiusMeters: 16_090, limit: 200 });

    expect(new Set(ids).size).toBe(200);
  });

  it.each(GRID_EDGE_POINTS)(
    'finds near %j the same records with a small radius as with a large one',
    async center => {
      const wideResults = await searchResults({ center, radiusMeters: 16_090, limit: 200 });

      const results = await searchResults({ center, radiusMeters: 4_000, limit: 200 });

      expect(results).toEqual(wideResults.filter(result => result.distanceMeters <= 4_000));
    },
  );

  it('has each category, and pizza at each price, open within 5 miles of any point at any time', async () => {
    const property = fc.asyncProperty(
      fc.record({
        latitude: fc.integer({ min: -90_000, max: 90_000 }).map(value => value / 1000),
        longitude: fc.integer({ min: -180_000, max: 180_000 }).map(value => value / 1000),
      }),
      fc.date({ min: new Date('2027-01-04'), max: new Date('2027-01-11'), noInvalidDate: true }),
      async (center, now) => {
        const results = await searchResults({ center, limit: Infinity }, now);

        const pizzerias = results.filter(result => result.categoryAliases.includes('pizza'));
        expect(new Set(results.flatMap(result => result.categoryAliases))).toEqual(
          new Set(CATEGORY_ALIASES),
        );
        expect(new Set(pizzerias.map(result => result.priceLevel))).toEqual(new Set(PRICE_LEVELS));
      },
    );

    await fc.assert(property, { seed: 20270108, numRuns: 40 });
  });

  it.each([true, false])('applies includeUnknownHours=%s', async includeUnknownHours => {
    const results = await searchResults({ includeUnknownHours, limit: 200 });

    expect(results.some(result => result.openIntervals === null)).toBe(includeUnknownHours);
  });

  it.each(['rating', 'priceLevel', 'phone', 'websiteUrl', 'menuUrl'])(
    'has records without a %s',
    async field => {
      expect(await searchResults({ limit: 200 })).toContainEqual(
        expect.objectContaining({ [field]: null }),
      );
    },
  );

  it.each([
    ['a brand', { brand: expect.any(String) }],
    ['two kinds', { kinds: ['meal', 'dessert'] }],
    ['a feature', { features: expect.arrayContaining(['takeout']) }],
    ['a menu', { menuUrl: expect.any(String) }],
    ['an HTTP website', { websiteUrl: expect.stringMatching(/^http:/) }],
  ])('has a record with %s', async (_case, fields) => {
    expect(await searchResults({ limit: 200 })).toContainEqual(expect.objectContaining(fields));
  });

  it('reports a record as closed at its closing time', async () => {
    const { providerId, openIntervals } = (await searchResults()).find(
      result => result.openIntervals.length > 1,
    );

    const { results } = await source.getRestaurants([providerId], {
      now: new Date(openIntervals[0].closesAt),
    });

    expect(results).toMatchObject([{ isClosed: true }]);
  });

  it.each(['sample-4500-0-0', 'sample-0-4-0', 'sample-0-0-999'])(
    'does not list %s, which is outside the grid',
    async providerId => {
      const response = await source.getRestaurants([providerId], { now: FRIDAY_NOON_IN_BOSTON });

      expect(response.unlistedIds).toEqual([providerId]);
    },
  );
});
