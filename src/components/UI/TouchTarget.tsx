import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { MIN_TOUCH_TARGET } from '../../theme';

interface TouchTargetProps extends PressableProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum size, its states' look, and the double-tap guard. */
export function TouchTarget({ onPress, style, ...pressableProps }: TouchTargetProps): ReactElement {
  const { 'aria-label': label, 'aria-checked': isChecked, disabled } = pressableProps;
  const acceptPress = useDoubleTapGuard(`${label} ${isChecked}`);

  return (
    <Pressable
      role="button"
      onPress={event => acceptPress(event) && onPress?.()}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
