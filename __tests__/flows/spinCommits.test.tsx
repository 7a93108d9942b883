import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../App';
import { createTestCustomEntries, createTestList, serializeLists } from '../support/fixtures';
import { createTestExpiredEntry } from '../support/listFixtures';
import { emitAppState } from '../support/systemEvents';
import {
  advanceTime,
  delayNextResponse,
  device,
  runEvent,
  services,
  setScenario,
  waitForIdle,
} from '../support/testApp';
import {
  finishSpin,
  getStoredState,
  pressButton,
  queryButton,
  spinWheel,
} from '../support/userActions';

const EXPIRED_ENTRIES = ['Deli', 'Diner'].map(createTestExpiredEntry);

const onCommit = jest.fn();

async function renderProfiledApp(entries) {
  device.storedItems.set('persist:wheel', serializeLists([createTestList('Lunch', entries)]));
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await waitForIdle();
}

/** Records the commits of a spin's first 3 seconds, at whose start `event` runs. */
async function runEventDuringSpin(event = () => {}, buttonName = 'Spin') {
  await pressButton(buttonName);
  onCommit.mockClear();
  await runEvent(event);
  await advanceTime(3_000);
}

it('stores a refresh that arrives during a spin without a commit', async () => {
  const releaseResponse = delayNextResponse();
  await renderProfiledApp(EXPIRED_ENTRIES);

  await runEventDuringSpin(releaseResponse);

  expect(getStoredState('wheel').lists[0].entries[0].isUnlisted).toBe(true);
  expect(onCommit).not.toHaveBeenCalled();
});

it.each([
  ['a return to the foreground', () => emitAppState('active')],
  ['a loss of the network', () => device.setOffline(true)],
])('%s during a spin causes no commit', async (_description, event) => {
  await renderProfiledApp(createTestCustomEntries(2));

  await runEventDuringSpin(event);

  expect(onCommit).not.toHaveBeenCalled();
});

describe('a toast that times out during a spin', () => {
  beforeEach(async () => {
    await renderProfiledApp(createTestCustomEntries(3));
    await spinWheel();
    await spinWheel('Remove from wheel and spin again');
    await runEventDuringSpin(undefined, 'Spin again');
  });

  it('causes no commit', () => {
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('is hidden after the spin', async () => {
    await finishSpin();

    expect(queryButton('Undo')).toBeNull();
  });
});

describe('a manual refresh that fails during a spin', () => {
  beforeEach(async () => {
    setScenario('rateLimited');
    await renderProfiledApp(EXPIRED_ENTRIES);
    const releaseResponse = delayNextResponse();
    await pressButton('Refresh');
    await runEventDuringSpin(releaseResponse);
  });

  it('causes no commit', () => {
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('is reported after the spin', async () => {
    await advanceTime(2_000);

    expect(screen.getByText(/Couldn't refresh your places/)).toBeVisible();
  });
});
