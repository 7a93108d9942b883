import { fireEvent } from '@testing-library/react-native';

import { DAY_MS } from '../../src/utils/hours/duration';
import { createTestCustomEntries, createTestCustomEntry } from '../support/fixtures';
import { runRowAction } from '../support/listActions';
import { restartApp, runEvent, services } from '../support/testApp';
import {
  finishSpin,
  getButton,
  getHeadingText,
  getWheelNames,
  openList,
  pressButton,
  queryButton,
  renderAppWithEntries,
  spinWheel,
  toggleSwitch,
} from '../support/userActions';

/** The index of the segment on which each spin stops. */
let drawnIndex;

beforeEach(() => {
  drawnIndex = 0;
  services.getRandomBytes = byteCount => new Uint8Array(byteCount).fill(drawnIndex);
});

async function spinWeekly(weekCount) {
  const pickedNames = [];
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
    await spinWheel();
    pickedNames.push(getHeadingText());
    await restartApp({ afterMs: 7 * DAY_MS });
  }
  return pickedNames;
}

describe('the last pick', () => {
  beforeEach(async () => {
    await renderAppWithEntries(
      ['Deli', 'Diner'].map(name => createTestCustomEntry(name, { address: '1 Main St' })),
    );
    await spinWheel();
  });

  it('is shown with its day after a restart', async () => {
    await restartApp({ afterMs: DAY_MS });

    expect(getButton('Last pick: Deli, yesterday')).toBeVisible();
  });

  it('is one tap from its Directions', async () => {
    await pressButton('Close');

    await pressButton('Last pick: Deli, today');

    expect(getHeadingText()).toBe('Deli');
    expect(getButton('Directions')).toBeEnabled();
  });

  it('is replaced by "Spin again"', async () => {
    drawnIndex = 1;

    await spinWheel('Spin again');
    await pressButton('Close');

    expect(getButton('Last pick: Diner, today')).toBeVisible();
  });

  it('is not shown once its entry is deleted', async () => {
    await pressButton('Close');
    await pressButton('My list');

    await runRowAction('Deli', 'delete');
    await pressButton('Back');

    expect(queryButton(/^Last pick/)).toBeNull();
  });
});

describe('with "Take turns" on', () => {
  async function renderAppTakingTurns(entryCount) {
    await openList(createTestCustomEntries(entryCount));
    await toggleSwitch('Take turns');
    await pressButton('Back');
  }

  async function skipAndUnskipEntry(name) {
    await pressButton('My list');
    await pressButton(`Skip ${name}`);
    await pressButton(`Bring back ${name}`);
    await pressButton('Back');
  }

  it('five weekly spins of five places give five different picks', async () => {
    await renderAppTakingTurns(5);

    expect(await spinWeekly(5)).toEqual(['Place 1', 'Place 2', 'Place 3', 'Place 4', 'Place 5']);
  });

  it('a new round does not begin with the latest pick', async () => {
    await renderAppTakingTurns(3);

    await spinWeekly(3);

    expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
  });

  it('a pick that "Spin again" replaced keeps its turn', async () => {
    await renderAppTakingTurns(3);
    await spinWheel();
    drawnIndex = 1;

    await spinWheel('Spin again');
    await pressButton('Close');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 3']);
  });

  it('a pick that is replaced after a reverted skip keeps its turn', async () => {
    await renderAppTakingTurns(3);
    await spinWheel();
    await pressButton('Close');
    await skipAndUnskipEntry('Place 3');
    await pressButton(/^Last pick/);

    await pressButton('Spin again');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it('two taps on Spin pick the last place of a round once', async () => {
    await renderAppTakingTurns(3);
    await spinWeekly(2);
    const spinButton = getButton('Spin');

    await runEvent(() => {
      fireEvent.press(spinButton);
      fireEvent.press(spinButton);
    });
    await finishSpin();

    expect(getHeadingText()).toBe('Place 3');
  });

  it('"Bring back" at the start of a round puts every place on the wheel', async () => {
    await renderAppTakingTurns(3);
    await spinWeekly(3);

    await pressButton('Bring back');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it('a reverted skip at the start of a round leaves the round as it was', async () => {
    await renderAppTakingTurns(3);
    await spinWeekly(3);

    await skipAndUnskipEntry('Place 1');

    expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
  });

  it('a reverted skip of the last place of a round leaves the round as it was', async () => {
    await renderAppTakingTurns(3);
    await spinWeekly(2);

    await skipAndUnskipEntry('Place 3');

    expect(getWheelNames()).toEqual(['Place 3']);
  });
});
