import { stringify } from 'node:querystring';

import fc from 'fast-check';

import { SOURCE_NAMES, startSourceApi } from './sourceSetups';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
  fc.constantFrom('', ' ', '\0', '-0', '1e999', '1e-999', '0x10', ',', '__proto__', "'; --"),
);
const validQueryArbitrary = fc.record({
  mode: fc.constantFrom('near', 'map'),
  latitude: fc.double({ min: -90, max: 90, noNaN: true }),
  longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  radiusMeters: fc.constantFrom(1, 1_609, 8_045),
  name: fc.stringMatching(/^[a-z]{2,8}$/),
  providerIds: fc.uuid(),
  offset: fc.integer({ min: 0, max: 180 }),
  limit: fc.integer({ min: 1, max: 20 }),
});
const parameterNameArbitrary = fc.constantFrom(
  ...['mode', 'latitude', 'longitude', 'zip', 'categories', 'priceLevels', 'radiusMeters'],
  ...['kinds', 'minRating', 'excludeChains', 'openAt', 'name', 'providerIds'],
  ...['offset', 'limit', 'includeUnknownHours', 'categories[]', 'constructor'],
);

const pathArbitrary = fc.constantFrom(
  '/search',
  '/candidates',
  '/suggestions',
  '/places',
  '/localities',
);
const nameArbitrary = fc.oneof(
  textArbitrary,
  fc.string({ unit: fc.constantFrom(...'ab %_\\\'"{}[]()*?|&:!.', '\u0301', '\ud83c') }),
);

describe.each(SOURCE_NAMES)('arbitrary input over the %s source', sourceName => {
  let api;

  beforeAll(async () => {
    api = await startSourceApi(sourceName);
  });
  afterAll(() => api.close());

  it('returns 200 for any valid query', async () => {
    const property = fc.asyncProperty(pathArbitrary, validQueryArbitrary, async (path, query) => {
      expect((await api.server.inject(`${path}?${stringify(query)}`)).statusCode).toBe(200);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never returns 5xx for an arbitrary query string', async () => {
    const valueArbitrary = fc.oneof(textArbitrary, fc.array(textArbitrary, { maxLength: 2 }));
    const property = fc.asyncProperty(
      pathArbitrary,
      validQueryArbitrary,
      fc.dictionary(parameterNameArbitrary, valueArbitrary, { maxKeys: 2 }),
      fc.webQueryParameters(),
      async (path, validQuery, overrides, suffix) => {
        const url = `${path}?${stringify({ ...validQuery, ...overrides })}&${suffix}`;

        expect((await api.server.inject(url)).statusCode).toBeLessThan(500);
      },
    );

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
  });

  it('never returns 5xx for an arbitrary name and address', async () => {
    const property = fc.asyncProperty(nameArbitrary, nameArbitrary, async (name, address) => {
      expect((await api.postMatches([{ name, address }])).statusCode).toBeLessThan(500);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns restaurant_not_found for an arbitrary providerId', async () => {
    const property = fc.asyncProperty(textArbitrary, async providerId => {
      expect((await api.getPlace(providerId)).json().error.code).toBe('restaurant_not_found');
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
