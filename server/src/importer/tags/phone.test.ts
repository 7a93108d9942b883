import { readPhone } from './phone';

describe('readPhone', () => {
  it.each([
    '+1-617-555-0100',
    '+1- 617-555-0100',
    '(617) 555-0100',
    '617.555.0100',
    '+1-617-555-0100 ext. 2',
    '+1 617 555 0100; +1 617 555 0199',
    '617-555-0100, 617-555-0199',
    '555-0199;617-555-0100',
  ])('converts %j to E.164', phone => {
    expect(readPhone({ phone }, 'US')).toBe('+16175550100');
  });

  it('reads contact:phone', () => {
    expect(readPhone({ 'contact:phone': '+1 617 555 0100' }, 'US')).toBe('+16175550100');
  });

  it('applies the country to a national number', () => {
    expect(readPhone({ phone: '020 7946 0958' }, 'GB')).toBe('+442079460958');
  });

  it('reads an international number outside any country', () => {
    expect(readPhone({ phone: '+1 617 555 0100' }, '')).toBe('+16175550100');
  });

  it.each(['555-0100', '+1 617 555 01000', 'none', undefined])('returns null for %j', phone => {
    expect(readPhone({ phone }, 'US')).toBeNull();
  });
});
