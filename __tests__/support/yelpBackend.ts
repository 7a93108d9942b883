import { device, services } from './testApp';
import { startYelpTestApi } from '../../server/test/yelpTestApi';

/** Just south of every business that yelpFixtures.ts creates. */
const DEVICE_COORDINATES = { latitude: 42.357, longitude: -71.068 };

let api;

afterEach(() => api.close());

/** Points the app at the real server over the Yelp source, whose fake lists `businesses`. */
export async function connectToYelp(businesses) {
  api = await startYelpTestApi({ getNow: () => new Date() });
  api.yelp.businesses = businesses;
  services.apiBaseUrl = api.url;
  device.position = { status: 'success', coordinates: DEVICE_COORDINATES };
  return api.yelp;
}
