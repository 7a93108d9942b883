import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/utils/hours/duration';
import { createTestInterval } from '../support/fixtures';
import { getReceivedResults, rewriteResponses } from '../support/responses';
import { getNames, loadMorePages, readListedNames } from '../support/searchActions';
import { advanceTime, device, runEvent, setScenario } from '../support/testApp';
import {
  getLastSearchParameters,
  getRequestUrls,
  openSearch,
  pressButton,
  pullToRefresh,
  queryButton,
} from '../support/userActions';

/** Loads two pages at once to learn their results, and returns to the first page. */
async function openSearchAndGetTwoPages() {
  await openSearch();
  await loadMorePages(1);
  const searchResults = getReceivedResults();
  await pullToRefresh('result-list');
  return searchResults;
}

it('lists 20 more results on "Load more"', async () => {
  await openSearch();

  await pressButton('Load more');

  expect(await readListedNames()).toHaveLength(40);
});

it('ends with a note in place of "Load more" at 200 results', async () => {
  await openSearch();

  await loadMorePages(9);

  expect(screen.getByText(/^These are the nearest 200 as of 9:40 PM\./)).toBeVisible();
  expect(queryButton('Load more')).toBeNull();
});

it('says so when every match is listed', async () => {
  rewriteResponses('/search', body => ({ ...body, hasMore: false }));

  await openSearch();

  expect(screen.getByText("That's every match within 5 mi as of 9:40 PM.")).toBeVisible();
});

it('says that every match is listed when the tenth page is not full', async () => {
  await openSearch();
  await loadMorePages(8);
  rewriteResponses('/search', body => ({ ...body, results: body.results.slice(0, 5) }));

  await pressButton('Load more');

  expect(screen.getByText(/^That's every match/)).toBeVisible();
});

it('leaves no gap when restaurants open between two pages', async () => {
  jest.setSystemTime(Date.parse('2027-01-08T10:58:00-08:00'));
  const expectedResults = await openSearchAndGetTwoPages();
  await advanceTime(3 * MINUTE_MS);

  await pressButton('Load more');

  expect(await readListedNames()).toEqual(getNames(expectedResults));
});

it('leaves no gap when restaurants close between two pages', async () => {
  const expectedResults = (await openSearchAndGetTwoPages()).filter(
    ({ openIntervals }) => openIntervals[0].closesAt !== '2027-01-08T22:00:00-08:00',
  );
  await advanceTime(25 * MINUTE_MS);

  await pressButton('Load more');

  expect(await readListedNames()).toEqual(getNames(expectedResults));
});

it('does not claim that nothing matches when the whole first page has closed', async () => {
  const openIntervals = [createTestInterval('08T11:00', '08T21:45')];
  rewriteResponses('/search', body => ({
    ...body,
    results: body.results.map(record => ({ ...record, openIntervals })),
  }));
  await openSearch();

  await advanceTime(6 * MINUTE_MS);

  expect(screen.getByText('The nearest places have closed')).toBeVisible();
});

it('keeps the listed results when "Load more" fails', async () => {
  await openSearch();

  setScenario('rateLimited');
  await pressButton('Load more');

  expect(await readListedNames()).toHaveLength(20);
  expect(screen.getByText('Too many searches, try again in a minute')).toBeVisible();
});

it('loads the failed page on the next "Load more"', async () => {
  await openSearch();
  setScenario('unavailable');
  await pressButton('Load more');

  setScenario('normal');
  await pressButton('Load more');

  expect(await readListedNames()).toHaveLength(40);
});

it('requests only the first page on a pull', async () => {
  await openSearch();
  await pressButton('Load more');

  await pullToRefresh('result-list');

  expect(getRequestUrls('/search')).toHaveLength(3);
  expect(getLastSearchParameters().offset).toBe('0');
});

it('keeps the loaded pages through a lost connection', async () => {
  await openSearch();
  await pressButton('Load more');
  await advanceTime(70_000);

  await runEvent(() => device.setOffline(true));
  await runEvent(() => device.setOffline(false));

  expect(await readListedNames()).toHaveLength(40);
});
