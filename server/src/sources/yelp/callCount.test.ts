import { createYelpError } from '../../../test/fakeYelp';
import {
  createYelpBusiness,
  createYelpBusinesses,
  createYelpHours,
} from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

let api;

beforeEach(async () => {
  api = await startYelpTestApi();
  api.yelp.businesses = [createYelpBusiness({}, 0)];
});
afterEach(() => api.close());

describe('the number of Yelp calls', () => {
  it.each([
    [4, 'every business is open', () => ({})],
    [5, 'every tenth business is closed', index => ({ is_closed: index % 10 === 0 })],
  ])('is %d for 200 results when %s', async (expectedCallCount, _case, getOverrides) => {
    api.yelp.businesses = createYelpBusinesses(300, getOverrides);

    const pages = await api.searchAllPages();

    expect(pages.flatMap(page => page.results)).toHaveLength(200);
    expect(api.yelp.requestUrls).toHaveLength(expectedCallCount);
  });

  it('is 1 for 100 identical concurrent searches', async () => {
    api.yelp.businesses = createYelpBusinesses(50);

    await Promise.all(Array.from({ length: 100 }, () => api.getSearchPage()));

    expect(api.yelp.requestUrls).toHaveLength(1);
  });

  it('is 1 for searches that differ only in mode and in the order of filter values', async () => {
    await api.getSearchPage({ mode: 'near', categories: 'pizza,thai', priceLevels: '1,2' });
    await api.getSearchPage({ mode: 'map', categories: 'thai,pizza', priceLevels: '2,1' });

    expect(api.yelp.requestUrls).toHaveLength(1);
  });

  it('is 1 for repeated requests of one business', async () => {
    const business = createYelpBusiness();
    api.yelp.businesses = [business];

    await api.getPlace(business.id);
    await api.getPlace(business.id);

    expect(api.yelp.requestUrls).toHaveLength(1);
  });

  it('is 2 when the second batch lies outside the radius', async () => {
    api.yelp.businesses = createYelpBusinesses(240);

    await api.getSearchPage({ radiusMeters: 100 });

    expect(api.yelp.requestUrls).toHaveLength(2);
  });

  it('is 1 for /candidates, even when few of the nearest 50 qualify', async () => {
    api.yelp.businesses = createYelpBusinesses(200, index => ({ is_closed: index > 0 }));

    await api.getCandidates();

    expect(api.yelp.requestUrls).toHaveLength(1);
  });

  it.each(['/health', '/source', '/localities?name=Boston'])('is 0 for %s', async url => {
    const response = await api.server.inject(url);

    expect(response.statusCode).toBe(200);
    expect(api.yelp.requestUrls).toHaveLength(0);
  });
});

describe('the Yelp cache', () => {
  it.each([
    ['12:04:59', 1],
    ['12:05:01', 2],
  ])(
    'at %s, has made %d calls for a search first made at 12:00',
    async (time, expectedCallCount) => {
      const { openAt } = (await api.getSearchPage()).json();
      api.setNow(`2027-01-08T${time}-05:00`);

      await api.getSearchPage({ openAt });

      expect(api.yelp.requestUrls).toHaveLength(expectedCallCount);
    },
  );

  it('does not serve a business that closed while cached', async () => {
    api.yelp.businesses = [
      createYelpBusiness({ business_hours: createYelpHours('0800', '1202') }),
      createYelpBusiness({ name: 'Still open' }),
    ];
    await api.getSearchPage();
    api.setNow('2027-01-08T12:02:00-05:00');

    const response = await api.getSearchPage();

    expect(response.json().results).toMatchObject([{ name: 'Still open' }]);
    expect(api.yelp.requestUrls).toHaveLength(1);
  });

  it('does not keep an error', async () => {
    api.yelp.intercept = jest.fn().mockReturnValueOnce(createYelpError(500, 'INTERNAL_ERROR'));

    const responses = [await api.getSearchPage(), await api.getSearchPage()];

    expect(responses.map(response => response.statusCode)).toEqual([503, 200]);
  });

  it('evicts the oldest of 501 searches', async () => {
    await api.getSearchPage();
    for (let radiusMeters = 1; radiusMeters <= 500; radiusMeters += 1) {
      await api.getSearchPage({ radiusMeters }, { remoteAddress: '192.0.2.1' });
    }

    await api.getSearchPage();

    expect(api.yelp.requestUrls).toHaveLength(502);
  });
});
