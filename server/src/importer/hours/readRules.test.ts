import { readState } from '../../../test/scheduleReading';

describe('open ends', () => {
  it.each([
    ['Mo-Fr 11:00-22:00; Sa 18:00+', 'Mo 12:00', 'open'],
    ['Mo-Fr 11:00-22:00; Sa 18:00+', 'Sa 12:00', 'closed'],
    ['Mo-Fr 11:00-22:00; Sa 18:00+', 'Sa 19:00', 'unknown'],
    ['Mo-Fr 11:00-22:00; Sa 18:00+', 'Su 01:00', 'unknown'],
    ['Tu-Sa 11:30-00:45+', 'We 00:30', 'open'],
    ['Tu-Sa 11:30-00:45+', 'We 01:00', 'unknown'],
    ['11:00-sunset', 'Mo 19:00', 'unknown'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});

describe('comments', () => {
  it.each([
    ['Mo-Fr 11:00-22:00 "kitchen"', 'Mo 12:00', 'open'],
    ['Mo-Su 17:00-22:00 "Dinner" || Sa,Su 10:00-15:00 "Brunch"', 'Sa 12:00', 'open'],
    ['Fr 17:00-22:00 open "Reservations required"', 'Fr 18:00', 'open'],
    ['Mo 17:00-21:00 open "on performance nights only"', 'Mo 18:00', 'unknown'],
    ['Mo 11:00-22:00 "varies; see website", Tu 11:00-22:00', 'Mo 12:00', 'unknown'],
    ['Mo 11:00-22:00 "varies; see website", Tu 11:00-22:00', 'Tu 12:00', 'open'],
    ['Mo-Sa 16:00-24:00 || "Check calendar"', 'Mo 17:00', 'open'],
    ['Mo-Sa 16:00-24:00 || "Check calendar"', 'Su 17:00', 'unknown'],
    ['Mo-Su 11:00-22:00; "temporarily closed"', 'Mo 12:00', 'unknown'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});

describe('days without times', () => {
  it.each([
    ['Mo 11:00-22:00; Sa', 'Mo 12:00', 'open'],
    ['Mo 11:00-22:00; Sa', 'Sa 04:00', 'unknown'],
    ['Mo-Su 11:00-22:00; PH unknown', '2027-11-25 12:00', 'unknown'],
    ['Mo-Su 11:00-22:00; PH unknown', '2027-11-18 12:00', 'open'],
    ['Mo,Su off', 'Mo 12:00', 'closed'],
    ['Mo,Su off', 'Tu 12:00', 'unknown'],
    ['11:00-22:00 Su off', 'Mo 12:00', 'unknown'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});

describe('times without days', () => {
  it.each([
    ['Mo-Sa 11:00-15:00; 17:00-20:00', 'Sa 18:00', 'open'],
    ['Mo-Sa 11:00-15:00; 17:00-20:00', 'Su 18:00', 'closed'],
    ['Tu off; 11:00-22:00', 'Mo 12:00', 'open'],
    ['Tu off; 11:00-22:00', 'Tu 12:00', 'closed'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});
