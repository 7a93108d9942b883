import { createUserSkip } from './skip';

// A time without an offset is in the device's time zone.
it.each([
  ['2027-01-08T21:40', '2027-01-09T04:00'],
  ['2027-01-09T03:55', '2027-01-10T04:00'],
  ['2027-01-09T04:00', '2027-01-10T04:00'],
])('ends a skip made at %s at %s', (time, expectedTime) => {
  expect(createUserSkip(Date.parse(time)).endsAt).toBe(new Date(expectedTime).toISOString());
});
