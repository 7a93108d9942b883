import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SegmentHighlight } from './SegmentHighlight';
import { WheelFace } from './WheelFace';
import { WheelPointer } from './WheelPointer';
import { useColors } from '../../hooks/useColors';
import type { WheelMotion } from '../../hooks/wheel/useWheelAnimation';
import { RADII, SPACING } from '../../theme';
import { formatPlaceCount } from '../../utils/text/countText';
import { HUB_RADIUS, WHEEL_RADIUS } from '../../utils/wheel/wheelGeometry';

/** Points per second. */
const MIN_FLICK_VELOCITY = 300;

interface WheelProps {
  names: string[];
  /** The segment that `motion.highlightOpacity` reveals. */
  selectedIndex: number | undefined;
  motion: WheelMotion;
  /** Called for a tap or a flick. It receives nothing of the gesture, which cannot affect a spin. */
  onSpinGesture: () => void;
}

export function Wheel({ names, selectedIndex, motion, onSpinGesture }: WheelProps): ReactElement {
  const colors = useColors();
  const [diameter, setDiameter] = useState(useWindowDimensions().width - 2 * SPACING.lg);
  const hubDiameter = (diameter * HUB_RADIUS) / WHEEL_RADIUS;
  const { rotationAngle, pointerAngle, highlightOpacity } = motion;

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationAngle.get()}deg` }],
  }));
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onSpinGesture());
  const flick = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (isCompleted && Math.hypot(velocityX, velocityY) >= MIN_FLICK_VELOCITY) {
        onSpinGesture();
      }
    });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.min(layout.width, layout.height));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <GestureDetector gesture={Gesture.Race(flick, tap)}>
        <View
          accessible
          role="img"
          aria-label={describeWheel(names)}
          style={[styles.wheel, { width: diameter, height: diameter }]}
        >
          <Animated.View testID="wheel-face" style={[styles.layer, rotationStyle]}>
            <WheelFace names={names} diameter={diameter} />
            <Animated.View style={[styles.layer, styles.passThrough, highlightStyle]}>
              {selectedIndex !== undefined && (
                <SegmentHighlight
                  index={selectedIndex}
                  segmentCount={names.length}
                  diameter={diameter}
                />
              )}
            </Animated.View>
          </Animated.View>
          <View
            style={[
              styles.hub,
              { width: hubDiameter, height: hubDiameter, backgroundColor: colors.wheelHub },
            ]}
          >
            <Utensils color={colors.primary} size={hubDiameter / 2} />
          </View>
          <WheelPointer angle={pointerAngle} size={hubDiameter * 0.8} />
        </View>
      </GestureDetector>
    </View>
  );
}

function describeWheel(names: string[]): string {
  return names.length === 0
    ? 'Empty wheel'
    : `Wheel with ${formatPlaceCount(names.length)}: ${names.join(', ')}`;
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 160,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.lg,
    marginBottom: SPACING.sm,
  },
  // Out of the flow, so the wheel's size follows the area and never enlarges it.
  wheel: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0 },
  passThrough: { pointerEvents: 'none' },
  hub: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
