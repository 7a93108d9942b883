import Check from 'lucide-react-native/icons/check';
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
import { MIN_TOUCH_TARGET, RADII, SPACING, type Tone, TONE_COLORS } from '../../theme';

interface NoticeProps {
  message: string;
  icon?: IconComponent;
  tone?: Tone;
  action?: ButtonAction;
}

/** An inline message about the content around it. */
export function Notice({
  message,
  tone = 'warning',
  icon = tone === 'success' ? Check : Info,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { color, backgroundColor } = TONE_COLORS[tone];
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.notice,
        !hasLargeText && styles.row,
        { backgroundColor: colors[backgroundColor] },
      ]}
    >
      <View style={[styles.row, styles.content]}>
        <Icon icon={icon} color={color} />
        <AppText variant="caption" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <TouchTarget aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color={color} isCentered>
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
