import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/utils/hours/duration';
import {
  createTestCustomEntries,
  createTestCustomEntry,
  createTestList,
} from '../support/fixtures';
import { renderAppWithLists } from '../support/listActions';
import { advanceTime, restartApp } from '../support/testApp';
import {
  fillField,
  finishSpin,
  getButton,
  getStoredState,
  getWheelNames,
  pressButton,
  queryButton,
  selectOption,
} from '../support/userActions';

async function openListsSheet(lists) {
  await renderAppWithLists(lists);
  await pressButton(/ · \d+ places?$/);
}

async function saveListName(name) {
  await fillField('List name', name);
  await pressButton('Save');
}

const LUNCH = createTestList('Lunch', [createTestCustomEntry('Deli')]);
const DINNER = createTestList('Dinner', [createTestCustomEntry('Bistro')]);

it('creates an empty list and makes it active', async () => {
  await openListsSheet([LUNCH]);

  await pressButton('New list');
  await saveListName('Date night');

  expect(getButton('Date night · 0 places')).toBeVisible();
});

it('keeps the selected list active across a restart', async () => {
  await openListsSheet([LUNCH, DINNER]);

  await selectOption('Dinner, 1 place');
  await restartApp();

  expect(getWheelNames()).toEqual(['Bistro']);
});

it('renames a list', async () => {
  await openListsSheet([LUNCH]);

  await pressButton('Rename Lunch');
  await saveListName('Friday lunch');

  expect(screen.getByRole('radio', { name: 'Friday lunch, 1 place' })).toBeChecked();
});

it.each([
  [' ', 'Enter a name'],
  ['LUNCH ', 'You already have a list with that name'],
])('rejects the name "%s"', async (name, expectedError) => {
  await openListsSheet([LUNCH]);

  await pressButton('New list');
  await saveListName(name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

describe('after the active list is deleted', () => {
  beforeEach(async () => {
    await openListsSheet([LUNCH, DINNER]);
    await pressButton('Delete Lunch');
    await pressButton('Delete');
  });

  it('another list is on the wheel', async () => {
    await pressButton('Close');

    expect(getWheelNames()).toEqual(['Bistro']);
  });

  it('Undo puts it back on the wheel', async () => {
    await pressButton('Undo');
    await pressButton('Close');

    expect(getWheelNames()).toEqual(['Deli']);
  });

  it('it can be restored to its position when the toast has gone', async () => {
    await advanceTime(MINUTE_MS);

    await pressButton('Restore Lunch');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Lunch, 1 place');
  });

  it('it is restored under a free name when its own has been taken', async () => {
    await pressButton('Rename Dinner');
    await saveListName('Lunch');

    await pressButton('Restore Lunch');

    expect(screen.getByRole('radio', { name: 'Lunch 2, 1 place' })).toBeChecked();
  });
});

describe('Undo of a deleted list leaves the next list active', () => {
  beforeEach(async () => {
    await openListsSheet([LUNCH, createTestList('Brunch', createTestCustomEntries(2))]);
    await pressButton('Delete Lunch');
    await pressButton('Delete');
    await pressButton('Close');
    await pressButton('Spin');
  });

  it('during its spin', async () => {
    await pressButton('Undo');
    await finishSpin();

    expect(screen.getByText('The wheel says')).toBeVisible();
  });

  it('on its result', async () => {
    await finishSpin();
    await pressButton('Undo');

    expect(screen.getByText('The wheel says')).toBeVisible();
  });
});

it('does not offer to delete the only list', async () => {
  await openListsSheet([LUNCH]);

  expect(queryButton('Delete Lunch')).toBeNull();
});

it('explains the limit in place of "New list" at 20 lists', async () => {
  await openListsSheet(
    Array.from({ length: 20 }, (_, index) => createTestList(`List ${index}`, [])),
  );

  expect(queryButton('New list')).toBeNull();
  expect(screen.getByText(/up to 20 lists/)).toBeOnTheScreen();
});

it('creates one list for two taps on Save', async () => {
  await openListsSheet([LUNCH]);
  await pressButton('New list');
  await fillField('List name', 'Date night');

  fireEvent.press(getButton('Save'));
  await pressButton('Save');

  expect(getStoredState('wheel').lists).toHaveLength(2);
});
