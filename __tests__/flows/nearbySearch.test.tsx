import { screen } from '@testing-library/react-native';

import { readListedNames } from '../support/searchActions';
import { emitAppState } from '../support/systemEvents';
import { device, renderApp, runEvent } from '../support/testApp';
import {
  applyFilters,
  getButton,
  getLastSearchParameters,
  getStoredState,
  openSearch,
  pressButton,
  pullToRefresh,
} from '../support/userActions';

it('does not ask for the location at launch', async () => {
  device.permission = 'denied';

  await renderApp();

  expect(device.promptCount).toBe(0);
});

it('asks for the location once when Search opens', async () => {
  device.permission = 'denied';
  device.promptResponse = 'precise';

  await openSearch();

  expect(device.promptCount).toBe(1);
  expect(screen.getByText('Nearest to you')).toBeVisible();
});

it('sends the position rounded to 3 decimals', async () => {
  await openSearch();

  expect(getLastSearchParameters()).toMatchObject({ latitude: '34.074', longitude: '-118.4' });
});

it('stores the position rounded to 3 decimals', async () => {
  await openSearch();

  expect(getStoredState('settings')).toMatchObject({ lastLatitude: 34.074, lastLongitude: -118.4 });
});

it('searches with an approximate location', async () => {
  device.permission = 'approximate';

  await openSearch();

  expect(screen.getByText('Nearest to your approximate location')).toBeVisible();
});

it.each([
  ['blocked', 'permission'],
  ['servicesOff', 'location'],
])('links a %s permission to the %s settings', async (permission, expectedSettings) => {
  device.permission = permission;
  await openSearch();

  await pressButton('Open settings');

  expect(device.openedSettings).toEqual([expectedSettings]);
});

it('searches on return from the settings with the permission granted', async () => {
  device.permission = 'blocked';
  await openSearch();

  device.permission = 'precise';
  await runEvent(() => emitAppState('active'));

  expect(await readListedNames()).toHaveLength(20);
});

it('stays blocked when a later check reports denied, as on Android', async () => {
  device.permission = 'blocked';
  await openSearch();

  device.permission = 'denied';
  await runEvent(() => emitAppState('active'));

  expect(getButton('Open settings')).toBeVisible();
});

it('searches after "Try again" when the first fix timed out', async () => {
  const { position } = device;
  device.position = { status: 'timeout' };
  await openSearch();

  device.position = position;
  await pressButton('Try again');

  expect(await readListedNames()).toHaveLength(20);
});

it('falls back to the last position with a notice when the permission is revoked', async () => {
  await openSearch();

  device.permission = 'denied';
  await applyFilters('Thai');

  expect(screen.getByText('Location access is off — using your last known location')).toBeVisible();
  expect(getLastSearchParameters()).toMatchObject({ latitude: '34.074', categories: 'thai' });
});

it('searches from the new position on a pull', async () => {
  await openSearch();

  device.position = { status: 'success', coordinates: { latitude: 42.36, longitude: -71.06 } };
  await pullToRefresh('result-list');

  expect(getLastSearchParameters()).toMatchObject({ latitude: '42.36', longitude: '-71.06' });
});

it('keeps the loaded pages when the position drifts by 20 m', async () => {
  await openSearch();
  await pressButton('Load more');

  device.position = {
    status: 'success',
    coordinates: { latitude: 34.07344, longitude: -118.40036 },
  };
  await runEvent(() => emitAppState('active'));

  expect(await readListedNames()).toHaveLength(40);
});
