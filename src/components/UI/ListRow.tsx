import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { type ColorToken, RADII, SPACING } from '../../theme';

export interface ListRowContent {
  /** Without it, `label` is bold. */
  icon?: IconComponent;
  label: string;
  description?: string;
  /** Draws the row as a filled box, without a separator. */
  isCard?: boolean;
}

interface ListRowProps extends ListRowContent, AccessibilityProps {
  labelColor?: ColorToken;
  /** The current choice of a row that opens a list of choices. */
  value?: string;
  accessory?: ReactNode;
  /** Without it, the row is selectable text. */
  onPress?: () => void;
}

export function ListRow({
  icon,
  label,
  description,
  isCard = false,
  labelColor,
  value,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const style = isCard
    ? [styles.row, styles.card, { backgroundColor: colors.field }]
    : [styles.row, styles.separated, { borderColor: colors.border }];
  const content = (
    <>
      {icon && <Icon icon={icon} color="mutedText" />}
      <View style={styles.text}>
        <AppText variant={icon ? 'body' : 'bodyStrong'} color={labelColor} selectable={!onPress}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="mutedText" style={styles.value}>
          {value}
        </AppText>
      )}
      {value !== undefined && onPress && <Icon icon={ChevronRight} color="mutedText" />}
      {accessory}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <TouchTarget
      aria-label={value === undefined ? label : `${label}: ${value}`}
      accessibilityHint={description}
      onPress={onPress}
      style={style}
      {...accessibilityProps}
    >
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
  },
  separated: { borderTopWidth: 1 },
  card: { paddingHorizontal: 14, borderRadius: RADII.card },
  text: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
