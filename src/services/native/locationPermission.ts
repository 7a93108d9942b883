import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestMultiple,
} from 'react-native-permissions';

import type { LocationPermission } from '../Services';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

const ANDROID_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

type AndroidStatuses = Record<(typeof ANDROID_PERMISSIONS)[number], PermissionStatus>;

function convertAndroidStatuses(statuses: AndroidStatuses): LocationPermission {
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'precise';
  }
  if (statuses[ACCESS_COARSE_LOCATION] === 'granted') {
    return 'approximate';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'blocked' ? 'blocked' : 'denied';
}

async function convertIosStatus(status: PermissionStatus): Promise<LocationPermission> {
  switch (status) {
    case 'granted':
    case 'limited':
      return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
    case 'denied': // Not requested yet.
      return 'denied';
    case 'blocked': // Also reported while Location Services is off.
      return 'blocked';
    case 'unavailable': // Restricted device-wide, by Screen Time or device management.
      return 'servicesOff';
  }
}

/** On Android a blocked permission is reported as `denied`; only a request tells them apart. */
export async function checkPermission(): Promise<LocationPermission> {
  return Platform.OS === 'android'
    ? convertAndroidStatuses(await checkMultiple(ANDROID_PERMISSIONS))
    : convertIosStatus(await check(LOCATION_WHEN_IN_USE));
}

export async function requestPermission(): Promise<LocationPermission> {
  // Under an approximate grant, a request on Android would prompt for precise location.
  const currentPermission = await checkPermission();
  if (currentPermission !== 'denied') {
    return currentPermission;
  }

  return Platform.OS === 'android'
    ? convertAndroidStatuses(await requestMultiple(ANDROID_PERMISSIONS))
    : convertIosStatus(await request(LOCATION_WHEN_IN_USE));
}
