import { createYelpError } from '../../../test/fakeYelp';
import { createYelpBusinesses } from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

const OTHER_CLIENT = { remoteAddress: '192.0.2.1' };

let api;

beforeEach(async () => {
  api = await startYelpTestApi({ dailyCallsPerClient: 2 });
  api.yelp.businesses = createYelpBusinesses(5);
});
afterEach(() => api.close());

async function makeTwoCalls() {
  await api.getSearchPage({ radiusMeters: 1000 });
  await api.getSearchPage({ radiusMeters: 2000 });
}

describe('a daily quota of 2 Yelp calls', () => {
  it.each([
    ['an outage', createYelpError(503, 'SERVICE_UNAVAILABLE')],
    ["Yelp's own limit", createYelpError(429, 'TOO_MANY_REQUESTS_PER_SECOND')],
    ['an unexpected body', { status: 200, body: '<html>' }],
  ])('does not count calls that fail with %s', async (_case, yelpResponse) => {
    api.yelp.intercept = () => yelpResponse;
    await makeTwoCalls();

    api.yelp.intercept = () => {};

    expect((await api.getSearchPage()).statusCode).toBe(200);
  });

  it('lets /places refresh 2 of 5 restaurants', async () => {
    const response = await api.getPlaces(api.yelp.businesses.map(business => business.id));

    expect(response.json()).toMatchObject({ results: [{}, {}], unlistedIds: [] });
  });
});

describe('a client that has used its daily quota', () => {
  beforeEach(makeTwoCalls);

  it('causes no further call', async () => {
    await api.getSearchPage();
    await api.getPlace('a'.repeat(22));

    expect(api.yelp.requestUrls).toHaveLength(2);
  });

  it('receives 429 with a Retry-After that ends at midnight UTC', async () => {
    api.setNow('2027-01-08T23:59:00Z');

    expect(await api.getSearchPage()).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '60' },
    });
  });

  it('can search again at midnight UTC', async () => {
    api.setNow('2027-01-09T00:00:00Z');

    expect((await api.getSearchPage()).statusCode).toBe(200);
  });

  it('still receives a cached search', async () => {
    expect((await api.getSearchPage({ radiusMeters: 2000 })).statusCode).toBe(200);
  });

  it("does not fail another client's identical concurrent search", async () => {
    const [, response] = await Promise.all([
      api.getSearchPage(),
      api.getSearchPage({}, OTHER_CLIENT),
    ]);

    expect(response.statusCode).toBe(200);
  });
});
