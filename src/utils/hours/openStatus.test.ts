import { getOpenStatus } from './openStatus';
import { createTestInterval } from '../../../__tests__/support/fixtures';

// January 8 is a Friday. The intervals cover the time until January 16 at 12:00.
const FETCHED_AT = '2027-01-08T12:00:00-08:00';

function getLabel(openIntervals, time) {
  const now = Date.parse(`2027-01-${time}:00-08:00`);
  return getOpenStatus({ openIntervals, fetchedAt: FETCHED_AT }, now).label;
}

it.each([
  ['08T11:00', '08T23:00', '08T21:40', 'Open until 11 PM'],
  ['08T11:00', '08T22:30', '08T21:40', 'Open until 10:30 PM'],
  ['08T18:00', '09T02:00', '09T00:30', 'Open until 2 AM'],
  ['08T11:00', '08T22:00', '08T21:40', 'Closes in 20 min'],
  ['08T11:00', '08T22:00', '08T22:00', 'Closed now'],
  ['09T11:00', '09T22:00', '08T21:40', 'Closed · opens 11 AM'],
  ['11T11:00', '11T22:00', '08T21:40', 'Closed · opens Mon 11 AM'],
  ['08T00:00', '16T12:00', '08T21:40', 'Open 24 hours'],
  ['08T00:00', '11T00:00', '08T21:40', 'Open 24 hours'],
])('labels %s to %s at %s as "%s"', (opensAt, closesAt, time, expectedLabel) => {
  expect(getLabel([createTestInterval(opensAt, closesAt)], time)).toBe(expectedLabel);
});

it.each([
  ['08T00:00', 'Open 24 hours'],
  ['16T11:00', 'Open now'],
])('does not treat the end of the 8 days as a closing time after %s', (opensAt, expectedLabel) => {
  expect(getLabel([createTestInterval(opensAt, '16T12:00')], '16T11:50')).toBe(expectedLabel);
});

it('does not know the status after the 8 days', () => {
  expect(getLabel([createTestInterval('08T00:00', '16T12:00')], '16T12:00')).toBe(
    'Hours out of date',
  );
});

it('does not know the status without hours', () => {
  expect(getLabel(null, '08T21:40')).toBe('Hours not listed');
});

it("is open when the device's clock is behind the opening that the server saw", () => {
  expect(getLabel([createTestInterval('08T12:00', '08T23:00')], '08T11:55')).toBe(
    'Open until 11 PM',
  );
});

it("shows the time at the restaurant's UTC offset", () => {
  const tokyoHours = {
    opensAt: '2027-01-09T11:00:00+09:00',
    closesAt: '2027-01-09T21:00:00+09:00',
  };

  expect(getLabel([tokyoHours], '08T21:40')).toBe('Open until 9 PM');
});
