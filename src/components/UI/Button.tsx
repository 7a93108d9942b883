import { type ReactElement, useId } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { type ColorToken, RADII, SPACING, type TextVariant } from '../../theme';

type ButtonVariant = 'primary' | 'outline' | 'accent' | 'text' | 'quiet';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isLarge?: boolean;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled callback that a container renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

const LABEL_STYLES: Record<ButtonVariant, { color: ColorToken; textVariant: TextVariant }> = {
  primary: { color: 'onPrimary', textVariant: 'bodyStrong' },
  outline: { color: 'linkText', textVariant: 'bodyStrong' },
  accent: { color: 'onAccent', textVariant: 'bodyStrong' },
  quiet: { color: 'mutedText', textVariant: 'captionMedium' },
  text: { color: 'linkText', textVariant: 'bodyMedium' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  isLarge = false,
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isBoxed = variant !== 'text' && variant !== 'quiet';
  const isGrayed = isDisabled && variant === 'primary';
  const color = isGrayed ? 'mutedText' : LABEL_STYLES[variant].color;

  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isBoxed && styles.boxed,
        variant === 'outline' && [styles.outline, { borderColor: colors.linkText }],
        variant === 'accent' && { backgroundColor: colors.accent },
        variant === 'primary' && { backgroundColor: colors.primary },
        isGrayed && [styles.opaque, { backgroundColor: colors.border }],
        isLarge && styles.large,
        style,
      ]}
    >
      {variant === 'primary' && !isGrayed && <PrimaryGradient />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <AppText
        variant={isLarge ? 'subheading' : LABEL_STYLES[variant].textVariant}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

function PrimaryGradient(): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.gradient}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  boxed: { minHeight: 48, padding: SPACING.sm, borderRadius: RADII.control, overflow: 'hidden' },
  large: { minHeight: 56 },
  outline: { borderWidth: 1 },
  opaque: { opacity: 1 },
  label: { flexShrink: 1 },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
