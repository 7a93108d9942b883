import { createEntryList, findFreeListName } from './entryList';
import { createTestCustomEntries } from '../../../__tests__/support/fixtures';

it.each([
  ['Lunch', ['Dinner'], 'Lunch'],
  ['Lunch', ['LUNCH'], 'Lunch 2'],
  ['Lunch', ['Lunch', 'Lunch 2'], 'Lunch 3'],
  ['a'.repeat(30), ['a'.repeat(30)], `${'a'.repeat(27)}… 2`],
])('names a list "%s" beside %j as "%s"', (preferredName, takenNames, expectedName) => {
  const lists = takenNames.map(name => createEntryList(name, name));

  expect(findFreeListName(lists, preferredName)).toBe(expectedName);
});

it('creates a list with the first 30 of its entries', () => {
  const { entries } = createEntryList('id', 'Lunch', createTestCustomEntries(31));

  expect(entries.at(-1)).toMatchObject({ name: 'Place 30', sortIndex: 29 });
});
