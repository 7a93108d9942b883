import { screen } from '@testing-library/react-native';

import { emitAppState } from '../support/systemEvents';
import { advanceTime, backend, device, runEvent, services, setScenario } from '../support/testApp';
import {
  getLastSearchParameters,
  getListedResults,
  getRequestUrls,
  getStoredState,
  openSearch,
  pressButton,
  pullToRefresh,
  queryButton,
  renderAppWithResults,
  checkSearchResults,
} from '../support/userActions';

it('loads pages of 20 up to 200 distinct results', async () => {
  await openSearch();

  for (let pageCount = 1; pageCount < 10; pageCount++) {
    expect(getListedResults()).toHaveLength(pageCount * 20);
    await pressButton('Load more');
  }

  expect(new Set(getListedResults().map(result => result.providerId)).size).toBe(200);
  expect(queryButton('Load more')).toBeNull();
});

it('keeps the listed results when "Load more" fails', async () => {
  await openSearch();

  setScenario('rateLimited');
  await pressButton('Load more');

  expect(getListedResults()).toHaveLength(20);
  expect(screen.getByText('Too many searches, try again in a minute')).toBeVisible();
});

it('loads the failed page on the next "Load more"', async () => {
  await openSearch();
  setScenario('unavailable');
  await pressButton('Load more');

  setScenario('normal');
  await pressButton('Load more');

  expect(getListedResults()).toHaveLength(40);
});

it('requests only the first page on a pull', async () => {
  await openSearch();
  await pressButton('Load more');

  await pullToRefresh('result-list');

  expect(getRequestUrls('/search')).toHaveLength(3);
  expect(getLastSearchParameters().offset).toBe('0');
});

it('removes a restaurant when its checkbox is unticked', async () => {
  await openSearch();
  await checkSearchResults(1);

  await checkSearchResults(1);

  expect(screen.getByText('0 on the wheel')).toBeVisible();
});

it('updates a saved entry from a later search', async () => {
  await openSearch();
  const [result] = await checkSearchResults(1);

  backend.overrideRestaurant(result.providerId, { rating: 1.2 });
  await pullToRefresh('result-list');

  expect(getStoredState('wheel').lists[0].entries[0].rating).toBe(1.2);
});

it("shows the source's attribution", async () => {
  await openSearch();

  expect(screen.getByText('Sample data')).toBeVisible();
});

it('announces the result count to a screen reader', async () => {
  await openSearch();

  expect(device.announcements).toContain('20 places found');
});

it("describes a card's rating and price in words", async () => {
  await openSearch();

  backend.overrideRestaurant(getListedResults()[0].providerId, { rating: 4.3, priceLevel: 2 });
  await pullToRefresh('result-list');

  expect(screen.getAllByTestId('restaurant-row')[0]).toHaveAccessibleName(
    /Rated 4.3 out of 5, [\d,]+ reviews, Moderately priced, .* miles away/,
  );
});

it('does not write the search cache when a card is ticked', async () => {
  await openSearch();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await checkSearchResults(1);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:wheel']);
});

it('keeps the loaded pages through a lost connection', async () => {
  await openSearch();
  await pressButton('Load more');
  await advanceTime(70_000);

  await runEvent(() => device.setOffline(true));
  await runEvent(() => device.setOffline(false));

  expect(getListedResults()).toHaveLength(40);
});

it('refreshes stale results on return to the app', async () => {
  await openSearch();

  jest.setSystemTime(Date.now() + 31 * 60_000);
  await runEvent(() => emitAppState('active'));

  expect(getRequestUrls('/search')).toHaveLength(2);
});

it('skips no result when restaurants close before "Load more"', async () => {
  await openSearch();
  await advanceTime(25 * 60_000);
  const openCount = getListedResults().length;

  await pressButton('Load more');

  expect(openCount).toBeLessThan(20);
  expect(getLastSearchParameters().offset).toBe(String(openCount));
});

it('does not write the search cache when the source is unchanged', async () => {
  await renderAppWithResults(1);
  await advanceTime(70_000);
  const setItem = jest.spyOn(services.storage, 'setItem');

  await pressButton('My list');

  expect(getRequestUrls('/source')).toHaveLength(2);
  expect(setItem).not.toHaveBeenCalled();
});
