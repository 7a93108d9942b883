import { startYelpTestApi } from '../../../test/yelpTestApi';

const OTHER_CLIENT = { remoteAddress: '192.0.2.1' };

let api;

describe('a client that has made 500 Yelp calls today', () => {
  beforeEach(async () => {
    api = await startYelpTestApi();
    for (let radiusMeters = 1; radiusMeters <= 500; radiusMeters += 1) {
      await api.getSearchPage({ radiusMeters });
    }
  });
  afterEach(() => api.close());

  it('causes no further call', async () => {
    await api.getSearchPage();
    await api.getPlace('a'.repeat(22));

    expect(api.yelp.requestUrls).toHaveLength(500);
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
    expect((await api.getSearchPage({ radiusMeters: 500 })).statusCode).toBe(200);
  });

  it("does not fail another client's identical concurrent search", async () => {
    const [, response] = await Promise.all([
      api.getSearchPage(),
      api.getSearchPage({}, OTHER_CLIENT),
    ]);

    expect(response.statusCode).toBe(200);
  });
});
