import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

import type { LocationService, PositionFailure, PositionResult } from '../Services';
import { checkPermission, requestPermission } from './locationPermission';
import { MINUTE_MS } from '../../utils/hours/duration';

const POSITION_TIMEOUT_MS = 10_000;
const GPS_REQUEST_DELAY_MS = 2_000;
const WATCH_DELAY_MS = 500;

function convertPositionError(error: GeolocationError): PositionFailure {
  if (error.code === error.PERMISSION_DENIED) {
    return 'denied';
  }
  // On Android this code means that no provider is enabled; on iOS, that no position was found.
  if (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android') {
    return 'servicesOff';
  }
  return 'timeout';
}

/** An approximate position is renewed only every 10 minutes on Android, and up to 20 on iOS. */
async function getMaximumAgeMs(): Promise<number> {
  const permission = await checkPermission().catch(() => null);
  if (permission !== 'approximate') {
    return MINUTE_MS;
  }
  return (Platform.OS === 'android' ? 11 : 21) * MINUTE_MS;
}

function requestPosition(maximumAge: number): Promise<PositionResult> {
  const options = { timeout: POSITION_TIMEOUT_MS, maximumAge, enableHighAccuracy: false };

  return new Promise(resolve => {
    // After a SecurityException, the Android module calls neither callback.
    const timeoutTimer = setTimeout(
      () => resolveResult({ status: 'timeout' }),
      POSITION_TIMEOUT_MS,
    );
    const secondRequestTimer =
      Platform.OS === 'android'
        ? setTimeout(requestGpsPosition, GPS_REQUEST_DELAY_MS)
        : setTimeout(watchPosition, WATCH_DELAY_MS);
    let watchId: number | undefined;

    function resolveResult(result: PositionResult): void {
      clearTimeout(timeoutTimer);
      clearTimeout(secondRequestTimer);
      if (watchId !== undefined) {
        Geolocation.clearWatch(watchId);
        watchId = undefined;
      }
      resolve(result);
    }

    function handlePosition({ coords, timestamp }: GeolocationResponse): void {
      // The iOS module passes on the system's first fix, however old it is.
      if (Platform.OS === 'android' || Date.now() - timestamp <= maximumAge) {
        const coordinates = { latitude: coords.latitude, longitude: coords.longitude };
        resolveResult({ status: 'success', coordinates, timestamp });
      }
    }

    function handleError(error: GeolocationError): void {
      resolveResult({ status: convertPositionError(error) });
    }

    // At low accuracy, Android asks only the network provider, which may never have a position.
    // This request fails under an approximate grant, so its error is ignored.
    function requestGpsPosition(): void {
      const gpsOptions = { ...options, enableHighAccuracy: true };
      Geolocation.getCurrentPosition(handlePosition, () => {}, gpsOptions);
    }

    // The iOS module stops after the first fix. By default, a watch waits for a move of 100 m.
    function watchPosition(): void {
      watchId = Geolocation.watchPosition(handlePosition, () => {}, { distanceFilter: 0 });
    }

    Geolocation.getCurrentPosition(handlePosition, handleError, options);
  });
}

function openLocationSettings(): Promise<void> {
  // iOS has no public URL for the Location Services page.
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  let pendingRequest: Promise<PositionResult> | null = null;

  // Concurrent callers share one request, since on iOS a second one ends the watch of the first.
  function getCurrentPosition(): Promise<PositionResult> {
    pendingRequest ??= getMaximumAgeMs()
      .then(requestPosition)
      .finally(() => {
        pendingRequest = null;
      });
    return pendingRequest;
  }

  return {
    checkPermission,
    requestPermission,
    getCurrentPosition,
    openPermissionSettings: () => Linking.openSettings(),
    openLocationSettings,
  };
}
