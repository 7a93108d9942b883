import { formatTimestamp, parseLocalDateTime } from './timestamps';

describe('formatTimestamp', () => {
  it.each([
    ['America/New_York', '2027-07-09T08:00:30-04:00'],
    ['Asia/Kathmandu', '2027-07-09T17:45:30+05:45'],
  ])('uses the offset of %s', (timeZone, expectedTimestamp) => {
    expect(formatTimestamp(new Date('2027-07-09T12:00:30.900Z'), timeZone)).toBe(expectedTimestamp);
  });
});

describe('parseLocalDateTime', () => {
  it.each([
    ['a winter time', '2027-01-09T19:00', '2027-01-10T00:00:00Z'],
    ['a summer time with seconds', '2027-07-09T19:00:30', '2027-07-09T23:00:30Z'],
    ['a skipped time as the clock change', '2027-03-14T02:30', '2027-03-14T07:00:00Z'],
    ['a repeated time as its first occurrence', '2027-11-07T01:30', '2027-11-07T05:30:00Z'],
  ])('reads %s', (_title, dateTime, expectedInstant) => {
    expect(parseLocalDateTime(dateTime, 'America/New_York')).toEqual(new Date(expectedInstant));
  });
});
