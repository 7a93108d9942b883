import { screen } from '@testing-library/react-native';

import { startFakeBackend } from '../../dev/fakeBackend';
import { readListedNames } from '../support/searchActions';
import { advanceTime, device, runEvent, services, setScenario } from '../support/testApp';
import { getField, getHeadingText, openSearch, pressButton } from '../support/userActions';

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

    expect(await readListedNames()).toHaveLength(20);
  });
});

it('names the delay of a long Retry-After', async () => {
  setScenario('quotaExceeded');

  await openSearch();

  expect(screen.getByText('Too many searches, try again in 6 hours')).toBeVisible();
});

describe('an area that the source does not cover', () => {
  beforeEach(async () => {
    setScenario('uncovered');
    await openSearch();
  });

  it('is reported as such', () => {
    expect(screen.getByText("We don't cover this area yet")).toBeVisible();
  });

  it('leads to the entry form', async () => {
    await pressButton('Add my own');

    expect(getField('Name')).toBeVisible();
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

it('shows skeletons until the timeout', async () => {
  setScenario('timeout');
  await openSearch();

  await advanceTime(9_500);

  expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
});

it('reports the timeout at 10 seconds', async () => {
  setScenario('timeout');
  await openSearch();

  await advanceTime(10_000);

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

  expect(await readListedNames()).toHaveLength(20);
});
