import { formatDistanceWithOrigin, formatWalkingTime } from './distanceText';
import { createTestCustomEntry, createTestFoundEntry } from '../../../__tests__/support/fixtures';

const DOWNTOWN = { latitude: 42.3555, longitude: -71.0605 };
const DAVIS_SQUARE = { latitude: 42.3967, longitude: -71.1225 };
const PRECISE_FIX = { coordinates: DOWNTOWN, isApproximate: false };
const APPROXIMATE_FIX = { coordinates: DOWNTOWN, isApproximate: true };
const METERS_PER_DEGREE = 111_080;

function createEntryFoundFrom(originName) {
  return { ...createTestFoundEntry(DAVIS_SQUARE), searchDistance: { meters: 320, originName } };
}

function createEntryNorthOfDowntown(meters) {
  const latitude = DOWNTOWN.latitude + meters / METERS_PER_DEGREE;
  return createTestFoundEntry({ ...DOWNTOWN, latitude });
}

describe('formatDistanceWithOrigin', () => {
  it.each([
    ['a precise fix', PRECISE_FIX, '02144', '4.3\u00A0mi from you'],
    ['an approximate fix', APPROXIMATE_FIX, '02144', '4.3\u00A0mi from your area'],
    ['a search by zip code', null, '02144', '0.2\u00A0mi from 02144'],
    ['a search around a position', null, null, '0.2\u00A0mi from where you searched'],
  ])('names the origin for %s', (_title, userFix, originName, expectedText) => {
    const entry = createEntryFoundFrom(originName);

    expect(formatDistanceWithOrigin(entry, userFix, 'mi')).toBe(expectedText);
  });

  it('measures to a custom entry with coordinates', () => {
    const entry = createTestCustomEntry('Tenoch', { coordinates: DAVIS_SQUARE });

    expect(formatDistanceWithOrigin(entry, PRECISE_FIX, 'km')).toBe('6.9\u00A0km from you');
  });

  it('returns null for a custom entry without coordinates', () => {
    expect(formatDistanceWithOrigin(createTestCustomEntry('Home'), PRECISE_FIX, 'mi')).toBeNull();
  });
});

describe('formatWalkingTime', () => {
  it.each([
    [10, 'about\u00A01\u00A0min\u00A0walk'],
    [644, 'about\u00A010\u00A0min\u00A0walk'],
    [1600, 'about\u00A025\u00A0min\u00A0walk'],
    [1620, null],
  ])('formats %d meters as %s', (meters, expectedText) => {
    expect(formatWalkingTime(createEntryNorthOfDowntown(meters), PRECISE_FIX)).toBe(expectedText);
  });

  it.each([
    ['no fix', null],
    ['an approximate fix', APPROXIMATE_FIX],
  ])('returns null with %s', (_title, userFix) => {
    expect(formatWalkingTime(createEntryNorthOfDowntown(644), userFix)).toBeNull();
  });
});
