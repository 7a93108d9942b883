import {
  calculateDistanceMeters,
  candidatesResponseSchema,
  localitiesResponseSchema,
  matchesResponseSchema,
  OPEN_INTERVALS_WINDOW_MS,
  searchResponseSchema,
  sourceInfoSchema,
  suggestionsResponseSchema,
} from '@noshwheel/contract';

import {
  CHAIN_NAME,
  expectResults,
  getIds,
  searchAllResults,
  SOURCE_NAMES,
  startSourceApi,
} from './sourceSetups';
import { BOSTON } from '../catalogFixtures';
import { FRIDAY_NOON_IN_BOSTON } from '../testApi';

const NOW_MS = FRIDAY_NOON_IN_BOSTON.getTime();
const SMALL_AREA = { radiusMeters: 3_000 };

describe.each(SOURCE_NAMES)('records over the %s source', sourceName => {
  let api;

  beforeAll(async () => {
    api = await startSourceApi(sourceName);
  });
  afterAll(() => api.close());

  it.each([
    ['/search', () => api.getSearchPage(), searchResponseSchema],
    ['/candidates', () => api.getCandidates(), candidatesResponseSchema],
    ['/suggestions', () => api.getSuggestions(CHAIN_NAME), suggestionsResponseSchema],
    ['/matches', () => api.postMatches([{ name: CHAIN_NAME }]), matchesResponseSchema],
    ['/localities', () => api.getLocalities('Boston'), localitiesResponseSchema],
  ])('returns from %s exactly the fields of the contract', async (_route, sendRequest, schema) => {
    const response = await sendRequest();

    expect(response.body).toContain('"name":');
    expect(schema.parse(response.json())).toEqual(response.json());
  });

  it('returns sorted and merged openIntervals', async () => {
    for (const { openIntervals } of await searchAllResults(api, SMALL_AREA)) {
      const times = openIntervals.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]);
      expect(times).toEqual([...new Set(times)].sort());
    }
  });

  it('returns no interval that opens after the 8 days', async () => {
    for (const { openIntervals } of await searchAllResults(api, SMALL_AREA)) {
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
    for (const result of await searchAllResults(api, SMALL_AREA)) {
      expect(result.distanceMeters).toBeCloseTo(calculateDistanceMeters(BOSTON, result), 0);
    }
  });

  it('returns a search result from /place, without distanceMeters', async () => {
    const [result] = (await api.getSearchPage()).json().results;

    const response = await api.getPlace(result.providerId);

    expect(response.json()).toEqual({ ...result, distanceMeters: undefined });
  });

  it('returns search results from /places in the requested order', async () => {
    const results = expectResults(await api.getSearchPage()).reverse();

    const response = await api.getPlaces(getIds(results));

    expect(response.json()).toEqual({
      results: results.map(result => ({ ...result, distanceMeters: undefined })),
      unlistedIds: [],
    });
  });

  it('separates an unlisted id from a listed one in /places', async () => {
    const [{ providerId }] = expectResults(await api.getSearchPage());

    const response = await api.getPlaces(['unknown', providerId]);

    expect(response.json()).toMatchObject({ results: [{ providerId }], unlistedIds: ['unknown'] });
  });

  it('describes itself at /source', async () => {
    const body = (await api.server.inject('/source')).json();

    expect(sourceInfoSchema.parse(body)).toEqual(body);
  });

  it('passes the health check', async () => {
    expect((await api.server.inject('/health')).json()).toEqual({ status: 'ok' });
  });
});
