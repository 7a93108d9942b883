import { readOmissionReason } from './omission';

describe('readOmissionReason', () => {
  it.each([
    { disused: 'yes' },
    { shop: 'vacant' },
    { note: 'Temporarily closed' },
    { note: 'Temporary Closed' },
    { description: 'PERMANENTLY CLOSED' },
    { name: 'Tartine (closed)' },
  ])('reads %j as closed', tags => {
    expect(readOmissionReason(tags)).toBe('closed');
  });

  it.each([
    ...['private', 'no', 'permit', 'employees', 'members', 'students'].map(access => ({ access })),
    { opening_hours: '"No public access"' },
    { fast_food: 'cafeteria' },
    { name: 'Warren Towers Dining Hall' },
    { name: 'Concession' },
  ])('reads %j as restricted', tags => {
    expect(readOmissionReason(tags)).toBe('restrictedAccess');
  });

  it.each([
    {},
    ...['yes', 'permissive', 'customers'].map(access => ({ access })),
    { note: 'Patio temporarily closed' },
    { fast_food: 'cafeteria', access: 'yes' },
  ])('keeps a place with %j', tags => {
    expect(readOmissionReason(tags)).toBeNull();
  });

  it('reads a bakery for dogs as no restaurant', () => {
    expect(readOmissionReason({ name: 'Three Dog Bakery' })).toBe('notRestaurant');
  });
});
