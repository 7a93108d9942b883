import { screen } from '@testing-library/react-native';

import { createTestCustomEntries, createTestCustomEntry } from '../support/fixtures';
import { device } from '../support/testApp';
import { fillField, getButton, getEntryNames, openList, pressButton } from '../support/userActions';

async function pasteText(text) {
  await pressButton('Add several');
  await fillField('Names, one on each line', text);
}

it('adds pasted names in their order', async () => {
  await openList([]);

  await pasteText('1. 7-Eleven\r\n\r\n2) 5 Guys\r\n• Taco Norte');
  await pressButton('Add 3 places');

  expect(getEntryNames()).toEqual(['7-Eleven', '5 Guys', 'Taco Norte']);
});

it('says what does not fit before it adds anything', async () => {
  await openList(createTestCustomEntries(29));

  await pasteText('First\nSecond\nThird');

  expect(screen.getByText('Will be added (1)')).toBeVisible();
  expect(screen.getByText("Didn't fit (2)")).toBeVisible();
});

it('rejects more than 5,000 characters', async () => {
  await openList([]);

  await pasteText('Diner\n'.repeat(1_000));

  expect(screen.getByText('Paste 5,000 characters or fewer')).toBeVisible();
  expect(getButton('Add places')).toBeDisabled();
});

it('pastes a shared list back with the same names', async () => {
  const names = ['1. Stock', '- Dash', 'Open late:', '🌮 Tacos'];
  await openList(names.map(name => createTestCustomEntry(name)));
  await pressButton('Share');
  await pressButton('Clear all');
  await pressButton('Clear all');

  await pasteText(device.sharedTexts[0]);
  await pressButton('Add 4 places');

  expect(getEntryNames()).toEqual(names);
});
