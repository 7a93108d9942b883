import { createUserSkip, formatSkip } from './skip';

// A time without an offset is in the device's time zone.
it.each([
  ['2027-01-08T21:40', '2027-01-09T04:00'],
  ['2027-01-09T03:55', '2027-01-10T04:00'],
  ['2027-01-09T04:00', '2027-01-10T04:00'],
])('ends a skip made at %s at %s', (time, expectedTime) => {
  expect(createUserSkip(Date.parse(time)).endsAt).toBe(new Date(expectedTime).toISOString());
});

describe('on Friday, January 8', () => {
  const now = Date.parse('2027-01-08T21:40');

  it.each([
    ['2027-01-08T12:00', 'Had its turn today'],
    ['2027-01-07T23:00', 'Had its turn yesterday'],
    ['2027-01-02T12:00', 'Had its turn on Saturday'],
    ['2027-01-01T23:00', 'Had its turn on Jan 1'],
  ])('words a turn at %s as "%s"', (time, expectedText) => {
    const pickedAt = new Date(time).toISOString();

    expect(formatSkip({ reason: 'hadTurn', pickedAt }, now)).toBe(expectedText);
  });

  it.each([
    ['2027-01-08T12:00', 'Skipped today'],
    ['2027-01-09T12:00', 'Skipped through tomorrow'],
    ['2027-01-11T12:00', 'Skipped through Monday'],
  ])('words a skip for %s as "%s"', (time, expectedText) => {
    expect(formatSkip(createUserSkip(Date.parse(time)), now)).toBe(expectedText);
  });
});
