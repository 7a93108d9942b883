import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { type ColorToken, SPACING } from '../../theme';

interface ListRowProps extends AccessibilityProps {
  icon: IconComponent;
  label: string;
  labelColor?: ColorToken;
  accessory?: ReactNode;
  /** Without it, the row is selectable text. */
  onPress?: () => void;
}

export function ListRow({
  icon,
  label,
  labelColor,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const style = [styles.row, { borderColor: colors.border }];
  const content = (
    <>
      <Icon icon={icon} color="mutedText" />
      <AppText color={labelColor} selectable={!onPress} style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <TouchTarget aria-label={label} onPress={onPress} style={style} {...accessibilityProps}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
});
