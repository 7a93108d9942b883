import { evaluateSchedule } from './evaluateSchedule';
import { readTestSchedule } from '../../test/scheduleReading';

const evaluateAt = (value, localTime) =>
  evaluateSchedule(readTestSchedule(value), 'America/New_York', new Date(`${localTime}-05:00`));

describe('endedIntervals', () => {
  it("lists today's lunch during dinner", () => {
    const { endedIntervals } = evaluateAt('11:30-14:45,16:00-21:45', '2027-01-08T18:30');

    expect(endedIntervals).toEqual([
      { opensAt: '2027-01-08T11:30:00-05:00', closesAt: '2027-01-08T14:45:00-05:00' },
    ]);
  });

  it("leaves out yesterday's hours after midnight", () => {
    expect(evaluateAt('18:00-02:00', '2027-01-08T12:00').endedIntervals).toEqual([]);
  });

  it('lists an interval of several days that ended today', () => {
    const { endedIntervals } = evaluateAt('24/7; Su 00:00-22:00', '2027-01-10T23:00');

    expect(endedIntervals).toMatchObject([{ closesAt: '2027-01-10T22:00:00-05:00' }]);
  });
});

describe('unknownPeriods', () => {
  it('starts where the definite hours end', () => {
    const { unknownPeriods } = evaluateAt('Su 17:00-22:00+', '2027-01-08T12:00');

    expect(unknownPeriods).toEqual([
      { startsAt: '2027-01-10T22:00:00-05:00', endsAt: '2027-01-11T04:00:00-05:00' },
    ]);
  });

  it('keeps isClosed false during one', () => {
    expect(evaluateAt('17:00+', '2027-01-08T18:00').isClosed).toBe(false);
  });

  it('starts where dated hours run out', () => {
    const { unknownPeriods } = evaluateAt('11:00-22:00; PH off', '2028-01-30T12:00');

    expect(unknownPeriods).toMatchObject([{ startsAt: '2028-02-02T00:00:00-05:00' }]);
  });
});

describe('unknown hours', () => {
  it.each([
    ['without a schedule', 'unknown', '2027-01-08T12:00'],
    ['after dated hours have run out', '11:00-22:00; PH off', '2028-02-02T12:00'],
  ])('has null openIntervals %s', (_title, value, localTime) => {
    expect(evaluateAt(value, localTime)).toEqual({
      isClosed: false,
      openIntervals: null,
      endedIntervals: [],
      unknownPeriods: [],
    });
  });
});
