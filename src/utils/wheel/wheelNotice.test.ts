import { getEligibility } from './eligibility';
import { getWheelNotice } from './wheelNotice';
import {
  createTestFoundEntry,
  createTestPeriod,
  START_TIME,
} from '../../../__tests__/support/fixtures';
import {
  createTestClosedEntry,
  createTestExpiredEntry,
  createTestUnlistedEntry,
} from '../../../__tests__/support/listFixtures';
import { createClosedSkip, createUserSkip } from '../lists/skip';

const OPEN = createTestFoundEntry({ name: 'Pizzeria' });
const DELI = createTestClosedEntry('Deli', '11:00');
const DINER = createTestClosedEntry('Diner', '06:30');
const BISTRO = createTestClosedEntry('Bistro', '17:00');
const UNLISTED = createTestUnlistedEntry('Grill');
const EXPIRED = createTestExpiredEntry('Cafe');

function skipByUser(entry) {
  return { ...entry, skip: createUserSkip(START_TIME) };
}

function skipAsClosed(entry) {
  return { ...entry, skip: createClosedSkip(null) };
}

function getMessage(entries, plannedTime = null) {
  const visitTime = { now: START_TIME, plannedTime };
  return getWheelNotice(getEligibility(entries, visitTime), visitTime)?.message;
}

it('is absent when every entry is open or has no listed hours', () => {
  expect(getMessage([OPEN, createTestFoundEntry({ openIntervals: null })])).toBeUndefined();
});

it.each([
  ['Deli is closed now', [OPEN, DELI]],
  ['Deli and Diner are closed now', [OPEN, DELI, DINER]],
  ['Deli and 2 more are closed now', [OPEN, DELI, DINER, BISTRO]],
  ['Grill is no longer listed', [OPEN, UNLISTED]],
  ['Deli and Grill are closed now or no longer listed', [OPEN, DELI, UNLISTED]],
  ['Deli is sitting out', [OPEN, skipByUser(DELI)]],
  ['Pizzeria and Deli are sitting out', [OPEN, DELI].map(skipByUser)],
  ['Nothing is open now. Diner opens first, at 6:30 AM', [DELI, DINER, UNLISTED]],
  ['Nothing is open now. Deli opens first, at 11 AM', [BISTRO, DELI].map(skipAsClosed)],
  ['Nothing left is open now. Deli opens first, at 11 AM', [skipByUser(OPEN), DELI]],
  ['Hours unknown for 2 places', [EXPIRED, EXPIRED]],
  ['Deli is closed now. Hours unknown for 1 place', [DELI, EXPIRED]],
])('says "%s"', (expectedMessage, entries) => {
  expect(getMessage(entries)).toBe(expectedMessage);
});

it('names what is closed at the planned time', () => {
  expect(getMessage([DELI, BISTRO], '2027-01-09T12:30:00-08:00')).toBe('Bistro is closed then');
});

it('does not name the start of unknown hours as an opening', () => {
  const bistro = { ...BISTRO, unknownPeriods: [createTestPeriod('09T00:00', '09T17:00')] };

  expect(getMessage([bistro, DELI])).toBe('Nothing is open now. Deli opens first, at 11 AM');
});
