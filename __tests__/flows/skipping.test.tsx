import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/hours/duration';
import {
  createTestCustomEntries,
  createTestFoundEntry,
  createTestInterval,
} from '../support/fixtures';
import { advanceTime, backend, device, restartApp } from '../support/testApp';
import {
  getButton,
  getHeadingText,
  getRequestUrls,
  getWheelNames,
  pressButton,
  pullToRefresh,
  renderAppWithEntries,
  renderAppWithResults,
  spinWheel,
} from '../support/userActions';

describe('closed restaurants', () => {
  const closedAtNine = createTestFoundEntry({
    name: 'Early',
    openIntervals: [
      createTestInterval('08T11:00', '08T21:00'),
      createTestInterval('09T11:00', '09T21:00'),
    ],
    fetchedAt: '2027-01-08T12:00:00-08:00',
  });
  const closedPermanently = createTestFoundEntry({ name: 'Gone', openIntervals: [] });

  beforeEach(async () => {
    device.setOffline(true);
    await renderAppWithEntries([closedAtNine, closedPermanently, ...createTestCustomEntries(2)]);
  });

  it('are counted before a spin', () => {
    expect(screen.getByText('2 places are closed now')).toBeVisible();
  });

  it('show their next opening on My list', async () => {
    await pressButton('My list');

    expect(screen.getByText('Closed · opens 11 AM')).toBeVisible();
  });

  it('leave the wheel with one tap while offline', async () => {
    await pressButton('Skip them');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
  });

  it('are pointed out before a spin from Search', async () => {
    await pressButton('Find restaurants');

    await pressButton('Spin');

    expect(getButton('Skip them')).toBeVisible();
  });

  it('return only when they open', async () => {
    await pressButton('Skip them');

    await restartApp({ afterMs: 14 * HOUR_MS });

    expect(getWheelNames()).toEqual(['Early', 'Place 1', 'Place 2']);
  });
});

it('ends the skip of a closed restaurant when a refresh shows that it is open', async () => {
  const [{ providerId }] = await renderAppWithResults(3);
  async function refreshHours(openIntervals) {
    backend.overrideRestaurant(providerId, { openIntervals });
    await pressButton('My list');
    await pullToRefresh('entry-list');
    await pressButton('Back');
  }
  await refreshHours([]);
  await pressButton('Skip it');

  await refreshHours([createTestInterval('08T11:00', '08T23:00')]);

  expect(getWheelNames()).toHaveLength(3);
});

it('offers on the wheel to refresh expired hours', async () => {
  await renderAppWithResults(3);
  await restartApp({ afterMs: 9 * DAY_MS });

  await pressButton('Refresh');

  expect(getRequestUrls('/place')).toHaveLength(3);
});

it('keeps a closing time current while the screen is open', async () => {
  await renderAppWithEntries([createTestFoundEntry()]);
  await pressButton('My list');

  await advanceTime(60 * MINUTE_MS);

  expect(screen.getByText('Closes in 20 min')).toBeVisible();
});

describe('Skip today', () => {
  async function skipResult(entryCount) {
    await renderAppWithEntries(createTestCustomEntries(entryCount));
    await spinWheel();
    const skippedName = getHeadingText();
    await spinWheel('Skip today and spin again');
    await pressButton('Close');
    return skippedName;
  }

  it('takes the entry off the wheel', async () => {
    const skippedName = await skipResult(3);

    expect(getWheelNames()).not.toContain(skippedName);
    expect(getButton('My list · 2 of 3 places')).toBeVisible();
  });

  it('keeps the entry on My list', async () => {
    const skippedName = await skipResult(3);

    await pressButton('My list');

    expect(getButton(`${skippedName}, My own, Skipped today`)).toBeVisible();
  });

  it('ends by the next day', async () => {
    await skipResult(3);

    await restartApp({ afterMs: DAY_MS });

    expect(getWheelNames()).toHaveLength(3);
  });

  it('can be ended from My list', async () => {
    const skippedName = await skipResult(3);
    await pressButton('My list');

    await pressButton(`Options for ${skippedName}`);
    await pressButton('Bring back');

    expect(screen.queryByText('Skipped today')).toBeNull();
  });

  it('can be ended from a wheel that it left with one entry', async () => {
    await skipResult(2);

    await pressButton('Bring back');

    expect(getButton('Spin')).toBeEnabled();
  });
});
