import { createYelpError } from '../../../test/fakeYelp';
import { waitUntil } from '../../../test/waitUntil';
import { createYelpBusiness } from '../../../test/yelpFixtures';
import { startYelpTestApi } from '../../../test/yelpTestApi';

const BUSINESSES = ['Tatte', 'Oleana', 'Sarma'].map(name => createYelpBusiness({ name }));
const IDS = BUSINESSES.map(business => business.id);
const OUTAGE_RESPONSE = createYelpError(503, 'SERVICE_UNAVAILABLE');

let api;

afterEach(() => api.close());

async function startApi(options) {
  api = await startYelpTestApi(options);
  api.yelp.businesses = BUSINESSES;
}

describe('a request with several items', () => {
  it.each([
    ['fails', () => OUTAGE_RESPONSE],
    ['gets no response', () => new Promise(() => {})],
  ])('has an id whose call %s in neither list of /places', async (_case, getResponse) => {
    await startApi({ timeoutMs: 1_000 });
    api.yelp.intercept = url => (url.pathname.endsWith(IDS[1]) ? getResponse() : undefined);

    expect((await api.getPlaces(IDS)).json()).toMatchObject({
      results: [{ name: 'Tatte' }, { name: 'Sarma' }],
      unlistedIds: [],
    });
  });

  it('marks only the name whose call fails as failed in /matches', async () => {
    await startApi();
    api.yelp.intercept = url => (url.search.includes('tatte') ? OUTAGE_RESPONSE : undefined);

    const response = await api.postMatches([{ name: 'Tatte' }, { name: 'Sarma' }]);

    expect(response.json().matches).toMatchObject([{ status: 'failed' }, { status: 'matched' }]);
  });

  it.each([
    ['/places', () => api.getPlaces(IDS)],
    ['/matches', () => api.postMatches([{ name: 'Tatte' }, { name: 'Sarma' }])],
  ])('gets 503 from %s when every call fails', async (_route, sendRequest) => {
    await startApi();
    api.yelp.intercept = () => OUTAGE_RESPONSE;

    expect((await sendRequest()).statusCode).toBe(503);
  });
});

describe('the pace of Yelp calls', () => {
  it('sends only callsPerSecond calls within a timeout of one second', async () => {
    await startApi({ callsPerSecond: 2, timeoutMs: 1_000 });

    await api.getPlaces(IDS);

    expect(api.yelp.requestUrls).toHaveLength(2);
  });

  it('sends the remaining calls in the following second', async () => {
    await startApi({ callsPerSecond: 2 });

    expect((await api.getPlaces(IDS)).json().results).toHaveLength(3);
  });

  it('is named in the log when it makes a request time out', async () => {
    await startApi({ callsPerSecond: 1, timeoutMs: 100 });
    api.yelp.intercept = () => new Promise(() => {});

    await api.getPlaces(IDS);

    expect(api.logLines.join()).toContain('2 calls held by YELP_CALLS_PER_SECOND');
  });

  it('sends a search before the waiting calls of /places', async () => {
    await startApi({ callsPerSecond: 1 });
    const placesResponse = api.getPlaces(IDS.slice(0, 2));
    await waitUntil(() => api.yelp.requestUrls.length === 1);

    await Promise.all([api.getSearchPage(), placesResponse]);

    expect(api.yelp.requestUrls[1].pathname).toBe('/v3/businesses/search');
  });
});

it('serves a request from a shared call that outlasts the request which started it', async () => {
  await startApi({ timeoutMs: 1_000 });
  let sendYelpResponse;
  api.yelp.intercept = () => new Promise(resolve => (sendYelpResponse = resolve));
  const timedOutResponse = await api.getSearchPage();

  const pendingResponse = api.getSearchPage();
  sendYelpResponse();

  expect([timedOutResponse.statusCode, (await pendingResponse).statusCode]).toEqual([503, 200]);
  expect(api.yelp.requestUrls).toHaveLength(1);
});
