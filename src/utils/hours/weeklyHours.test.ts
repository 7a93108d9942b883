import { DAY_MS } from './duration';
import { getWeeklyHours } from './weeklyHours';
import { createTestInterval, START_TIME } from '../../../__tests__/support/fixtures';

function getRangesByDay(openIntervals, now = START_TIME) {
  const days = getWeeklyHours(
    { openIntervals, fetchedAt: new Date(START_TIME).toISOString() },
    now,
  );
  return Object.fromEntries(days.map(day => [day.dayLabel, day.rangeLabels]));
}

it("lists seven days from the restaurant's current day", () => {
  expect(Object.keys(getRangesByDay([createTestInterval('08T11:00', '08T23:00')])).join()).toBe(
    'Today,Saturday,Sunday,Monday,Tuesday,Wednesday,Thursday',
  );
});

it('lists split shifts', () => {
  const shifts = [
    createTestInterval('09T11:30', '09T14:00'),
    createTestInterval('09T17:00', '09T22:00'),
  ];

  expect(getRangesByDay(shifts).Saturday).toEqual(['11:30 AM – 2 PM', '5 PM – 10 PM']);
});

it('lists overnight hours on the day they start', () => {
  expect(getRangesByDay([createTestInterval('09T18:00', '10T02:00')])).toMatchObject({
    Saturday: ['6 PM – 2 AM'],
    Sunday: ['Closed'],
  });
});

it('splits an interval of several days', () => {
  expect(getRangesByDay([createTestInterval('09T06:00', '11T22:00')])).toMatchObject({
    Saturday: ['6 AM – 12 AM'],
    Sunday: ['Open 24 hours'],
    Monday: ['12 AM – 10 PM'],
  });
});

it('omits the days that the intervals do not cover', () => {
  const ranges = getRangesByDay(
    [createTestInterval('15T11:00', '15T23:00')],
    START_TIME + 6 * DAY_MS,
  );

  expect(Object.keys(ranges)).toEqual(['Today', 'Friday']);
});
