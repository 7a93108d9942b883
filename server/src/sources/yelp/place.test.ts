import { createYelpError } from '../../../test/fakeYelp';
import { createYelpBusiness, createYelpHours } from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

const BUSINESS_ID = 'a'.repeat(22);

let api;

beforeEach(async () => {
  api = await startYelpTestApi();
});
afterEach(() => api.close());

const createMigration = newId =>
  createYelpError(301, 'BUSINESS_MIGRATED', { new_business_id: newId });

async function getRestaurant(overrides) {
  api.yelp.businesses = [createYelpBusiness({ id: BUSINESS_ID, ...overrides })];
  return (await api.getPlace(BUSINESS_ID)).json();
}

describe('GET /place over Yelp', () => {
  it('reports at 21:40 that a business that closed at 21:00 is closed', async () => {
    api.setNow('2027-01-08T21:40:00-05:00');

    const restaurant = await getRestaurant({ business_hours: createYelpHours('1100', '2100') });

    expect(restaurant.isClosed).toBe(true);
  });

  it.each([
    ['permanently', { is_closed: true }],
    ['temporarily', { attributes: { business_temp_closed: 1_801_458_000 } }],
  ])('returns a %s closed business with no openIntervals', async (_case, overrides) => {
    expect(await getRestaurant(overrides)).toMatchObject({
      isClosed: true,
      openIntervals: [],
    });
  });

  it.each([
    [404, 'BUSINESS_NOT_FOUND'],
    [403, 'BUSINESS_UNAVAILABLE'],
  ])('returns restaurant_not_found for %d %s', async (status, code) => {
    api.yelp.intercept = () => createYelpError(status, code);

    expect((await api.getPlace(BUSINESS_ID)).json().error.code).toBe('restaurant_not_found');
  });

  it('returns restaurant_not_found for a business without coordinates', async () => {
    const response = await getRestaurant({ coordinates: { latitude: null, longitude: null } });

    expect(response.error.code).toBe('restaurant_not_found');
  });

  it('returns 503 for a 404 that is not about the business', async () => {
    api.yelp.intercept = () => ({ status: 404, body: '<html>Not Found</html>' });

    expect((await api.getPlace(BUSINESS_ID)).statusCode).toBe(503);
  });

  it('returns a migrated business under the requested providerId', async () => {
    const newBusiness = createYelpBusiness({ name: 'New Name' });
    api.yelp.businesses = [newBusiness];
    api.yelp.intercept = url =>
      url.pathname.endsWith(BUSINESS_ID) ? createMigration(newBusiness.id) : undefined;

    const response = await api.getPlace(BUSINESS_ID);

    expect(response.json()).toMatchObject({ providerId: BUSINESS_ID, name: 'New Name' });
  });

  it.each([
    ['a migration loop', createMigration(BUSINESS_ID), 2],
    ['a migration to an invalid id', createMigration('../events'), 1],
    ['a redirect', { status: 302, body: '', headers: { location: '/v3/events' } }, 1],
  ])('ends %s with 503', async (_case, yelpResponse, expectedCallCount) => {
    api.yelp.intercept = () => yelpResponse;

    const response = await api.getPlace(BUSINESS_ID);

    expect(response.statusCode).toBe(503);
    expect(api.yelp.requestUrls).toHaveLength(expectedCallCount);
  });

  it.each([
    'search',
    '../../v3/events/aaaaaa',
    '%2e%2e%2fevents%2faaaa',
    `${BUSINESS_ID}/reviews`,
    `${BUSINESS_ID}?locale=fr_FR`,
    `${BUSINESS_ID}\n`,
  ])('returns 404 for providerId %j without calling Yelp', async providerId => {
    const response = await api.getPlace(providerId);

    expect(response.statusCode).toBe(404);
    expect(api.yelp.requestUrls).toEqual([]);
  });
});

describe('a holiday closure that only the details of a business list', () => {
  const HOURS = { business_hours: createYelpHours('1100', '2200') };

  beforeEach(() =>
    getRestaurant({ ...HOURS, special_hours: [{ date: '2027-01-11', is_closed: true }] }),
  );

  async function searchOpenDates() {
    const [{ openIntervals }] = (await api.getSearchPage()).json().results;
    return openIntervals.map(({ opensAt }) => opensAt.slice(0, 10));
  }

  it('stays in the hours of a later search result', async () => {
    api.setNow('2027-01-08T18:00:00-05:00');

    expect(await searchOpenDates()).not.toContain('2027-01-11');
  });

  it('keeps the business out of the candidates for that day', async () => {
    expect((await api.getCandidates({ openAt: '2027-01-11T12:00' })).json().results).toEqual([]);
  });

  it('ends when newer details no longer list it', async () => {
    api.setNow('2027-01-08T18:00:00-05:00');

    await getRestaurant(HOURS);

    expect(await searchOpenDates()).toContain('2027-01-11');
  });

  it("is not stored beyond the 24 hours of Yelp's terms", async () => {
    api.setNow('2027-01-09T12:01:00-05:00');

    expect(await searchOpenDates()).toContain('2027-01-11');
  });
});
