import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { DAY_MS } from '../../src/utils/hours/duration';
import { createTestFoundEntry, createTestList } from '../support/fixtures';
import { renderAppWithLists, storePlannedTime } from '../support/listActions';
import { createTestExpiredEntry, getTimestampDaysAgo } from '../support/listFixtures';
import { emitAppState } from '../support/systemEvents';
import {
  backend,
  delayNextResponse,
  device,
  runEvent,
  services,
  setScenario,
} from '../support/testApp';
import {
  getRequestUrls,
  openList,
  pressButton,
  pullToRefresh,
  renderAppWithEntries,
  selectOption,
  spinWheel,
} from '../support/userActions';

const OLD_UNLISTED_ENTRY = { ...createTestExpiredEntry('Grill'), isUnlisted: true };

/** Returns entries that the backend lists, with hours that were fetched `ageDays` ago. */
async function fetchEntries(count, ageDays) {
  const url = `${backend.url}/candidates?mode=zip&zip=90210&radiusMeters=40000`;
  const { data } = await axios.get(url);
  return data.results
    .slice(0, count)
    .map(result => createTestFoundEntry({ ...result, fetchedAt: getTimestampDaysAgo(ageDays) }));
}

/** Returns the ids of each `/places` request. */
function getRequestedIds() {
  return getRequestUrls('/places').map(url =>
    new URL(url, backend.url).searchParams.get('providerIds').split(','),
  );
}

function getProviderIds(entries) {
  return entries.map(entry => entry.providerId);
}

describe('at launch', () => {
  it('expired hours are renewed', async () => {
    await renderAppWithEntries(await fetchEntries(3, 9));
    await pressButton('My list');

    expect(screen.getAllByText(/^Open /)).toHaveLength(3);
  });

  it('30 expired entries cost one request', async () => {
    await renderAppWithEntries(await fetchEntries(30, 9));

    expect(getRequestedIds().map(ids => ids.length)).toEqual([30]);
  });

  it('30 expired entries cost one write', async () => {
    const setItem = jest.spyOn(services.storage, 'setItem');

    await renderAppWithEntries(await fetchEntries(30, 9));

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('only hours that run out within 2 days are requested', async () => {
    const [dueEntry] = await fetchEntries(1, 6.1);
    const recentEntry = createTestFoundEntry({ name: 'Deli', fetchedAt: getTimestampDaysAgo(5.9) });

    await renderAppWithEntries([recentEntry, dueEntry]);

    expect(getRequestedIds()).toEqual([[dueEntry.providerId]]);
  });

  it('an old entry without hours is requested', async () => {
    await renderAppWithEntries([{ ...createTestExpiredEntry('Deli'), openIntervals: null }]);

    expect(getRequestedIds()).toEqual([['Deli']]);
  });

  it('an unlisted entry causes no request', async () => {
    await renderAppWithEntries([OLD_UNLISTED_ENTRY]);

    expect(getRequestedIds()).toEqual([]);
  });

  it('an unlisted entry joins the request for another entry', async () => {
    await renderAppWithEntries([OLD_UNLISTED_ENTRY, createTestExpiredEntry('Deli')]);

    expect(getRequestedIds()).toEqual([['Grill', 'Deli']]);
  });

  it('the wheel says that it is refreshing expired hours', async () => {
    delayNextResponse();

    await renderAppWithEntries(['Deli', 'Diner'].map(createTestExpiredEntry));

    expect(screen.getByText('Refreshing hours…')).toBeVisible();
  });

  it('hours that run out before the planned time are requested', async () => {
    storePlannedTime('2027-01-14T12:30:00-08:00');
    const entries = await fetchEntries(2, 3);

    await renderAppWithEntries(entries);

    expect(getRequestedIds()).toEqual([getProviderIds(entries)]);
  });
});

it('requests hours that became due while the app was in the background', async () => {
  const entries = await fetchEntries(2, 0);
  await renderAppWithEntries(entries);

  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await runEvent(() => emitAppState('active'));

  expect(getRequestedIds()).toEqual([getProviderIds(entries)]);
});

it("requests another list's hours only when it becomes active", async () => {
  const entries = await fetchEntries(2, 9);
  await renderAppWithLists([createTestList('Lunch', []), createTestList('Dinner', entries)]);
  await pressButton('Lunch · 0 places');
  expect(getRequestedIds()).toEqual([]);

  await selectOption('Dinner, 2 places');

  expect(getRequestedIds()).toEqual([getProviderIds(entries)]);
});

describe('while offline', () => {
  beforeEach(async () => {
    device.setOffline(true);
    await renderAppWithEntries(await fetchEntries(3, 9));
  });

  it('the wheel counts the entries whose hours have run out', () => {
    expect(screen.getByText('Hours unknown for 3 places')).toBeVisible();
  });

  it('reconnecting renews them', async () => {
    await runEvent(() => device.setOffline(false));

    expect(screen.queryByText(/Hours unknown/)).toBeNull();
  });
});

it('offers Refresh after the automatic request has failed', async () => {
  const entries = await fetchEntries(3, 9);
  setScenario('rateLimited');
  await renderAppWithEntries(entries);
  setScenario('normal');

  await pressButton('Refresh');

  expect(screen.queryByText(/Hours unknown/)).toBeNull();
});

it('spins without waiting for the request', async () => {
  const entries = await fetchEntries(3, 9);
  delayNextResponse();
  await renderAppWithEntries(entries);

  await spinWheel();

  expect(screen.getByText('The wheel says')).toBeVisible();
});

describe('a pull on My list', () => {
  let entries;

  beforeEach(async () => {
    entries = await fetchEntries(5, 0);
    await openList(entries);
  });

  it('requests every entry at once', async () => {
    await pullToRefresh('entry-list');

    expect(getRequestedIds()).toEqual([getProviderIds(entries)]);
  });

  it('reports a failure', async () => {
    setScenario('rateLimited');

    await pullToRefresh('entry-list');

    expect(screen.getByText(/Couldn't refresh your places/)).toBeOnTheScreen();
  });

  it('marks an entry that the source no longer lists', async () => {
    backend.unlistRestaurant(entries[0].providerId);

    await pullToRefresh('entry-list');

    expect(screen.getAllByTestId('entry-row')[0]).toHaveTextContent(/No longer listed/);
  });
});
