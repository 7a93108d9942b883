import { device, services } from './testApp';
import { BOSTON } from '../../server/test/catalogFixtures';
import { startYelpTestApi } from '../../server/test/yelpTestApi';

let api;

afterEach(() => api?.close());

/** Points the app at the real server over the Yelp source, whose fake lists `businesses`. */
export async function connectToYelp(businesses) {
  api = await startYelpTestApi({ getNow: () => new Date() });
  api.yelp.businesses = businesses;
  services.apiBaseUrl = api.url;
  device.position = { status: 'success', coordinates: BOSTON };
  return api.yelp;
}
