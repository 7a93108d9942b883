import { fireEvent, screen } from '@testing-library/react-native';

import { createTestCustomEntries, createTestCustomEntry } from '../support/fixtures';
import {
  fillField,
  getButton,
  getEntryNames,
  getField,
  getStoredState,
  pressButton,
  renderAppWithEntries,
  selectOption,
} from '../support/userActions';

async function openForm(entries = []) {
  await renderAppWithEntries(entries);
  await pressButton('Add my own');
}

async function openEditForm() {
  await renderAppWithEntries([createTestCustomEntry('Home'), createTestCustomEntry('Diner')]);
  await pressButton('My list');
  await pressButton(/^Home, My own/);
  await pressButton('Edit');
}

it('saves the trimmed fields', async () => {
  await openForm();

  await fillField('Name', '  Taco   Norte ');
  await fillField('Category (optional)', 'Street food');
  await fillField('Address (optional)', '5 Elm St ');
  await fillField('Notes (optional)', 'Cash only\n');
  await pressButton('Save');

  expect(getStoredState('wheel').lists[0].entries[0]).toMatchObject({
    name: 'Taco Norte',
    categoryTitles: ['Street food'],
    address: '5 Elm St',
    notes: 'Cash only',
  });
});

it('saves once for two taps on Save', async () => {
  await openForm();
  await fillField('Name', 'Home');

  fireEvent.press(getButton('Save'));
  await pressButton('Save');

  expect(getEntryNames()).toEqual(['Home']);
});

it('fills the category from the picker', async () => {
  await openForm();

  await pressButton('Pick a category');
  await selectOption('Mexican');

  expect(getField('Category (optional)')).toHaveDisplayValue('Mexican');
});

it.each([
  { field: 'Name', text: '   ', expectedError: 'Enter a name' },
  { field: 'Name', text: 'a'.repeat(61), expectedError: 'Use 60 characters or fewer' },
  {
    field: 'Notes (optional)',
    text: 'a'.repeat(201),
    expectedError: 'Use 200 characters or fewer',
  },
])('shows "$expectedError" and keeps the text', async ({ field, text, expectedError }) => {
  await openForm();

  await fillField(field, text);
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(getField(field)).toHaveProp('value', text);
});

it('warns about a duplicate name', async () => {
  await openForm([createTestCustomEntry('Taco Norte')]);

  await fillField('Name', 'taco  norte');

  expect(screen.getByText('Taco Norte is already on the wheel')).toBeVisible();
});

it('saves a duplicate name', async () => {
  await openForm([createTestCustomEntry('Taco Norte')]);

  await fillField('Name', 'taco norte');
  await pressButton('Save');

  expect(getEntryNames()).toEqual(['Taco Norte', 'taco norte']);
});

it('stays open with its text when the list is full', async () => {
  await openForm(createTestCustomEntries(30));

  await fillField('Name', 'Home');
  await pressButton('Save');

  expect(screen.getAllByText('The wheel holds up to 30 places')[0]).toBeVisible();
  expect(getField('Name')).toHaveDisplayValue('Home');
});

it('edits an entry in its position', async () => {
  await openEditForm();

  await fillField('Name', "Mom's kitchen");
  await pressButton('Save');
  await pressButton('Back');

  expect(getEntryNames()).toEqual(["Mom's kitchen", 'Diner']);
});

it('returns from an edit to the screen that opened it', async () => {
  await openEditForm();

  await fillField('Address (optional)', '5 Elm St');
  await pressButton('Save');

  expect(getButton('Directions')).toBeEnabled();
});

it('does not report an edited entry as its own duplicate', async () => {
  await openEditForm();

  expect(screen.queryByText(/already on the wheel/)).toBeNull();
});

it('deletes the edited entry', async () => {
  await openEditForm();

  await pressButton('Delete');

  expect(getEntryNames()).toEqual(['Diner']);
});

describe('leaving with changes', () => {
  beforeEach(async () => {
    await openEditForm();
    await fillField('Name', 'Changed');
    await pressButton('Back');
  });

  it('keeps the text on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Changed');
  });

  it('leaves the entry unchanged on "Discard"', async () => {
    await pressButton('Discard');
    await pressButton('Back');

    expect(getEntryNames()).toEqual(['Home', 'Diner']);
  });
});
