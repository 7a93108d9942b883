import { CATEGORY_ALIASES } from '@noshwheel/contract';

import {
  createYelpBusiness,
  createYelpBusinesses,
  createYelpHours,
} from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

let api;

beforeEach(async () => {
  api = await startYelpTestApi();
});
afterEach(() => api.close());

const searchResults = async query => (await api.getSearchPage(query)).json().results;
const searchAllIds = async () =>
  (await api.searchAllPages()).flatMap(page => page.results.map(result => result.providerId));

async function getYelpQuery(query) {
  await api.getSearchPage(query);
  return Object.fromEntries(api.yelp.requestUrls[0].searchParams);
}

describe('the Yelp search request', () => {
  it('asks for the 50 nearest open restaurants', async () => {
    expect(await getYelpQuery({ radiusMeters: 1609 })).toEqual({
      latitude: '42.3576',
      longitude: '-71.0684',
      radius: '1609',
      categories: 'restaurants,desserts',
      open_now: 'true',
      sort_by: 'distance',
      offset: '0',
      limit: '50',
    });
  });

  it.each([
    ['barbeque,crepes,dessert,indian,pizza', 'bbq,creperies,desserts,indpak,pizza'],
    ['thai,asian', 'asianfusion,chinese,japanese,korean,panasian,sushi,thai,vietnamese'],
  ])('converts categories %s to %s', async (categories, expectedAliases) => {
    expect((await getYelpQuery({ categories })).categories).toBe(expectedAliases);
  });

  it('is valid with every category selected', async () => {
    expect((await api.getSearchPage({ categories: CATEGORY_ALIASES.join(',') })).statusCode).toBe(
      200,
    );
  });

  it('sends the selected price levels', async () => {
    expect((await getYelpQuery({ priceLevels: '3,1' })).price).toBe('1,3');
  });

  it('omits price when every level is selected', async () => {
    expect(await getYelpQuery({ priceLevels: '1,2,3,4' })).not.toHaveProperty('price');
  });
});

describe('Yelp search results', () => {
  it('returns 300 m, then 900 m, when Yelp returns 900, 300 and 2400 m for radius 1609', async () => {
    api.yelp.businesses = [900, 300, 2400].map(distance => createYelpBusiness({}, distance));

    const results = await searchResults({ radiusMeters: 1609 });

    expect(results.map(result => result.distanceMeters)).toEqual([300, 900]);
  });

  it('omits at 21:40 a business that closed at 21:00', async () => {
    api.yelp.businesses = [createYelpBusiness({ business_hours: createYelpHours('1100', '2100') })];
    api.setNow('2027-01-08T21:40:00-05:00');

    expect(await searchResults()).toEqual([]);
  });

  it('omits a permanently closed business', async () => {
    api.yelp.businesses = [createYelpBusiness({ is_closed: true })];

    expect(await searchResults()).toEqual([]);
  });

  it('omits a business outside the selected categories', async () => {
    api.yelp.businesses = [
      createYelpBusiness({ categories: [{ alias: 'pizza', title: 'Pizza' }] }),
    ];

    expect(await searchResults({ categories: 'thai' })).toEqual([]);
  });

  it('keeps a business without hours', async () => {
    api.yelp.businesses = [createYelpBusiness({ business_hours: undefined })];

    expect(await searchResults()).toMatchObject([{ isClosed: false, openIntervals: null }]);
  });

  it('keeps a business without a price under a price filter', async () => {
    api.yelp.businesses = [createYelpBusiness({ price: undefined })];

    expect(await searchResults({ priceLevels: '1' })).toMatchObject([{ priceLevel: null }]);
  });

  it('serves the rest of a page when one business has null coordinates', async () => {
    api.yelp.businesses = [
      createYelpBusiness({ coordinates: { latitude: null, longitude: null } }),
      createYelpBusiness({ name: 'Slice House' }),
    ];

    expect(await searchResults()).toMatchObject([{ name: 'Slice House' }]);
  });
});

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
});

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
