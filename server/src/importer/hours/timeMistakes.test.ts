import { readState } from '../../../test/scheduleReading';

describe('closing times on a 12-hour clock', () => {
  it.each([
    ['Mo-Su 12-8', 'Mo 07:00', 'closed'],
    ['Mo-Su 12-8', 'Mo 19:00', 'open'],
    ['Mo-Th 11:30-10:00', 'Tu 07:00', 'closed'],
    ['Fr-Su 14:00-12:00', 'Sa 04:00', 'closed'],
    ['Mo-Fr 11-2,5-9', 'Tu 15:00', 'closed'],
    ['Mo-Fr 11-2,5-9', 'Tu 18:00', 'open'],
    ['Mo-Fr 09:00-05:00', 'Tu 12:00', 'open'],
    ['Mo-Fr 09:00-05:00', 'Tu 20:00', 'unknown'],
    ['Mo-Fr 10:00-10:00', 'Tu 04:00', 'unknown'],
    ['Mo-Fr 11-3', 'Tu 20:00', 'unknown'],
    ['Mo-Fr 08:00-03:00, Sa 09:00-03:00', 'Sa 20:00', 'unknown'],
    ['Mo-Fr 06:30-08:00', 'Tu 12:00', 'unknown'],
    ['Mo-Th 11:30-23:00; Fr,Sa 11:30-12:00', 'Fr 19:00', 'unknown'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});

describe('opening times on a 12-hour clock', () => {
  it.each([
    ['Mo-Sa 10:30-20:30; Su 00:00-20:30', 'Su 04:00', 'unknown'],
    ['Mo-Sa 10:30-20:30; Su 00:00-20:30', 'Su 12:00', 'open'],
    ['Fr 16:00-24:00; Su 00:00-24:00', 'Su 04:00', 'unknown'],
    ['Mo-Fr 18:00-01:00; Sa-Su 00:00-01:00', 'Sa 19:00', 'unknown'],
    ['04:30-22:00', 'Mo 07:00', 'unknown'],
    ['04:30-22:00', 'Mo 17:00', 'open'],
    ['05:00-10:00', 'Mo 07:00', 'unknown'],
    ['05:00-10:00', 'Mo 19:00', 'unknown'],
    ['Mo-Su 4-12', 'Mo 19:00', 'unknown'],
    ['Mo-Fr 01:30-14:00', 'Mo 19:00', 'unknown'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});

describe('a whole day among short days', () => {
  it.each([
    ['Mo-Fr 06:30-16:00; Su 00:00-24:00', 'Su 15:00', 'unknown'],
    ['Mo-Fr 06:30-16:00; Su 00:00-24:00', 'Mo 15:00', 'open'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});

describe('plausible early and late hours', () => {
  it.each([
    ['17:00-05:00', 'Mo 04:00', 'open'],
    ['11:00-02:00', 'Mo 01:00', 'open'],
    ['Mo-Th 15:00-2:00; Fr-Su 11:00-2:00', 'Sa 01:00', 'open'],
    ['07:00-27:30', 'Mo 03:00', 'open'],
    ['06:00-12:00', 'Mo 07:00', 'open'],
    ['07:00-10:00,10:30-12:00', 'Mo 11:00', 'open'],
    ['05:00-14:00', 'Mo 05:00', 'open'],
    ['07:00-10:00,11:00-24:00', 'Mo 10:30', 'closed'],
    ['00:00-02:00,10:30-24:00', 'Mo 01:00', 'open'],
    ['24/7; Dec 24 10:00-14:00', 'Mo 04:00', 'open'],
    ['Th 07:00-24:00; Fr-Sa 00:00-24:00; Su 00:00-23:00', 'Sa 04:00', 'open'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });

  it.each([
    ['cafe', '04:30-20:00'],
    ['fast_food', '07:00-05:00'],
    ['fast_food', 'Su-Th 06:00-23:00; Fr-Sa 00:00-24:00'],
  ])('keeps a %s with %j open before dawn', (amenity, value) => {
    expect(readState({ amenity, opening_hours: value }, 'Sa 04:45')).toBe('open');
  });
});
