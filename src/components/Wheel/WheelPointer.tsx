import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../hooks/useColors';

interface WheelPointerProps {
  angle: SharedValue<number>;
  size: number;
}

export function WheelPointer({ angle, size }: WheelPointerProps): ReactElement {
  const colors = useColors();
  const deflectionStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.get()}deg` }],
  }));

  return (
    <Animated.View
      testID="wheel-pointer"
      style={[styles.pointer, { top: -size * 0.45 }, deflectionStyle]}
    >
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Path
          d="M 5 2 H 39 L 22 42 Z"
          fill={colors.wheelHub}
          stroke={colors.wheelRim}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', transformOrigin: '50% 15%' },
});
