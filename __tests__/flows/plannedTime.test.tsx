import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/utils/hours/duration';
import {
  createTestCustomEntries,
  createTestFoundEntry,
  createTestInterval,
} from '../support/fixtures';
import {
  chooseZipCode,
  getLastCandidatesParameters,
  openQuickSpinOptions,
} from '../support/quickSpinActions';
import { rewriteResponses } from '../support/responses';
import { advanceTime, device, restartApp } from '../support/testApp';
import {
  getButton,
  getRequestUrls,
  pressButton,
  queryButton,
  renderAppWithEntries,
  selectOption,
  spinWheel,
} from '../support/userActions';

/** Takes a January 2027 day and a time on the device's clock, such as "09T08:00". */
function setDeviceTime(dayAndTime) {
  jest.setSystemTime(new Date(`2027-01-${dayAndTime}`));
}

// A Saturday.
beforeEach(() => setDeviceTime('09T08:00'));

it.each([
  ['09T08:00', 'Lunch', '2027-01-09T12:30'],
  ['09T08:00', 'Dinner', '2027-01-09T19:00'],
  ['09T15:00', 'Lunch tomorrow', '2027-01-10T12:30'],
])('at %s, sends "%s" as %s', async (deviceTime, label, expectedOpenAt) => {
  setDeviceTime(deviceTime);
  await openQuickSpinOptions();
  await selectOption(label);

  await pressButton('Spin');

  expect(getLastCandidatesParameters().openAt).toBe(expectedOpenAt);
});

it('plans for another day and time', async () => {
  await openQuickSpinOptions();

  await selectOption('Another time');
  await selectOption('Friday, January 15');
  await selectOption('Evening');
  await selectOption('8:30 PM');
  await spinWheel();

  expect(getLastCandidatesParameters().openAt).toBe('2027-01-15T20:30');
  expect(screen.getByText('For Fri 8:30 PM')).toBeVisible();
});

it('opens the times on tomorrow when today has none left', async () => {
  setDeviceTime('09T23:45');
  await openQuickSpinOptions();

  await selectOption('Another time');

  expect(screen.getByRole('radio', { name: 'Sunday, January 10' })).toBeChecked();
});

describe('with lunch planned', () => {
  beforeEach(async () => {
    await openQuickSpinOptions();
    await selectOption('Lunch');
    await pressButton('Close');
  });

  it('shows the time above the wheel and on the button after a restart', async () => {
    await restartApp();

    expect(getButton('12:30 PM')).toBeVisible();
    expect(getButton('Pick something for 12:30 PM')).toBeVisible();
  });

  it('ends the plan when the time has passed', async () => {
    await advanceTime(4.5 * HOUR_MS);

    expect(queryButton('12:30 PM')).toBeNull();
    expect(getButton('Pick something open near me')).toBeVisible();
  });

  it('ends the plan on "Now"', async () => {
    await pressButton('12:30 PM');

    await selectOption('Now');

    expect(getButton('Pick something open near me')).toBeVisible();
  });

  it('keeps Search on the present', async () => {
    await pressButton('Find restaurants');

    expect(getRequestUrls('/search')).toEqual([expect.not.stringContaining('openAt')]);
  });
});

it("marks a saved wheel's closed restaurants at the planned time, also offline", async () => {
  const fetchedAt = new Date().toISOString();
  const openIntervals = [createTestInterval('09T06:00', '09T15:00')];
  device.setOffline(true);
  await renderAppWithEntries([
    createTestFoundEntry({ name: 'Lunch Counter', openIntervals, fetchedAt }),
    createTestFoundEntry({ name: 'Slice House', fetchedAt }),
  ]);

  await pressButton('Now');
  await selectOption('Dinner');

  expect(screen.getByText('Lunch Counter is closed then')).toBeVisible();
});

it('names the planned day on the button that skips a pick through it', async () => {
  setDeviceTime('09T15:00');
  await renderAppWithEntries(createTestCustomEntries(2));
  await pressButton('Now');
  await selectOption('Lunch tomorrow');

  await spinWheel();

  expect(getButton('Skip through tomorrow and spin again')).toBeVisible();
});

describe('in another time zone', () => {
  async function spinForLunch(zipCode) {
    await openQuickSpinOptions();
    await selectOption('Lunch');
    await chooseZipCode(zipCode);
    await spinWheel();
  }

  it.each([
    ['12:29', 'Pick something for 12:30 PM'],
    ['12:30', 'Pick something open now'],
  ])('at %s in Honolulu, a plan for lunch there reads "%s"', async (time, expectedLabel) => {
    await spinForLunch('96813');

    await restartApp({ afterMs: Date.parse(`2027-01-09T${time}:00-10:00`) - Date.now() });

    expect(getButton(expectedLabel)).toBeVisible();
  });

  it('offers the next day when the time has already passed there', async () => {
    setDeviceTime('09T12:20');
    // Ahead of the time zone that the test runs in.
    rewriteResponses('/candidates', body => ({ ...body, openAt: '2027-01-09T12:30:00+14:00' }));
    await spinForLunch('02108');

    await pressButton('Same time tomorrow');

    expect(getLastCandidatesParameters().openAt).toBe('2027-01-10T12:30');
  });
});
