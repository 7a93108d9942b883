import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getSegmentColors } from '../../utils/wheel/segmentColors';
import { getPointAtAngle } from '../../utils/wheel/wheelGeometry';

const PARTICLE_COUNT = 28;
const DURATION_MS = 1_400;
const FALL_DISTANCE = 90;
/** Successive multiples of this angle spread the particles evenly with no visible pattern. */
const GOLDEN_ANGLE = 137.5;

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

/** Bursts once from the center of its parent. Under reduced motion, it ends before it is visible. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const { x, y } = getPointAtAngle(index * GOLDEN_ANGLE, 80 + index * 5);
  const backgroundColor = getSegmentColors(index, PARTICLE_COUNT).fill;

  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.05, 0.8, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: x * fraction },
        { translateY: y * fraction + FALL_DISTANCE * fraction ** 3 },
        { rotate: `${x * 4 * fraction}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
