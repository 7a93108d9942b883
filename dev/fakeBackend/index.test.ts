import { restaurantSchema, searchResponseSchema } from '@noshwheel/contract';

import { startFakeBackend } from '.';
import { SCENARIOS } from './scenarios';
import { FRIDAY_NOON_IN_BOSTON } from '../../server/test/testApi';
import { waitUntil } from '../../server/test/waitUntil';

const SEARCH_PATH = '/search?mode=zip&zip=02108';
const PLACE_PATH = '/place/sample-0-0-0';

let backend;

beforeEach(async () => {
  backend = await startFakeBackend({ getNow: () => FRIDAY_NOON_IN_BOSTON });
});
afterEach(() => backend.close());

const fetchPath = path => fetch(backend.url + path);
const fetchJson = async path => (await fetchPath(path)).json();
const fetchResults = async () => (await fetchJson(SEARCH_PATH)).results;

describe('scenarios', () => {
  it.each([
    ['normal', SEARCH_PATH, 200],
    ['normal', PLACE_PATH, 200],
    ['rateLimited', SEARCH_PATH, 429],
    ['rateLimited', PLACE_PATH, 429],
    ['unavailable', SEARCH_PATH, 503],
    ['unavailable', PLACE_PATH, 503],
    ['empty', PLACE_PATH, 404],
  ])('%s responds to %s with %d', async (scenario, path, expectedStatus) => {
    backend.setScenario(scenario);

    expect((await fetchPath(path)).status).toBe(expectedStatus);
  });

  it.each([
    ['empty', true],
    ['uncovered', false],
  ])('%s returns no results, with isAreaCovered %s', async (scenario, isAreaCovered) => {
    backend.setScenario(scenario);

    expect(await fetchJson(SEARCH_PATH)).toMatchObject({ results: [], isAreaCovered });
  });

  it('quotaExceeded has a Retry-After of 6 hours', async () => {
    backend.setScenario('quotaExceeded');

    expect((await fetchPath(SEARCH_PATH)).headers.get('retry-after')).toBe('21600');
  });

  it.each(['rating', 'priceLevel'])('thinData has no record with a %s', async field => {
    backend.setScenario('thinData');

    expect(new Set((await fetchResults()).map(result => result[field]))).toEqual(new Set([null]));
  });

  it("thinData supports the catalog's filters", async () => {
    backend.setScenario('thinData');

    expect((await fetchJson('/source')).supportedFilters).toEqual([
      'excludeChains',
      'includeUnknownHours',
    ]);
  });

  it.each([
    [SEARCH_PATH, searchResponseSchema],
    [PLACE_PATH, restaurantSchema],
  ])('malformed responds to %s with a 200 that breaks the contract', async (path, schema) => {
    backend.setScenario('malformed');

    const response = await fetchPath(path);

    expect(response.status).toBe(200);
    expect(schema.safeParse(await response.json()).success).toBe(false);
  });

  it('timeout holds a request until the backend closes', async () => {
    backend.setScenario('timeout');
    const outcome = fetchPath(SEARCH_PATH).catch(error => error.message);
    await waitUntil(() => backend.requestUrls.length > 0);

    await backend.close();

    expect(await outcome).toBe('fetch failed');
  });

  it.each(SCENARIOS)('%s still serves /source', async scenario => {
    backend.setScenario(scenario);

    expect((await fetchJson('/source')).attributionText).toBe('Sample data');
  });
});

describe('controls', () => {
  it('records the path and query of each request', async () => {
    await fetchPath('/source');
    await fetchPath(SEARCH_PATH);

    expect(backend.requestUrls).toEqual(['/source', SEARCH_PATH]);
  });

  it('records the body of a POST request', async () => {
    const body = { center: { latitude: 42, longitude: -71 }, items: [{ name: 'Tatte' }] };

    await fetch(`${backend.url}/matches`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

    expect(backend.requestBodies).toEqual([body]);
  });

  it('rejects a filter that setSupportedFilters removed', async () => {
    backend.setSupportedFilters([]);

    expect((await fetchJson(`${SEARCH_PATH}&priceLevels=1`)).error.code).toBe('unsupported_filter');
  });

  it('applies overrideRestaurant to both routes', async () => {
    const [{ providerId }] = await fetchResults();

    backend.overrideRestaurant(providerId, { name: 'Renamed' });

    expect((await fetchResults())[0].name).toBe('Renamed');
    expect((await fetchJson(`/place/${providerId}`)).name).toBe('Renamed');
  });

  it('omits from a search a restaurant overridden as closed', async () => {
    const [first, second] = await fetchResults();

    backend.overrideRestaurant(first.providerId, { isClosed: true });

    expect((await fetchResults())[0]).toEqual(second);
  });

  it('applies unlistRestaurant to both routes', async () => {
    const [first, second] = await fetchResults();

    backend.unlistRestaurant(first.providerId);

    expect((await fetchResults())[0]).toEqual(second);
    expect((await fetchPath(`/place/${first.providerId}`)).status).toBe(404);
  });

  it('restores the initial state on reset', async () => {
    const initialResults = await fetchResults();
    backend.overrideRestaurant(initialResults[0].providerId, { name: 'Renamed' });
    backend.unlistRestaurant(initialResults[1].providerId);
    backend.setSupportedFilters([]);
    backend.setScenario('empty');

    backend.reset();

    expect(backend.requestUrls).toEqual([]);
    expect(await fetchResults()).toEqual(initialResults);
    expect((await fetchJson('/source')).supportedFilters).toHaveLength(4);
  });
});
