import { OPEN_INTERVALS_WINDOW_MS } from '@noshwheel/contract';
import fc from 'fast-check';

import { evaluateSchedule } from './evaluateSchedule';
import { createWeeklySchedule } from './schedule';

const NEW_YORK = 'America/New_York';
const FRIDAY = 4;
const SATURDAY = 5;
const SUNDAY = 6;

const createRange = (startHour, endHour) => ({
  startMinute: startHour * 60,
  endMinute: endHour * 60,
});
const openDaily = (startHour, endHour) => () => [createRange(startHour, endHour)];
const openWeekly = (weekday, startHour, endHour) => day =>
  day === weekday ? [createRange(startHour, endHour)] : [];
const evaluateAt = (timestamp, getDayRanges, timeZone = NEW_YORK) =>
  evaluateSchedule(createWeeklySchedule(getDayRanges), timeZone, new Date(timestamp));

describe('evaluateSchedule', () => {
  it('lists each interval that overlaps the 8 days from now', () => {
    const { openIntervals } = evaluateAt('2027-01-08T12:00:00-05:00', openDaily(11, 22));

    expect(openIntervals).toHaveLength(9);
    expect(openIntervals[0].opensAt).toBe('2027-01-08T11:00:00-05:00');
    expect(openIntervals[8].closesAt).toBe('2027-01-16T22:00:00-05:00');
  });

  it.each([
    ['10:59:59', true],
    ['11:00:00', false],
    ['20:59:59', false],
    ['21:00:00', true],
    ['21:40:00', true],
  ])('at %s reports isClosed %s for 11:00 to 21:00', (time, expectedIsClosed) => {
    const { isClosed } = evaluateAt(`2027-01-08T${time}-05:00`, openDaily(11, 21));

    expect(isClosed).toBe(expectedIsClosed);
  });

  it('keeps the start of an interval that began yesterday', () => {
    const { openIntervals } = evaluateAt('2027-01-09T00:30:00-05:00', openWeekly(FRIDAY, 18, 26));

    expect(openIntervals[0]).toEqual({
      opensAt: '2027-01-08T18:00:00-05:00',
      closesAt: '2027-01-09T02:00:00-05:00',
    });
  });

  it('merges unsorted ranges that touch or overlap', () => {
    const getDayRanges = () => [createRange(14, 20), createRange(9, 12), createRange(12, 15)];

    const { openIntervals } = evaluateAt('2027-01-08T08:00:00-05:00', getDayRanges);

    expect(openIntervals[0]).toEqual({
      opensAt: '2027-01-08T09:00:00-05:00',
      closesAt: '2027-01-08T20:00:00-05:00',
    });
  });

  it('is closed with no intervals when no day has a range', () => {
    const hoursFields = evaluateAt('2027-01-08T12:00:00Z', () => []);

    expect(hoursFields).toMatchObject({ isClosed: true, openIntervals: [] });
  });

  it.each([
    ['Pacific/Honolulu', '2027-01-08T11:00:00-10:00'],
    ['America/St_Johns', '2027-01-08T11:00:00-03:30'],
    ['UTC', '2027-01-08T11:00:00+00:00'],
    ['Asia/Kathmandu', '2027-01-08T11:00:00+05:45'],
    ['Pacific/Kiritimati', '2027-01-09T11:00:00+14:00'],
  ])('uses the date and UTC offset of %s', (timeZone, expectedOpensAt) => {
    const { openIntervals } = evaluateAt('2027-01-08T12:00:00Z', openDaily(11, 22), timeZone);

    expect(openIntervals[0].opensAt).toBe(expectedOpensAt);
  });

  it('covers the whole window with one interval when always open', () => {
    const nowArbitrary = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2028-01-01'),
      noInvalidDate: true,
    });
    const timeZoneArbitrary = fc.constantFrom(NEW_YORK, 'America/Havana', 'Australia/Lord_Howe');

    fc.assert(
      fc.property(nowArbitrary, timeZoneArbitrary, (now, timeZone) => {
        const { isClosed, openIntervals } = evaluateAt(now, openDaily(0, 24), timeZone);

        expect(isClosed).toBe(false);
        expect(Date.parse(openIntervals[0].closesAt)).toBeGreaterThanOrEqual(
          now.getTime() + OPEN_INTERVALS_WINDOW_MS,
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  describe('across a clock change', () => {
    it('gives each end of an interval its own offset', () => {
      const { openIntervals } = evaluateAt('2027-11-06T12:00:00Z', openWeekly(SATURDAY, 18, 27));

      expect(openIntervals[0]).toEqual({
        opensAt: '2027-11-06T18:00:00-04:00',
        closesAt: '2027-11-07T03:00:00-05:00',
      });
    });

    it('closes at the change when the closing time is skipped', () => {
      const { openIntervals } = evaluateAt('2027-03-13T12:00:00Z', openWeekly(SATURDAY, 18, 26.5));

      expect(openIntervals[0].closesAt).toBe('2027-03-14T03:00:00-04:00');
    });

    it('drops a range that lies inside the skipped hour', () => {
      const { openIntervals } = evaluateAt('2027-03-12T12:00:00Z', openWeekly(SUNDAY, 2, 2.5));

      expect(openIntervals).toEqual([]);
    });

    it('closes at the first occurrence of a repeated closing time', () => {
      const { openIntervals } = evaluateAt('2027-11-06T12:00:00Z', openWeekly(SATURDAY, 18, 25.5));

      expect(openIntervals[0].closesAt).toBe('2027-11-07T01:30:00-04:00');
    });
  });
});
