import { readState } from '../../../test/scheduleReading';

describe('hours after midnight', () => {
  it.each([
    ['Fr-Sa 11:00-02:00; Su 11:00-22:00', 'Su 01:00', 'open'],
    ['Fr-Sa 11:00-02:00; Su 11:00-22:00', 'Su 02:00', 'closed'],
    ['Fr-Sa 11:00-02:00; Su 11:00-22:00', 'Fr 01:00', 'closed'],
    ['Fri-Sat 11am-2am; Sun 11-22', 'Su 01:00', 'open'],
    ['Mo-Fr 11:00-02:00; Sa 18:00-02:00; Su closed', 'Su 00:20', 'open'],
    ['Sa 18:00-26:00; Su off', 'Su 01:00', 'open'],
    ['Su 18:00-02:00; Mo 11:00-22:00', 'Mo 01:00', 'open'],
    ['Mo-Su 11:00-02:00; Su 11:00-22:00', 'Mo 01:00', 'closed'],
    ['Mo-Su 11:00-02:00; Su 11:00-24:00', 'Mo 01:00', 'closed'],
    ['Mo-Su 11:00-02:00, Sa 20:00-24:00', 'Su 01:00', 'open'],
    ['Mo-Su 18:00-02:00; Sa 20:00-02:00 off', 'Su 01:00', 'closed'],
    ['Mo-Su 18:00-02:00; Tu 00:00-01:00 off', 'Tu 00:30', 'closed'],
    ['Sa 00:00-00:00', 'Su 00:00', 'closed'],
    ['24/7; Su off', 'Su 01:00', 'closed'],
    ['24/7; Sa 22:00-06:00 off', 'Su 01:00', 'closed'],
    ['Mo-Su 18:00-02:00; Dec 25 off', '2027-12-25 01:00', 'open'],
    ['Mo-Su 18:00-02:00; Dec 25 off', '2027-12-26 01:00', 'closed'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});

describe('the same days twice', () => {
  it.each([
    ['Mo-Su 11:00-15:00; Mo-Su 17:00-22:00', 'Mo 12:00', 'open'],
    ['Mo-Su 11:00-15:00; Mo-Su 17:00-22:00', 'Mo 16:00', 'closed'],
    ['11:00-15:00;16:00-22:00', 'Mo 12:00', 'open'],
    ['Mo-Fr 11:00-14:30; Mo-Th 17:00-22:00; Fr 17:00-23:00', 'Fr 12:00', 'open'],
    ['Mo-Su 11:00-15:00; Mo-Su 17:00-22:00; Tu off', 'Tu 12:00', 'closed'],
    ['Mo-Fr 11:00-16:00 "Lunch"; Fr 17:00-22:00', 'Fr 12:00', 'open'],
    ['Su 12:00-16:00 "Lunch"; Su 12:00-14:00 "Brunch"', 'Su 15:00', 'open'],
    ['Fr-Su 11:00-22:30; Su 11:00-22:00', 'Su 22:15', 'closed'],
    ['Mo-Su 17:00-22:00; Su 10:30-15:00', 'Su 18:00', 'unknown'],
    ['Mo-Su 17:00-22:00; Dec 24 10:00-14:00', '2027-12-24 18:00', 'closed'],
  ])('reads %j at %s as %s', (value, localTime, expectedState) => {
    expect(readState(value, localTime)).toBe(expectedState);
  });
});
