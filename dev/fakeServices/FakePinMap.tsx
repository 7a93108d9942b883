import type { Coordinates } from '@noshwheel/contract';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { getStillRegion, PIN_CLEARANCE } from '../../src/services/mapBounds';
import type { PinMapProps } from '../../src/services/PlatformComponents';
import { USER_DOT_STYLE } from '../../src/theme';

const PIN_SIZE = 44;
const DOT_RADIUS = USER_DOT_STYLE.borderRadius;
const GRID_SIZE = 56;

/** A draggable grid with pins. */
export function FakePinMap({
  initialRegion,
  pins,
  userPosition,
  padding: { top = 0, bottom = 0 } = {},
  isStill = false,
  onCenterChange,
  onPinPress,
  ref,
}: PinMapProps): ReactElement {
  const gridId = useId();
  const stillRegion = getStillRegion(pins, userPosition);
  const [movableRegion, setRegion] = useState(initialRegion ?? stillRegion);
  const [{ width, height }, setSize] = useState({ width: 390, height: 600 });
  const region = isStill ? stillRegion : movableRegion;
  const clearance = isStill ? { top: 0, left: 0 } : PIN_CLEARANCE;
  const pointsPerDegree = Math.min(
    Math.max(height - top - bottom - 2 * clearance.top, 1) / region.latitudeDelta,
    (width - 2 * clearance.left) / region.longitudeDelta,
  );

  useImperativeHandle(ref, () => ({ showRegion: setRegion }));
  const reportCenter = useEffectEvent((center: Coordinates) => onCenterChange?.(center));
  const { latitude, longitude } = region;
  useEffect(() => {
    reportCenter({ latitude, longitude });
  }, [latitude, longitude]);

  /** Positions a view so that its point (`anchorX`, `anchorY`) lies on `point`. */
  function getPositionStyle(point: Coordinates, anchorX: number, anchorY: number): ViewStyle {
    return {
      position: 'absolute',
      left: width / 2 + (point.longitude - longitude) * pointsPerDegree - anchorX,
      top: (height + top - bottom) / 2 - (point.latitude - latitude) * pointsPerDegree - anchorY,
    };
  }

  const drag = Gesture.Pan()
    .enabled(!isStill)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setRegion(previous => ({
        ...previous,
        latitude: previous.latitude + changeY / pointsPerDegree,
        longitude: previous.longitude - changeX / pointsPerDegree,
      })),
    );

  return (
    <GestureDetector gesture={drag}>
      <View
        testID="map"
        aria-hidden={isStill}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.map}
      >
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern
              id={gridId}
              x={(-longitude * pointsPerDegree) % GRID_SIZE}
              y={(latitude * pointsPerDegree) % GRID_SIZE}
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
          <Rect width="100%" height="100%" fill={`url(#${gridId})`} />
        </Svg>
        {userPosition && (
          <View
            testID="user-position"
            style={[USER_DOT_STYLE, getPositionStyle(userPosition, DOT_RADIUS, DOT_RADIUS)]}
          />
        )}
        {pins.map(pin => (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={[`Pin for ${pin.title}`, pin.description].filter(Boolean).join(', ')}
            disabled={isStill}
            onPress={() => onPinPress?.(pin.id)}
            style={[styles.pin, getPositionStyle(pin, PIN_SIZE / 2, PIN_SIZE)]}
          >
            <MapPinIcon size={32} color="white" fill={pin.color} strokeWidth={1.5} />
          </Pressable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: '#E6EBE3' },
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'flex-end' },
});
