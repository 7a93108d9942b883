import { screen } from '@testing-library/react-native';

import { createTestCustomEntries, createTestFoundEntry } from '../support/fixtures';
import { device, setScenario } from '../support/testApp';
import {
  getButton,
  getHeadingText,
  getRequestUrls,
  getWheelNames,
  pressButton,
  queryButton,
  renderAppWithEntries,
  renderAppWithResults,
  spinWheel,
} from '../support/userActions';

async function spinFoundEntriesOffline() {
  device.setOffline(true);
  await renderAppWithEntries([
    createTestFoundEntry({ name: 'A' }),
    createTestFoundEntry({ name: 'B' }),
  ]);
  await spinWheel();
}

it.each(['4.5 (210 reviews) · $ · Pizza · 0.5 mi', 'Open until 11 PM', '1 Main St'])(
  'shows "%s" from the saved entry',
  async expectedText => {
    await spinFoundEntriesOffline();

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('refreshes only the selected restaurant', async () => {
  const results = await renderAppWithResults(3);

  await spinWheel();

  const { providerId } = results.find(result => result.name === getHeadingText());
  expect(getRequestUrls('/place')).toEqual([`/place/${providerId}`]);
});

it('does not wait for the refresh', async () => {
  await renderAppWithResults(2);
  setScenario('timeout');

  await spinWheel();

  expect(getButton('Directions')).toBeEnabled();
});

it("shows the source's attribution", async () => {
  await renderAppWithResults(2);

  await spinWheel();

  expect(screen.getByText('Sample data')).toBeVisible();
});

it('shares the name, address and link', async () => {
  await spinFoundEntriesOffline();

  await pressButton('Share');

  expect(device.sharedTexts).toEqual([
    `The wheel says: ${getHeadingText()}\n1 Main St\nhttps://example.com/r1`,
  ]);
});

it('reports a missing maps app', async () => {
  device.canOpenUrls = false;
  await spinFoundEntriesOffline();

  await pressButton('Directions');

  expect(screen.getByText("Couldn't open a maps app")).toBeOnTheScreen();
});

it('spins the other entries after "Remove from wheel and spin again"', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));
  await spinWheel();
  const removedName = getHeadingText();

  await pressButton('Remove from wheel and spin again');

  expect(getWheelNames()).toHaveLength(2);
  expect(getWheelNames()).not.toContain(removedName);
  expect(device.soundPlayCount).toBe(2);
});

it('shows the last entry with no spin buttons when one of two is removed', async () => {
  await renderAppWithEntries(createTestCustomEntries(2));
  await spinWheel();
  const removedName = getHeadingText();

  await pressButton('Remove from wheel and spin again');

  expect(screen.getByText('Last one left')).toBeVisible();
  expect(getHeadingText()).not.toBe(removedName);
  expect(queryButton(/spin/i)).toBeNull();
});
