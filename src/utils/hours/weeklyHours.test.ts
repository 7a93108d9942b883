import { getWeeklyHours } from './weeklyHours';
import { createTestInterval, createTestPeriod } from '../../../__tests__/support/fixtures';

// January 8 is a Friday.
const FRIDAY_EVENING = '08T21:40';

/** Returns each row as "day: ranges", for a record from `fetchTime` that is read at `time`. */
function getLines(fields, time = FRIDAY_EVENING, fetchTime = time) {
  const fetchedAt = `2027-01-${fetchTime}:00-08:00`;
  const hours = { openIntervals: [], endedIntervals: [], unknownPeriods: [], fetchedAt, ...fields };
  return getWeeklyHours(hours, Date.parse(`2027-01-${time}:00-08:00`)).map(
    ({ dayLabel, rangeLabels }) => `${dayLabel}: ${rangeLabels.join(', ')}`,
  );
}

it('lists today by itself, and groups the consecutive equal days after it', () => {
  const openIntervals = ['08', '09', '11', '12', '13', '14'].map(day =>
    createTestInterval(`${day}T11:00`, `${day}T23:00`),
  );

  expect(getLines({ openIntervals })).toEqual([
    'Today: 11 AM – 11 PM',
    'Sat: 11 AM – 11 PM',
    'Sun: Closed',
    'Mon – Thu: 11 AM – 11 PM',
  ]);
});

it.each([
  ['09T17:00', '09T21:30', '5 – 9:30 PM'],
  ['09T12:00', '09T21:00', '12 – 9 PM'],
  ['09T11:00', '10T01:00', '11 AM – 1 AM'],
  ['09T18:00', '10T00:00', '6 PM – 12 AM'],
])('lists %s to %s as "%s" on the day that it starts', (opensAt, closesAt, expectedText) => {
  const lines = getLines({ openIntervals: [createTestInterval(opensAt, closesAt)] });

  expect(lines).toEqual(['Today: Closed', `Sat: ${expectedText}`, 'Sun – Thu: Closed']);
});

it("keeps today's lunch in the evening", () => {
  const endedIntervals = [createTestInterval('08T11:30', '08T14:45')];
  const openIntervals = [createTestInterval('08T16:00', '08T21:45')];

  const [firstLine] = getLines({ endedIntervals, openIntervals }, '08T18:30');

  expect(firstLine).toBe('Today: 11:30 AM – 2:45 PM, 4 – 9:45 PM');
});

describe("with Saturday's hours running into a closed Sunday", () => {
  const openIntervals = [createTestInterval('09T18:00', '10T02:00')];

  it('lists them while they are in progress', () => {
    expect(getLines({ openIntervals }, '10T00:20').slice(0, 2)).toEqual([
      'Since yesterday: 6 PM – 2 AM',
      'Later today: Closed',
    ]);
  });

  it('omits them after they have ended', () => {
    expect(getLines({ openIntervals }, '10T02:00', FRIDAY_EVENING)[0]).toBe('Today: Closed');
  });
});

it('splits an interval of several days', () => {
  expect(getLines({ openIntervals: [createTestInterval('08T06:00', '11T22:00')] })).toEqual([
    'Today: 6 AM – 12 AM',
    'Sat – Sun: Open 24 hours',
    'Mon: 12 AM – 10 PM',
    'Tue – Thu: Closed',
  ]);
});

it.each([
  ['09T00:00', 'Sat: Hours unclear'],
  ['09T18:00', 'Sat: 6 PM – 12 AM (unclear)'],
])('does not call a day closed whose hours are not definite from %s', (startTime, expectedLine) => {
  const unknownPeriods = [createTestPeriod(startTime, '10T00:00')];

  expect(getLines({ unknownPeriods })[1]).toBe(expectedLine);
});

describe('with an open end after Saturday 8:30 PM', () => {
  const fields = {
    openIntervals: [createTestInterval('09T17:30', '09T20:30')],
    unknownPeriods: [createTestPeriod('09T20:30', '10T04:00')],
  };

  it('lists one range', () => {
    expect(getLines(fields)[1]).toBe('Sat: 5:30 – 8:30 PM or later');
  });

  it('lists that range on Sunday while it may be in progress', () => {
    const [firstLine] = getLines(fields, '10T00:20', FRIDAY_EVENING);

    expect(firstLine).toBe('Since yesterday: 5:30 – 8:30 PM or later');
  });
});

it('omits the days after the stored hours run out', () => {
  const openIntervals = [createTestInterval('15T11:00', '15T23:00')];

  expect(getLines({ openIntervals }, '14T21:40', FRIDAY_EVENING)).toEqual([
    'Today: Closed',
    'Fri: 11 AM – 11 PM',
  ]);
});

it('lists nothing without hours', () => {
  expect(getLines({ openIntervals: null })).toEqual([]);
});
