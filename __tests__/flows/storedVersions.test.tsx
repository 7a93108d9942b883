import { screen } from '@testing-library/react-native';

import storedVersion1 from '../fixtures/storedVersion1.json';
import storedVersion2 from '../fixtures/storedVersion2.json';
import { device, renderApp, restartApp, services } from '../support/testApp';
import { getButton, getStoredState, pressButton, selectOption } from '../support/userActions';

function storeFixture(fixture) {
  device.storedItems.clear();
  for (const [storageName, state] of Object.entries(fixture)) {
    device.storedItems.set(`persist:${storageName}`, JSON.stringify(state));
  }
}

/** Moves a value as "Start over" or "Continue with the rest" did. */
function moveToRecoveryKey(storageName) {
  const recoveryKey = `persist:${storageName}:1799000000000`;
  device.storedItems.set(recoveryKey, device.storedItems.get(`persist:${storageName}`));
  device.storedItems.set(`persist:${storageName}`, '{');
  device.storedItems.set(`storageKey:${storageName}`, recoveryKey);
}

async function launchUntilWriteCount(writeCount) {
  const { setItem } = services.storage;
  let remainingCount = writeCount;
  services.storage.setItem = (key, text) =>
    remainingCount-- > 0 ? setItem(key, text) : new Promise(() => {});
  await renderApp();
  services.storage.setItem = setItem;
}

beforeEach(() => device.setOffline(true));

// A fixture is what a released version wrote. Never edit one: add a migration, and a new fixture.
describe('stored version 1', () => {
  beforeEach(() => storeFixture(storedVersion1));

  describe.each([
    ['under the default keys', []],
    ['under the keys that a recovery chose', ['wheel', 'settings']],
  ])('%s', (_title, movedNames) => {
    beforeEach(async () => {
      movedNames.forEach(moveToRecoveryKey);
      await renderApp();
      await restartApp();
    });

    it('opens on its active list', () => {
      expect(getButton('Friday lunch · 2 places')).toBeVisible();
    });

    it('opens Search with its filters and its unit', async () => {
      await pressButton('Find restaurants');

      expect(getButton('Food: Pizza')).toBeVisible();
      expect(getButton('Distance: 8 km')).toBeVisible();
    });

    it('opens Search with the cached results of its zip code', async () => {
      await pressButton('Find restaurants');

      expect(screen.getByRole('checkbox', { name: 'On wheel: Lazy Acorn Pizzeria' })).toBeChecked();
    });

    it('keeps its spin records', () => {
      expect(getStoredState('spins').spinRecords).toEqual(storedVersion1.wheel.spinRecords);
    });
  });

  it('keeps every field of every entry', async () => {
    const expectedEntries = storedVersion1.wheel.lists
      .flatMap(list => list.entries)
      .map(({ excludedUntil: _excludedUntil, distanceMeters, ...fields }) => ({
        ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
        ...(distanceMeters && { searchDistance: { meters: distanceMeters } }),
      }));

    await renderApp();

    expect(getStoredState('wheel').lists.flatMap(list => list.entries)).toMatchObject(
      expectedEntries,
    );
  });

  it('gives each skip its reason', async () => {
    await renderApp();

    expect(getStoredState('wheel').lists[0].entries.map(entry => entry.skip)).toEqual([
      null,
      { reason: 'closed', endsAt: null },
      { reason: 'user', endsAt: '2027-01-10T04:00:00.000Z' },
    ]);
  });

  it.each([0, 1, 2, 3])(
    'migrates whole when the app is killed after %d writes',
    async writeCount => {
      await renderApp();
      const expectedItems = new Map(device.storedItems);
      screen.unmount();
      storeFixture(storedVersion1);

      await launchUntilWriteCount(writeCount);
      await restartApp();

      expect(device.storedItems).toEqual(expectedItems);
    },
  );

  it('opens while no write succeeds', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await renderApp();

    expect(getButton('Friday lunch · 2 places')).toBeVisible();
  });

  it('writes nothing at the launch after the migration', async () => {
    await renderApp();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await restartApp();

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('stored version 2', () => {
  beforeEach(async () => {
    storeFixture(storedVersion2);
    await renderApp();
  });

  it('keeps every field of every list through the next write', async () => {
    await pressButton(/^Friday lunch ·/);
    await selectOption(/^My list/);

    expect(getStoredState('wheel')).toMatchObject({
      activeListId: 'default',
      lists: storedVersion2.wheel.lists,
    });
  });

  it("opens with the quick spin's options", () => {
    expect(screen.getByText('Coffee · No chains · within 8 km')).toBeVisible();
  });

  it('opens with the planned time', () => {
    expect(getButton(/^Pick something for .*7 PM/)).toBeVisible();
  });

  it('opens Search with the cached results of its zip code and filters', async () => {
    await pressButton('Find restaurants');

    expect(screen.getByRole('checkbox', { name: 'On wheel: Lazy Acorn Pizzeria' })).toBeChecked();
  });
});
