import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/utils/hours/duration';
import { createTestCustomEntries, createTestFoundEntry } from '../support/fixtures';
import {
  addCustomEntry,
  renderAppWithLists,
  runRowAction,
  storePlannedTime,
} from '../support/listActions';
import { createTestClosedEntry, createTestMixedList } from '../support/listFixtures';
import { advanceTime, device } from '../support/testApp';
import { getButton, getEntryNames, getField, openList, pressButton } from '../support/userActions';

it.each([
  ['Slice House', 'Found'],
  ['Office potluck', 'My own'],
  ['Office potluck', 'Third floor'],
  ['Harbor Grill', 'Closed · opens 11 AM'],
  ['Corner Deli', 'Skipped today'],
  ['Green Bowl', 'Had its turn on '],
  ['Blue Door Diner', 'No longer listed'],
])('shows the row of %s with "%s"', async (name, expectedText) => {
  await renderAppWithLists([createTestMixedList()]);

  await pressButton('My list');

  expect(getButton(new RegExp(`^${name},`))).toHaveTextContent(expectedText, { exact: false });
});

it.each([
  ['precise', /mi from you$/],
  ['denied', /0\.5\smi from 02144$/],
])('with location permission %s, shows a distance that matches %s', async (permission, pattern) => {
  device.permission = permission;
  const searchDistance = { meters: 820, originName: '02144' };

  await openList([{ ...createTestFoundEntry(), searchDistance }]);

  expect(screen.getByText(pattern)).toBeVisible();
});

it('keeps a closing time current while the screen is open', async () => {
  await openList([createTestFoundEntry()]);

  await advanceTime(60 * MINUTE_MS);

  expect(screen.getByText('Closes in 20 min')).toBeVisible();
});

it.each(['Showing hours for Sat 12:30 PM', 'Open until 9 PM'])(
  'shows "%s" while a lunch is planned',
  async expectedText => {
    storePlannedTime('2027-01-09T12:30:00-08:00');

    await openList([createTestClosedEntry('Deli')]);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('marks only the entry that was just added', async () => {
  await openList([]);
  await addCustomEntry('Earlier');

  await addCustomEntry('Later');

  expect(getButton(/Just added$/)).toHaveTextContent(/^Later/);
});

it('deletes an entry through its accessibility action', async () => {
  await openList(createTestCustomEntries(2));

  await runRowAction('Place 1', 'delete');

  expect(getEntryNames()).toEqual(['Place 2']);
});

it('opens the form of an entry through its accessibility action', async () => {
  await openList(createTestCustomEntries(2));

  await runRowAction('Place 2', 'edit');

  expect(getField('Name')).toHaveDisplayValue('Place 2');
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
});
