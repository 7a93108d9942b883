import { fireEvent, screen } from '@testing-library/react-native';

import { createTestCustomEntry, createTestFoundEntry } from '../support/fixtures';
import { getStoredEntries } from '../support/listImportActions';
import { addNamedRestaurants } from '../support/namedRestaurants';
import { advanceTime, backend, runEvent } from '../support/testApp';
import {
  fillField,
  getButton,
  getField,
  getRequestUrls,
  openList,
  pressButton,
} from '../support/userActions';

async function editEntry(name) {
  const row = getButton(new RegExp(`^${name}, `));
  await runEvent(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'edit' } }),
  );
}

async function chooseTenoch() {
  await pressButton('Find this restaurant');
  await pressButton(/^Tenoch, 48 Front St/);
}

beforeEach(() => addNamedRestaurants(backend));

describe('a new entry', () => {
  beforeEach(async () => {
    await openList([]);
    await pressButton('Add my own');
    await fillField('Name', 'tenoc');
    await fillField('Notes (optional)', 'Cash only');
  });

  it('sends nothing while the user types', async () => {
    await advanceTime(5_000);

    expect(getRequestUrls('/suggestions')).toEqual([]);
  });

  it('is saved as the chosen restaurant, with the typed notes', async () => {
    await chooseTenoch();

    expect(getStoredEntries()).toMatchObject([
      { source: 'found', name: 'Tenoch', notes: 'Cash only' },
    ]);
  });

  it('keeps its text when the user chooses no restaurant', async () => {
    await pressButton('Find this restaurant');
    await pressButton('Keep as my own');

    expect(getField('Name')).toHaveDisplayValue('tenoc');
  });
});

it('keeps the id, notes, position and skip of an entry that becomes a found one', async () => {
  const skip = { reason: 'user', endsAt: '2027-01-09T12:00:00.000Z' };
  const entry = { ...createTestCustomEntry('tenoch', { notes: 'Cash only' }), skip };
  await openList([entry, createTestCustomEntry('Deli')]);
  await editEntry('tenoch');

  await chooseTenoch();

  expect(getStoredEntries()).toMatchObject([
    { source: 'found', name: 'Tenoch', id: entry.id, notes: 'Cash only', skip },
    { name: 'Deli' },
  ]);
});

it('refuses a restaurant that is already on the list', async () => {
  const foundEntry = createTestFoundEntry({ providerId: 'sample-3101-1276-19' });
  await openList([createTestCustomEntry('tenoch'), foundEntry]);
  await editEntry('tenoch');

  await chooseTenoch();

  expect(screen.getAllByText('Tenoch is already on the wheel').at(-1)).toBeVisible();
  expect(getStoredEntries()[0].source).toBe('custom');
});

it('edits the notes of a found entry', async () => {
  await openList([createTestFoundEntry()]);
  await editEntry('Slice House');

  await fillField('Notes (optional)', 'Cash only');
  await pressButton('Save');

  expect(getStoredEntries()).toMatchObject([
    { source: 'found', address: '1 Main St', notes: 'Cash only' },
  ]);
});
