import { type FakeYelp, startFakeYelp, YELP_API_KEY } from './fakeYelp';
import { createTestApi, FRIDAY_NOON_IN_BOSTON, type TestApi } from './testApi';
import { createYelpSource, type YelpSourceOptions } from '../src/sources/yelp';

export interface YelpTestApi extends TestApi {
  /** The server's address, for a test that calls it through the app. */
  url: string;
  yelp: FakeYelp;
  /** Has no effect when the options have a `getNow`. */
  setNow(isoTimestamp: string): void;
}

/** Starts the real server over the Yelp source, which calls a fake Yelp without effective limits. */
export async function startYelpTestApi(
  options: Partial<YelpSourceOptions> = {},
): Promise<YelpTestApi> {
  let now = FRIDAY_NOON_IN_BOSTON;
  const { getNow = () => now } = options;
  const yelp = await startFakeYelp();
  const source = createYelpSource({
    apiKey: YELP_API_KEY,
    apiUrl: yelp.url,
    callsPerSecond: Number.MAX_SAFE_INTEGER,
    dailyCallsPerClient: Number.MAX_SAFE_INTEGER,
    getNow,
    ...options,
  });
  const api = createTestApi({ source, getNow });

  return {
    ...api,
    url: await api.server.listen({ host: '127.0.0.1', port: 0 }),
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
