import {
  CHAIN_NAME,
  expectNearestFirst,
  expectResults,
  isOpenAt,
  SOURCE_NAMES,
  startSourceApi,
} from './sourceSetups';

const isBranch = result => result.name === CHAIN_NAME;

describe.each(SOURCE_NAMES)('GET /candidates over the %s source', sourceName => {
  let api;

  beforeAll(async () => {
    api = await startSourceApi(sourceName);
  });
  afterAll(() => api.close());

  it('returns more than a page, and at most 50', async () => {
    const candidateCount = expectResults(await api.getCandidates()).length;

    expect(candidateCount).toBeGreaterThan(20);
    expect(candidateCount).toBeLessThanOrEqual(50);
  });

  it('orders them nearest first', async () => {
    expectNearestFirst((await api.getCandidates()).json().results);
  });

  it.each([
    ['21:15', true],
    ['21:16', false],
  ])('at %s, includes a restaurant that closes at 22:00: %s', async (time, isIncluded) => {
    const results = expectResults(await api.getCandidates({ openAt: `2027-01-08T${time}` }));

    expect(results.some(result => !isOpenAt(result, '22:00'))).toBe(isIncluded);
  });

  it('lets the nearest branch stand for a chain', async () => {
    const query = { categories: 'burgers' };
    const branches = expectResults(await api.getSearchPage(query)).filter(isBranch);

    const candidates = expectResults(await api.getCandidates(query));

    expect(branches.length).toBeGreaterThan(1);
    expect(candidates.filter(isBranch)).toEqual([branches[0]]);
  });

  it.each([
    [{ kinds: 'meal' }, result => result.kinds.includes('meal')],
    [{ categories: 'pizza' }, result => result.categoryAliases.includes('pizza')],
    [{ radiusMeters: 1_000 }, result => result.distanceMeters <= 1_000],
  ])('applies the filter %j', async (query, matchesFilter) => {
    const results = expectResults(await api.getCandidates(query));

    expect(results.filter(matchesFilter)).toEqual(results);
  });
});
