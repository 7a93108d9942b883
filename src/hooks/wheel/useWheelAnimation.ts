import { useCallback } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services/ServicesContext';
import { getSegmentIndexAtAngle } from '../../utils/wheel/wheelGeometry';

/** The spin sound is composed for this duration and easing. */
const ROTATION_CONFIG = { duration: 4_000, easing: Easing.out(Easing.cubic) };
/** Also runs under reduced motion, where the fade is the whole reveal. */
const HIGHLIGHT_CONFIG = {
  duration: 800,
  easing: Easing.out(Easing.exp),
  reduceMotion: ReduceMotion.Never,
};
const REDUCED_MOTION_HIGHLIGHT_CONFIG = { ...HIGHLIGHT_CONFIG, duration: 1_500 };
const POINTER_DEFLECTION_ANGLE = -20;

export interface WheelMotion {
  rotationAngle: SharedValue<number>;
  pointerAngle: SharedValue<number>;
  highlightOpacity: SharedValue<number>;
}

interface WheelAnimation {
  motion: WheelMotion;
  /** Rotates to `finalAngle`, fades the highlight in, and then calls `onEnd` once. */
  animateSpin: (finalAngle: number, segmentCount: number, onEnd: () => void) => void;
}

/** Everything between `animateSpin` and `onEnd` runs on the UI thread, with no React render. */
export function useWheelAnimation(restingAngle: number, hasHaptics: boolean): WheelAnimation {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const rotationAngle = useSharedValue(restingAngle);
  const pointerAngle = useSharedValue(0);
  const highlightOpacity = useSharedValue(0);
  const spinSegmentCount = useSharedValue(1);
  const triggerTick = useCallback(() => {
    if (hasHaptics) {
      haptics.triggerTick();
    }
  }, [haptics, hasHaptics]);

  useAnimatedReaction(
    () => rotationAngle.get(),
    (angle, previousAngle) => {
      const segmentCount = spinSegmentCount.get();
      const hasCrossedBoundary =
        getSegmentIndexAtAngle(angle, segmentCount) !==
        getSegmentIndexAtAngle(previousAngle ?? angle, segmentCount);
      if (hasCrossedBoundary) {
        pointerAngle.set(
          withSequence(
            withTiming(POINTER_DEFLECTION_ANGLE, { duration: 30 }),
            withTiming(0, { duration: 160 }),
          ),
        );
        scheduleOnRN(triggerTick);
      }
    },
  );

  function animateSpin(finalAngle: number, segmentCount: number, onEnd: () => void): void {
    const highlight = withTiming(
      1,
      isMotionReduced ? REDUCED_MOTION_HIGHLIGHT_CONFIG : HIGHLIGHT_CONFIG,
      isFinished => {
        if (isFinished) {
          scheduleOnRN(onEnd);
        }
      },
    );
    spinSegmentCount.set(segmentCount);
    rotationAngle.set(restingAngle);
    highlightOpacity.set(0);
    // Under reduced motion, Reanimated skips both the rotation and the delay.
    rotationAngle.set(withTiming(finalAngle, ROTATION_CONFIG));
    highlightOpacity.set(withDelay(ROTATION_CONFIG.duration, highlight));
  }

  return { motion: { rotationAngle, pointerAngle, highlightOpacity }, animateSpin };
}
