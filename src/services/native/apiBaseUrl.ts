import { NativeModules } from 'react-native';
import { Config } from 'react-native-config';

import { isHttpsUrl } from '../isHttpsUrl';

const DEV_API_PORT = 3000;

/** Returns the host that served the bundle, or `localhost` for a bundle embedded in the app. */
function getMetroHost(): string {
  const scriptUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  return /^https?:\/\/([^/]+?)(?::\d+)?\//.exec(scriptUrl)?.[1] ?? 'localhost';
}

/** @throws In a release build, when `API_URL` is not an HTTPS URL. */
export function getApiBaseUrl(): string {
  const apiUrl = Config.API_URL ?? '';

  if (__DEV__) {
    return apiUrl || `http://${getMetroHost()}:${DEV_API_PORT}`;
  }
  if (!isHttpsUrl(apiUrl)) {
    throw new Error(`API_URL must be an HTTPS URL in a release build, received "${apiUrl}"`);
  }
  return apiUrl;
}
