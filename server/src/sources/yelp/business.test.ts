import { restaurantSchema } from '@noshwheel/contract';
import fc from 'fast-check';

import { parseBusiness } from './business';
import { FRIDAY_NOON_IN_BOSTON } from '../../../test/testApi';
import { createYelpBusiness } from '../../../test/yelpFixtures';
import { createRestaurant } from '../listing';

describe('parseBusiness', () => {
  it('converts each field', () => {
    const business = createYelpBusiness({
      name: 'Slice House',
      coordinates: { latitude: 34.07, longitude: -118.4 },
      image_url: 'https://example.com/photo/o.jpg',
    });

    expect(parseBusiness(business)).toEqual({
      providerId: business.id,
      name: 'Slice House',
      categoryTitles: ['Pizza'],
      categoryAliases: ['pizza'],
      kinds: ['meal'],
      brand: null,
      features: [],
      rating: 4.3,
      reviewCount: 210,
      priceLevel: 2,
      latitude: 34.07,
      longitude: -118.4,
      address: '1 Main St, Boston, MA 02108',
      phone: '+16175550100',
      providerUrl: business.url,
      websiteUrl: null,
      menuUrl: null,
      imageUrl: 'https://example.com/photo/l.jpg',
      isUnconfirmed: false,
      timeZone: 'America/Los_Angeles',
      schedule: expect.objectContaining({ datedPeriod: null }),
    });
  });

  it.each([
    [{ price: '€€€' }, { priceLevel: 3 }],
    [{ price: '' }, { priceLevel: null }],
    [{ price: '$$$$$' }, { priceLevel: null }],
    [{ phone: '' }, { phone: null }],
    [{ image_url: '' }, { imageUrl: null }],
    [{ attributes: { menu_url: 'http://example.com' } }, { menuUrl: 'http://example.com' }],
    [{ attributes: { menu_url: 'tel:5550100' } }, { menuUrl: null }],
    [{ transactions: ['delivery', 'pickup'] }, { features: ['takeout'] }],
    [{ categories: [{ alias: 'halal', title: 'Halal' }] }, { features: ['halalOptions'] }],
    [{ rating: 7 }, { rating: null }],
    [{ review_count: undefined }, { reviewCount: null }],
    [{ location: null }, { address: null }],
    [{ location: { display_address: ['', 'Boston', null] } }, { address: 'Boston' }],
    [{ categories: null }, { categoryTitles: [], categoryAliases: [] }],
    [{ name: 'n'.repeat(62) }, { name: 'n'.repeat(62) }],
  ])('converts %j to %j', (overrides, expectedFields) => {
    expect(parseBusiness(createYelpBusiness(overrides))).toMatchObject(expectedFields);
  });

  it('accepts a business with only the required fields', () => {
    const { id, name, coordinates, url } = createYelpBusiness();

    expect(parseBusiness({ id, name, coordinates, url })).toMatchObject({ providerId: id });
  });

  it.each([
    ['indpak', ['indian']],
    ['tacos', ['mexican']],
    ['ramen', ['asian', 'japanese']],
    ['vietnamese', ['asian']],
    ['seafood', []],
  ])('converts the Yelp alias %s to %j', (alias, expectedAliases) => {
    const business = createYelpBusiness({ categories: [{ alias, title: 'Title' }] });

    expect(parseBusiness(business).categoryAliases).toEqual(expectedAliases);
  });

  it.each([
    [['diners'], ['meal']],
    [['donuts'], ['coffee', 'dessert']],
    [
      ['coffee', 'sandwiches'],
      ['meal', 'coffee'],
    ],
    [['coffee', 'convenience'], ['coffee']],
    [['cafes', 'bookstores'], ['coffee']],
    [['desserts', 'chocolate', 'catering'], ['dessert']],
    [[], ['meal']],
  ])('gives a business in the Yelp categories %j the kinds %j', (aliases, expectedKinds) => {
    const categories = aliases.map(alias => ({ alias, title: 'Title' }));

    expect(parseBusiness(createYelpBusiness({ categories })).kinds).toEqual(expectedKinds);
  });

  it.each([
    { id: null },
    { name: ' ' },
    { url: 'ftp://example.com' },
    { coordinates: { latitude: 91, longitude: 0 } },
  ])('returns null for %j', overrides => {
    expect(parseBusiness(createYelpBusiness(overrides))).toBeNull();
  });

  it('returns null or a record of the contract for arbitrary field values', () => {
    const timeArbitrary = fc.oneof(fc.stringMatching(/^[0-2]\d[0-5]\d$/), fc.constant(null));
    const shiftsArbitrary = fc.array(
      fc.record({
        day: fc.integer({ min: 0, max: 7 }),
        date: fc.constantFrom('2027-01-08', '2027-13-40'),
        start: timeArbitrary,
        end: timeArbitrary,
      }),
      { maxLength: 3 },
    );
    const property = fc.property(
      fc.record({
        coordinates: fc.record({
          latitude: fc.double({ min: -90, max: 90 }),
          longitude: fc.double({ min: -180, max: 180 }),
        }),
        business_hours: fc.array(fc.record({ open: shiftsArbitrary })),
        special_hours: shiftsArbitrary,
      }),
      fc.dictionary(fc.constantFrom(...Object.keys(createYelpBusiness())), fc.jsonValue(), {
        maxKeys: 2,
      }),
      (structuredFields, arbitraryFields) => {
        const listing = parseBusiness(
          createYelpBusiness({ ...structuredFields, ...arbitraryFields }),
        );
        const restaurant = listing && createRestaurant(listing, FRIDAY_NOON_IN_BOSTON);

        expect(restaurantSchema.nullable().safeParse(restaurant).error).toBeUndefined();
      },
    );

    fc.assert(property, { seed: 20270108, numRuns: 1_000 });
  });
});
