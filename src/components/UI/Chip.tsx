import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { type ColorToken, RADII, SPACING } from '../../theme';

interface PillProps {
  backgroundColor: ColorToken;
  borderColor?: ColorToken;
  children: ReactNode;
}

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  /** A `button` chip opens a sheet and shows a chevron. */
  role: 'button' | 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

interface ChipGroupProps {
  children: ReactNode;
}

/** The shape of a chip, without its behavior. */
export function Pill({
  backgroundColor,
  borderColor = backgroundColor,
  children,
}: PillProps): ReactElement {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors[backgroundColor], borderColor: colors[borderColor] };
  return <View style={[styles.pill, colorStyle]}>{children}</View>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  role,
  isSelected,
  onPress,
  style,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onSecondary' : 'text';
  return (
    <TouchTarget
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, style]}
    >
      <Pill
        backgroundColor={isSelected ? 'selectedChip' : 'background'}
        borderColor={isSelected ? 'selectedChip' : 'border'}
      >
        {icon && <Icon icon={icon} color={color} size="small" />}
        <AppText variant="captionMedium" color={color} style={styles.label}>
          {label}
        </AppText>
        {role === 'button' && <Icon icon={ChevronDown} color={color} size="small" />}
      </Pill>
    </TouchTarget>
  );
}

export function ChipGroup({ children }: ChipGroupProps): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: 10,
    marginVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  chip: { maxWidth: '100%' },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
