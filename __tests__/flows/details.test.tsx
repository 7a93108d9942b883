import { screen } from '@testing-library/react-native';

import {
  createTestCustomEntry,
  createTestFoundEntry,
  createTestInterval,
} from '../support/fixtures';
import { storePlannedTime } from '../support/listActions';
import { addNamedRestaurants } from '../support/namedRestaurants';
import { getHoursRows, openEntryDetails } from '../support/restaurantActions';
import { openSearchMode } from '../support/searchActions';
import { backend, device, runEvent, setScenario } from '../support/testApp';
import {
  checkSearchResults,
  fillField,
  getButton,
  getField,
  getStoredState,
  openFirstResult,
  openSearch,
  pressButton,
  pressElement,
  queryButton,
  renderAppWithResults,
  selectOption,
} from '../support/userActions';

/** Opens Details from My list for a saved restaurant, after `arrange` has changed its situation. */
async function openSavedRestaurant(arrange = () => {}) {
  const [result] = await renderAppWithResults(1);
  await runEvent(() => arrange(result.providerId));
  await pressButton('My list');
  await pressElement(screen.getByTestId('entry-row'));
  return result;
}

it('adds the restaurant to the wheel', async () => {
  await openSearch();
  const result = await openFirstResult();

  await pressButton('Add to wheel');
  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: `On wheel: ${result.name}` })).toBeChecked();
});

it("shows the opened row's distance and origin for a restaurant saved from another search", async () => {
  device.permission = 'denied';
  await openSearchMode('Zip code');
  await fillField('Zip code', '02108');
  const [{ name }] = await checkSearchResults(1);
  await selectOption('Map');

  await pressButton(new RegExp(`^${name},`));

  expect(screen.getByText(/ mi from where you searched$/)).toBeVisible();
});

it.each(['Undo', 'Add to wheel'])(
  'restores a removed entry with its notes after "%s"',
  async buttonName => {
    await openEntryDetails({ ...createTestFoundEntry(), notes: 'Cash only' });
    await pressButton('Remove from wheel');

    await pressButton(buttonName);

    expect(getButton('Edit notes: Cash only')).toBeVisible();
  },
);

describe('when the rating and price have changed', () => {
  const changes = { rating: 2.1, reviewCount: 7, priceLevel: 4 };

  beforeEach(async () => {
    await openSavedRestaurant(providerId => backend.overrideRestaurant(providerId, changes));
  });

  it('shows the current ones', () => {
    expect(screen.getByText(/^2\.1 \(7 reviews\) · \$\$\$\$ · /)).toBeVisible();
  });

  it('saves the current ones', () => {
    expect(getStoredState('wheel').lists[0].entries[0]).toMatchObject(changes);
  });
});

it.each([
  ["You're offline", () => device.setOffline(true)],
  ['No longer listed', providerId => backend.unlistRestaurant(providerId)],
  ["Couldn't refresh", () => setScenario('unavailable')],
])('shows the snapshot with the notice "%s"', async (expectedReason, arrange) => {
  const result = await openSavedRestaurant(arrange);

  expect(screen.getByText(`${expectedReason} — showing saved details`)).toBeVisible();
  expect(screen.getByText(result.address)).toBeVisible();
});

it("lists the week's hours, with the whole of today", async () => {
  const endedIntervals = [createTestInterval('08T07:00', '08T10:00')];

  await openEntryDetails(createTestFoundEntry({ endedIntervals }));

  expect(getHoursRows()).toEqual([
    ['Today', '7 – 10 AM,', '11 AM – 11 PM'],
    ['Sat', '11 AM – 11 PM'],
    ['Sun – Thu', 'Closed'],
  ]);
});

it('shows the status at the planned time beside the present one', async () => {
  storePlannedTime('2027-01-09T09:00:00-08:00');

  await openEntryDetails(createTestFoundEntry());

  expect(screen.getByText('Open until 11 PM')).toBeVisible();
  expect(screen.getByText('Sat 9 AM: Closed then · opens 11 AM')).toBeVisible();
});

describe('a custom entry', () => {
  it('opens in the form after "Edit"', async () => {
    await openEntryDetails(createTestCustomEntry('Tenoch'));

    await pressButton('Edit');

    expect(getField('Name')).toHaveDisplayValue('Tenoch');
  });

  it('shows the chosen restaurant after "Find this restaurant"', async () => {
    await addNamedRestaurants(backend);
    await openEntryDetails(createTestCustomEntry('tenoch'));
    setScenario('normal');

    await pressButton('Find this restaurant');
    await pressButton(/^Tenoch, 48 Front St/);

    expect(screen.getByText(/^48 Front St/)).toBeVisible();
    expect(getButton('Directions')).toBeEnabled();
  });

  it('shows its distance in place of that button with coordinates', async () => {
    const coordinates = { latitude: 34.1, longitude: -118.4 };

    await openEntryDetails(createTestCustomEntry('Tenoch', { coordinates }));

    expect(screen.getByText('1.8 mi from you')).toBeVisible();
    expect(queryButton('Find this restaurant')).toBeNull();
  });
});
