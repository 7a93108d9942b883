import { createOvertureRecord } from '../../../test/importRecords';

const createTaxonomy = categories => ({ hierarchy: ['food_and_drink', ...categories.split(' ')] });

describe('convertOverturePlace', () => {
  it('converts the contact fields', () => {
    const { listing } = createOvertureRecord({
      phones: ['(617) 555-0100'],
      websites: ['example.com'],
    });

    expect(listing).toMatchObject({
      address: '5 Elm St, Boston, MA 02108',
      phone: '+16175550100',
      websiteUrl: 'https://example.com/',
    });
  });

  it.each([
    ['restaurant', ['Restaurant'], ['meal']],
    ['restaurant asian_restaurant thai_restaurant', ['Thai'], ['meal']],
    ['casual_eatery gastropub', ['Pub'], ['meal']],
    ['casual_eatery bakery', ['Bakery'], ['dessert']],
    ['casual_eatery dessert_shop donut_shop', ['Donut'], ['coffee', 'dessert']],
    ['non_alcoholic_beverage_venue smoothie_juice_bar', ['Juice'], ['coffee']],
  ])('converts the categories %j', (categories, categoryTitles, kinds) => {
    const { listing } = createOvertureRecord({ taxonomy: createTaxonomy(categories) });

    expect(listing).toMatchObject({ categoryTitles, kinds });
  });

  it.each([
    [{}, null],
    [{ operating_status: null }, null],
    [{ confidence: 0.94 }, 'untrusted'],
    [{ sources: [{ dataset: 'Foursquare' }] }, 'untrusted'],
    [{ operating_status: 'temporarily_closed' }, 'closed'],
    [{ operating_status: 'permanently_closed' }, 'closed'],
    [{ addresses: null }, 'noStreetAddress'],
    [{ addresses: [{ freeform: 'Nob Hill' }] }, 'noStreetAddress'],
    [{ names: null }, 'noName'],
    [{ taxonomy: createTaxonomy('alcoholic_beverage_venue bar dive_bar') }, 'notRestaurant'],
    [{ taxonomy: createTaxonomy('casual_eatery food_truck_stand') }, 'notRestaurant'],
  ])('gives a place with %j the omission reason %s', (overrides, expectedReason) => {
    expect(createOvertureRecord(overrides).omissionReason).toBe(expectedReason);
  });

  it("does not take a directory's page as the website", () => {
    const { listing } = createOvertureRecord({ websites: ['https://www.yelp.com/biz/tartine'] });

    expect(listing.websiteUrl).toBeNull();
  });

  it.each([
    ['Q244457', 'Subway'],
    [null, null],
  ])('reads a brand with the Wikidata id %s as %s', (wikidata, expectedBrand) => {
    const { listing } = createOvertureRecord({ brand: { wikidata, names: { primary: 'Subway' } } });

    expect(listing.brand).toBe(expectedBrand);
  });
});
