import { fireEvent, screen } from '@testing-library/react-native';

import { createTestCustomEntries, createTestFoundEntry } from '../support/fixtures';
import { advanceTime, device, runEvent, services, setScenario } from '../support/testApp';
import {
  finishSpin,
  getButton,
  getHeadingText,
  getRequestUrls,
  getStoredState,
  getWheelNames,
  openSearch,
  pressButton,
  queryButton,
  renderAppWithEntries,
  renderAppWithResults,
  spinWheel,
  checkSearchResults,
} from '../support/userActions';

it('spins for at least 3 seconds', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));

  await pressButton('Spin');
  await advanceTime(3_000);

  expect(screen.queryByText('The wheel says')).toBeNull();
});

it('records one spin for two taps 100 ms apart', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));
  const spinButton = getButton('Spin');

  await runEvent(() => {
    fireEvent.press(spinButton);
    jest.advanceTimersByTime(100);
    fireEvent.press(spinButton);
  });
  await finishSpin();

  expect(getStoredState('spins').spinRecords).toHaveLength(1);
  expect(device.soundPlayCount).toBe(1);
});

it('turns fully again when the same index is drawn twice', async () => {
  services.getRandomBytes = byteCount => new Uint8Array(byteCount);
  await renderAppWithEntries(createTestCustomEntries(3));
  await spinWheel();
  device.hapticEvents.length = 0;

  await spinWheel('Spin again');

  const expectedTicks = Array(4 * 3).fill('tick');
  expect(device.hapticEvents).toEqual([...expectedTicks, 'success']);
});

it('keeps its entries when the list changes during a spin', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));
  await spinWheel();
  await pressButton('Remove from wheel and spin again');
  const namesAtStart = getWheelNames();

  await pressButton('Undo');

  expect(getWheelNames()).toEqual(namesAtStart);
  await finishSpin();
  expect(namesAtStart).toContain(getHeadingText());
});

it('ends once when no frame is drawn for a minute, as in the background', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));
  await pressButton('Spin');

  const requestFrame = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation(callback => setTimeout(() => callback(performance.now()), 60_000));
  await advanceTime(30_000);
  expect(screen.queryByText('The wheel says')).toBeNull();
  requestFrame.mockRestore();
  await advanceTime(35_000);

  expect(getStoredState('spins').spinRecords).toHaveLength(1);
});

it('ignores a flick that ends after the result has opened', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));
  const wheel = screen.getByRole('img');
  await spinWheel();

  fireEvent(wheel, 'spinGesture');
  await finishSpin();

  expect(getStoredState('spins').spinRecords).toHaveLength(1);
});

it('announces the result to a screen reader', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));

  await spinWheel();

  expect(device.announcements).toContain(`The wheel says: ${getHeadingText()}`);
});

it('starts from the footer of Search', async () => {
  await openSearch();
  const results = await checkSearchResults(2);

  await spinWheel();

  expect(results.map(result => result.name)).toContain(getHeadingText());
});

describe('Result', () => {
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
});
