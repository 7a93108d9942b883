import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestCustomEntries } from '../support/fixtures';
import { advanceTime, device, runEvent, services, waitForIdle } from '../support/testApp';
import {
  finishSpin,
  getButton,
  getHeadingText,
  getStoredState,
  getWheelNames,
  openSearch,
  pressButton,
  renderAppWithEntries,
  spinWheel,
  checkSearchResults,
} from '../support/userActions';

it('shows the result 3 to 5 seconds after the tap', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));

  await pressButton('Spin');

  await advanceTime(3_000);
  expect(screen.queryByText('The wheel says')).toBeNull();
  await advanceTime(1_800);
  expect(screen.getByText('The wheel says')).toBeVisible();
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

describe('a flick of the wheel', () => {
  async function flickWheel() {
    const events = [{ state: State.END, velocityX: 0, velocityY: -900 }];
    await runEvent(() => fireGestureHandler(getByGestureTestId('wheel-flick'), events));
    await finishSpin();
  }

  async function layOutScreen({ viewportHeight, contentHeight }) {
    const wheel = screen.getByRole('img');
    fireEvent(wheel, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
    fireEvent(wheel, 'contentSizeChange', 320, contentHeight);
    await waitForIdle();
  }

  beforeEach(() => renderAppWithEntries(createTestCustomEntries(3)));

  it('starts a spin when the screen fits', async () => {
    await layOutScreen({ viewportHeight: 500, contentHeight: 500 });

    await flickWheel();

    expect(screen.getByText('The wheel says')).toBeVisible();
  });

  it('starts no spin when the screen can scroll', async () => {
    await layOutScreen({ viewportHeight: 500, contentHeight: 900 });

    await flickWheel();

    expect(screen.queryByText('The wheel says')).toBeNull();
  });

  it('is ignored when it ends after the result has opened', async () => {
    await spinWheel();

    await flickWheel();

    expect(getStoredState('spins').spinRecords).toHaveLength(1);
  });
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
