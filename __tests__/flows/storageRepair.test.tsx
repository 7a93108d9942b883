import { screen } from '@testing-library/react-native';

import storedVersion1 from '../fixtures/storedVersion1.json';
import {
  createTestCustomEntry,
  createTestFoundEntry,
  createTestList,
  serializeLists,
} from '../support/fixtures';
import { device, renderApp, services } from '../support/testApp';
import { getButton, getWheelNames, pressButton, queryButton } from '../support/userActions';

const FOUND_ENTRY = createTestFoundEntry();
const CUSTOM_ENTRY = createTestCustomEntry('Home', { notes: 'Ring twice' });
const LIST = createTestList('Lunch', [FOUND_ENTRY, CUSTOM_ENTRY]);
const NAMES = ['Slice House', 'Home'];

async function renderAppWithList(changes) {
  device.storedItems.set('persist:wheel', serializeLists([{ ...LIST, ...changes }]));
  await renderApp();
}

it.each([
  ['nextSortIndex', { nextSortIndex: 'two' }],
  ['rating', { entries: [{ ...FOUND_ENTRY, rating: 'five' }, CUSTOM_ENTRY] }],
  ['source', { entries: [FOUND_ENTRY, { ...CUSTOM_ENTRY, source: 5 }] }],
])('opens every entry despite an invalid %s', async (_fieldName, changes) => {
  await renderAppWithList(changes);

  expect(getWheelNames()).toEqual(NAMES);
});

it('opens every entry despite an invalid version', async () => {
  device.storedItems.set('persist:wheel', serializeLists([LIST], 'two'));

  await renderApp();

  expect(getWheelNames()).toEqual(NAMES);
});

it.each([
  ['The hours of Slice House', { ...FOUND_ENTRY, providerId: 5 }],
  ['The map pin of Home', { ...CUSTOM_ENTRY, latitude: 999, longitude: -71 }],
  ['The category of Home', { ...CUSTOM_ENTRY, categoryTitles: 5 }],
])('names the loss "%s"', async (expectedLoss, entry) => {
  await renderAppWithList({ entries: [entry] });

  expect(screen.getByText(expectedLoss, { exact: false })).toBeVisible();
});

it('repairs a value of version 1', async () => {
  const lists = storedVersion1.wheel.lists.map(list => ({ ...list, nextSortIndex: null }));
  device.storedItems.set('persist:wheel', JSON.stringify({ ...storedVersion1.wheel, lists }));

  await renderApp();

  expect(getButton('Friday lunch · 2 places')).toBeVisible();
});

it('keeps the other settings beside an invalid one', async () => {
  device.storedItems.set(
    'persist:settings',
    JSON.stringify({ ...storedVersion1.settings, sound: 'loud' }),
  );

  await renderApp();
  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: 'Kilometers' })).toBeChecked();
});

it('opens the lists when the pointer names a missing key', async () => {
  device.storedItems.set('storageKey:wheel', 'persist:wheel:1');

  await renderAppWithList();

  expect(getWheelNames()).toEqual(NAMES);
});

describe('with a lost entry and lost notes', () => {
  beforeEach(() =>
    renderAppWithList({ entries: [FOUND_ENTRY, null, { ...CUSTOM_ENTRY, notes: 5 }] }),
  );

  it.each(['1 place on Lunch', 'The notes of Home'])('names the loss "%s"', loss => {
    expect(screen.getByText(loss, { exact: false })).toBeVisible();
  });

  it('continues with the other entries', async () => {
    await pressButton('Continue with the rest');

    expect(getWheelNames()).toEqual(NAMES);
  });

  it('saves the kept copy as a file', async () => {
    const storedText = device.storedItems.get('persist:wheel');
    await pressButton('Continue with the rest');
    await pressButton('Settings');

    await pressButton('Save as a file');

    expect(device.savedFiles).toMatchObject([{ text: storedText }]);
  });

  it('retains a kept copy that is still damaged', async () => {
    await pressButton('Continue with the rest');
    await pressButton('Settings');

    await pressButton('Try again');

    expect(getButton('Save as a file')).toBeVisible();
  });
});

describe('"Try again" on a kept copy that has become readable', () => {
  beforeEach(async () => {
    const getItem = jest
      .spyOn(services.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await renderAppWithList();
    getItem.mockRestore();
    await pressButton('Start over');
    await pressButton('Start over');
    await pressButton('Settings');
    await pressButton('Try again');
  });

  it('restores its lists', async () => {
    await pressButton('Back');

    expect(getWheelNames()).toEqual(NAMES);
  });

  it('deletes the copy', () => {
    expect(queryButton('Save as a file')).toBeNull();
  });
});
