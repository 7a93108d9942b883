import { createYelpBusiness, createYelpBusinesses } from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

let api;

beforeEach(async () => {
  api = await startYelpTestApi();
});
afterEach(() => api.close());

const getTerms = () => api.yelp.requestUrls.map(url => url.searchParams.get('term'));

describe('GET /suggestions over Yelp', () => {
  it('sends a name with URL syntax as the term', async () => {
    await api.getSuggestions('mac & co #2?limit=1');

    expect(getTerms()).toEqual(['mac & co #2?limit=1']);
  });

  it('omits a business that Yelp returns under another name', async () => {
    api.yelp.businesses = ['Tatte', 'Tattoo Grill'].map(name => createYelpBusiness({ name }));

    const response = await api.getSuggestions('Tatte Bakery');

    expect(response.json().results).toMatchObject([{ name: 'Tatte' }]);
  });

  it('makes one call for a name that is typed letter by letter', async () => {
    api.yelp.businesses = [createYelpBusiness({ name: 'Tatte Bakery' })];

    for (const name of ['Tat', 'Tatt', 'Tatte', 'Tatte B']) {
      await api.getSuggestions(name);
    }

    expect(getTerms()).toEqual(['tat']);
  });

  it.each([
    ['lacks the longer name', createYelpBusinesses(1, () => ({ name: 'Tatami' }))],
    ['is incomplete', createYelpBusinesses(51, () => ({ name: 'Tatte' }))],
  ])('calls again when the response for the first letters %s', async (_case, businesses) => {
    api.yelp.businesses = businesses;
    await api.getSuggestions('tat');

    await api.getSuggestions('tatte');

    expect(getTerms()).toEqual(['tat', 'tatte']);
  });
});
