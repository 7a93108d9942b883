import { stringify } from 'node:querystring';

import {
  calculateDistanceMeters,
  errorResponseSchema,
  OPEN_INTERVALS_WINDOW_MS,
  searchResponseSchema,
  sourceInfoSchema,
} from '@noshwheel/contract';
import fc from 'fast-check';

import { BOSTON } from './catalogFixtures';
import { startCatalogSourceApi, startFakeSourceApi, startYelpSourceApi } from './sourceSetups';
import { FRIDAY_NOON_IN_BOSTON } from './testApi';

const NOW_MS = FRIDAY_NOON_IN_BOSTON.getTime();
const SMALL_AREA = { radiusMeters: 3_000 };
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
  fc.constantFrom('', ' ', '\0', '-0', '1e999', '1e-999', '0x10', ',', '__proto__', "'; --"),
);
const validQueryArbitrary = fc.record({
  mode: fc.constantFrom('near', 'map'),
  latitude: fc.double({ min: -90, max: 90, noNaN: true }),
  longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  radiusMeters: fc.constantFrom(1, 1_609, 8_045),
  offset: fc.integer({ min: 0, max: 180 }),
  limit: fc.integer({ min: 1, max: 20 }),
});
const parameterNameArbitrary = fc.constantFrom(
  ...['mode', 'latitude', 'longitude', 'zip', 'categories', 'priceLevels', 'radiusMeters'],
  ...['offset', 'limit', 'includeUnknownHours', 'categories[]', 'constructor'],
);

describe.each([
  ['fake', startFakeSourceApi],
  ['Yelp', startYelpSourceApi],
  ['catalog', startCatalogSourceApi],
])('the API over the %s source', (_sourceName, startApi) => {
  let api;

  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api.close());

  const searchAllResults = async query =>
    (await api.searchAllPages(query)).flatMap(page => page.results);

  it('returns a page with exactly the fields of the contract', async () => {
    const body = (await api.getSearchPage()).json();

    expect(body.results).toHaveLength(20);
    expect(searchResponseSchema.parse(body)).toEqual(body);
  });

  it('returns only restaurants that are open now', async () => {
    for (const { isClosed, openIntervals } of await searchAllResults(SMALL_AREA)) {
      expect(isClosed).toBe(false);
      expect(Date.parse(openIntervals[0].opensAt)).toBeLessThanOrEqual(NOW_MS);
      expect(Date.parse(openIntervals[0].closesAt)).toBeGreaterThan(NOW_MS);
    }
  });

  it('returns sorted and merged openIntervals', async () => {
    for (const { openIntervals } of await searchAllResults(SMALL_AREA)) {
      const times = openIntervals.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]);
      expect(times).toEqual([...new Set(times)].sort());
    }
  });

  it('returns no interval that opens after the 8 days', async () => {
    for (const { openIntervals } of await searchAllResults(SMALL_AREA)) {
      expect(Date.parse(openIntervals.at(-1).opensAt)).toBeLessThan(
        NOW_MS + OPEN_INTERVALS_WINDOW_MS,
      );
    }
  });

  it("writes openIntervals with the restaurant's UTC offset", async () => {
    const [result] = (await api.getSearchPage()).json().results;

    expect(result.openIntervals[0].closesAt).toMatch(/-05:00$/);
  });

  it("sets fetchedAt from the server's clock", async () => {
    const [result] = (await api.getSearchPage()).json().results;

    expect(result.fetchedAt).toBe('2027-01-08T17:00:00.000Z');
  });

  it('measures distanceMeters from the requested point', async () => {
    for (const result of await searchAllResults(SMALL_AREA)) {
      expect(result.distanceMeters).toBeCloseTo(calculateDistanceMeters(BOSTON, result), 0);
    }
  });

  it('returns only restaurants inside the radius', async () => {
    const distances = (await searchAllResults(SMALL_AREA)).map(result => result.distanceMeters);

    expect(Math.max(...distances)).toBeLessThanOrEqual(SMALL_AREA.radiusMeters);
  });

  it('orders each page nearest first', async () => {
    for (const page of await api.searchAllPages()) {
      const distances = page.results.map(result => result.distanceMeters);
      expect(distances).toEqual(distances.toSorted((first, second) => first - second));
    }
  });

  it('fills each page except the last', async () => {
    const pageSizes = (await api.searchAllPages(SMALL_AREA)).map(page => page.results.length);

    expect(new Set(pageSizes.slice(0, -1))).toEqual(new Set([20]));
    expect(pageSizes.at(-1)).toBeGreaterThan(0);
  });

  it('ends a wide search after 200 distinct restaurants', async () => {
    const results = await searchAllResults({ radiusMeters: 16_090 });

    expect(results).toHaveLength(200);
    expect(new Set(results.map(result => result.providerId)).size).toBe(200);
  });

  it('matches any of several categories', async () => {
    const results = await searchAllResults({ categories: 'pizza,vegan' });

    const aliases = new Set(results.flatMap(result => result.categoryAliases));
    expect(aliases).toEqual(new Set(['pizza', 'vegan']));
  });

  it('returns a search result from /place, without distanceMeters', async () => {
    const [result] = (await api.getSearchPage()).json().results;

    const response = await api.getPlace(result.providerId);

    expect(response.json()).toEqual({ ...result, distanceMeters: undefined });
  });

  it('describes itself at /source', async () => {
    const body = (await api.server.inject('/source')).json();

    expect(sourceInfoSchema.parse(body)).toEqual(body);
  });

  it('passes the health check', async () => {
    expect((await api.server.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  it('returns 200 for any valid query', async () => {
    const property = fc.asyncProperty(validQueryArbitrary, async query => {
      expect((await api.getSearchPage(query)).statusCode).toBe(200);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never returns 5xx for an arbitrary query string', async () => {
    const valueArbitrary = fc.oneof(textArbitrary, fc.array(textArbitrary, { maxLength: 2 }));
    const property = fc.asyncProperty(
      validQueryArbitrary,
      fc.dictionary(parameterNameArbitrary, valueArbitrary, { maxKeys: 2 }),
      fc.webQueryParameters(),
      async (validQuery, overrides, suffix) => {
        const response = await api.server.inject(
          `/search?${stringify({ ...validQuery, ...overrides })}&${suffix}`,
        );

        expect(response.statusCode).toBeLessThan(500);
        expect(
          searchResponseSchema.or(errorResponseSchema).safeParse(response.json()).error,
        ).toBeUndefined();
      },
    );

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
  });

  it('returns restaurant_not_found for an arbitrary providerId', async () => {
    const property = fc.asyncProperty(textArbitrary, async providerId => {
      expect((await api.getPlace(providerId)).json().error.code).toBe('restaurant_not_found');
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
