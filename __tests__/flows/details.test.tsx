import { fireEvent, screen } from '@testing-library/react-native';

import { createTestCustomEntry, createTestSearchResult } from '../support/fixtures';
import { backend, device, runEvent, setScenario } from '../support/testApp';
import {
  getButton,
  getStoredState,
  openFirstResult,
  openSearch,
  pressButton,
  pressElement,
  renderAppWithEntries,
  renderAppWithResults,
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

it('offers Undo after "Remove from wheel"', async () => {
  await openSavedRestaurant();
  await pressButton('Remove from wheel');
  expect(getButton('Add to wheel')).toBeVisible();

  await pressButton('Undo');

  expect(getButton('Remove from wheel')).toBeVisible();
});

it('shows and saves the current rating and price', async () => {
  const changes = { rating: 2.1, priceLevel: 4 };

  await openSavedRestaurant(providerId => backend.overrideRestaurant(providerId, changes));

  expect(screen.getByText(/^2\.1 .* · \$\$\$\$ · /)).toBeVisible();
  expect(getStoredState('wheel').lists[0].entries[0]).toMatchObject(changes);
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

it("expands the open status to the week's hours", async () => {
  const { openIntervals } = createTestSearchResult();
  await openSavedRestaurant(providerId =>
    backend.overrideRestaurant(providerId, { openIntervals }),
  );

  await pressButton('Open until 11 PM');

  expect(screen.getAllByText('11 AM – 11 PM')).toHaveLength(2);
});

it('calls the phone number', async () => {
  const result = await openSavedRestaurant();

  await pressButton(/^Call /);

  expect(device.openedUrls).toEqual([`tel:${result.phone}`]);
});

it('makes the phone number selectable on a device that cannot call', async () => {
  device.canOpenUrls = false;
  await openSavedRestaurant();

  await pressButton(/^Call /);

  expect(screen.getByText(/^\(\d{3}\) 555-/)).toHaveProp('selectable', true);
});

it('labels the link "Open website" for a restaurant with no rating', async () => {
  await openSavedRestaurant(providerId => backend.overrideRestaurant(providerId, { rating: null }));

  expect(getButton('Open website')).toBeVisible();
});

it('removes a photo that fails to load', async () => {
  const imageUrl = 'https://example.com/photo.jpg';
  await openSavedRestaurant(providerId => backend.overrideRestaurant(providerId, { imageUrl }));

  fireEvent(screen.getByTestId('photo', { includeHiddenElements: true }), 'error');

  expect(screen.queryByTestId('photo', { includeHiddenElements: true })).toBeNull();
});

it('loads the review page again after an error', async () => {
  await openSavedRestaurant();
  await pressButton('Open review page');
  fireEvent(screen.getByTestId('web-page'), 'error');

  await pressButton('Retry');

  expect(screen.getByTestId('web-page')).toBeVisible();
});

it("sends a custom entry's name and address to the maps app, but not its notes", async () => {
  const entry = createTestCustomEntry('Mac & Co', {
    address: '5 Elm St #2',
    notes: 'Door code 1234',
  });
  await renderAppWithEntries([entry]);
  await pressButton('My list');
  await pressElement(screen.getByTestId('entry-row'));

  await pressButton('Directions');

  expect(device.openedUrls).toEqual([
    'https://maps.apple.com/search?query=Mac%20%26%20Co%2C%205%20Elm%20St%20%232',
  ]);
});
