import { screen } from '@testing-library/react-native';

import { createTestCustomEntries } from '../support/fixtures';
import {
  chooseZipCode,
  createTestCandidates,
  getLastCandidatesParameters,
  openQuickSpinOptions,
  QUICK_SPIN_BUTTON,
  setCandidates,
} from '../support/quickSpinActions';
import { backend, device, renderApp, setScenario } from '../support/testApp';
import {
  getButton,
  getField,
  getHeadingText,
  getWheelNames,
  openSearch,
  pressButton,
  queryButton,
  renderAppWithEntries,
  selectOption,
  spinWheel,
} from '../support/userActions';

async function startQuickSpin() {
  await renderApp();
  await pressButton(QUICK_SPIN_BUTTON);
}

it('spins 4 candidates without asking', async () => {
  setCandidates(createTestCandidates(4));

  await startQuickSpin();

  expect(getWheelNames()).toHaveLength(4);
});

describe('with 3 candidates', () => {
  beforeEach(() => setCandidates(createTestCandidates(3)));

  it('offers to spin them', async () => {
    await startQuickSpin();

    await pressButton('Spin these 3');

    expect(getWheelNames()).toHaveLength(3);
  });

  it('offers the next wider distance', async () => {
    await startQuickSpin();

    await pressButton('Look within 10 mi');

    expect(getLastCandidatesParameters().radiusMeters).toBe('16090');
  });

  it('widens only the current quick spin', async () => {
    await startQuickSpin();
    await pressButton('Look within 10 mi');
    await pressButton('Close');

    await pressButton(QUICK_SPIN_BUTTON);

    expect(getLastCandidatesParameters().radiusMeters).toBe('8045');
  });

  it('offers the restaurants with unknown hours', async () => {
    await startQuickSpin();

    await pressButton('Add places with no listed hours');

    expect(getLastCandidatesParameters().includeUnknownHours).toBe('true');
  });

  it('leads with Call when the pick has unknown hours', async () => {
    await startQuickSpin();
    setCandidates(createTestCandidates(4, { openIntervals: null }));

    await spinWheel('Add places with no listed hours');

    expect(screen.getByText('Hours not listed')).toBeVisible();
    expect(getButton('Call to check hours')).toBeVisible();
  });

  it('does not offer unknown hours when the source lacks that filter', async () => {
    backend.setSupportedFilters([]);

    await startQuickSpin();

    expect(screen.getByText('Only 3 places match')).toBeVisible();
    expect(queryButton('Add places with no listed hours')).toBeNull();
  });
});

it('shows a single candidate without a spin', async () => {
  setCandidates(createTestCandidates(1));
  await startQuickSpin();

  await pressButton('Show that one');

  expect(screen.getByText('The only match')).toBeVisible();
  expect(getHeadingText()).toBe('Place 1');
});

describe('with no candidate', () => {
  beforeEach(async () => {
    setScenario('empty');
    await openQuickSpinOptions();
    await selectOption('Coffee');
    await chooseZipCode('90210');
    await pressButton('Spin');
  });

  it('names the options', () => {
    expect(screen.getByText('No open places match')).toBeVisible();
    expect(screen.getByText(/^Coffee · within 5 mi of 90210\sOpen now/)).toBeVisible();
  });

  it('leads back to the options', async () => {
    await pressButton('Change options');

    expect(screen.getByRole('radio', { name: 'Coffee' })).toBeChecked();
  });
});

it('says that an area is not covered', async () => {
  setScenario('uncovered');

  await startQuickSpin();

  expect(screen.getByText("We don't cover this area yet")).toBeVisible();
});

it('offers another area, and no retry, for an unknown zip code', async () => {
  await openQuickSpinOptions();
  await chooseZipCode('00000');

  await pressButton('Spin');

  expect(getButton('Choose a city or zip')).toBeVisible();
  expect(queryButton('Retry')).toBeNull();
});

it('offers a city or a zip code without the location permission', async () => {
  device.permission = 'denied';
  await startQuickSpin();

  await pressButton('Choose a city or zip');

  expect(getField('City, neighborhood or zip code')).toBeVisible();
});

describe('after the location permission is revoked', () => {
  const NOTICE = 'Location access is off — using your last known location';

  beforeEach(async () => {
    await openSearch();
    await pressButton('Back');
    device.permission = 'denied';
    await spinWheel(QUICK_SPIN_BUTTON);
  });

  it('picks near the last position, with a notice', () => {
    expect(screen.getByText('The wheel says')).toBeVisible();
    expect(screen.getByText(NOTICE)).toBeVisible();
  });

  it('picks near the current position once it is allowed again', async () => {
    device.promptResponse = 'precise';
    device.position = { status: 'success', coordinates: { latitude: 37.76, longitude: -122.42 } };

    await spinWheel('Allow location');

    expect(getLastCandidatesParameters().latitude).toBe('37.76');
    expect(screen.getByText('The wheel says')).toBeVisible();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

it('offers the saved list when offline', async () => {
  device.setOffline(true);
  await renderAppWithEntries(createTestCustomEntries(2));

  await pressButton(QUICK_SPIN_BUTTON);
  await spinWheel('Spin my list');

  expect(getHeadingText()).toMatch(/^Place [12]$/);
});

it('spins when a retry succeeds', async () => {
  setScenario('unavailable');
  await startQuickSpin();
  setScenario('normal');

  await pressButton('Retry');

  expect(getWheelNames()).toHaveLength(8);
});
