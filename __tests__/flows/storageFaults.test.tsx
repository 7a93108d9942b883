import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestCustomEntries, createTestList, serializeLists } from '../support/fixtures';
import { emitAppState } from '../support/systemEvents';
import { advanceTime, device, renderApp, restartApp, runEvent, services } from '../support/testApp';
import {
  fillField,
  getStoredState,
  getWheelNames,
  openSearch,
  pressButton,
  queryButton,
} from '../support/userActions';

const LIST = createTestList('My list', createTestCustomEntries(2));
const STORED_TEXT = serializeLists([LIST]);
const STORED_NAMES = ['Place 1', 'Place 2'];
const FAULT_TITLE = "Your saved lists couldn't be opened";

beforeEach(() => device.storedItems.set('persist:wheel', STORED_TEXT));

/** Replaces reads of `key`, and returns a function that restores them. */
function interceptReads(key, readItem) {
  const { getItem } = services.storage;
  services.storage.getItem = itemKey => (itemKey === key ? readItem() : getItem(itemKey));
  return () => (services.storage.getItem = getItem);
}

function failWheelReads() {
  return interceptReads('persist:wheel', () => Promise.reject(new Error('I/O error')));
}

function failWrites() {
  return jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
}

async function startOver() {
  await pressButton('Start over');
  await pressButton('Start over');
}

async function addCustomEntry(name) {
  await pressButton('Add my own');
  await fillField('Name', name);
  await pressButton('Save');
}

describe.each([
  ['truncated text', STORED_TEXT.slice(0, -20)],
  ['empty text', ''],
  ['JSON of another shape', '[]'],
  ['a newer version', serializeLists([LIST], 3)],
])('%s', (_name, text) => {
  beforeEach(async () => {
    device.storedItems.set('persist:wheel', text);
    await renderApp();
  });

  it('is reported and left unchanged', () => {
    expect(screen.getByText(FAULT_TITLE)).toBeVisible();
    expect([...device.storedItems]).toEqual([['persist:wheel', text]]);
  });

  it('is kept aside after "Start over"', async () => {
    await startOver();
    await addCustomEntry('Home');
    await restartApp();

    expect(getWheelNames()).toEqual(['Home']);
    expect(device.storedItems.get('persist:wheel')).toBe(text);
  });
});

describe('a failed read', () => {
  it('opens the list on "Try again"', async () => {
    const restoreReads = failWheelReads();
    await renderApp();

    restoreReads();
    await pressButton('Try again');

    expect(getWheelNames()).toEqual(STORED_NAMES);
  });

  it('keeps the unread value after "Start over"', async () => {
    failWheelReads();
    await renderApp();

    await startOver();
    await addCustomEntry('Home');

    expect(device.storedItems.get('persist:wheel')).toBe(STORED_TEXT);
  });
});

describe('a read that takes a minute', () => {
  beforeEach(async () => {
    interceptReads(
      'persist:wheel',
      () => new Promise(resolve => setTimeout(resolve, 60_000, STORED_TEXT)),
    );
    await renderApp();
    await advanceTime(30_000);
  });

  it('is reported while nothing is written', () => {
    expect(screen.getByText(/storage is slow to respond/)).toBeVisible();
    expect([...device.storedItems]).toEqual([['persist:wheel', STORED_TEXT]]);
  });

  it('does not offer to start over', () => {
    expect(queryButton('Start over')).toBeNull();
  });

  it('opens the list when it ends', async () => {
    await advanceTime(30_000);

    expect(getWheelNames()).toEqual(STORED_NAMES);
  });
});

it('keeps the list when corrupt settings are started over', async () => {
  device.storedItems.set('persist:settings', '{');
  await renderApp();

  await startOver();

  expect(getWheelNames()).toEqual(STORED_NAMES);
});

describe('a failed write', () => {
  let setItem;

  beforeEach(async () => {
    await renderApp();
    setItem = failWrites();
    await addCustomEntry('Home');
  });

  it('is reported until a retry succeeds', async () => {
    await pressButton('Save again');
    expect(screen.getByText(/Changes aren't saved/)).toBeVisible();

    setItem.mockRestore();
    await pressButton('Save again');
    expect(screen.queryByText(/Changes aren't saved/)).toBeNull();
  });

  it('is retried when the app moves to the background', async () => {
    setItem.mockRestore();

    await runEvent(() => emitAppState('background'));

    expect(getStoredState('wheel').lists[0].entries).toHaveLength(3);
  });

  it('is completed by the retry', async () => {
    setItem.mockRestore();

    await pressButton('Save again');
    await restartApp();

    expect(getWheelNames()).toEqual([...STORED_NAMES, 'Home']);
  });
});

it('writes an edit before any timer fires', async () => {
  await openSearch();

  await act(async () => fireEvent.press(screen.getAllByRole('checkbox', { name: /^On wheel/ })[0]));

  expect(getStoredState('wheel').lists[0].entries).toHaveLength(3);
});

describe('the search cache', () => {
  it.each([
    ['corrupt', async () => '{"searches":[{'],
    ['too large to read', () => Promise.reject(new Error('Row too big to fit into CursorWindow'))],
    ['never read', () => new Promise(() => {})],
  ])('does not affect the list when it is %s', async (_name, readItem) => {
    interceptReads('persist:searchCache', readItem);

    await renderApp();

    expect(getWheelNames()).toEqual(STORED_NAMES);
  });

  it('is cut to 10 searches by the next search', async () => {
    await openSearch();
    const cache = getStoredState('searchCache');
    const [{ request, response }] = cache.searches;
    const zipRequest = { ...request, area: { mode: 'zip', zip: '90210' } };
    const searches = Array(50).fill({ request: zipRequest, response });
    device.storedItems.set('persist:searchCache', JSON.stringify({ ...cache, searches }));
    await restartApp();

    await pressButton('Find restaurants');

    expect(getStoredState('searchCache').searches).toHaveLength(10);
  });
});
