import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestCustomEntries } from '../support/fixtures';
import { device, renderApp, runEvent, waitForIdle } from '../support/testApp';
import { getButton, getEntryNames, openList, pressButton } from '../support/userActions';

/** Event times count from the device's start, so they never go back between tests. */
let timeStamp = 0;

async function tapElement(element, { afterMs = 1_000, pageY = 300 } = {}) {
  timeStamp += afterMs;
  fireEvent.press(element, { timeStamp, nativeEvent: { pageX: 200, pageY } });
  await waitForIdle();
}

describe('after a tap that opens a dialog', () => {
  beforeEach(async () => {
    await openList(createTestCustomEntries(2));
    await tapElement(getButton('Clear all'));
  });

  it.each(['Clear all', 'Close'])('ignores a second tap on its "%s" 150 ms later', async name => {
    await tapElement(getButton(name), { afterMs: 150, pageY: 310 });

    expect(getButton('Cancel')).toBeOnTheScreen();
  });

  it.each([
    ['on the same point 400 ms later', { afterMs: 400 }],
    ['44 points away 150 ms later', { afterMs: 150, pageY: 344 }],
  ])('accepts a tap %s', async (_description, options) => {
    await tapElement(getButton('Clear all'), options);

    expect(screen.getByText('2 places removed')).toBeOnTheScreen();
  });

  it("accepts TalkBack's click at once", async () => {
    fireEvent.press(getButton('Clear all'), { timeStamp, nativeEvent: { target: 12 } });
    await waitForIdle();

    expect(screen.getByText('2 places removed')).toBeOnTheScreen();
  });

  it('ignores the second tap of a confirmation when it lands on Undo', async () => {
    await tapElement(getButton('Clear all'));

    await tapElement(getButton('Undo'), { afterMs: 150 });

    expect(getEntryNames()).toEqual([]);
  });
});

it('ignores the second tap on a control that the first one reversed', async () => {
  await renderApp();
  await pressButton('Settings');

  await tapElement(screen.getByRole('switch', { name: 'Sound', checked: true }));
  await tapElement(screen.getByRole('switch', { name: 'Sound' }), { afterMs: 150 });

  expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
});

it('accepts quick taps on a control that has not changed', async () => {
  await openList(createTestCustomEntries(2));

  await tapElement(getButton(/^Share/));
  await tapElement(getButton(/^Share/), { afterMs: 150 });

  expect(device.sharedTexts).toHaveLength(2);
});

it('ignores the second tap on a wheel whose first tap opened Result', async () => {
  await openList(createTestCustomEntries(2));
  await pressButton('Skip Place 1');
  await pressButton('Back');
  const events = [{ state: State.ACTIVE, absoluteX: 200, absoluteY: 400 }];
  await runEvent(() => fireGestureHandler(getByGestureTestId('wheel-tap'), events));

  await tapElement(getButton('Close'), { afterMs: 150, pageY: 400 });

  expect(screen.getByText('Last one left')).toBeVisible();
});
