import { normalizeValue } from './normalizeValue';

describe('normalizeValue', () => {
  it.each([
    ['Mo-Su 5-10pm', 'Mo-Su 17:00-22:00'],
    ['Mo-Su 5-2pm', 'Mo-Su 05:00-14:00'],
    ['Mo-Su 5-2am', 'Mo-Su 17:00-26:00'],
    ['Mo-Su 8-10pm', 'Mo-Su 08:00-22:00'],
    ['Mo-Su 7-11am', 'Mo-Su 07:00-11:00'],
    ['Mo-Su 12-8pm', 'Mo-Su 12:00-20:00'],
    ['Mo-Su 11am-9', 'Mo-Su 11:00-21:00'],
    ['Mo-Su 12pm-12:30am', 'Mo-Su 12:00-24:30'],
    ['Mo-Su noon-midnight', 'Mo-Su 12:00-24:00'],
    ['Mo-Su 11:00am-22:00pm', 'Mo-Su 11:00-22:00'],
    ['Mon-Fri 11am-2pm, 5-9pm', 'Mo-Fr 11:00-14:00,17:00-21:00'],
    ['Daily 11:30 a.m. to 9 p.m.', 'Mo-Su 11:30-21:00'],
  ])('converts the 12-hour times of %j', (value, expectedValue) => {
    expect(normalizeValue(value, 'US')).toBe(expectedValue);
  });

  it('throws for a start that can be am or pm', () => {
    expect(() => normalizeValue('Mo-Su 6-10pm', 'US')).toThrow('start hour 6 can be am or pm');
  });

  it.each([
    ['Mo-Fr 09:00-17:00 Sa 09:00-14:00', 'Mo-Fr 09:00-17:00; Sa 09:00-14:00'],
    ['Mo-Fr 11:00-14:00 17:00-22:00', 'Mo-Fr 11:00-14:00,17:00-22:00'],
    ['Mo-Sa 11:00-22:00 closed Su', 'Mo-Sa 11:00-22:00; Su off'],
    ['Mo-Sa 11:00-22:00, closed Su', 'Mo-Sa 11:00-22:00; Su off'],
    ['Mon: 11 AM – 9 PM\nTue: Closed\nWed: 5–9 PM', 'Mo 11:00-21:00; Tu off; We 17:00-21:00'],
  ])('adds the separators that %j lacks', (value, expectedValue) => {
    expect(normalizeValue(value, 'US')).toBe(expectedValue);
  });

  it.each([
    ['12PM-5PM, Tuesday-Friday', 'Tu-Fr 12:00-17:00'],
    ['Tues - Sat; 2:00pm - 10:00pm', 'Tu-Sa 14:00-22:00'],
    ['11am-9pm Mon-Sat 12pm-8pm Sun', 'Mo-Sa 11:00-21:00; Su 12:00-20:00'],
  ])('joins the days of %j to their times', (value, expectedValue) => {
    expect(normalizeValue(value, 'US')).toBe(expectedValue);
  });

  it.each(['24/7', '24 hours', '00:00-23:59', '00:01-24:00'])('reads %j as a whole day', value => {
    expect(normalizeValue(value, 'US')).toBe('00:00-24:00');
  });
});
