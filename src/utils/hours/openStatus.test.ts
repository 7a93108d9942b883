import { getOpenStatus, getVisitOpenStatus } from './openStatus';
import { createTestInterval, createTestPeriod } from '../../../__tests__/support/fixtures';

// January 8 is a Friday. The intervals cover the time until January 16 at 12:00.
const FETCHED_AT = '2027-01-08T12:00:00-08:00';

function createTimestamp(time) {
  return `2027-01-${time}:00-08:00`;
}

function createHours(openIntervals, unknownPeriods = []) {
  return { openIntervals, unknownPeriods, fetchedAt: FETCHED_AT };
}

function getLabel(openIntervals, time) {
  return getOpenStatus(createHours(openIntervals), Date.parse(createTimestamp(time))).label;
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

describe('with hours that are not definite from Saturday 18:00 to midnight', () => {
  const unknownPeriods = [createTestPeriod('09T18:00', '10T00:00')];
  const lunch = createTestInterval('09T11:00', '09T14:00');
  const afternoon = createTestInterval('09T11:00', '09T18:00');
  const monday = createTestInterval('11T11:00', '11T22:00');

  function getStatus(openIntervals, time) {
    const hours = createHours(openIntervals, unknownPeriods);
    return getOpenStatus(hours, Date.parse(createTimestamp(time)));
  }

  it.each([
    ['before a later interval', [monday]],
    ['without any interval', []],
  ])('does not know the status in that period %s', (_title, openIntervals) => {
    expect(getStatus(openIntervals, '09T19:00')).toEqual({
      kind: 'unknown',
      label: 'Hours unclear now',
    });
  });

  it('is closed only until the period starts', () => {
    expect(getStatus([lunch, monday], '09T15:00')).toEqual({
      kind: 'closed',
      label: 'Closed · may open 6 PM',
      opensAt: createTimestamp('09T18:00'),
    });
  });

  it('names an opening that precedes the period', () => {
    expect(getStatus([lunch], '09T09:00').label).toBe('Closed · opens 11 AM');
  });

  it('does not treat the start of the period as a closing time', () => {
    expect(getStatus([afternoon], '09T17:50')).toEqual({
      kind: 'open',
      label: 'Open until at least 6 PM',
    });
  });
});

it('names no opening time for a whole day without definite hours', () => {
  const hours = createHours([], [createTestPeriod('09T00:00', '10T00:00')]);

  expect(getOpenStatus(hours, Date.parse(FETCHED_AT)).label).toBe('Closed · may open Sat');
});

describe('at a planned time', () => {
  it.each([
    ['09T11:00', '09T22:00', '09T12:30', 'Open until 10 PM'],
    ['09T11:00', '09T22:00', '09T21:40', 'Closes at 10 PM'],
    ['09T17:00', '09T22:00', '09T12:30', 'Closed then · opens 5 PM'],
    ['08T11:00', '08T22:00', '09T12:30', 'Closed then'],
    ['15T18:00', '16T12:00', '15T19:00', 'Open then'],
  ])('labels %s to %s at %s as "%s"', (opensAt, closesAt, time, expectedLabel) => {
    const hours = createHours([createTestInterval(opensAt, closesAt)]);
    const visitTime = { now: Date.parse(FETCHED_AT), plannedTime: createTimestamp(time) };

    expect(getVisitOpenStatus(hours, visitTime).label).toBe(expectedLabel);
  });
});
