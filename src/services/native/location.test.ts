import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

import { createLocationService } from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

jest.useFakeTimers();

afterEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

it('disables the permission prompts of the geolocation library', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

describe('getCurrentPosition', () => {
  it('returns only the coordinates of a position', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess({ coords: { latitude: 42.3601, longitude: -71.0589, altitude: 12 } }),
    );

    expect(await createLocationService().getCurrentPosition()).toEqual({
      status: 'success',
      coordinates: { latitude: 42.3601, longitude: -71.0589 },
    });
  });

  it('requests a recent position at an accuracy that an approximate grant allows', () => {
    createLocationService().getCurrentPosition();

    const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    expect(options).toEqual({ timeout: 10_000, maximumAge: 60_000, enableHighAccuracy: false });
  });

  it.each([
    ['android', 'PERMISSION_DENIED', 'denied'],
    ['android', 'POSITION_UNAVAILABLE', 'servicesOff'],
    ['android', 'TIMEOUT', 'timeout'],
    ['ios', 'PERMISSION_DENIED', 'denied'],
    ['ios', 'POSITION_UNAVAILABLE', 'timeout'],
    ['ios', 'TIMEOUT', 'timeout'],
  ])('on %s reports %s as %s', async (platform, errorName, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
      onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
    );

    expect(await createLocationService().getCurrentPosition()).toEqual({ status: expectedStatus });
  });

  it('uses GPS on Android when the network provider has no position after 2 s', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const coordinates = { latitude: 42.3601, longitude: -71.0589 };
    const result = createLocationService().getCurrentPosition();

    jest.advanceTimersByTime(2_000);
    const [onSuccess, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    onSuccess({ coords: coordinates });

    expect(options.enableHighAccuracy).toBe(true);
    expect(await result).toEqual({ status: 'success', coordinates });
  });

  it('times out after 10 s when the library calls neither callback', async () => {
    const result = createLocationService().getCurrentPosition();

    jest.advanceTimersByTime(10_000);

    expect(await result).toEqual({ status: 'timeout' });
  });
});

describe('openLocationSettings', () => {
  it('opens the device location page on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createLocationService().openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it("opens the app's settings page on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createLocationService().openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
