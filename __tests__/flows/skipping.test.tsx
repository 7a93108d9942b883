import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../src/utils/hours/duration';
import {
  createTestCustomEntries,
  createTestFoundEntry,
  createTestInterval,
} from '../support/fixtures';
import { createTestClosedEntry, createTestUnlistedEntry } from '../support/listFixtures';
import { backend, device, restartApp } from '../support/testApp';
import {
  getButton,
  getHeadingText,
  getWheelNames,
  openList,
  pressButton,
  pullToRefresh,
  queryButton,
  renderAppWithEntries,
  renderAppWithResults,
  spinWheel,
} from '../support/userActions';

describe('closed and unlisted restaurants', () => {
  beforeEach(async () => {
    device.setOffline(true);
    await renderAppWithEntries([
      createTestClosedEntry('Deli'),
      createTestUnlistedEntry('Grill'),
      ...createTestCustomEntries(2),
    ]);
  });

  it('are named before a spin', () => {
    expect(screen.getByText('Deli and Grill are closed now or no longer listed')).toBeVisible();
  });

  it('are marked on the wheel', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      /Deli \(closed\), Grill \(no longer listed\), Place 1, Place 2$/,
    );
  });

  it('leave the wheel with one tap while offline', async () => {
    await pressButton('Skip them');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
  });

  it('can be brought back from the wheel', async () => {
    await pressButton('Skip them');

    await pressButton('Bring back');

    expect(getWheelNames()).toEqual(['Deli', 'Grill', 'Place 1', 'Place 2']);
  });

  it('are pointed out before a spin from Search', async () => {
    await pressButton('Find restaurants');

    await pressButton('Spin');

    expect(getButton('Skip them')).toBeVisible();
  });

  it('return only when they open', async () => {
    await pressButton('Skip them');

    await restartApp({ afterMs: 14 * HOUR_MS });

    expect(getWheelNames()).toEqual(['Deli', 'Place 1', 'Place 2']);
  });
});

describe('when one entry of several is eligible', () => {
  beforeEach(async () => {
    device.setOffline(true);
    await renderAppWithEntries([createTestClosedEntry('Deli'), createTestFoundEntry()]);
    await pressButton('Skip it');
  });

  it('the wheel does not ask for more restaurants', () => {
    expect(screen.queryByText('Add at least two restaurants to spin')).toBeNull();
  });

  it('Spin leads to that entry, with Directions', async () => {
    await pressButton('Spin');

    expect(getHeadingText()).toBe('Slice House');
    expect(getButton('Directions')).toBeEnabled();
  });
});

it('says which restaurant opens first when none is open', async () => {
  await renderAppWithEntries([
    createTestClosedEntry('Deli', '11:00'),
    createTestClosedEntry('Diner', '06:30'),
  ]);

  expect(screen.getByText('Nothing is open now. Diner opens first, at 6:30 AM')).toBeVisible();
});

it('does not offer to end a round when nothing is open', async () => {
  const skip = { reason: 'hadTurn', pickedAt: new Date().toISOString() };

  await renderAppWithEntries([
    { ...createTestClosedEntry('Deli'), skip },
    createTestClosedEntry('Diner'),
  ]);

  expect(getWheelNames()).toEqual(['Diner']);
  expect(queryButton('Bring back')).toBeNull();
});

it('ends an open-ended skip for good when a refresh shows the restaurant open', async () => {
  const [{ providerId }] = await renderAppWithResults(3);
  async function refreshHours(openIntervals) {
    backend.overrideRestaurant(providerId, { openIntervals });
    await pressButton('My list');
    await pullToRefresh('entry-list');
    await pressButton('Back');
  }
  await refreshHours([]);
  await pressButton('Skip it');

  await refreshHours([createTestInterval('08T11:00', '08T22:00')]);
  await restartApp({ afterMs: HOUR_MS });

  expect(getWheelNames()).toHaveLength(3);
});

it('takes a result off the wheel with "Skip today and spin again"', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));
  await spinWheel();
  const skippedName = getHeadingText();

  await spinWheel('Skip today and spin again');
  await pressButton('Close');

  expect(screen.getByText(`${skippedName} is sitting out`)).toBeVisible();
});

describe('a skip from a row of My list', () => {
  beforeEach(async () => {
    await openList(createTestCustomEntries(3));
    await pressButton('Skip Place 2');
  });

  it('takes the entry off the wheel', async () => {
    await pressButton('Back');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 3']);
  });

  it('is counted on My list', () => {
    expect(screen.getByText('3 of 30 places · 1 sitting out')).toBeVisible();
  });

  it('is counted above the wheel', async () => {
    await pressButton('Back');

    expect(getButton('My list · 2 of 3')).toBeVisible();
  });

  it('ends by the next day', async () => {
    await restartApp({ afterMs: DAY_MS });

    expect(getWheelNames()).toHaveLength(3);
  });

  it.each(['Bring back Place 2', 'Bring back'])('ends with "%s"', async buttonName => {
    await pressButton(buttonName);
    await pressButton('Back');

    expect(getWheelNames()).toHaveLength(3);
  });

  it('disables Spin once it applies to every entry', async () => {
    await pressButton('Skip Place 1');
    await pressButton('Skip Place 3');
    await pressButton('Back');

    expect(getButton('Spin')).toBeDisabled();
  });
});
