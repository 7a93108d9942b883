import { screen } from '@testing-library/react-native';

import { createTestCustomEntries, createTestSearchResult } from '../support/fixtures';
import { getReceivedResults } from '../support/responses';
import {
  backend,
  delayNextResponse,
  device,
  renderApp,
  restartApp,
  runEvent,
  setScenario,
} from '../support/testApp';
import {
  finishSpin,
  getButton,
  getField,
  getHeadingText,
  getLastSearchParameters,
  getStoredState,
  getWheelNames,
  openSearch,
  pressButton,
  pullToRefresh,
  queryButton,
  renderAppWithEntries,
  spinWheel,
  toggleCheckbox,
  toggleSwitch,
} from '../support/userActions';

const QUICK_SPIN = 'Pick something open near me';

it('reaches a result with one tap from launch', async () => {
  await renderApp();

  await spinWheel(QUICK_SPIN);

  expect(screen.getByText('The wheel says')).toBeVisible();
  expect(getButton('Directions')).toBeEnabled();
});

it('samples 8 restaurants from the nearest 40', async () => {
  await renderApp();

  await pressButton(QUICK_SPIN);

  const nearestResults = getStoredState('searchCache').searches[0].response.results;
  expect(nearestResults).toHaveLength(40);
  expect(getWheelNames()).toHaveLength(8);
  expect(nearestResults.map(({ name }) => name)).toEqual(expect.arrayContaining(getWheelNames()));
});

describe('with saved filters', () => {
  beforeEach(async () => {
    await openSearch();
    await pressButton('Food: any');
    await toggleCheckbox('Pizza');
    await toggleCheckbox('Inexpensive');
    await toggleSwitch('Include places with no listed hours');
    await pressButton('Show places');
  });

  it('applies them, except for unknown hours', async () => {
    await pressButton('Back');

    await spinWheel(QUICK_SPIN);

    expect(getLastSearchParameters()).toMatchObject({ categories: 'pizza', priceLevels: '1' });
    expect(getLastSearchParameters().includeUnknownHours).toBeUndefined();
  });

  it('names them on the result', async () => {
    await pressButton('Back');

    await spinWheel(QUICK_SPIN);

    expect(screen.getByText('Your filters: Pizza · $')).toBeVisible();
  });

  it('drops a filter that the source no longer supports', async () => {
    backend.setSupportedFilters([]);
    await restartApp();

    await spinWheel(QUICK_SPIN);

    expect(screen.getByText('Your filters: Pizza')).toBeVisible();
  });

  it('shows a single match without a spin', async () => {
    const [match] = getReceivedResults();
    const { openIntervals } = createTestSearchResult();
    backend.overrideRestaurant(match.providerId, { openIntervals });
    while (getReceivedResults().length > 1) {
      const [, ...otherResults] = getReceivedResults();
      otherResults.forEach(result => backend.unlistRestaurant(result.providerId));
      await pullToRefresh('result-list');
    }
    await pressButton('Back');

    await pressButton(QUICK_SPIN);

    expect(screen.getByText('The only match near you')).toBeVisible();
    expect(getHeadingText()).toBe(match.name);
  });
});

it('removes only from the temporary wheel', async () => {
  await renderApp();
  await spinWheel(QUICK_SPIN);
  const selectedName = getHeadingText();
  await pressButton('Save to My list');

  await pressButton('Remove from wheel and spin again');

  expect(getWheelNames()).toHaveLength(7);
  expect(getStoredState('wheel').lists[0].entries).toMatchObject([{ name: selectedName }]);
});

it('offers to save the result in place of skipping it', async () => {
  await renderApp();

  await spinWheel(QUICK_SPIN);

  expect(getButton('Save to My list')).toBeEnabled();
  expect(queryButton('Skip today and spin again')).toBeNull();
});

it('shows the saved list again after the result', async () => {
  await renderAppWithEntries(createTestCustomEntries(2));
  await spinWheel(QUICK_SPIN);

  await pressButton('Close');

  expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
});

it('does not spin when the user has left the wheel during the search', async () => {
  await renderApp();
  const releaseResponse = delayNextResponse();
  await pressButton(QUICK_SPIN);
  await pressButton('Settings');

  await runEvent(releaseResponse);
  await finishSpin();

  expect(getHeadingText()).toBe('Settings');
});

it('offers a zip code search without the location permission', async () => {
  device.permission = 'denied';
  await renderApp();

  await pressButton(QUICK_SPIN);
  await pressButton('Use a zip code');

  expect(getField('Zip code')).toBeVisible();
});

it('offers the saved list when offline', async () => {
  device.setOffline(true);
  await renderAppWithEntries(createTestCustomEntries(2));

  await pressButton(QUICK_SPIN);
  await spinWheel('Spin my list');

  expect(getHeadingText()).toMatch(/^Place [12]$/);
});

it('offers the filters when nothing matches', async () => {
  setScenario('empty');
  await renderApp();

  await pressButton(QUICK_SPIN);
  await pressButton('Change filters');

  expect(getHeadingText()).toBe('Filters');
});

it('uses the first page when the second fails', async () => {
  await renderApp();
  const releaseFirstPage = delayNextResponse();
  await pressButton(QUICK_SPIN);

  setScenario('unavailable');
  await runEvent(releaseFirstPage);

  expect(getWheelNames()).toHaveLength(8);
});
