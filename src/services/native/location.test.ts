import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

import { createLocationService } from './location';
import { checkPermission } from './locationPermission';

jest.mock('./locationPermission', () => ({ checkPermission: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const COORDINATES = { latitude: 42.3601, longitude: -71.0589 };

jest.useFakeTimers();

/** As RNCGeolocation.mm and BaseLocationManager.java emit it. */
function createFix(ageMinutes) {
  return {
    coords: { ...COORDINATES, altitude: 12, accuracy: 65, heading: 0, speed: 0 },
    timestamp: Date.now() - ageMinutes * 60_000,
    mocked: false,
  };
}

function createSuccess({ timestamp }) {
  return { status: 'success', coordinates: COORDINATES, timestamp };
}

/** Android applies `maximumAge` to the system's last fix, and iOS does not. */
function setLastFix(fix) {
  Geolocation.getCurrentPosition.mockImplementationOnce((onSuccess, _onError, { maximumAge }) => {
    if (Platform.OS === 'ios' || Date.now() - fix.timestamp < maximumAge) {
      onSuccess(fix);
    }
  });
}

function getPosition(platform, permission = 'precise') {
  jest.replaceProperty(Platform, 'OS', platform);
  checkPermission.mockResolvedValue(permission);
  return createLocationService().getCurrentPosition();
}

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
  it.each([
    ['android', 'precise', 0],
    ['android', 'approximate', 5],
    ['android', 'approximate', 10],
    ['ios', 'precise', 0],
    ['ios', 'approximate', 20],
  ])(
    'on %s under a %s grant returns a fix that is %i minutes old',
    async (platform, permission, ageMinutes) => {
      const fix = createFix(ageMinutes);
      setLastFix(fix);

      expect(await getPosition(platform, permission)).toEqual(createSuccess(fix));
    },
  );

  it.each(['android', 'ios'])(
    'on %s times out after 10 s when the only fix is old',
    async platform => {
      setLastFix(createFix(5));
      const result = getPosition(platform);

      await jest.advanceTimersByTimeAsync(10_000);

      expect(await result).toEqual({ status: 'timeout' });
    },
  );

  it('on iOS returns the fix that follows an old one', async () => {
    setLastFix(createFix(90));
    const result = getPosition('ios');
    await jest.advanceTimersByTimeAsync(1_000);

    const [onPosition] = Geolocation.watchPosition.mock.lastCall;
    onPosition(createFix(0));

    expect(await result).toEqual(createSuccess(createFix(0)));
  });

  it('makes one native request for concurrent calls', async () => {
    checkPermission.mockResolvedValue('precise');
    const service = createLocationService();

    service.getCurrentPosition();
    service.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(100);

    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('makes a new native request after a timeout', async () => {
    checkPermission.mockResolvedValue('precise');
    const service = createLocationService();
    service.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    setLastFix(createFix(0));

    expect(await service.getCurrentPosition()).toEqual(createSuccess(createFix(0)));
  });

  it('on iOS stops watching at the timeout', async () => {
    getPosition('ios');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it.each([
    ['android', 'PERMISSION_DENIED', 'denied'],
    ['android', 'POSITION_UNAVAILABLE', 'servicesOff'],
    ['android', 'TIMEOUT', 'timeout'],
    ['ios', 'PERMISSION_DENIED', 'denied'],
    ['ios', 'POSITION_UNAVAILABLE', 'timeout'],
    ['ios', 'TIMEOUT', 'timeout'],
  ])('on %s reports %s as %s', async (platform, errorName, expectedStatus) => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
      onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
    );

    expect(await getPosition(platform)).toEqual({ status: expectedStatus });
  });

  it('uses GPS on Android when the network provider has no position after 2 s', async () => {
    const result = getPosition('android');
    await jest.advanceTimersByTimeAsync(2_000);

    const [onSuccess, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    onSuccess(createFix(0));

    expect(options.enableHighAccuracy).toBe(true);
    expect(await result).toEqual(createSuccess(createFix(0)));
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
