import { screen } from '@testing-library/react-native';

import { getReceivedResults, rewriteResponses } from '../support/responses';
import {
  getFirstRow,
  getNames,
  openSearchWithNearest,
  readListedNames,
} from '../support/searchActions';
import { emitAppState } from '../support/systemEvents';
import { backend, device, runEvent } from '../support/testApp';
import {
  checkSearchResults,
  getButton,
  getRequestUrls,
  getStoredState,
  openSearch,
  pressElement,
  pullToRefresh,
} from '../support/userActions';

it('removes a restaurant when its checkbox is unticked', async () => {
  await openSearch();
  await checkSearchResults(2);

  await checkSearchResults(1);

  expect(screen.getByText('1 on the wheel')).toBeVisible();
});

it('leaves a saved entry unchanged by a later search', async () => {
  await openSearch();
  const [{ providerId }] = await checkSearchResults(1);
  const storedLists = getStoredState('wheel').lists;

  backend.overrideRestaurant(providerId, { rating: 1.2 });
  await pullToRefresh('result-list');

  expect(getFirstRow()).toHaveAccessibleName(/Rated 1.2/);
  expect(getStoredState('wheel').lists).toEqual(storedLists);
});

it.each([
  ['the first credit above', '© First'],
  ['every credit below', '© First, Second'],
])('shows %s the results', async (_name, expectedText) => {
  rewriteResponses('/source', body => ({ ...body, attributionText: '© First, Second' }));

  await openSearch();

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('announces the result count to a screen reader', async () => {
  await openSearch();

  expect(device.announcements).toContain('20 places found');
});

it("describes a row's rating and price in words", async () => {
  await openSearchWithNearest({ rating: 4.3, reviewCount: 1200, priceLevel: 2 });

  expect(getFirstRow()).toHaveAccessibleName(
    /Rated 4.3 out of 5, 1,200 reviews, Moderately priced, .* miles/,
  );
});

it('opens Details from a response that is too large for the cache', async () => {
  const { name } = await openSearchWithNearest({ brand: 'x'.repeat(1_000_000) });

  await pressElement(getFirstRow());

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

it('refreshes stale results on return to the app', async () => {
  await openSearch();

  jest.setSystemTime(Date.now() + 31 * 60_000);
  await runEvent(() => emitAppState('active'));

  expect(getRequestUrls('/search')).toHaveLength(2);
});

describe('with a newer server', () => {
  function rewriteFirstRecord(fields) {
    rewriteResponses('/search', ({ results: [firstRecord, ...otherRecords], ...body }) => ({
      ...body,
      results: [{ ...firstRecord, ...fields }, ...otherRecords],
    }));
  }

  it('lists a record with unknown fields and list values', async () => {
    rewriteFirstRecord({
      name: 'Injera House',
      categoryAliases: ['ethiopian'],
      kinds: ['nightcap'],
      features: ['valetParking'],
      noiseLevel: 3,
    });

    await openSearch();

    expect(getFirstRow()).toHaveTextContent(/^Injera House/);
  });

  it('lists the rest of a page that has an invalid record', async () => {
    rewriteFirstRecord({ latitude: null });

    await openSearch();

    expect(await readListedNames()).toEqual(getNames(getReceivedResults().slice(1)));
  });

  it('offers the known filters of a source that also has an unknown one', async () => {
    rewriteResponses('/source', body => ({
      ...body,
      supportedFilters: ['hasPatio', 'priceLevels'],
    }));

    await openSearch();

    expect(getButton('Price: any')).toBeVisible();
  });
});
