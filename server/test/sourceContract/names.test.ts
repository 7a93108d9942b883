import {
  CHAIN_NAME,
  expectNearestFirst,
  expectResults,
  getIds,
  SOURCE_NAMES,
  startSourceApi,
} from './sourceSetups';

const UNKNOWN_NAME = 'Zzyzx Qwerty';

describe.each(SOURCE_NAMES)('names over the %s source', sourceName => {
  let api;
  let closedRestaurant;
  let branches;

  beforeAll(async () => {
    api = await startSourceApi(sourceName);
    const dinnerResults = expectResults(await api.getSearchPage({ openAt: '2027-01-08T19:00' }));
    closedRestaurant = dinnerResults.find(result => result.isClosed);
    branches = expectResults(await api.getSuggestions(CHAIN_NAME)).filter(
      result => result.name === CHAIN_NAME,
    );
  });
  afterAll(() => api.close());

  describe('GET /suggestions', () => {
    it.each([
      ['in upper case', name => name.toUpperCase()],
      ['unfinished', name => name.slice(0, -2)],
      ['with a typo', name => name.slice(0, 2) + name.slice(3)],
    ])('puts a closed restaurant first for its name %s', async (_case, changeName) => {
      const [result] = expectResults(await api.getSuggestions(changeName(closedRestaurant.name)));

      expect(result).toEqual(closedRestaurant);
    });

    it('orders the branches of a chain nearest first', () => {
      expectNearestFirst(branches);
    });

    it('returns 10 of a larger number of matches', async () => {
      expect((await api.getSuggestions('Burger')).json().results).toHaveLength(10);
    });

    it('returns none for an unknown name', async () => {
      expect((await api.getSuggestions(UNKNOWN_NAME)).json()).toEqual({ results: [] });
    });
  });

  describe('POST /matches', () => {
    const getMatches = async items => (await api.postMatches(items)).json().matches;

    it('returns a status for each item, in order', async () => {
      const names = [CHAIN_NAME, UNKNOWN_NAME, closedRestaurant.name, CHAIN_NAME];

      const matches = await getMatches(names.map(name => ({ name })));

      expect(matches.map(match => match.status)).toEqual([
        'ambiguous',
        'unmatched',
        'matched',
        'ambiguous',
      ]);
    });

    it('returns the whole record of a matched name', async () => {
      const [match] = await getMatches([{ name: closedRestaurant.name }]);

      expect(match.results).toEqual([closedRestaurant]);
    });

    it('offers the five nearest branches of a chain', async () => {
      const [match] = await getMatches([{ name: CHAIN_NAME }]);

      expect(getIds(match.results)).toEqual(getIds(branches.slice(0, 5)));
    });

    it.each([
      ['address', ({ address }) => ({ address })],
      ['coordinates', ({ latitude, longitude }) => ({ latitude, longitude })],
    ])('matches a branch by its %s', async (_case, getLocation) => {
      const { name, providerId } = branches[2];

      const [match] = await getMatches([{ name, ...getLocation(branches[2]) }]);

      expect(match).toMatchObject({ status: 'matched', results: [{ providerId }] });
    });
  });
});
