import { formatPlannedTime, getVisitInstant } from './visitTime';
import { createTestInterval, START_TIME } from '../../../__tests__/support/fixtures';

const PACIFIC_INTERVALS = [createTestInterval('09T11:00', '09T23:00')];

it('returns the present without a planned time', () => {
  expect(getVisitInstant({ now: START_TIME, plannedTime: null }, PACIFIC_INTERVALS)).toBe(
    START_TIME,
  );
});

it("reads a planned time on the restaurant's own clock", () => {
  const visitTime = { now: START_TIME, plannedTime: '2027-01-09T12:30:00-05:00' };

  expect(getVisitInstant(visitTime, PACIFIC_INTERVALS)).toBe(Date.parse('2027-01-09T12:30-08:00'));
});

it('uses the UTC offset of the planned day after a DST change', () => {
  const intervals = [
    { opensAt: '2027-03-13T11:00:00-08:00', closesAt: '2027-03-13T23:00:00-08:00' },
    { opensAt: '2027-03-14T11:00:00-07:00', closesAt: '2027-03-14T23:00:00-07:00' },
  ];
  const visitTime = { now: START_TIME, plannedTime: '2027-03-14T12:30:00-04:00' };

  expect(getVisitInstant(visitTime, intervals)).toBe(Date.parse('2027-03-14T12:30-07:00'));
});

it.each([
  ['2027-01-08T23:30:00-08:00', '11:30 PM'],
  ['2027-01-09T19:00:00-08:00', 'Sat 7 PM'],
  ['2027-01-15T19:00:00-08:00', 'next Fri 7 PM'],
])('formats %s on Friday evening as "%s"', (plannedTime, expectedText) => {
  expect(formatPlannedTime(plannedTime, START_TIME)).toBe(expectedText);
});
