import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { parseBackup, serializeBackup } from './backupFile';
import { mergeLists } from './mergeLists';
import {
  createTestCustomEntries,
  createTestCustomEntry,
  createTestFoundEntry,
  createTestList,
} from '../../../__tests__/support/fixtures';
import { arbitraryText, checkProperty } from '../../../__tests__/support/properties';
import { createEntryList } from '../lists/entryList';

const arbitraryEntry = fc.oneof(
  fc.nat(99).map(number => createTestFoundEntry({ name: `Found ${number}` })),
  fc
    .tuple(arbitraryText, arbitraryText)
    .map(([name, notes]) => createTestCustomEntry(name || 'Home', { notes })),
);

const arbitraryLists = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom('Lunch', 'Lunch 2', 'Dinner'),
      fc.array(arbitraryEntry, { maxLength: 30, size: 'max' }),
    )
    .map(([name, entries]) => createEntryList(name, name, entries)),
  { selector: list => list.name, maxLength: 2 },
);

function getMergedLists(currentLists, restoredLists) {
  return mergeLists(currentLists, restoredLists, randomBytes).lists;
}

function getEntryCounts(lists) {
  return Object.fromEntries(lists.map(list => [list.name, list.entries.length]));
}

it('restores any lists whole from their backup', () => {
  checkProperty(arbitraryLists, lists => {
    expect(getMergedLists([], parseBackup(serializeBackup(lists)))).toEqual(
      lists.map(list => ({ ...list, id: expect.any(String) })),
    );
  });
});

it('changes nothing on a second merge', () => {
  checkProperty(arbitraryLists, arbitraryLists, (currentLists, restoredLists) => {
    const lists = getMergedLists(currentLists, restoredLists);

    expect(getMergedLists(lists, restoredLists)).toEqual(lists);
  });
});

it('adds only the missing restaurants to the list of the same name', () => {
  const createEntries = () => [createTestFoundEntry(), createTestCustomEntry('Home')];
  const restoredList = createTestList('lunch', [
    ...createEntries(),
    createTestCustomEntry('Pho 88'),
  ]);

  const [list] = getMergedLists([createTestList('Lunch', createEntries())], [restoredList]);

  expect(list.entries.map(entry => entry.name)).toEqual(['Slice House', 'Home', 'Pho 88']);
});

it('adds a custom entry of the same name at other coordinates', () => {
  const createList = latitude =>
    createTestList('Lunch', [
      createTestCustomEntry('Tatte', { coordinates: { latitude, longitude: -71 } }),
    ]);

  expect(getEntryCounts(getMergedLists([createList(42)], [createList(43)]))).toEqual({ Lunch: 2 });
});

it('adds an entry to an existing list without the turn that it had', () => {
  const skip = { reason: 'hadTurn', pickedAt: '2027-01-01T12:00:00.000Z' };
  const restoredList = createTestList('Lunch', [{ ...createTestFoundEntry(), skip }]);

  const [list] = getMergedLists([createTestList('Lunch', [])], [restoredList]);

  expect(list.entries).toMatchObject([{ skip: null }]);
});

it('recognizes a renamed list by its entries', () => {
  const entries = createTestCustomEntries(3);

  const lists = getMergedLists(
    [createTestList('New', entries.slice(1))],
    [createTestList('Old', entries)],
  );

  expect(getEntryCounts(lists)).toEqual({ New: 3 });
});

it('restores the notes of a restaurant that is on the list without them', () => {
  const restoredList = createTestList('Lunch', [{ ...createTestFoundEntry(), notes: 'Cash only' }]);

  const [list] = getMergedLists(
    [createTestList('Lunch', [createTestFoundEntry()])],
    [restoredList],
  );

  expect(list.entries).toMatchObject([{ notes: 'Cash only' }]);
});

it('moves the entries that do not fit to a new list', () => {
  const restoredList = createTestList('Lunch', createTestCustomEntries(30));

  const lists = getMergedLists([createTestList('Lunch', [createTestFoundEntry()])], [restoredList]);

  expect(getEntryCounts(lists)).toEqual({ Lunch: 30, 'Lunch 2': 1 });
});

it('counts the entries of a 21st list as omitted', () => {
  const currentLists = Array.from({ length: 20 }, (_, index) =>
    createTestList(`List ${index}`, []),
  );
  const restoredList = createTestList('Lunch', createTestCustomEntries(2));

  expect(mergeLists(currentLists, [restoredList], randomBytes)).toEqual({
    lists: currentLists,
    addedEntryCount: 0,
    omittedEntryCount: 2,
  });
});
