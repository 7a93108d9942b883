import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/utils/hours/duration';
import {
  createTestCustomEntries,
  createTestFoundEntry,
  createTestInterval,
  createTestList,
  serializeLists,
} from '../support/fixtures';
import { openLastPick } from '../support/restaurantActions';
import { advanceTime, device, renderApp, restartApp } from '../support/testApp';
import {
  getButton,
  getHeadingText,
  getWheelNames,
  pressButton,
  queryButton,
  renderAppWithEntries,
  spinWheel,
} from '../support/userActions';

const REMOVE_BUTTON_NAME = 'Remove from wheel and spin again';

async function spinCustomEntries(count) {
  await renderAppWithEntries(createTestCustomEntries(count));
  await spinWheel();
  return getHeadingText();
}

it('spins the other entries after the pick is removed', async () => {
  const removedName = await spinCustomEntries(3);

  await pressButton(REMOVE_BUTTON_NAME);

  expect(getWheelNames()).toHaveLength(2);
  expect(getWheelNames()).not.toContain(removedName);
  expect(device.soundPlayCount).toBe(2);
});

it('shows the last entry with no spin buttons when one of two is removed', async () => {
  const removedName = await spinCustomEntries(2);

  await pressButton(REMOVE_BUTTON_NAME);

  expect(screen.getByText('Last one left')).toBeVisible();
  expect(getHeadingText()).not.toBe(removedName);
  expect(queryButton(/spin/i)).toBeNull();
});

it('offers another spin when that removal is undone', async () => {
  await spinCustomEntries(2);
  await pressButton(REMOVE_BUTTON_NAME);

  await pressButton('Undo');

  expect(screen.getByText('Your pick')).toBeVisible();
  expect(getButton('Spin again')).toBeEnabled();
});

it('offers only another spin after the pick is removed in Details', async () => {
  await spinCustomEntries(3);
  await pressButton('View details');
  await pressButton('Remove from wheel');

  await pressButton('Back');

  expect(screen.getByText('Removed from the wheel')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /spin|details/i })).toEqual([
    getButton('Spin again'),
  ]);
});

describe('a closed pick', () => {
  const openIntervals = [createTestInterval('09T11:00', '09T21:00')];
  const closedEntries = ['A', 'B'].map(name => createTestFoundEntry({ name, openIntervals }));

  it('leads to a spin without any closed entry', async () => {
    await openLastPick([...closedEntries, ...createTestCustomEntries(2)]);

    await pressButton('Spin without closed places');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
    expect(device.soundPlayCount).toBe(1);
  });

  it('leads straight to the only open entry', async () => {
    await openLastPick([...closedEntries, createTestFoundEntry({ name: 'Night Owl' })]);

    await pressButton('Spin without closed places');

    expect(getHeadingText()).toBe('Night Owl');
  });

  it('keeps the usual buttons when every entry is closed', async () => {
    await openLastPick(closedEntries);

    expect(getButton('Spin again')).toBeEnabled();
    expect(queryButton('Spin without closed places')).toBeNull();
  });
});

describe('on a list of 3 that takes turns', () => {
  let pickedName;

  beforeEach(async () => {
    const list = { ...createTestList('Lunch', createTestCustomEntries(3)), takesTurns: true };
    device.storedItems.set('persist:wheel', serializeLists([list]));
    await renderApp();
    await spinWheel();
    pickedName = getHeadingText();
  });

  it('does not count a replaced pick as a turn', async () => {
    await pressButton('Spin again');

    expect(getWheelNames()).toContain(pickedName);
  });

  it('says when a reopened pick was made', async () => {
    await restartApp({ afterMs: DAY_MS });

    await pressButton(/^Last pick/);

    expect(screen.getByText('Picked yesterday')).toBeVisible();
  });

  it("keeps the turn of an earlier day's pick that is reopened", async () => {
    await restartApp({ afterMs: DAY_MS });
    await pressButton(/^Last pick/);

    await pressButton('Spin again');

    expect(getWheelNames()).toHaveLength(2);
    expect(getWheelNames()).not.toContain(pickedName);
  });

  it('keeps the turn of a pick that stayed on screen for a day', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(60_000);

    await pressButton('Spin again');

    expect(getWheelNames()).toHaveLength(2);
    expect(getWheelNames()).not.toContain(pickedName);
  });

  it("begins a new round when the round's last entry is skipped", async () => {
    for (let pickCount = 1; pickCount < 3; pickCount++) {
      await pressButton('Close');
      await spinWheel();
    }

    await spinWheel('Skip today and spin again');

    expect(getHeadingText()).toBe(pickedName);
  });
});
