import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/utils/hours/duration';
import {
  createTestCustomEntries,
  createTestCustomEntry,
  createTestFoundEntry,
} from '../support/fixtures';
import { backend, restartApp, runEvent, setScenario } from '../support/testApp';
import {
  getButton,
  getEntryNames,
  getRequestUrls,
  openList,
  pressButton,
  pullToRefresh,
  renderAppWithResults,
} from '../support/userActions';

it('marks each entry with its source', async () => {
  await openList([createTestFoundEntry(), createTestCustomEntry('Home')]);

  const [foundRow, customRow] = screen.getAllByTestId('entry-row');
  expect(foundRow).toHaveTextContent(/Found$/);
  expect(customRow).toHaveTextContent(/My own$/);
});

it('deletes an entry through its accessibility action', async () => {
  await openList(createTestCustomEntries(2));

  const event = { nativeEvent: { actionName: 'delete' } };
  await runEvent(() => fireEvent(getButton(/^Place 1/), 'accessibilityAction', event));

  expect(getEntryNames()).toEqual(['Place 2']);
});

it('restores a deleted entry to its position on Undo', async () => {
  await openList(createTestCustomEntries(3));
  await pressButton('Options for Place 2');
  await pressButton('Delete');
  expect(getEntryNames()).toEqual(['Place 1', 'Place 3']);

  await pressButton('Undo');

  expect(getEntryNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
});

describe('Clear all', () => {
  beforeEach(async () => {
    await openList(createTestCustomEntries(2));
    await pressButton('Clear all');
  });

  it('keeps the entries on Cancel', async () => {
    await pressButton('Cancel');

    expect(getEntryNames()).toHaveLength(2);
  });

  it('removes the entries when confirmed', async () => {
    await pressButton('Clear all');

    expect(screen.getByText('Nothing on this list yet')).toBeVisible();
  });

  it('restores the entries on Undo', async () => {
    await pressButton('Clear all');

    await pressButton('Undo');

    expect(getEntryNames()).toEqual(['Place 1', 'Place 2']);
  });
});

describe('refresh', () => {
  let results;

  beforeEach(async () => {
    results = await renderAppWithResults(5);
    await restartApp({ afterMs: 9 * DAY_MS });
    await pressButton('My list');
  });

  it('sends no id until it is asked for', () => {
    expect(getRequestUrls('/place')).toEqual([]);
  });

  it('is offered for expired hours, and renews them', async () => {
    expect(screen.getByText('Hours are out of date for 5 places')).toBeVisible();

    await pressButton('Refresh');

    expect(screen.queryByText(/out of date/)).toBeNull();
  });

  it('requests every entry on a pull', async () => {
    await pullToRefresh('entry-list');

    const expectedUrls = results.map(result => `/place/${result.providerId}`);
    expect(getRequestUrls('/place').sort()).toEqual(expectedUrls.sort());
  });

  it('stops after the first three requests when they fail', async () => {
    setScenario('rateLimited');

    await pullToRefresh('entry-list');

    expect(getRequestUrls('/place')).toHaveLength(3);
    expect(screen.getByText(/Couldn't refresh your places/)).toBeOnTheScreen();
  });

  it('keeps and marks an entry that the source no longer lists', async () => {
    backend.unlistRestaurant(results[0].providerId);

    await pullToRefresh('entry-list');

    expect(getEntryNames()).toHaveLength(5);
    expect(screen.getAllByTestId('entry-row')[0]).toHaveTextContent(/No longer listed/);
  });
});
