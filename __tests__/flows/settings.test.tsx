import { screen } from '@testing-library/react-native';

import { createTestCustomEntries } from '../support/fixtures';
import { device, renderApp, restartApp, services } from '../support/testApp';
import {
  getButton,
  getStoredState,
  pressButton,
  renderAppWithEntries,
  renderAppWithResults,
  selectOption,
  spinWheel,
  toggleSwitch,
} from '../support/userActions';

async function spinWithSwitchOff(name) {
  await renderAppWithEntries(createTestCustomEntries(2));
  await pressButton('Settings');
  await toggleSwitch(name);
  await pressButton('Back');
  await spinWheel();
}

it('turns off only the sound', async () => {
  await spinWithSwitchOff('Sound');

  expect(device.soundPlayCount).toBe(0);
  expect(device.hapticEvents).toContain('tick');
});

it('turns off only the haptics', async () => {
  await spinWithSwitchOff('Haptics');

  expect(device.hapticEvents).toEqual([]);
  expect(device.soundPlayCount).toBe(1);
});

it('shows distances in kilometers', async () => {
  await renderApp();
  await pressButton('Settings');

  await selectOption('Kilometers');
  await restartApp();
  await pressButton('Find restaurants');

  expect(getButton('Distance: 8 km')).toBeVisible();
  expect(screen.getAllByTestId('restaurant-row')[0]).toHaveTextContent(/\d\.\d km/);
});

it('clears the cached searches and nothing else', async () => {
  await renderAppWithResults(2);
  const userData = [getStoredState('wheel'), getStoredState('settings')];
  await pressButton('Settings');

  await pressButton('Clear search cache');

  expect(getStoredState('searchCache').searches).toEqual([]);
  expect([getStoredState('wheel'), getStoredState('settings')]).toEqual(userData);
});

it('reports a search cache that could not be cleared', async () => {
  await renderAppWithResults(2);
  await pressButton('Settings');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressButton('Clear search cache');

  expect(screen.getByText(/Couldn't clear the search cache/)).toBeVisible();
});

describe('About', () => {
  beforeEach(async () => {
    services.appVersion = '9.8.7';
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^About/);
  });

  it('shows the version', () => {
    expect(screen.getByText('Version 9.8.7')).toBeVisible();
  });

  it("credits the server's source", () => {
    expect(screen.getByText('Sample data')).toBeVisible();
  });
});
