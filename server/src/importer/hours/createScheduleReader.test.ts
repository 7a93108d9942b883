import { readState, readTestSchedule } from '../../../test/scheduleReading';

describe('weekly hours', () => {
  it.each([
    ['24/7', 'Mo 00:00', 'open'],
    ['Mo-Fr 11:00-14:00,17:00-22:00', 'Fr 15:00', 'closed'],
    ['Mo-Fr 11:00-14:00,17:00-22:00', 'Fr 17:00', 'open'],
    ['Mo-Su 11:00-22:00; Fr 15:00-17:00 off', 'Fr 16:00', 'closed'],
    ['Mo-Fr 11:00-22:00 || off', 'Fr 12:00', 'open'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });

  it.each(['Mo-Su 11:00-22:00', 'Mo-Su,PH 11:00-22:00'])(
    'keeps %j known years after the import',
    value => {
      expect(readState(value, '2037-06-01 12:00')).toBe('open');
    },
  );

  it.each(['closed', 'off', 'closed "due to construction"'])('is never open for %j', value => {
    expect(readTestSchedule(value)).toEqual({
      openRanges: [],
      unknownRanges: [],
      datedPeriod: null,
    });
  });

  it("stores Sunday's hours after midnight at the start of the week", () => {
    expect(readTestSchedule('Su 18:00-02:00').openRanges).toEqual([
      { startMinute: 0, endMinute: 120 },
      { startMinute: 9_720, endMinute: 10_080 },
    ]);
  });
});

describe('hours that differ between weeks', () => {
  it.each([
    ['Mo-Su 11:00-22:00; PH off', '2027-11-25 12:00', 'closed'],
    ['Mo-Su 11:00-22:00; PH off', '2027-11-18 12:00', 'open'],
    ['Mo-Su 11:00-22:00; PH off', '2027-01-06 12:00', 'open'],
    ['Mo-Su 11:00-22:00; PH off', '2028-02-02 12:00', 'unknown'],
    ['May-Nov: Su 11:00-17:00', '2027-01-10 12:00', 'closed'],
    ['May-Nov: Su 11:00-17:00', '2027-06-06 12:00', 'open'],
    ['Su[1] 11:00-17:00', '2027-02-07 12:00', 'open'],
    ['Su[1] 11:00-17:00', '2027-02-14 12:00', 'closed'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });

  it('uses the holidays of the given country', () => {
    expect(readState('Mo-Su 11:00-22:00; PH off', '2027-11-25 12:00', 'DE')).toBe('open');
  });
});

describe('kitchen hours', () => {
  const tags = { opening_hours: '17:00-01:00', 'opening_hours:kitchen': '15:00-22:00' };

  it.each([
    ['open while both are open', 'Mo 21:30', 'open'],
    ['closed while only the bar is open', 'Mo 22:30', 'closed'],
    ['closed before the doors open', 'Mo 16:00', 'closed'],
  ])('is %s', (_title, localTime, expectedState) => {
    expect(readState(tags, localTime)).toBe(expectedState);
  });

  it('does not call a cafe closed when only its kitchen is', () => {
    expect(readState({ ...tags, amenity: 'cafe' }, 'Mo 22:30')).toBe('unknown');
  });

  it('uses them when there are no other hours', () => {
    expect(readState({ 'opening_hours:kitchen': '15:00-22:00' }, 'Mo 16:00')).toBe('open');
  });

  it('ignores them when they are unreadable', () => {
    expect(readState({ ...tags, 'opening_hours:kitchen': 'ask us' }, 'Mo 18:00')).toBe('open');
  });
});

describe('values that say nothing definite', () => {
  it.each([
    '',
    'open',
    'unknown',
    'Tu',
    '"by appointment"',
    'ask the owner',
    'sunrise-sunset',
    'Mo-Fr 08:00-15:00; SH off',
    'Mo-Fi 07:00-18:00',
    'Mo-Fr 11:00-21:75',
    '2020 Mo-Fr 11:00-22:00',
  ])('returns null for %j', value => {
    expect(readTestSchedule(value)).toBeNull();
  });

  it('returns null for a value of over 255 characters', () => {
    expect(readTestSchedule(Array(20).fill('Mo 11:00-22:00').join('; '))).toBeNull();
  });
});
