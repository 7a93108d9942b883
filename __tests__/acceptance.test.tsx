import { calculateDistanceMeters } from '@noshwheel/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createTestCustomEntries, createSeededBytes } from './support/fixtures';
import { getReceivedResults } from './support/responses';
import { getNames, getRowNames, readListedNames } from './support/searchActions';
import { setPlatform } from './support/systemEvents';
import { device, renderApp, restartApp, services } from './support/testApp';
import {
  applyFilters,
  fillField,
  getButton,
  getHeadingText,
  getWheelNames,
  openFirstResult,
  openSearch,
  pressButton,
  queryButton,
  renderAppWithEntries,
  renderAppWithResults,
  selectOption,
  spinWheel,
  checkSearchResults,
} from './support/userActions';

const HIDDEN = { includeHiddenElements: true };

const PLATFORMS = [
  { os: 'ios', version: '26.0', mapsUrl: 'https://maps.apple.com/directions?destination=' },
  { os: 'android', version: 36, mapsUrl: 'https://www.google.com/maps/dir/?api=1&destination=' },
];

/** Segment `i` of 4 is drawn centered at `90 * i` degrees, and the pointer is at 0 degrees. */
function getIndexUnderPointer() {
  const [{ rotate }] = getAnimatedStyle(screen.getByTestId('wheel-face', HIDDEN)).transform;
  return [0, 1, 2, 3].find(index => (90 * index + parseFloat(rotate) + 45) % 360 < 90);
}

describe.each(PLATFORMS)('on $os', platform => {
  beforeEach(() => setPlatform(platform));

  it('1. asks for two restaurants and disables Spin on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('Add at least two restaurants to spin')).toBeVisible();
    expect(getButton('Spin')).toBeDisabled();
  });

  it('2. lists only open $ pizza places within 5 miles, nearest first', async () => {
    await openSearch();

    await applyFilters('Pizza', 'Inexpensive');

    const results = getReceivedResults();
    const distances = results.map(result => result.distanceMeters);
    expect(await readListedNames()).toEqual(getNames(results));
    expect(results.length).toBeGreaterThan(1);
    for (const result of results) {
      expect(result.categoryAliases).toContain('pizza');
      expect(result).toMatchObject({ priceLevel: 1, isClosed: false });
    }
    expect(Math.max(...distances)).toBeLessThanOrEqual(5 * 1609);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  });

  it('3. explains a denied location and offers Map and Zip code', async () => {
    device.permission = 'denied';

    await openSearch();

    expect(screen.getByText('Location access is off')).toBeVisible();
    expect(getButton('Use the map')).toBeEnabled();
    expect(getButton('Use a zip code')).toBeEnabled();
  });

  it('4a. rejects the zip code 9021', async () => {
    await openSearch();
    await selectOption('Zip code');

    await fillField('Zip code', '9021');
    await pressButton('Search');

    expect(screen.getByText('Enter a 5-digit US zip code')).toBeVisible();
  });

  it('4b. lists results with distances for the zip code 90210', async () => {
    await openSearch();
    await selectOption('Zip code');

    await fillField('Zip code', '90210');

    expect(screen.getByText('Nearest to 90210')).toBeVisible();
    expect(screen.getAllByTestId('restaurant-row')[0]).toHaveTextContent(/\d\.\d mi/);
  });

  it('5. moves the pins and the list to the center of the panned map', async () => {
    const chicago = { latitude: 41.881, longitude: -87.623 };
    await openSearch();
    await selectOption('Map');

    fireEvent(screen.getByTestId('map'), 'centerChange', chicago);
    await pressButton('Search this area');

    const [nearestResult] = getReceivedResults();
    expect(calculateDistanceMeters(chicago, nearestResult)).toBeLessThan(1609);
    expect(getButton(`Pin for ${nearestResult.name}`)).toBeVisible();
    expect(getRowNames()[0]).toBe(nearestResult.name);
  });

  it('6. keeps three results and one custom entry on the wheel across a restart', async () => {
    const results = await renderAppWithResults(3);
    await pressButton('Add my own');
    await fillField('Name', 'Home');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getAllByTestId(/^segment-/)).toHaveLength(4);

    await restartApp();

    expect(getWheelNames()).toEqual([...results.map(result => result.name), 'Home']);
  });

  it('8. opens the maps app at the coordinates of the result', async () => {
    const results = await renderAppWithResults(2);
    await spinWheel();

    await pressButton('Directions');

    const { latitude, longitude } = results.find(result => result.name === getHeadingText());
    expect(device.openedUrls).toEqual([`${platform.mapsUrl}${latitude},${longitude}`]);
  });

  it('9. disables Directions for a custom entry with no address', async () => {
    await renderAppWithEntries(createTestCustomEntries(2));

    await spinWheel();

    expect(getButton('Directions')).toBeDisabled();
    expect(screen.getByText('Add an address to get directions')).toBeVisible();
  });

  it('10. shows the offline message in airplane mode, and still spins', async () => {
    device.setOffline(true);
    await renderAppWithEntries(createTestCustomEntries(2));

    await pressButton('Find restaurants');
    expect(screen.getByText("You're offline — you can still spin your saved list")).toBeVisible();

    await spinWheel();
    expect(screen.getByText('The wheel says')).toBeVisible();
  });

  it('11a. does not offer to add a restaurant that another search has added', async () => {
    await openSearch();
    await checkSearchResults(1);
    await selectOption('Map');

    await openFirstResult();

    expect(queryButton('Add to wheel')).toBeNull();
    expect(getButton('Remove from wheel')).toBeVisible();
  });

  it('11b. rejects a 31st entry', async () => {
    await renderAppWithEntries(createTestCustomEntries(30));
    await pressButton('Find restaurants');

    await checkSearchResults(1);

    expect(screen.getByText('The wheel holds up to 30 places')).toBeOnTheScreen();
    expect(screen.getByText('30 on the wheel')).toBeVisible();
  });

  it('12. opens the review page inside the app', async () => {
    await openSearch();
    const result = await openFirstResult();

    await pressButton('Open review page');

    expect(screen.getByTestId('web-page')).toHaveTextContent(result.providerUrl);
    expect(device.openedUrls).toEqual([]);
  });
});

// Slow, and the same on both platforms, so it runs once.
it('7. selects each of 4 entries in 40 spins, always the one under the pointer', async () => {
  services.getRandomBytes = createSeededBytes('ios');
  const entries = createTestCustomEntries(4);
  await renderAppWithEntries(entries);
  const selectedNames = new Set();

  for (let spinIndex = 0; spinIndex < 40; spinIndex++) {
    await spinWheel(spinIndex === 0 ? 'Spin' : 'Spin again');
    expect(getHeadingText()).toBe(entries[getIndexUnderPointer()].name);
    selectedNames.add(getHeadingText());
  }

  expect(selectedNames.size).toBe(4);
}, 300_000);
