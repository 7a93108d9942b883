import { setTimeout as sleep } from 'node:timers/promises';

import { errorResponseSchema, restaurantSchema, searchResponseSchema } from '@noshwheel/contract';
import fc from 'fast-check';

import { createYelpError, YELP_API_KEY } from '../../../test/fakeYelp';
import { createYelpBusiness, createYelpBusinesses } from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

let api;

afterEach(() => api.close());

function expectUnavailable(response, expectedLogText) {
  expect(response.statusCode).toBe(503);
  expect(api.logLines.join()).toContain(expectedLogText);
}

describe('a Yelp failure', () => {
  it('becomes 429 with Retry-After for the per-second limit', async () => {
    api = await startYelpTestApi();
    api.yelp.intercept = () => createYelpError(429, 'TOO_MANY_REQUESTS_PER_SECOND');

    expect(await api.getSearchPage()).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '1' },
    });
  });

  it.each([
    [429, 'ACCESS_LIMIT_REACHED', 'the daily quota is exhausted'],
    [400, 'VALIDATION_ERROR', 'YELP_API_KEY or a parameter is malformed'],
    [400, 'TRIAL_EXPIRED', 'the trial of YELP_API_KEY has expired'],
    [401, 'TOKEN_INVALID', 'YELP_API_KEY is invalid'],
    [401, 'UNAUTHORIZED_API_KEY', 'YELP_API_KEY is not authorized'],
    [403, 'AUTHORIZATION_ERROR', 'the plan of YELP_API_KEY'],
    [500, 'INTERNAL_ERROR', '500: server error'],
  ])('becomes 503 with a logged cause for %d %s', async (status, code, expectedLogText) => {
    api = await startYelpTestApi();
    api.yelp.intercept = () => createYelpError(status, code);

    expectUnavailable(await api.getSearchPage(), expectedLogText);
  });

  it.each([
    [502, '<html>Bad Gateway</html>', '502: server error'],
    [200, '{"businesses": [', '200: unexpected body'],
    [200, '{"businesses": null}', '200: unexpected body'],
  ])('becomes 503 for status %d with body %s', async (status, body, expectedLogText) => {
    api = await startYelpTestApi();
    api.yelp.intercept = () => ({ status, body });

    expectUnavailable(await api.getSearchPage(), expectedLogText);
  });

  it('becomes 503 when Yelp drops the connection', async () => {
    api = await startYelpTestApi();
    api.yelp.intercept = () => api.yelp.close();

    expectUnavailable(await api.getSearchPage(), 'Yelp request failed: UND_ERR_SOCKET');
  });

  it('becomes 503 when Yelp does not respond', async () => {
    api = await startYelpTestApi({ timeoutMs: 50 });
    api.yelp.intercept = () => new Promise(() => {});

    expectUnavailable(await api.getSearchPage(), 'Yelp request failed: timeout');
  });

  it('becomes 503 when several calls together exceed the timeout', async () => {
    api = await startYelpTestApi({ timeoutMs: 300 });
    api.yelp.businesses = createYelpBusinesses(200);
    api.yelp.intercept = () => sleep(100);

    expectUnavailable(await api.getSearchPage({ offset: 180 }), 'Yelp request failed: timeout');
  });

  it('does not reveal a malformed key that Yelp echoes', async () => {
    api = await startYelpTestApi({ apiKey: 'malformed-key' });

    const response = await api.getSearchPage();

    expect(response.statusCode).toBe(503);
    expect(response.body + api.logLines.join()).not.toContain('malformed-key');
  });

  it("does not reveal any part of an unknown error's body", async () => {
    api = await startYelpTestApi();
    api.yelp.intercept = () => createYelpError(400, YELP_API_KEY, { description: YELP_API_KEY });

    const response = await api.getSearchPage();

    expect(response.body + api.logLines.join()).not.toContain(YELP_API_KEY);
  });
});

describe('an arbitrary Yelp response', () => {
  const responseArbitrary = fc.record({
    status: fc.constantFrom(200, 200, 200, 301, 400, 404, 429, 500),
    body: fc.oneof(
      fc.jsonValue(),
      fc.record({ businesses: fc.array(fc.jsonValue()), total: fc.jsonValue() }),
      fc.record({ error: fc.record({ code: fc.jsonValue(), new_business_id: fc.jsonValue() }) }),
    ),
  });

  // Each request is distinct, so that none is served from the cache.
  it.each([
    [
      '/search',
      () => api.getSearchPage({ radiusMeters: api.yelp.requestUrls.length + 1 }),
      searchResponseSchema,
    ],
    ['/place', () => api.getPlace(createYelpBusiness().id), restaurantSchema],
  ])('never makes %s return 500 or break the contract', async (_route, sendRequest, schema) => {
    api = await startYelpTestApi();
    const property = fc.asyncProperty(responseArbitrary, async yelpResponse => {
      api.yelp.intercept = () => yelpResponse;

      const response = await sendRequest();

      expect(response.statusCode).not.toBe(500);
      expect(schema.or(errorResponseSchema).safeParse(response.json()).error).toBeUndefined();
    });

    await fc.assert(property, { seed: 20270108, numRuns: 200 });
  });
});
