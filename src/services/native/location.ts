import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

import type { LocationService, PositionFailure, PositionResult } from '../Services';
import { checkPermission, requestPermission } from './locationPermission';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;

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
    const timer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);

    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) => {
        clearTimeout(timer);
        resolve({ status: 'success', coordinates: { latitude, longitude } });
      },
      error => {
        clearTimeout(timer);
        resolve({ status: convertPositionError(error) });
      },
      {
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
        // High accuracy fails on Android under an approximate grant.
        enableHighAccuracy: false,
      },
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
