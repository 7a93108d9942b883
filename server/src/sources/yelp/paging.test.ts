import { createYelpBusinesses, createYelpHours } from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

let api;

beforeEach(async () => {
  api = await startYelpTestApi();
});
afterEach(() => api.close());

const searchResults = async query => (await api.getSearchPage(query)).json().results;
const searchAllIds = async () =>
  (await api.searchAllPages()).flatMap(page => page.results.map(result => result.providerId));

describe('Yelp paging', () => {
  it('fills a page from several batches', async () => {
    api.yelp.businesses = createYelpBusinesses(150, index => ({ is_closed: index % 5 !== 0 }));

    expect(await searchResults()).toHaveLength(20);
  });

  it('sets hasMore to false on a full last page', async () => {
    api.yelp.businesses = createYelpBusinesses(20);

    expect((await api.getSearchPage()).json().hasMore).toBe(false);
  });

  it('serves once a business that two batches contain', async () => {
    const businesses = createYelpBusinesses(60);
    api.yelp.businesses = [...businesses, businesses[0]];

    expect(await searchAllIds()).toEqual(businesses.map(business => business.id));
  });

  it('serves each business once when a later batch holds nearer ones', async () => {
    api.yelp.businesses = createYelpBusinesses(120).reverse();

    const expectedIds = api.yelp.businesses.map(business => business.id);
    expect((await searchAllIds()).sort()).toEqual(expectedIds.sort());
  });

  it("stops at Yelp's limit of 240 businesses", async () => {
    api.yelp.businesses = createYelpBusinesses(300, index => ({ is_closed: index % 2 === 0 }));

    expect(await searchAllIds()).toHaveLength(120);
  });

  it.each([
    ['total is too low', { total: 10, batchSize: 50 }, 70],
    ['total is too high', { total: 1000, batchSize: 50 }, 70],
    ['a batch is short', { total: 70, batchSize: 48 }, 68],
  ])(
    'serves every business that Yelp sends when %s',
    async (_case, { total, batchSize }, expectedCount) => {
      const businesses = createYelpBusinesses(70);
      api.yelp.intercept = url => {
        const offset = Number(url.searchParams.get('offset'));
        return {
          status: 200,
          body: { businesses: businesses.slice(offset, offset + batchSize), total },
        };
      };

      expect(await searchAllIds()).toHaveLength(expectedCount);
    },
  );

  it('serves a full page when the call that decides hasMore fails', async () => {
    api.yelp.businesses = createYelpBusinesses(60);
    api.yelp.intercept = url =>
      url.searchParams.get('offset') === '50' ? { status: 500, body: '' } : undefined;

    expect(await searchResults({ offset: 30 })).toHaveLength(20);
  });

  it('returns 503 when a full batch has no valid record', async () => {
    api.yelp.businesses = createYelpBusinesses(50).map(business => ({ ...business, url: null }));

    expect((await api.getSearchPage()).statusCode).toBe(503);
  });

  it('loses no business when some close between a cached first batch and the second', async () => {
    const businesses = createYelpBusinesses(100, index => ({
      business_hours: createYelpHours('1100', index < 20 ? '2200' : '2300'),
    }));
    api.yelp.businesses = businesses;
    api.setNow('2027-01-08T21:58:00-05:00');
    await api.getSearchPage();

    api.yelp.businesses = businesses.slice(20);
    api.setNow('2027-01-08T22:01:00-05:00');

    expect(await searchAllIds()).toEqual(businesses.slice(20).map(business => business.id));
  });
});
