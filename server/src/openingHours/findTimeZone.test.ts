import { findTimeZone } from './findTimeZone';

describe('findTimeZone', () => {
  it.each([
    [42.3576, -71.0684, 'America/New_York'],
    [38.2527, -85.7585, 'America/Kentucky/Louisville'],
    [33.4484, -112.074, 'America/Phoenix'],
    [13.4757, 144.7489, 'Pacific/Guam'],
    [30, -45, 'Etc/GMT+3'],
  ])('locates %d, %d in %s', (latitude, longitude, expectedTimeZone) => {
    expect(findTimeZone({ latitude, longitude })).toBe(expectedTimeZone);
  });
});
