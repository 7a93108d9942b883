import { gunzipSync } from 'node:zlib';

import { SourceRateLimitError, SourceUnavailableError } from './sources/errors';
import { createStubSource } from '../test/stubSource';
import { createTestApi } from '../test/testApi';

let source;
let api;

beforeEach(() => {
  source = createStubSource();
  api = createTestApi({ source });
});
afterEach(() => api.close());

describe('error responses', () => {
  it.each([
    ['/place/unknown', 404, 'restaurant_not_found'],
    ['/unknown', 404, 'route_not_found'],
    ['/place/%zz', 400, 'invalid_query'],
  ])('responds to %s with %d %s', async (url, expectedStatus, code) => {
    const response = await api.server.inject(url);

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toEqual({ error: { code, message: expect.any(String) } });
  });

  it("returns 503 without the source's message when the source is unavailable", async () => {
    source.searchRestaurants.mockRejectedValue(new SourceUnavailableError('for the operator'));

    const response = await api.getSearchPage();

    expect(response.statusCode).toBe(503);
    expect(response.json().error).toEqual({
      code: 'source_unavailable',
      message: 'the restaurant source is unavailable',
    });
  });

  it('returns 503 from /health when the source is unavailable', async () => {
    source.checkHealth.mockRejectedValue(new SourceUnavailableError('no connection'));

    expect((await api.server.inject('/health')).statusCode).toBe(503);
  });

  it("returns 429 with the source's Retry-After when the source is rate limited", async () => {
    source.searchRestaurants.mockRejectedValue(new SourceRateLimitError('limit exceeded', 30));

    expect(await api.getSearchPage()).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '30' },
    });
  });

  it('returns 500 without details for an unexpected error', async () => {
    source.searchRestaurants.mockRejectedValue(new TypeError('internal detail'));

    const response = await api.getSearchPage();

    expect(response.statusCode).toBe(500);
    expect(response.json().error).toEqual({
      code: 'internal_error',
      message: 'internal server error',
    });
  });
});

describe('response headers', () => {
  it.each([
    '/search?mode=zip&zip=02108',
    '/search',
    '/source',
    '/health',
    '/unknown',
    '/place/%zz',
  ])('forbids caching %s', async url => {
    expect((await api.server.inject(url)).headers['cache-control']).toBe('no-store');
  });

  it('compresses a large body for a client that accepts gzip', async () => {
    const restaurant = { name: 'a'.repeat(2_000) };
    source.getRestaurants.mockResolvedValue({ results: [restaurant], unlistedIds: [] });

    const response = await api.getPlace('id', { headers: { 'accept-encoding': 'br, gzip' } });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(response.rawPayload))).toEqual(restaurant);
  });

  it('allows no cross-origin access', async () => {
    const response = await api.getSearchPage({}, { headers: { origin: 'http://localhost:8082' } });

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

it('closes the source when the server closes', async () => {
  await api.close();

  expect(source.close).toHaveBeenCalledTimes(1);
});
