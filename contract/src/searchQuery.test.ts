import { searchQuerySchema, zipCodeSchema } from './searchQuery';

const NEAR_QUERY = { mode: 'near', latitude: '42.357', longitude: '-71.068' };

describe('searchQuerySchema', () => {
  it('defaults to the first unfiltered page within 5 miles', () => {
    expect(searchQuerySchema.parse(NEAR_QUERY)).toEqual({
      mode: 'near',
      latitude: 42.357,
      longitude: -71.068,
      categories: [],
      kinds: [],
      priceLevels: [],
      minRating: 0,
      excludeChains: false,
      radiusMeters: 8045,
      offset: 0,
      limit: 20,
      includeUnknownHours: false,
    });
  });

  it.each([
    ['latitude', '-90', -90],
    ['latitude', '1e-7', 1e-7],
    ['radiusMeters', '40000', 40000],
    ['offset', '180', 180],
    ['categories', '', []],
    ['categories', 'thai,pizza,thai,', ['thai', 'pizza']],
    ['kinds', ['meal', 'coffee', 'meal'], ['meal', 'coffee']],
    ['minRating', '4.5', 4.5],
    ['priceLevels', '1,4', [1, 4]],
    ['includeUnknownHours', 'true', true],
    ['includeUnknownHours', 'false', false],
  ])('parses %s=%s', (name, value, expectedValue) => {
    expect(searchQuerySchema.parse({ ...NEAR_QUERY, [name]: value })[name]).toEqual(expectedValue);
  });

  it.each(['', ' ', '0x10', 'NaN', 'Infinity', '1e999', '42,3'])(
    'rejects latitude %j',
    latitude => {
      expect(searchQuerySchema.safeParse({ ...NEAR_QUERY, latitude }).success).toBe(false);
    },
  );

  it('ignores the location parameters of another mode', () => {
    const query = searchQuerySchema.parse({ mode: 'zip', zip: '02210', latitude: 'invalid' });

    expect(query).not.toHaveProperty('latitude');
  });
});

describe('zipCodeSchema', () => {
  it.each(['02210', ' 02210 ', '02210-1234', '022101234', '０２２１０'])(
    'parses %j as 02210',
    zip => {
      expect(zipCodeSchema.parse(zip)).toBe('02210');
    },
  );

  it.each(['', '9021', '902101', '90210-12', 'SW1A1', 90210])('rejects %j', zip => {
    expect(zipCodeSchema.safeParse(zip).success).toBe(false);
  });
});
