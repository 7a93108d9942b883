import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SegmentHighlight } from './SegmentHighlight';
import { SEGMENT_MARKS } from './segmentMarks';
import { WheelFace } from './WheelFace';
import { CanScrollContext } from './WheelLayout';
import { WheelPointer } from './WheelPointer';
import { useColors } from '../../hooks/useColors';
import { acceptGestureTap } from '../../hooks/useDoubleTapGuard';
import type { WheelMotion } from '../../hooks/wheel/useWheelAnimation';
import { useWheelSize } from '../../hooks/wheel/useWheelSize';
import { RADII, SPACING } from '../../theme';
import { formatPlaceCount } from '../../utils/text/countText';
import type { EntryState } from '../../utils/wheel/eligibility';
import { HUB_RADIUS, WHEEL_RADIUS } from '../../utils/wheel/wheelGeometry';

/** Points per second. */
const MIN_FLICK_VELOCITY = 300;
/** Points. A touch that moves farther is a drag. */
const MAX_TAP_DISTANCE = 10;

interface WheelProps {
  /** One for each segment. */
  entryStates: EntryState[];
  canSpin: boolean;
  /** The segment that `motion.highlightOpacity` reveals. */
  selectedIndex: number | undefined;
  motion: WheelMotion;
  /** Called for a tap or a flick. It receives nothing of the gesture, which cannot affect a spin. */
  onSpinGesture: () => void;
}

export function Wheel({
  entryStates,
  canSpin,
  selectedIndex,
  motion,
  onSpinGesture,
}: WheelProps): ReactElement {
  const colors = useColors();
  const canScroll = useContext(CanScrollContext);
  const { diameter, areaHeight } = useWheelSize();
  const hubDiameter = (diameter * HUB_RADIUS) / WHEEL_RADIUS;
  const { rotationAngle, pointerAngle, highlightOpacity } = motion;

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationAngle.get()}deg` }],
  }));
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  const tap = Gesture.Tap()
    .withTestId('wheel-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ absoluteX, absoluteY }) => {
      if (acceptGestureTap({ x: absoluteX, y: absoluteY })) {
        onSpinGesture();
      }
    });
  // On a screen that scrolls, a drag over the wheel scrolls it.
  const flick = Gesture.Pan()
    .withTestId('wheel-flick')
    .enabled(!canScroll)
    .runOnJS(true)
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (isCompleted && Math.hypot(velocityX, velocityY) >= MIN_FLICK_VELOCITY) {
        onSpinGesture();
      }
    });

  return (
    <View style={[styles.area, { height: areaHeight }]}>
      <GestureDetector gesture={Gesture.Race(flick, tap)} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={describeWheel(entryStates)}
          style={[styles.wheel, { width: diameter, height: diameter }]}
        >
          <Animated.View testID="wheel-face" style={[styles.layer, rotationStyle]}>
            <WheelFace
              entryStates={entryStates}
              canSpin={canSpin}
              diameter={diameter}
              rotationAngle={rotationAngle}
            />
            <Animated.View style={[styles.layer, styles.passThrough, highlightStyle]}>
              {selectedIndex !== undefined && (
                <SegmentHighlight
                  index={selectedIndex}
                  segmentCount={entryStates.length}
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
          <WheelPointer angle={pointerAngle} size={hubDiameter * 0.68} />
        </View>
      </GestureDetector>
    </View>
  );
}

function describeWheel(entryStates: EntryState[]): string {
  const names = entryStates.map(({ entry, availability }) => {
    const mark = SEGMENT_MARKS[availability];
    return mark ? `${entry.name} (${mark.description})` : entry.name;
  });
  return names.length === 0
    ? 'Empty wheel'
    : `Wheel with ${formatPlaceCount(names.length)}: ${names.join(', ')}`;
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
  },
  wheel: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  passThrough: { pointerEvents: 'none' },
  hub: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
