import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme';

interface NoticeProps {
  message: string;
  icon?: IconComponent;
  action?: ButtonAction;
}

/** An inline warning about the content around it. */
export function Notice({ message, icon = Info, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.notice,
        !hasLargeText && styles.row,
        { backgroundColor: colors.warningBackground },
      ]}
    >
      <View style={[styles.row, styles.content]}>
        <Icon icon={icon} color="warning" />
        <AppText variant="caption" color="warning" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <TouchTarget aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color="warning" isCentered>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flexShrink: 1, paddingVertical: SPACING.xs },
  message: { flexShrink: 1 },
  action: { marginLeft: 'auto' },
});
