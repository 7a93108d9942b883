import { createSchedule } from './createSchedule';
import { evaluateSchedule } from '../../openingHours/evaluateSchedule';

const IMPORTED_AT = new Date('2027-01-08T12:00:00Z');
const DATES = { Fr: '2027-01-08', Sa: '2027-01-09', Su: '2027-01-10', Mo: '2027-01-11' };

function evaluateAt(value, localTime, countryCode = 'US') {
  const schedule = createSchedule(value, countryCode, IMPORTED_AT);
  return evaluateSchedule(schedule, 'UTC', new Date(`${localTime}Z`));
}

function getState(value, localTime, countryCode) {
  const { isClosed, openIntervals } = evaluateAt(value, localTime, countryCode);
  if (openIntervals === null) {
    return 'unknown';
  }
  return isClosed ? 'closed' : 'open';
}

describe('weekly hours', () => {
  it.each([
    ['24/7', 'Mo', '00:00', 'open'],
    ['Mo-Fr 11:00-14:00,17:00-22:00', 'Fr', '15:00', 'closed'],
    ['Mo-Fr 11:00-14:00,17:00-22:00', 'Fr', '17:00', 'open'],
    ['Mo-Su 11:00-22:00; Fr 15:00-17:00 off', 'Fr', '16:00', 'closed'],
    ['Fr 11:00-22:00 open "Lunch and dinner"', 'Fr', '12:00', 'open'],
  ])('reads %j on %s at %s as %s', (value, day, time, expectedState) => {
    expect(getState(value, `${DATES[day]}T${time}`)).toBe(expectedState);
  });

  it('stays known years after the import', () => {
    expect(getState('Mo-Su 11:00-22:00', '2037-06-01T12:00')).toBe('open');
  });

  it.each(['closed', 'off', 'closed "due to construction"'])('has no intervals for %j', value => {
    expect(evaluateAt(value, '2027-01-08T12:00')).toMatchObject({
      isClosed: true,
      openIntervals: [],
    });
  });
});

describe('hours after midnight', () => {
  it.each([
    ['Fr-Sa 11:00-02:00; Su 11:00-22:00', 'Su', '01:00', 'open'],
    ['Fr-Sa 11:00-02:00; Su 11:00-22:00', 'Su', '02:00', 'closed'],
    ['Fr-Sa 11:00-02:00; Su 11:00-22:00', 'Fr', '01:00', 'closed'],
    ['Fri-Sat 11am-2am; Sun 11-22', 'Su', '01:00', 'open'],
    ['Sa 18:00-26:00; Su off', 'Su', '01:00', 'open'],
    ['Sa 06:00-06:00; Su 11:00-22:00', 'Su', '05:00', 'open'],
    ['Su 18:00-02:00; Mo 11:00-22:00', 'Mo', '01:00', 'open'],
    ['Mo-Su 11:00-02:00; Su 11:00-22:00', 'Mo', '01:00', 'closed'],
    ['Mo-Su 11:00-02:00; Su 11:00-24:00', 'Mo', '01:00', 'closed'],
    ['Mo-Su 11:00-02:00, Sa 20:00-24:00', 'Su', '01:00', 'open'],
    ['Mo-Su 18:00-02:00; Sa 20:00-24:00 off', 'Su', '01:00', 'closed'],
    ['Sa 00:00-00:00', 'Su', '00:00', 'closed'],
    ['24/7; Su off', 'Su', '01:00', 'closed'],
    ['24/7; Sa 22:00-06:00 off', 'Su', '01:00', 'closed'],
  ])('reads %j on %s at %s as %s', (value, day, time, expectedState) => {
    expect(getState(value, `${DATES[day]}T${time}`)).toBe(expectedState);
  });

  it('keeps a range from Sunday to Monday in one interval', () => {
    const { openIntervals } = evaluateAt('Su 18:00-02:00', '2027-01-11T01:00');

    expect(openIntervals[0]).toEqual({
      opensAt: '2027-01-10T18:00:00+00:00',
      closesAt: '2027-01-11T02:00:00+00:00',
    });
  });
});

describe('hours that differ between weeks', () => {
  it.each([
    ['Mo-Su 11:00-22:00; PH off', '2027-11-25T12:00', 'closed'],
    ['Mo-Su 11:00-22:00; PH off', '2027-11-18T12:00', 'open'],
    ['Mo-Su 18:00-02:00; Dec 25 off', '2027-12-25T01:00', 'open'],
    ['Mo-Su 18:00-02:00; Dec 25 off', '2027-12-26T01:00', 'closed'],
    ['May-Nov: Su 11:00-17:00', '2027-01-10T12:00', 'closed'],
    ['May-Nov: Su 11:00-17:00', '2027-06-06T12:00', 'open'],
    ['Su[1] 11:00-17:00', '2027-02-07T12:00', 'open'],
    ['Su[1] 11:00-17:00', '2027-02-14T12:00', 'closed'],
    ['Mo-Su 11:00-22:00; PH off', '2028-02-02T12:00', 'unknown'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(getState(value, localTime)).toBe(expectedState);
  });

  it('uses the holidays of the given country', () => {
    expect(getState('Mo-Su 11:00-22:00; PH off', '2027-11-25T12:00', 'DE')).toBe('open');
  });
});

describe('hours that are not definite', () => {
  it.each([
    'Mo-Sa 17:00+',
    'Tu-Sa 11:30-00:45+',
    'Mo-Su 12:00-24:00+',
    '"by appointment"',
    'Mo-Su 17:00-22:00 "Dinner"',
    'Mo-Su 11:00-22:00; PH unknown',
    'sunrise-sunset',
    'Mo-Fr 08:00-15:00; SH off',
    'ask the owner',
    'We; Th; Fr; Sa',
    'Mo,Su off',
  ])('returns null for %j', value => {
    expect(createSchedule(value, 'US', IMPORTED_AT)).toBeNull();
  });
});
