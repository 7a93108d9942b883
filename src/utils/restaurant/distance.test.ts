import { formatDistance, formatRadius } from './distance';
import { RADIUS_OPTIONS_METERS } from '../search/filterDefinitions';

it.each([
  [820, 'mi', '0.5\u00A0mi'],
  [820, 'km', '0.8\u00A0km'],
  [16_093.4, 'mi', '10.0\u00A0mi'],
  [99_960, 'km', '100\u00A0km'],
  [4_261_371, 'mi', '2,648\u00A0mi'],
  [20, 'mi', '<0.1\u00A0mi'],
])('formats %d meters in %s as %s', (distanceMeters, unit, expectedText) => {
  expect(formatDistance(distanceMeters, unit)).toBe(expectedText);
});

it('converts the radius labels to kilometers', () => {
  const labels = RADIUS_OPTIONS_METERS.map(radiusMeters => formatRadius(radiusMeters, 'km'));

  expect(labels).toEqual(['1.6 km', '3.2 km', '8 km', '16 km', '40 km']);
});
