import { isOpenToPublic } from './amenity';

it.each([
  [{ note: 'Temporarily closed' }, false],
  [{ note: 'Temporary Closed' }, false],
  [{ description: 'PERMANENTLY CLOSED' }, false],
  [{ opening_hours: '"No public access"' }, false],
  [{ note: 'Patio temporarily closed' }, true],
])('reads %j as open to the public: %s', (tags, expected) => {
  expect(isOpenToPublic(tags)).toBe(expected);
});
