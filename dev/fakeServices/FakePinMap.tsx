import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { PinMapProps } from '../../src/services/PlatformComponents';

const PIN_SIZE = 44;
const GRID_SIZE = 56;

/** A draggable grid with pins. */
export function FakePinMap({
  initialRegion,
  pins,
  onCenterChange,
  onPinPress,
  ref,
}: PinMapProps): ReactElement {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState({ width: 390, height: 300 });
  const pointsPerLatitude = size.height / region.latitudeDelta;
  const pointsPerLongitude = size.height / region.longitudeDelta;

  useImperativeHandle(ref, () => ({ showRegion: setRegion }));
  useEffect(() => onCenterChange(region), [onCenterChange, region]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setRegion(previous => ({
        ...previous,
        latitude: previous.latitude + changeY / pointsPerLatitude,
        longitude: previous.longitude - changeX / pointsPerLongitude,
      })),
    );

  return (
    <GestureDetector gesture={drag}>
      <View testID="map" onLayout={event => setSize(event.nativeEvent.layout)} style={styles.map}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern
              id="grid"
              x={(-region.longitude * pointsPerLongitude) % GRID_SIZE}
              y={(region.latitude * pointsPerLatitude) % GRID_SIZE}
              width={GRID_SIZE}
              height={GRID_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path
                d={`M 0 2 H ${GRID_SIZE} M 2 0 V ${GRID_SIZE}`}
                stroke="white"
                strokeWidth={4}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#grid)" />
        </Svg>
        {pins.map(pin => {
          const x = size.width / 2 + (pin.longitude - region.longitude) * pointsPerLongitude;
          const y = size.height / 2 - (pin.latitude - region.latitude) * pointsPerLatitude;
          return (
            <Pressable
              key={pin.id}
              role="button"
              aria-label={pin.accessibilityLabel}
              onPress={() => onPinPress(pin.id)}
              style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE }]}
            >
              <MapPinIcon size={32} color="white" fill={pin.color} strokeWidth={1.5} />
            </Pressable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: '#E6EBE3' },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
