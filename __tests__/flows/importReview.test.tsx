import { screen } from '@testing-library/react-native';

import {
  createTestCustomEntries,
  createTestCustomEntry,
  createTestFoundEntry,
  createTestList,
  serializeLists,
} from '../support/fixtures';
import {
  createNameLines,
  getCheckedNames,
  getRow,
  openReview,
  reviewText,
} from '../support/listImportActions';
import { device, renderApp } from '../support/testApp';
import {
  fillField,
  getButton,
  getEntryNames,
  getStoredState,
  pressButton,
  queryButton,
  selectOption,
  toggleCheckbox,
} from '../support/userActions';

async function openReviewWithLists(text, lists) {
  device.storedItems.set('persist:wheel', serializeLists(lists));
  await renderApp();
  await pressButton('Add my own');
  await pressButton('Add several');
  await reviewText(text);
}

function getListSizes() {
  return getStoredState('wheel').lists.map(({ name, entries }) => [name, entries.length]);
}

async function renameRow(name, newName) {
  await pressButton(`Edit ${name}`);
  await fillField('Name', newName);
  await pressButton('Save');
}

it('adds the checked rows in their order', async () => {
  await openReview('1. 7-Eleven\n2) 5 Guys\n• Taco Norte');

  await toggleCheckbox('5 Guys');
  await pressButton('Add 2 places');

  expect(getEntryNames()).toEqual(['7-Eleven', 'Taco Norte']);
});

it.each([
  { name: 'Fancy', expectedReason: /Looks like a heading/ },
  { name: 'lmk!', expectedReason: /Doesn't look like a place/ },
  { name: 'cafe NORTE', expectedReason: /Already on My list/ },
  { name: 'deli', expectedReason: /Listed twice/ },
])('leaves out $name with its reason', async ({ name, expectedReason }) => {
  await openReview('Fancy:\nDeli\ndeli\ncafe NORTE\nlmk!', [createTestCustomEntry('Café Norte')]);

  const row = screen.getByRole('checkbox', { name, checked: false });
  expect(row).toHaveTextContent(expectedReason);
});

it.each(['tatte', 'TatteBakery Cafe', 'The Tatte Bakery and Café'])(
  'takes %s for the found entry Tatte Bakery & Cafe',
  async name => {
    await openReview(name, [createTestFoundEntry({ name: 'Tatte Bakery & Cafe' })]);

    expect(getRow(name)).toHaveTextContent(/Already on My list/);
  },
);

it('checks another branch of a place that is on the list', async () => {
  await openReview('Deli, 7 Oak Ave', [createTestCustomEntry('Deli', { address: '5 Elm St' })]);

  expect(getRow('Deli')).toBeChecked();
});

it('includes a left-out row with one tap', async () => {
  await openReview('Green Bowl\n- Deli');

  await toggleCheckbox('Green Bowl');
  await pressButton('Add 2 places');

  expect(getEntryNames()).toEqual(['Green Bowl', 'Deli']);
});

it('adds a row as it was edited', async () => {
  await openReview('Pho 8');

  await renameRow('Pho 8', 'Pho 88');
  await pressButton('Add 1 place');

  expect(getEntryNames()).toEqual(['Pho 88']);
});

it('asks before it discards an edited row', async () => {
  await openReview('Pho 8');
  await renameRow('Pho 8', 'Pho 88');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getCheckedNames()).toEqual(['Pho 88']);
});

it('unchecks every row of a long list with one tap', async () => {
  await openReview(createNameLines(100));

  await pressButton('Deselect all');

  expect(getButton('Add places')).toBeDisabled();
});

it('does not offer "Select all" when every row is left out', async () => {
  const entries = createTestCustomEntries(10);

  await openReview(entries.map(entry => entry.name).join('\n'), entries);

  expect(queryButton('Select all')).toBeNull();
});

describe('the receiving list', () => {
  const lists = [createTestList('Lunch', []), createTestList('Dinner', createTestCustomEntries(1))];

  beforeEach(async () => {
    await openReviewWithLists('Place 1\nDeli', lists);
    await pressButton('Add to: Lunch');
  });

  it('can be another list, whose places are not doubled', async () => {
    await selectOption('Dinner');
    await pressButton('Add 1 place');

    expect(getEntryNames()).toEqual(['Place 1', 'Deli']);
  });

  it('can be a new list', async () => {
    await pressButton('New list');
    await fillField('List name', 'Trip');
    await pressButton('Save');
    await pressButton('Add 2 places');

    expect(getListSizes().at(-1)).toEqual(['Trip', 2]);
  });
});

describe('more rows than the list has room for', () => {
  it('asks before it adds anything', async () => {
    await openReview(createNameLines(40), createTestCustomEntries(25));

    await pressButton('Add 40 places');

    expect(
      screen.getByText('My list has room for 5. Put the remaining 35 places on 2 new lists?'),
    ).toBeVisible();
  });

  it('puts the rest on new lists', async () => {
    await openReview(createNameLines(40), createTestCustomEntries(25));

    await pressButton('Add 40 places');
    await pressButton('Add all');

    expect(Object.fromEntries(getListSizes())).toEqual({
      'My list': 30,
      'My list 2': 30,
      'My list 3': 5,
    });
  });

  it('says how many to deselect when there are 20 lists', async () => {
    const lists = Array.from({ length: 20 }, (_, index) => createTestList(`List ${index}`, []));
    await openReviewWithLists(createNameLines(32), lists);

    await pressButton('Add 32 places');

    expect(screen.getByText(/^You can keep up to 20 lists. Deselect 2,/)).toBeVisible();
  });
});
