import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Config } from 'react-native-config';

import { isMapAvailable, PinMap } from './PinMap';

jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const REGION = { latitude: 42.36, longitude: -71.06, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const PIN = {
  id: 'r1',
  title: 'Slice House',
  accessibilityLabel: 'Slice House, on the wheel',
  color: '#D21A3C',
  latitude: 42.35,
  longitude: -71.05,
};

function renderPinMap() {
  const props = { onCenterChange: jest.fn(), onPinPress: jest.fn(), ref: createRef() };
  const mapView = { animateToRegion: jest.fn() };
  render(<PinMap initialRegion={REGION} pins={[PIN]} {...props} />, {
    createNodeMock: () => mapView,
  });
  return { ...props, mapView };
}

it.each([
  ['ios', undefined, true],
  ['android', 'maps-key', true],
  ['android', '', false],
  ['android', undefined, false],
])('on %s with GOOGLE_MAPS_API_KEY %p, isMapAvailable returns %s', (platform, apiKey, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = apiKey;

  expect(isMapAvailable()).toBe(expected);
});

it("renders a marker with the pin's position, title and color", () => {
  renderPinMap();

  expect(screen.getByLabelText(PIN.accessibilityLabel).props).toMatchObject({
    coordinate: { latitude: 42.35, longitude: -71.05 },
    title: 'Slice House',
    pinColor: '#D21A3C',
  });
});

it('reports the id of a pressed pin', () => {
  const { onPinPress } = renderPinMap();

  fireEvent.press(screen.getByLabelText(PIN.accessibilityLabel));

  expect(onPinPress).toHaveBeenCalledWith('r1');
});

it('reports the center even when isGesture is false, as it always is on Apple Maps', () => {
  const { onCenterChange } = renderPinMap();

  fireEvent(screen.root, 'regionChangeComplete', { ...REGION, latitude: 40 }, { isGesture: false });

  expect(onCenterChange).toHaveBeenCalledWith({ latitude: 40, longitude: -71.06 });
});

it('animates to the region passed to showRegion', () => {
  const { ref, mapView } = renderPinMap();

  ref.current.showRegion(REGION);

  expect(mapView.animateToRegion).toHaveBeenCalledWith(REGION);
});
