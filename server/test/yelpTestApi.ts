import { type FakeYelp, startFakeYelp, YELP_API_KEY } from './fakeYelp';
import { createTestApi, FRIDAY_NOON_IN_BOSTON, type TestApi } from './testApi';
import { createYelpSource, type YelpSourceOptions } from '../src/sources/yelp';

export interface YelpTestApi extends TestApi {
  yelp: FakeYelp;
  setNow(isoTimestamp: string): void;
}

/** Builds the real server over the Yelp source, which calls a fake Yelp over HTTP. */
export async function startYelpTestApi(
  options: Partial<Pick<YelpSourceOptions, 'apiKey' | 'timeoutMs'>> = {},
): Promise<YelpTestApi> {
  let now = FRIDAY_NOON_IN_BOSTON;
  const getNow = (): Date => now;
  const yelp = await startFakeYelp();
  const source = createYelpSource({ apiKey: YELP_API_KEY, apiUrl: yelp.url, getNow, ...options });
  const api = createTestApi({ source, getNow });

  return {
    ...api,
    yelp,
    setNow(isoTimestamp) {
      now = new Date(isoTimestamp);
    },
    async close() {
      await api.close();
      await yelp.close();
    },
  };
}
