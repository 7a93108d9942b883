import { screen } from '@testing-library/react-native';

import { getStoredEntries, reviewText } from '../support/listImportActions';
import { device, restartApp, runEvent, setScenario } from '../support/testApp';
import { getEntryNames, pressButton, renderAppWithResults } from '../support/userActions';

let restaurants;

// The friend has a fresh install, no connection and no location permission.
beforeEach(async () => {
  restaurants = await renderAppWithResults(2);
  await pressButton('My list');
  await pressButton('Share');
  await restartApp();
  device.storedItems.clear();
  device.permission = 'denied';
  device.isOffline = true;
  await restartApp();
  await pressButton('Add my own');
  await pressButton('Add several');
  await reviewText(device.sharedTexts[0]);
});

function expectSameRestaurants() {
  expect(getStoredEntries()).toMatchObject(
    restaurants.map(({ providerId, openIntervals }) => ({ providerId, openIntervals })),
  );
}

it('gives the same places offline', async () => {
  await pressButton('Add 2 places');

  expect(getEntryNames()).toEqual(restaurants.map(({ name }) => name));
});

it('gives Directions offline', async () => {
  const [{ name, latitude, longitude }] = restaurants;
  await pressButton('Add 2 places');

  await pressButton(new RegExp(`^${name}, `));
  await pressButton('Directions');

  expect(device.openedUrls).toEqual([expect.stringContaining(`=${latitude},${longitude}`)]);
});

describe('one tap on Review', () => {
  beforeEach(async () => {
    await runEvent(() => device.setOffline(false));
    await pressButton('Find these restaurants');
    await pressButton('Add 2 places');
  });

  it('restores the hours', () => {
    expectSameRestaurants();
  });

  it("stores no distance from a place's own coordinates", () => {
    expect(getStoredEntries().map(entry => entry.searchDistance)).toEqual([null, null]);
  });
});

describe('one tap on My list, once online', () => {
  beforeEach(async () => {
    await pressButton('Add 2 places');
    await runEvent(() => device.setOffline(false));
  });

  it('restores the hours', async () => {
    await pressButton('Look up hours for 2 places');

    expectSameRestaurants();
  });

  it('shows a failure', async () => {
    setScenario('unavailable');

    await pressButton('Look up hours for 2 places');

    expect(screen.getByText("Search isn't available right now")).toBeVisible();
  });
});
