import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

import type { LocationService, PositionFailure, PositionResult } from '../Services';
import { checkPermission, requestPermission } from './locationPermission';

const POSITION_TIMEOUT_MS = 10_000;
const POSITION_OPTIONS = { timeout: POSITION_TIMEOUT_MS, maximumAge: 60_000 };
const GPS_REQUEST_DELAY_MS = 2_000;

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

function getCurrentPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    // After a SecurityException, the Android module calls neither callback.
    const timeoutTimer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);
    const gpsTimer = setTimeout(requestGpsPosition, GPS_REQUEST_DELAY_MS);

    function resolveResult(result: PositionResult): void {
      clearTimeout(timeoutTimer);
      clearTimeout(gpsTimer);
      resolve(result);
    }

    function handlePosition({
      coords: { latitude, longitude },
      timestamp,
    }: GeolocationResponse): void {
      resolveResult({ status: 'success', coordinates: { latitude, longitude }, timestamp });
    }

    // At low accuracy, Android asks only the network provider, which may never have a position.
    // This request fails under an approximate grant, so its error is ignored.
    function requestGpsPosition(): void {
      if (Platform.OS === 'android') {
        const options = { ...POSITION_OPTIONS, enableHighAccuracy: true };
        Geolocation.getCurrentPosition(handlePosition, () => {}, options);
      }
    }

    Geolocation.getCurrentPosition(
      handlePosition,
      error => resolveResult({ status: convertPositionError(error) }),
      { ...POSITION_OPTIONS, enableHighAccuracy: false },
    );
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

  return {
    checkPermission,
    requestPermission,
    getCurrentPosition,
    openPermissionSettings: () => Linking.openSettings(),
    openLocationSettings,
  };
}
