import { calculateDistanceMeters } from '@noshwheel/contract';

import { findZipCodeCenter } from './zipTable';

describe('findZipCodeCenter', () => {
  it.each([
    ['00501', 'Holtsville, the first row', 40.82, -73.05],
    ['20500', 'Washington, DC', 38.9, -77.04],
    ['10008', 'Manhattan, a PO box code', 40.71, -74.01],
    ['96813', 'Honolulu', 21.31, -157.86],
    ['00901', 'Puerto Rico', 18.47, -66.11],
    ['00802', 'the US Virgin Islands', 18.34, -64.93],
    ['96910', 'Guam', 13.47, 144.75],
    ['96950', 'the Northern Mariana Islands', 15.19, 145.75],
    ['96799', 'American Samoa', -14.28, -170.7],
    ['99950', 'Ketchikan, the last row', 55.34, -131.65],
  ])('locates %s in %s', (zipCode, _description, latitude, longitude) => {
    const center = findZipCodeCenter(zipCode);

    expect(calculateDistanceMeters(center, { latitude, longitude })).toBeLessThan(10_000);
  });

  it.each(['09012', '34004', '96201'])('omits the military code %s', zipCode => {
    expect(findZipCodeCenter(zipCode)).toBeUndefined();
  });
});
