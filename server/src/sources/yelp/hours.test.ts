import { parseBusiness } from './business';
import { createYelpBusiness, createYelpHours } from '../../../test/yelpFixtures';
import { createRestaurant } from '../listing';

const FRIDAY = 4;
const MONDAY_NOON = '2027-01-04T12:00:00-05:00';

/** Returns each interval as `DDTHH:MM DDTHH:MM`, in January 2027 and local time. */
function getIntervals(overrides, now = MONDAY_NOON) {
  const { openIntervals } = createRestaurant(
    parseBusiness(createYelpBusiness(overrides)),
    new Date(now),
  );
  return (
    openIntervals &&
    openIntervals.map(({ opensAt, closesAt }) => `${opensAt.slice(8, 16)} ${closesAt.slice(8, 16)}`)
  );
}

describe('regular hours', () => {
  it.each([
    ['1130', '2100', '08T11:30 08T21:00'],
    ['1800', '0200', '08T18:00 09T02:00'],
    ['1800', '0000', '08T18:00 09T00:00'],
    ['0000', '0000', '08T00:00 09T00:00'],
    ['0600', '0600', '08T06:00 09T06:00'],
  ])('converts Friday %s to %s to the interval %s', (start, end, expectedInterval) => {
    expect(getIntervals({ business_hours: createYelpHours(start, end, [FRIDAY]) })).toEqual([
      expectedInterval,
    ]);
  });

  it("includes Friday's overnight shift on Saturday at 00:30", () => {
    const hours = createYelpHours('1800', '0200', [FRIDAY]);

    const [interval] = getIntervals({ business_hours: hours }, '2027-01-09T00:30:00-05:00');

    expect(interval).toBe('08T18:00 09T02:00');
  });

  it('keeps both shifts of a split day', () => {
    const open = [
      { day: FRIDAY, start: '1700', end: '2200' },
      { day: FRIDAY, start: '1100', end: '1400' },
    ];

    expect(getIntervals({ business_hours: [{ open }] })).toEqual([
      '08T11:00 08T14:00',
      '08T17:00 08T22:00',
    ]);
  });

  it('merges a week of 24-hour days into one interval', () => {
    expect(getIntervals({ business_hours: createYelpHours('0000', '0000') })).toHaveLength(1);
  });

  it.each([
    ['missing', undefined],
    ['empty', []],
    ['without shifts', createYelpHours('1100', '2100', [])],
    ['invalid', createYelpHours('1100', '2560')],
  ])('treats hours that are %s as unknown', (_case, hours) => {
    expect(getIntervals({ business_hours: hours })).toBeNull();
  });
});

describe('special hours', () => {
  const getFridayIntervals = entries =>
    getIntervals({
      business_hours: createYelpHours('1100', '2100', [FRIDAY]),
      special_hours: entries.map(entry => ({
        date: '2027-01-08',
        is_closed: null,
        start: null,
        end: null,
        ...entry,
      })),
    });

  it('closes a date', () => {
    expect(getFridayIntervals([{ is_closed: true }])).toEqual([]);
  });

  it("replaces a date's regular hours with every entry for that date", () => {
    const intervals = getFridayIntervals([
      { start: '0800', end: '1000' },
      { start: '2200', end: '0100' },
    ]);

    expect(intervals).toEqual(['08T08:00 08T10:00', '08T22:00 09T01:00']);
  });

  it.each([
    ['for another date', { date: '2027-01-07', is_closed: true }],
    ['with only null values', {}],
  ])('keeps the regular hours despite an entry %s', (_case, entry) => {
    expect(getFridayIntervals([entry])).toEqual(['08T11:00 08T21:00']);
  });
});
