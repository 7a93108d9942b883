import { screen } from '@testing-library/react-native';

import { startFakeBackend } from '../../dev/fakeBackend';
import { DAY_MS, MINUTE_MS } from '../../src/utils/hours/duration';
import { emitAppState } from '../support/systemEvents';
import {
  advanceTime,
  device,
  restartApp,
  runEvent,
  services,
  setScenario,
} from '../support/testApp';
import {
  getHeadingText,
  getListedResults,
  getStoredState,
  openSearch,
  pressButton,
} from '../support/userActions';

const OFFLINE_MESSAGE = "You're offline — you can still spin your saved list";

describe.each([
  ['rateLimited', 'Too many searches, try again in a minute'],
  ['unavailable', "Search isn't available right now"],
  ['malformed', "We couldn't read the results"],
])('a %s response', (scenario, expectedMessage) => {
  beforeEach(async () => {
    setScenario(scenario);
    await openSearch();
  });

  it('is shown', () => {
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('is announced', () => {
    expect(device.announcements).toContain(expectedMessage);
  });

  it('can be retried', async () => {
    setScenario('normal');

    await pressButton('Retry');

    expect(getListedResults()).toHaveLength(20);
  });
});

it('reports that nothing matches', async () => {
  setScenario('empty');

  await openSearch();

  expect(screen.getByText('No open places match — widen distance or remove filters')).toBeVisible();
});

it('offers the filters when nothing matches', async () => {
  setScenario('empty');
  await openSearch();

  await pressButton('Change filters');

  expect(getHeadingText()).toBe('Filters');
});

it('shows skeletons until the timeout at 10 seconds', async () => {
  setScenario('timeout');
  await openSearch();

  await advanceTime(9_500);
  expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeVisible();

  await advanceTime(500);
  expect(screen.getByText('The search took too long')).toBeVisible();
});

it('shows skeletons again during a retry', async () => {
  setScenario('unavailable');
  await openSearch();

  setScenario('timeout');
  await pressButton('Retry');

  expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
});

it('shows the offline message when the server is unreachable', async () => {
  const stoppedBackend = await startFakeBackend();
  await stoppedBackend.close();
  services.apiBaseUrl = stoppedBackend.url;

  await openSearch();

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

it('searches when the connection returns', async () => {
  device.setOffline(true);
  await openSearch();

  await runEvent(() => device.setOffline(false));

  expect(getListedResults()).toHaveLength(20);
});

describe('cached results', () => {
  let cachedResults;

  beforeEach(async () => {
    await openSearch();
    cachedResults = getListedResults();
  });

  async function reopenSearchOffline(afterMs) {
    await runEvent(() => device.setOffline(true));
    await restartApp({ afterMs });
    await pressButton('Find restaurants');
  }

  it('are listed offline after a restart', async () => {
    await reopenSearchOffline(0);

    expect(getListedResults()).toEqual(cachedResults);
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  it('are listed after a 503', async () => {
    setScenario('unavailable');

    await restartApp();
    await pressButton('Find restaurants');

    expect(getListedResults()).toEqual(cachedResults);
    expect(screen.getByText("Search isn't available right now")).toBeVisible();
  });

  it('stay listed during a retry', async () => {
    setScenario('unavailable');
    await restartApp();
    await pressButton('Find restaurants');

    setScenario('timeout');
    await pressButton('Retry');

    expect(getListedResults()).toEqual(cachedResults);
  });

  it('are not stale at 29 minutes', async () => {
    await reopenSearchOffline(29 * MINUTE_MS);

    expect(screen.queryByText(/out of date/)).toBeNull();
  });

  it('are stale at 31 minutes', async () => {
    await reopenSearchOffline(31 * MINUTE_MS);

    expect(screen.getByText('Results from 31 min ago may be out of date')).toBeVisible();
  });

  it('omit a restaurant that has closed since', async () => {
    const closingResult = cachedResults.find(
      result => result.openIntervals[0].closesAt === '2027-01-08T22:00:00-08:00',
    );

    await reopenSearchOffline(25 * MINUTE_MS);

    const listedIds = getListedResults().map(result => result.providerId);
    expect(listedIds).not.toHaveLength(0);
    expect(listedIds).not.toContain(closingResult.providerId);
  });

  it('are deleted at launch after 24 hours', async () => {
    await restartApp({ afterMs: DAY_MS });

    expect(getStoredState('searchCache').searches).toEqual([]);
  });

  it('are deleted on return to the app after 24 hours', async () => {
    await pressButton('Back');
    jest.setSystemTime(Date.now() + DAY_MS);

    await runEvent(() => emitAppState('active'));

    expect(getStoredState('searchCache').searches).toEqual([]);
  });
});
