import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/utils/hours/duration';
import { createTestCustomEntries } from '../support/fixtures';
import { addCustomEntry, runRowAction } from '../support/listActions';
import { advanceTime } from '../support/testApp';
import {
  checkSearchResults,
  getButton,
  getEntryNames,
  openFirstResult,
  openList,
  openSearch,
  pressButton,
  queryButton,
  renderAppWithResults,
} from '../support/userActions';

async function clearList() {
  await pressButton('Clear all');
  await pressButton('Clear all');
}

describe('after a deletion', () => {
  beforeEach(async () => {
    await openList(createTestCustomEntries(3));
    await runRowAction('Place 2', 'delete');
  });

  it('Undo restores the entry to its position', async () => {
    await pressButton('Undo');

    expect(getEntryNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it('the toast of a second deletion counts both', async () => {
    await runRowAction('Place 1', 'delete');

    expect(screen.getByText('2 places removed')).toBeOnTheScreen();
  });

  it('Undo of a second deletion restores both', async () => {
    await runRowAction('Place 1', 'delete');

    await pressButton('Undo');

    expect(getEntryNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it('Undo of a deletion a minute later restores only that one', async () => {
    await advanceTime(MINUTE_MS);
    await runRowAction('Place 1', 'delete');

    await pressButton('Undo');

    expect(getEntryNames()).toEqual(['Place 1', 'Place 3']);
  });

  it('the entry can be restored when the toast has gone', async () => {
    await advanceTime(MINUTE_MS);

    await pressButton('Restore Place 2');

    expect(getEntryNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it('an entry that is restored and deleted again counts once', async () => {
    await pressButton('Undo');

    await runRowAction('Place 2', 'delete');

    expect(screen.getByText('Place 2 removed')).toBeOnTheScreen();
  });
});

it('restores a cleared list ahead of an entry added since', async () => {
  await openList(createTestCustomEntries(2));
  await clearList();
  await addCustomEntry('Later');

  await pressButton('Undo');

  expect(getEntryNames()).toEqual(['Place 1', 'Place 2', 'Later']);
});

describe('when Undo has no room for an entry', () => {
  beforeEach(async () => {
    await openList(createTestCustomEntries(30));
    await runRowAction('Place 1', 'delete');
    await addCustomEntry('Later');
    await pressButton('Undo');
  });

  it('names the limit', () => {
    expect(screen.getByText('The wheel holds up to 30 places')).toBeOnTheScreen();
  });

  it('keeps the entry restorable', () => {
    expect(getButton('Restore Place 1')).toBeVisible();
  });
});

it('does not offer to restore a restaurant that was added again', async () => {
  await renderAppWithResults(1);
  await pressButton('My list');
  await clearList();

  await pressButton('Find restaurants');
  await checkSearchResults(1);
  await pressButton('Back');

  expect(getEntryNames()).toHaveLength(1);
  expect(queryButton(/^Restore/)).toBeNull();
});

it('counts a restaurant that is removed, added and removed again once', async () => {
  await openSearch();
  const { name } = await openFirstResult();
  await pressButton('Add to wheel');
  await pressButton('Remove from wheel');
  await pressButton('Add to wheel');

  await pressButton('Remove from wheel');

  expect(screen.getByText(`${name} removed`)).toBeOnTheScreen();
});
