import { screen } from '@testing-library/react-native';

import { createTestCustomEntries } from '../support/fixtures';
import { advanceTime, device } from '../support/testApp';
import {
  getButton,
  getWheelNames,
  openList,
  pressButton,
  queryButton,
} from '../support/userActions';

async function showPlainMessage() {
  await pressButton('Settings');
  await pressButton('Clear search cache');
}

beforeEach(async () => {
  await openList(createTestCustomEntries(2));
  await pressButton('Clear all');
  await pressButton('Clear all');
  await pressButton('Back');
});

it('keeps Undo working on the next screen', async () => {
  await pressButton('Undo');

  expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
});

it('keeps Undo within reach while a sheet is open', async () => {
  await pressButton('My list · 0 places');

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: 'My list, 2 places' })).toBeOnTheScreen();
});

it('shows a plain message beside Undo', async () => {
  await showPlainMessage();

  expect(screen.getByText('Search cache cleared')).toBeOnTheScreen();
  expect(getButton('Undo')).toBeOnTheScreen();
});

it('hides a plain message after 4 s', async () => {
  await showPlainMessage();

  await advanceTime(4_000);

  expect(screen.getByTestId('toast')).toHaveTextContent(/^2 places removed/);
});

it('hides Undo after 8 s', async () => {
  await advanceTime(8_000);

  expect(queryButton('Undo')).toBeNull();
});

it('announces a toast once, although two screens showed it', () => {
  expect(device.announcements.filter(text => text === '2 places removed')).toHaveLength(1);
});
