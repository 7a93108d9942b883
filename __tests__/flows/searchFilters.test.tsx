import { screen } from '@testing-library/react-native';

import { backend, delayNextResponse, restartApp, runEvent } from '../support/testApp';
import {
  applyFilters,
  getButton,
  getLastSearchParameters,
  getListedResults,
  getRequestUrls,
  openSearch,
  pressButton,
  pullToRefresh,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

it.each([
  ['1 mi', '1609'],
  ['25 mi', '40000'],
])('sends the distance %s as %s meters', async (label, expectedRadius) => {
  await openSearch();
  await pressButton('Distance: 5 mi');

  await selectOption(label);
  await pressButton('Show places');

  expect(getLastSearchParameters().radiusMeters).toBe(expectedRadius);
});

it('sends several edits as one search with comma-separated values', async () => {
  await openSearch();

  await applyFilters('Thai', 'Pizza', 'Expensive', 'Inexpensive');

  expect(getRequestUrls('/search')).toHaveLength(2);
  expect(getLastSearchParameters()).toMatchObject({ categories: 'pizza,thai', priceLevels: '1,3' });
});

it('remembers the filters across a restart', async () => {
  await openSearch();
  await applyFilters('Thai');

  await restartApp();
  await pressButton('Find restaurants');

  expect(getButton('Food: Thai')).toBeVisible();
});

it('clears the filters on Reset', async () => {
  await openSearch();
  await applyFilters('Thai');

  await pressButton('Food: Thai');
  await pressButton('Reset');
  await pressButton('Show places');

  expect(getButton('Food: any')).toBeVisible();
});

it('hides the filters that the source does not support', async () => {
  backend.setSupportedFilters([]);
  await openSearch();

  await pressButton('Food: any');

  expect(screen.queryByText('Price', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('stops sending a saved filter that the source no longer supports', async () => {
  await openSearch();
  await applyFilters('Inexpensive');

  backend.setSupportedFilters([]);
  await restartApp();
  await pressButton('Find restaurants');

  expect(getLastSearchParameters().priceLevels).toBeUndefined();
  expect(getListedResults()).toHaveLength(20);
});

it('lists a restaurant with no hours only when the switch is on', async () => {
  await openSearch();
  backend.overrideRestaurant(getListedResults()[0].providerId, { openIntervals: null });
  await pullToRefresh('result-list');
  expect(screen.queryByText('Hours not listed')).toBeNull();

  await pressButton('Food: any');
  await toggleSwitch('Include places with no listed hours');
  await pressButton('Show places');

  expect(screen.getAllByTestId('restaurant-row')[0]).toHaveTextContent(/Hours not listed/);
});

it('ignores a slow response to earlier filters', async () => {
  await openSearch();
  const releaseResponse = delayNextResponse();
  await applyFilters('Thai');
  await applyFilters('Thai', 'Pizza');

  await runEvent(releaseResponse);

  expect(getListedResults()).toHaveLength(20);
  expect(getListedResults().filter(result => !result.categoryAliases.includes('pizza'))).toEqual(
    [],
  );
});
