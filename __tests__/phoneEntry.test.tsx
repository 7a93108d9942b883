import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

const mockStartupEvents = [];

jest.mock('@sentry/react-native', () => ({
  init: () => mockStartupEvents.push('Sentry initialized'),
}));
jest.mock('react-native-safe-area-context', () => {
  mockStartupEvents.push('app loaded');
  return require('react-native-safe-area-context/jest/mock').default;
});
jest.mock('react-native-maps', () => {
  mockStartupEvents.push('native services loaded');
  return 'MapView';
});
jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-config', () => ({ Config: { API_URL: 'https://api.example' } }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-sound', () => ({ setCategory: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  require('../index');
});

it('initializes Sentry before it loads the app and the native services', () => {
  expect(mockStartupEvents).toEqual(['Sentry initialized', 'app loaded', 'native services loaded']);
});

it('registers one component, named Noshwheel', () => {
  expect(registerComponent.mock.calls).toEqual([['Noshwheel', expect.any(Function)]]);
});

it('shows the empty wheel on a first launch with the native services', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByText('Add at least two restaurants to spin')).toBeOnTheScreen();
});

it('provides no map on Android without GOOGLE_MAPS_API_KEY', () => {
  const { createNativeServices } = require('../src/services/native');
  const platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');

  const { components } = createNativeServices();
  platformReplacement.restore();

  expect(components.PinMap).toBeNull();
});
