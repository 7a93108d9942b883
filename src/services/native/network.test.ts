import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [{ type: 'none', isConnected: false }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, false],
  [{ type: 'unknown', isConnected: null }, false],
  [{ type: 'unknown', isConnected: false }, false],
])('reports the state %j as isOffline %s', (state, expectedIsOffline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onChange => onChange(state));

  createNetworkService().subscribe(listener);

  expect(listener.mock.calls).toEqual([[expectedIsOffline]]);
});

it('returns the latest state from isOffline', () => {
  NetInfo.addEventListener.mockImplementation(onChange =>
    onChange({ type: 'none', isConnected: false }),
  );

  expect(createNetworkService().isOffline()).toBe(true);
});

it("returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNetworkService().subscribe(jest.fn())).toBe(unsubscribe);
});

it('disables reachability polling', () => {
  createNetworkService();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
