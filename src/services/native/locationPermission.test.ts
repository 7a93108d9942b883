import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  request,
  requestMultiple,
} from 'react-native-permissions';

import { checkPermission, requestPermission } from './locationPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });
  });

  it.each([
    ['granted', 'granted', 'precise'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
  ])('reports a check of fine %s and coarse %s as %s', async (fine, coarse, expected) => {
    checkMultiple.mockResolvedValue({ [FINE]: fine, [COARSE]: coarse });

    expect(await checkPermission()).toBe(expected);
  });

  it.each([
    ['granted', 'granted', 'precise'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports a request of fine %s and coarse %s as %s', async (fine, coarse, expected) => {
    requestMultiple.mockResolvedValueOnce({ [FINE]: fine, [COARSE]: coarse });

    expect(await requestPermission()).toBe(expected);
  });

  it('requests fine and coarse location in one prompt', async () => {
    await requestPermission();

    expect(requestMultiple.mock.calls).toEqual([[[FINE, COARSE]]]);
  });

  it('does not prompt for precise location under an approximate grant', async () => {
    checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });

    await requestPermission();

    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['full', 'precise'],
    ['reduced', 'approximate'],
  ])('reports a grant with %s accuracy as %s', async (accuracy, expected) => {
    check.mockResolvedValue('granted');
    checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await checkPermission()).toBe(expected);
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'servicesOff'],
  ])('reports the status %s as %s', async (status, expected) => {
    check.mockResolvedValue(status);

    expect(await checkPermission()).toBe(expected);
  });

  it('returns the result of the when-in-use prompt', async () => {
    check.mockResolvedValue('denied');
    request.mockResolvedValue('blocked');

    expect(await requestPermission()).toBe('blocked');
    expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
  });

  it('does not prompt when the permission is blocked', async () => {
    check.mockResolvedValue('blocked');

    await requestPermission();

    expect(request).not.toHaveBeenCalled();
  });
});
