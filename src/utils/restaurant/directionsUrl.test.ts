import { createMapsSearchUrl, createDirectionsUrl } from './directionsUrl';
import { arbitraryText, checkProperty } from '../../../__tests__/support/properties';
import { normalizeLine } from '../text/text';

const ANDROID = { OS: 'android', Version: 36 };
const NO_COORDINATES = { latitude: null, longitude: null };

it.each([
  ['ios', '26.0', 'https://maps.apple.com/directions?destination=34.07123,-118.4'],
  ['ios', '18.4', 'https://maps.apple.com/directions?destination=34.07123,-118.4'],
  ['ios', '18.3.2', 'https://maps.apple.com/?daddr=34.07123,-118.4'],
  ['android', 36, 'https://www.google.com/maps/dir/?api=1&destination=34.07123,-118.4'],
])('routes to coordinates on %s %s', (OS, Version, expectedUrl) => {
  const destination = { name: 'A', address: '1 Main St', latitude: 34.07123, longitude: -118.4 };

  expect(createDirectionsUrl(destination, { OS, Version })).toBe(expectedUrl);
});

it.each([
  ['ios', '26.0', 'query'],
  ['ios', '17.5', 'q'],
  ['android', 36, 'query'],
])('searches for the whole name and address on %s %s', (OS, Version, parameterName) => {
  const destination = { name: 'Mac & Co', address: '5 Elm St #2', ...NO_COORDINATES };

  const url = new URL(createDirectionsUrl(destination, { OS, Version }));

  expect(url.searchParams.get(parameterName)).toBe('Mac & Co, 5 Elm St #2');
});

it('returns null without coordinates or an address', () => {
  expect(createDirectionsUrl({ name: 'A', address: null, ...NO_COORDINATES }, ANDROID)).toBeNull();
});

it('keeps any name and address inside one parameter', () => {
  checkProperty(arbitraryText, arbitraryText, (name, address) => {
    const url = new URL(createDirectionsUrl({ name, address, ...NO_COORDINATES }, ANDROID));

    const expectedQuery = normalizeLine(`${name}, ${address}`);
    expect(Object.fromEntries(url.searchParams)).toEqual({ api: '1', query: expectedQuery });
  });
});

it.each([
  ['ios', '26.0', 'https://maps.apple.com/search?query=Mac%20%26%2F%20Co&center=34.07,-118.4'],
  ['ios', '17.5', 'https://maps.apple.com/?q=Mac%20%26%2F%20Co&sll=34.07,-118.4'],
  ['android', 36, 'geo:34.07,-118.4?q=Mac%20%26%2F%20Co'],
])('searches for the name around the coordinates on %s %s', (OS, Version, expectedUrl) => {
  const destination = { name: 'Mac &/ Co', address: null, latitude: 34.07, longitude: -118.4 };

  expect(createMapsSearchUrl(destination, { OS, Version })).toBe(expectedUrl);
});
