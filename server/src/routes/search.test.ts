import { BOSTON } from '../../test/catalogFixtures';
import { createStubSource } from '../../test/stubSource';
import { createTestApi, FRIDAY_NOON_IN_BOSTON } from '../../test/testApi';

let source;
let api;

beforeEach(() => {
  source = createStubSource();
  api = createTestApi({ source });
});
afterEach(() => api.close());

describe('GET /search', () => {
  it('passes the parsed criteria, the time and the client to the source', async () => {
    await api.getSearchPage({
      categories: 'pizza,thai',
      kinds: 'meal',
      priceLevels: '1,2',
      minRating: 4,
      excludeChains: true,
      openAt: '2027-01-09T19:00',
      radiusMeters: 1609,
      offset: 20,
      limit: 10,
      includeUnknownHours: true,
    });

    expect(source.searchRestaurants).toHaveBeenCalledWith(
      {
        center: BOSTON,
        categories: ['pizza', 'thai'],
        kinds: ['meal'],
        priceLevels: [1, 2],
        minRating: 4,
        excludeChains: true,
        openAt: new Date('2027-01-09T19:00:00-05:00'),
        radiusMeters: 1609,
        offset: 20,
        limit: 10,
        includeUnknownHours: true,
      },
      { now: FRIDAY_NOON_IN_BOSTON, clientKey: '127.0.0.1' },
    );
  });

  it('resolves zip 02210 to Boston', async () => {
    const response = await api.server.inject('/search?mode=zip&zip=02210');

    expect(response.json().center).toEqual({ latitude: 42.3489, longitude: -71.0465 });
  });

  it.each([' 90210 ', '90210-1234'])('searches zip %j as 90210', async zip => {
    const { center } = (await api.getSearchPage({ mode: 'zip', zip })).json();

    expect(center).toEqual({ latitude: 34.0901, longitude: -118.4065 });
  });

  it('returns 404 zip_not_found for an unassigned zip', async () => {
    const response = await api.getSearchPage({ mode: 'zip', zip: '00000' });

    expect(response.statusCode).toBe(404);
    expect(response.json().error.code).toBe('zip_not_found');
  });

  it.each([
    [160, true],
    [180, false],
  ])('at offset %d of a longer list, sets hasMore to %s', async (offset, expectedHasMore) => {
    source.searchRestaurants.mockResolvedValue({ results: [], hasMore: true });

    expect((await api.getSearchPage({ offset })).json().hasMore).toBe(expectedHasMore);
  });

  it.each([
    [{ mode: 'city' }, 'mode must be one of near, map, zip, received city'],
    [{ mode: 'zip' }, 'zip is required'],
    [{ mode: 'zip', zip: '9021' }, 'zip must be 5 digits, received 9021'],
    [{ latitude: 91 }, 'latitude must be <= 90, received 91'],
    [{ latitude: '' }, 'latitude must be of type number, received an empty value'],
    [{ latitude: [1, 2] }, 'latitude must be of type number, received 2 items'],
    [{ longitude: -181 }, 'longitude must be >= -180, received -181'],
    [{ radiusMeters: 0 }, 'radiusMeters must be >= 1, received 0'],
    [{ radiusMeters: 50000 }, 'radiusMeters must be <= 40000, received 50000'],
    [{ radiusMeters: 1.5 }, 'radiusMeters must be of type int, received 1.5'],
    [{ offset: -1 }, 'offset must be >= 0, received -1'],
    [{ offset: 190 }, 'offset + limit must be <= 200, received 210'],
    [{ limit: 21 }, 'limit must be <= 20, received 21'],
    [{ priceLevels: '1,5' }, 'priceLevels must be one of 1, 2, 3, 4, received 1,5'],
    [{ kinds: 'bar' }, 'kinds must be one of meal, coffee, dessert, received bar'],
    [{ minRating: 6 }, 'minRating must be <= 5, received 6'],
    [{ excludeChains: 1 }, 'excludeChains must be of type boolean, received 1'],
    [{ categories: 'tapas' }, expect.stringMatching(/^categories must be one of asian, .*tapas$/)],
    [{ includeUnknownHours: 'yes' }, 'includeUnknownHours must be of type boolean, received yes'],
    [{ offset: -1, limit: 0 }, 'offset must be >= 0, received -1; limit must be >= 1, received 0'],
  ])('returns 400 invalid_query for %j', async (query, message) => {
    const response = await api.getSearchPage(query);

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({ error: { code: 'invalid_query', message } });
  });

  it.each([
    ['priceLevels', '1'],
    ['minRating', '4'],
    ['excludeChains', 'true'],
    ['includeUnknownHours', 'true'],
  ])('returns 400 unsupported_filter when the source lacks %s', async (filter, value) => {
    source.supportedFilters = [];

    const response = await api.getSearchPage({ [filter]: value });

    expect(response.statusCode).toBe(400);
    expect(response.json().error).toEqual({
      code: 'unsupported_filter',
      message: `${filter} is not supported by this source`,
    });
  });

  it('accepts an unsupported filter that is off', async () => {
    source.supportedFilters = [];

    const response = await api.getSearchPage({ priceLevels: '', includeUnknownHours: false });

    expect(response.statusCode).toBe(200);
  });
});

describe.each([
  ['/search', () => api.getSearchPage()],
  ['/candidates', () => api.getCandidates()],
])('isAreaCovered of %s', (_route, sendRequest) => {
  it.each([true, false])(
    'is %s for an empty result when the source says so',
    async isAreaCovered => {
      source.isAreaCovered.mockResolvedValue(isAreaCovered);

      expect((await sendRequest()).json().isAreaCovered).toBe(isAreaCovered);
    },
  );

  it('costs no query when there are results', async () => {
    source.searchRestaurants.mockResolvedValue({ results: [{}], hasMore: false });
    source.findCandidates.mockResolvedValue([{}]);

    expect((await sendRequest()).json().isAreaCovered).toBe(true);
    expect(source.isAreaCovered).not.toHaveBeenCalled();
  });
});
