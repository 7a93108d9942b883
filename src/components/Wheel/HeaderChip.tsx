import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../UI/AppText';
import { Pill } from '../UI/Chip';
import { Icon, type IconComponent } from '../UI/Icon';
import { TouchTarget } from '../UI/TouchTarget';

interface HeaderChipProps {
  label: string;
  icon?: IconComponent;
  accessibilityHint: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** A chip above the wheel that opens a sheet. */
export function HeaderChip({
  label,
  icon,
  accessibilityHint,
  isDisabled,
  onPress,
}: HeaderChipProps): ReactElement {
  return (
    <TouchTarget
      aria-label={label}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.chip}
    >
      <Pill backgroundColor="secondaryRaised">
        {icon && <Icon icon={icon} color="onSecondary" size="small" />}
        <AppText variant="captionMedium" color="onSecondary" isCentered style={styles.label}>
          {label}
        </AppText>
        <Icon icon={ChevronDown} color="onSecondary" size="small" />
      </Pill>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  label: { flexShrink: 1 },
});
