import { calculateDistanceMeters } from './coordinates';

describe('calculateDistanceMeters', () => {
  // On WGS84, one degree of latitude is 110,574 m at the equator and 111,694 m at a pole, and one
  // degree of longitude is 111,319 m at the equator.
  it.each([
    ['along a meridian at the equator', [0, 0], [0.1, 0], 11_057.4],
    ['across the antimeridian', [0, 179.95], [0, -179.95], 11_131.9],
    ['across the north pole', [89.95, 0], [89.95, 180], 11_169.4],
  ])('measures 0.1° %s', (_case, from, to, expectedMeters) => {
    const distanceMeters = calculateDistanceMeters(
      { latitude: from[0], longitude: from[1] },
      { latitude: to[0], longitude: to[1] },
    );

    expect(distanceMeters).toBeCloseTo(expectedMeters, 0);
  });
});
