import {
  CHAIN_NAME,
  expectNearestFirst,
  expectResults,
  getIds,
  isOpenAt,
  searchAllResults,
  SOURCE_NAMES,
  startSourceApi,
} from './sourceSetups';

const SMALL_AREA = { radiusMeters: 3_000 };

describe.each(SOURCE_NAMES)('GET /search over the %s source', sourceName => {
  let api;

  beforeAll(async () => {
    api = await startSourceApi(sourceName);
  });
  afterAll(() => api.close());

  it('returns only restaurants that are open now', async () => {
    const results = await searchAllResults(api, SMALL_AREA);

    expect(results.filter(result => result.isClosed || !isOpenAt(result, '12:00'))).toEqual([]);
  });

  it('returns only restaurants that are open at openAt', async () => {
    const results = expectResults(await api.getSearchPage({ openAt: '2027-01-08T22:30' }));

    expect(results.filter(result => !isOpenAt(result, '22:30'))).toEqual([]);
  });

  it('keeps isClosed and fetchedAt in the present for a later openAt', async () => {
    const results = expectResults(await api.getSearchPage({ openAt: '2027-01-08T19:00' }));

    expect(results).toContainEqual(
      expect.objectContaining({ isClosed: true, fetchedAt: '2027-01-08T17:00:00.000Z' }),
    );
  });

  it.each(['2027-01-07T19:00', '2027-01-14T19:00'])(
    'returns for %s the same restaurants as for this evening',
    async openAt => {
      const expectedResults = expectResults(
        await api.getSearchPage({ openAt: '2027-01-08T19:00' }),
      );

      const results = expectResults(await api.getSearchPage({ openAt }));

      expect(getIds(results)).toEqual(getIds(expectedResults));
    },
  );

  it('returns only restaurants inside the radius', async () => {
    const distances = (await searchAllResults(api, SMALL_AREA)).map(
      result => result.distanceMeters,
    );

    expect(Math.max(...distances)).toBeLessThanOrEqual(SMALL_AREA.radiusMeters);
  });

  it('orders each page nearest first', async () => {
    for (const page of await api.searchAllPages()) {
      expectNearestFirst(page.results);
    }
  });

  it('fills each page except the last', async () => {
    const pageSizes = (await api.searchAllPages(SMALL_AREA)).map(page => page.results.length);

    expect(new Set(pageSizes.slice(0, -1))).toEqual(new Set([20]));
    expect(pageSizes.at(-1)).toBeGreaterThan(0);
  });

  it('ends a wide search after 200 distinct restaurants', async () => {
    const results = await searchAllResults(api, { radiusMeters: 16_090 });

    expect(results).toHaveLength(200);
    expect(new Set(results.map(result => result.providerId)).size).toBe(200);
  });

  it('matches any of several categories', async () => {
    const results = await searchAllResults(api, { categories: 'pizza,vegan' });

    const aliases = new Set(results.flatMap(result => result.categoryAliases));
    expect(aliases).toEqual(new Set(['pizza', 'vegan']));
  });

  it('matches a kind', async () => {
    const results = expectResults(await api.getSearchPage({ kinds: 'dessert' }));

    expect(results.filter(result => !result.kinds.includes('dessert'))).toEqual([]);
  });

  it('reports a covered area when only the filters leave no result', async () => {
    const response = await api.getSearchPage({ categories: 'pizza', kinds: 'coffee' });

    expect(response.json()).toMatchObject({ results: [], isAreaCovered: true });
  });
});

describe.each(['fake', 'catalog'])('excludeChains over the %s source', sourceName => {
  let api;

  beforeAll(async () => {
    api = await startSourceApi(sourceName);
  });
  afterAll(() => api.close());

  it.each([true, false])('applies the value %s', async excludeChains => {
    const results = await searchAllResults(api, { excludeChains });

    expect(results.every(result => result.name !== CHAIN_NAME)).toBe(excludeChains);
  });
});

describe.each(['Yelp', 'catalog'])('isAreaCovered over the %s source', sourceName => {
  let api;

  beforeAll(async () => {
    api = await startSourceApi(sourceName);
  });
  afterAll(() => api.close());

  it('is false far from every restaurant', async () => {
    const response = await api.getSearchPage({ mode: 'zip', zip: '10001' });

    expect(response.json()).toMatchObject({ results: [], isAreaCovered: false });
  });
});
