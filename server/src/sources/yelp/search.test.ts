import { CATEGORY_ALIASES } from '@noshwheel/contract';

import { FRIDAY_NOON_IN_BOSTON } from '../../../test/testApi';
import { createYelpBusiness, createYelpHours } from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

let api;

beforeEach(async () => {
  api = await startYelpTestApi();
});
afterEach(() => api.close());

const searchResults = async query => (await api.getSearchPage(query)).json().results;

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
      open_at: String(FRIDAY_NOON_IN_BOSTON.getTime() / 1000),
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

  it.each([
    ['meal', 'restaurants'],
    ['coffee', 'bubbletea,cafes,coffee,donuts'],
  ])('converts kinds %s to the categories %s', async (kinds, expectedAliases) => {
    expect((await getYelpQuery({ kinds })).categories).toBe(expectedAliases);
  });

  it('omits open_at for a time over a day ahead', async () => {
    expect(await getYelpQuery({ openAt: '2027-01-12T12:00' })).not.toHaveProperty('open_at');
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

  it('omits a business without hours at a time that Yelp was not asked about', async () => {
    api.yelp.businesses = [createYelpBusiness({ business_hours: undefined })];

    expect(await searchResults({ openAt: '2027-01-12T12:00' })).toEqual([]);
  });

  it('does not offer a business without hours as a candidate', async () => {
    api.yelp.businesses = [createYelpBusiness({ business_hours: undefined })];

    expect((await api.getCandidates()).json().results).toEqual([]);
  });

  it('keeps only the businesses with at least minRating', async () => {
    api.yelp.businesses = [3.9, 4, null].map(rating => createYelpBusiness({ rating }));

    expect(await searchResults({ minRating: 4 })).toMatchObject([{ rating: 4 }]);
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
