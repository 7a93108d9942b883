import { NativeModules } from 'react-native';
import { Config } from 'react-native-config';

import { getApiBaseUrl } from './apiBaseUrl';

jest.mock('react-native-config', () => ({ Config: {} }));

afterEach(() => jest.restoreAllMocks());

describe('in a debug build', () => {
  it.each([
    ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:3000'],
    ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
    ['http://[fd00::1]:8081/index.bundle', 'http://[fd00::1]:3000'],
    ['http://laptop.local/index.bundle', 'http://laptop.local:3000'],
    ['file:///Noshwheel.app/main.jsbundle', 'http://localhost:3000'],
  ])('derives the URL from the bundle URL %s', (scriptURL, expectedUrl) => {
    Config.API_URL = '';
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

    expect(getApiBaseUrl()).toBe(expectedUrl);
  });

  it('accepts an HTTP API_URL', () => {
    Config.API_URL = 'http://staging.example:4000';

    expect(getApiBaseUrl()).toBe('http://staging.example:4000');
  });
});

describe('in a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(globalThis, '__DEV__', false);
  });

  it('returns an HTTPS API_URL', () => {
    Config.API_URL = 'https://api.example.com';

    expect(getApiBaseUrl()).toBe('https://api.example.com');
  });

  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'throws when API_URL is %p',
    apiUrl => {
      Config.API_URL = apiUrl;

      expect(getApiBaseUrl).toThrow('API_URL must be an HTTPS URL in a release build');
    },
  );
});
