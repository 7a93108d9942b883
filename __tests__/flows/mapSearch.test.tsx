import { screen } from '@testing-library/react-native';

import { getReceivedResults } from '../support/responses';
import {
  chooseCity,
  getRowNames,
  openSearchMode,
  panMap,
  typeAndPause,
} from '../support/searchActions';
import { device, runEvent, services } from '../support/testApp';
import {
  applyFilters,
  checkSearchResults,
  fillField,
  getButton,
  getLastSearchParameters,
  getRequestUrls,
  getStoredState,
  pressButton,
  selectOption,
} from '../support/userActions';

const CHICAGO = { latitude: 41.881, longitude: -87.623 };

it('does not search until a position is known', async () => {
  device.permission = 'denied';

  await openSearchMode('Map');

  expect(screen.getByText('Move the map to where you want to eat')).toBeOnTheScreen();
  expect(getRequestUrls('/search')).toEqual([]);
});

it('opens at the center of the last search', async () => {
  await openSearchMode('Zip code');
  await fillField('Zip code', '02108');

  await selectOption('Map');

  expect(getLastSearchParameters()).toMatchObject({
    mode: 'map',
    latitude: expect.stringMatching(/^42\.3/),
  });
});

it('offers the other modes in a build with no map', async () => {
  services.components.PinMap = null;
  await openSearchMode('Map');

  await pressButton('Use a zip code');

  expect(screen.getByRole('radio', { name: 'Zip code' })).toBeChecked();
});

describe('after a search', () => {
  beforeEach(() => openSearchMode('Map'));

  it("shows the user's position", () => {
    expect(screen.getByTestId('user-position')).toBeVisible();
  });

  it('marks only the pin of a restaurant on the wheel', async () => {
    const [{ name }] = await checkSearchResults(1);

    expect(getButton(/On the wheel$/)).toHaveAccessibleName(`Pin for ${name}, On the wheel`);
  });

  it("lists a tapped pin's restaurant first", async () => {
    const { name } = getReceivedResults().at(-1);

    await pressButton(`Pin for ${name}`);

    expect(getRowNames()[0]).toBe(name);
  });

  it('starts the next search with its nearest restaurant after a pin was tapped', async () => {
    await pressButton(`Pin for ${getReceivedResults()[9].name}`);
    await panMap({ latitude: 34.075, longitude: -118.4 });

    await pressButton('Search this area');

    expect(getRowNames()[0]).toBe(getReceivedResults()[0].name);
  });

  it('searches only the visible area when a filter changes', async () => {
    await panMap(CHICAGO);

    await applyFilters('Pizza');

    const pizzaUrls = getRequestUrls('/search').filter(url => url.includes('pizza'));
    expect(pizzaUrls).toEqual([expect.stringContaining('latitude=41.881&longitude=-87.623')]);
  });

  it('repeats the search when the map has not moved', async () => {
    const requestCount = getRequestUrls('/search').length;

    await pressButton('Search this area');

    expect(getRequestUrls('/search')).toHaveLength(requestCount + 1);
  });
});

describe('"Go to a city"', () => {
  beforeEach(async () => {
    await openSearchMode('Map');
    await pressButton('Go to a city');
  });

  it('searches around the chosen city', async () => {
    await chooseCity('Fort Worth, TX');

    expect(screen.getByText('Nearest to Fort Worth')).toBeOnTheScreen();
    expect(Number(getLastSearchParameters().latitude)).toBeCloseTo(32.73, 1);
  });

  it("stores the city as the origin of an added entry's distance", async () => {
    await chooseCity('Fort Worth, TX');

    await checkSearchResults(1);

    const [entry] = getStoredState('wheel').lists[0].entries;
    expect(entry.searchDistance.originName).toBe('Fort Worth');
  });

  it('returns to the user on "Near me"', async () => {
    await chooseCity('Fort Worth, TX');
    await pressButton('Go to a city');
    device.position = { status: 'success', coordinates: CHICAGO };

    await pressButton('Near me');

    expect(getLastSearchParameters().latitude).toBe('41.881');
  });

  it('reports an unknown name', async () => {
    await typeAndPause(/^City/, 'Qwxzv');

    expect(screen.getByText('No US city or neighborhood has that name')).toBeOnTheScreen();
  });

  it('reports a lost connection', async () => {
    await runEvent(() => device.setOffline(true));

    await typeAndPause(/^City/, 'Boston');

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });
});
