import {
  MAX_BATCH_SIZE,
  MAX_MATCH_ADDRESS_LENGTH,
  MAX_QUERY_NAME_LENGTH,
} from '@noshwheel/contract';

import { createStubSource } from '../../test/stubSource';
import { createTestApi } from '../../test/testApi';

let source;
let api;

beforeEach(() => {
  source = createStubSource();
  api = createTestApi({ source });
});
afterEach(() => api.close());

function expectInvalidQuery(response, expectedText) {
  expect(response.statusCode).toBe(400);
  expect(response.json().error).toEqual({
    code: 'invalid_query',
    message: expect.stringContaining(expectedText),
  });
}

describe('a query string', () => {
  it.each([
    ['/candidates?mode=near&latitude=42', 'longitude is required'],
    ['/suggestions?name=Tatte&latitude=42', 'longitude is required'],
    ['/suggestions?latitude=42&longitude=-71', 'name is required'],
    ['/localities?name=%20a%20', 'name must have >= 2 characters'],
    ['/localities?name=Bos%00ton', 'name must not contain a NUL character'],
    ['/localities?name=Boston&name=Salem', 'name must be of type string, received 2 items'],
    ['/places', 'providerIds is required'],
    ['/places?providerIds=,', 'providerIds must have >= 1 items'],
  ])('of %s gets 400: %s', async (url, expectedText) => {
    expectInvalidQuery(await api.server.inject(url), expectedText);
  });

  it('gets 400 for a name of 101 characters', async () => {
    expectInvalidQuery(
      await api.getSuggestions('a'.repeat(101)),
      'name must have <= 100 characters',
    );
  });

  it('gets 400 for 31 providerIds', async () => {
    const providerIds = Array.from({ length: 31 }, (_, index) => `id-${index}`);

    expectInvalidQuery(await api.getPlaces(providerIds), 'providerIds must have <= 30 items');
  });
});

describe('the body of POST /matches', () => {
  it.each([
    [[], 'items must have >= 1 items'],
    [['Tatte'], 'items[0] must be of type object, received Tatte'],
    [[{ name: 'Tatte' }, { name: 'T' }], 'items[1].name must have >= 2 characters'],
    [[{ name: { toString: 1 } }], 'items[0].name must be of type string, received an object'],
    [[{ name: 'Tatte', address: '\0' }], 'items[0].address must not contain a NUL character'],
    [[{ name: 'Tatte', latitude: 42 }], 'items[0].longitude is required'],
    [[{ name: 'Tatte', longitude: -71 }], 'items[0].latitude is required'],
  ])('with the items %j gets 400: %s', async (items, expectedText) => {
    expectInvalidQuery(await api.postMatches(items), expectedText);
  });

  it('gets 400 for 31 items', async () => {
    const response = await api.postMatches(Array(31).fill({ name: 'Tatte' }));

    expectInvalidQuery(response, 'items must have <= 30 items, received 31 items');
  });

  it.each([
    ['Body is not valid JSON', 'application/json', '{"items":'],
    ['Body cannot be empty', 'application/json', ''],
    ['body must be a JSON object', 'application/json', '[]'],
    ['center is required; items is required', 'application/json', '{}'],
    ['body must be <= 100000 bytes', 'application/json', ' '.repeat(100_001)],
    ['Content-Type must be application/json', 'text/plain', '{}'],
  ])('gets 400: %s', async (expectedText, contentType, body) => {
    const headers = { 'content-type': contentType };

    const response = await api.server.inject({ method: 'POST', url: '/matches', headers, body });

    expectInvalidQuery(response, expectedText);
  });

  it('fits the size limit with the longest valid items', async () => {
    // JSON escapes this character to 6 bytes.
    const item = {
      name: '\u0001'.repeat(MAX_QUERY_NAME_LENGTH),
      address: '\u0001'.repeat(MAX_MATCH_ADDRESS_LENGTH),
    };

    expect((await api.postMatches(Array(MAX_BATCH_SIZE).fill(item))).statusCode).toBe(200);
  });

  it('loses only the cut emoji of a name', async () => {
    await api.postMatches([{ name: '🌮 Tacos 🌮'.slice(0, -1) }]);

    expect(source.matchRestaurants.mock.lastCall[0].items).toEqual([{ name: '🌮 Tacos' }]);
  });
});
