import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Config } from 'react-native-config';

import { isMapAvailable, PinMap } from './PinMap';
import { PIN_CLEARANCE } from '../mapBounds';

jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const REGION = { latitude: 42.36, longitude: -71.06, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const USER_POSITION = { latitude: 42.37, longitude: -71.07 };
const PIN = {
  id: 'r1',
  title: 'Slice House',
  description: 'On the wheel',
  color: '#D21A3C',
  latitude: 42.35,
  longitude: -71.05,
};

function renderPinMap(extraProps = {}) {
  const props = { onCenterChange: jest.fn(), onPinPress: jest.fn(), ref: createRef() };
  const mapView = { fitToCoordinates: jest.fn() };
  render(<PinMap initialRegion={REGION} pins={[PIN]} {...props} {...extraProps} />, {
    createNodeMock: () => mapView,
  });
  return { ...props, mapView };
}

function listMarkers() {
  return screen.root.findAllByType('Marker');
}

function getMapView() {
  return screen.root.findByType('MapView');
}

const MAP_EVENTS = {
  mapReady: undefined,
  layout: { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } },
};

function emitMapEvents(...eventNames) {
  eventNames.forEach(eventName => fireEvent(getMapView(), eventName, MAP_EVENTS[eventName]));
}

function createCloseCoordinates(latitude, longitude) {
  return { latitude: expect.closeTo(latitude, 5), longitude: expect.closeTo(longitude, 5) };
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

it('passes the title and description of a pin, which screen readers speak', () => {
  renderPinMap();

  expect(listMarkers()[0].props).toMatchObject({
    title: 'Slice House',
    description: 'On the wheel',
  });
});

it('reports the id of a pressed pin', () => {
  const { onPinPress } = renderPinMap();

  fireEvent.press(listMarkers()[0]);

  expect(onPinPress).toHaveBeenCalledWith('r1');
});

it('draws userPosition without tracking the device', () => {
  renderPinMap({ userPosition: USER_POSITION });

  expect(listMarkers()[0]).toHaveProp('coordinate', USER_POSITION);
  expect(getMapView()).not.toHaveProp('showsUserLocation');
});

it('reports the center even when isGesture is false, as it always is on Apple Maps', () => {
  const { onCenterChange } = renderPinMap();

  fireEvent(
    getMapView(),
    'regionChangeComplete',
    { ...REGION, latitude: 40 },
    { isGesture: false },
  );

  expect(onCenterChange).toHaveBeenCalledWith({ latitude: 40, longitude: -71.06 });
});

it('passes padding with all four edges', () => {
  renderPinMap({ padding: { bottom: 200 } });

  emitMapEvents('layout');

  expect(getMapView()).toHaveProp('mapPadding', { top: 0, right: 0, bottom: 200, left: 0 });
});

it('reduces padding that would cover the whole map', () => {
  renderPinMap({ padding: { top: 100, bottom: 400 } });

  emitMapEvents('layout');

  const { top, bottom } = getMapView().props.mapPadding;
  expect(top + bottom + PIN_CLEARANCE.top + PIN_CLEARANCE.bottom).toBeLessThan(500);
});

it('centers a still map between its pin and the user', () => {
  renderPinMap({ isStill: true, userPosition: USER_POSITION });

  expect(getMapView().props.region).toMatchObject(createCloseCoordinates(42.36, -71.06));
});

it('shows the streets around the only pin of a still map', () => {
  renderPinMap({ isStill: true });

  expect(getMapView().props.region).toMatchObject({ latitudeDelta: 0.004, longitudeDelta: 0.004 });
});

describe('camera requests', () => {
  it.each(['mapReady', 'layout'])('are withheld after only the %s event', eventName => {
    const { ref, mapView } = renderPinMap();
    emitMapEvents(eventName);

    act(() => ref.current.showRegion(REGION));

    expect(mapView.fitToCoordinates).not.toHaveBeenCalled();
  });

  it.each([
    ['ios', true],
    ['android', false],
  ])('on %s pass animated as %s', (platform, expectedAnimated) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { ref, mapView } = renderPinMap();
    emitMapEvents('layout', 'mapReady');

    act(() => ref.current.showRegion(REGION));

    expect(mapView.fitToCoordinates.mock.lastCall[1].animated).toBe(expectedAnimated);
  });

  it('are reduced to the last one, which is applied when the map is ready', () => {
    const { ref, mapView } = renderPinMap();
    act(() => ref.current.showRegion({ ...REGION, latitude: 40 }));
    act(() => ref.current.showRegion(REGION));

    emitMapEvents('layout', 'mapReady');

    expect(mapView.fitToCoordinates.mock.calls.map(([corners]) => corners)).toEqual([
      [createCloseCoordinates(42.31, -71.11), createCloseCoordinates(42.41, -71.01)],
    ]);
  });

  it('center the map on the region', () => {
    const { ref, mapView } = renderPinMap();
    emitMapEvents('layout', 'mapReady');

    act(() => ref.current.showRegion(REGION));

    const { edgePadding } = mapView.fitToCoordinates.mock.lastCall[1];
    expect(edgePadding).toMatchObject({ top: edgePadding.bottom, left: edgePadding.right });
  });

  it('move the map again for the same region', () => {
    const { ref, mapView } = renderPinMap();
    emitMapEvents('layout', 'mapReady');

    act(() => ref.current.showRegion(REGION));
    act(() => ref.current.showRegion(REGION));

    expect(mapView.fitToCoordinates).toHaveBeenCalledTimes(2);
  });
});
