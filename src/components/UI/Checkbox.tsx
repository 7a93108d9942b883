import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme';

interface CheckboxProps {
  label?: string;
  accessibilityLabel: string;
  isChecked: boolean;
  /** Puts the label beside the box, not below it. */
  isInline?: boolean;
  onToggle: () => void;
}

export function Checkbox({
  label,
  accessibilityLabel,
  isChecked,
  isInline = false,
  onToggle,
}: CheckboxProps): ReactElement {
  return (
    <TouchTarget
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onToggle}
      style={[styles.control, isInline && styles.inline]}
    >
      <CheckboxMark isChecked={isChecked} />
      {label !== undefined && (
        <AppText variant="caption" color="mutedText">
          {label}
        </AppText>
      )}
    </TouchTarget>
  );
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.box,
        { borderColor: colors.mutedText },
        isChecked && { borderColor: colors.primary, backgroundColor: colors.primary },
      ]}
    >
      {isChecked && <Icon icon={Check} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: 2, padding: SPACING.sm },
  inline: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingTop: 0,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
