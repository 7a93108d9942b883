import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme';

interface NoticeProps {
  message: string;
  icon?: IconComponent;
  action?: ButtonAction;
}

/** An inline warning about the content around it. */
export function Notice({ message, icon = Info, action }: NoticeProps): ReactElement {
  const colors = useColors();
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors.warningBackground }]}>
      <Icon icon={icon} color="warning" />
      <AppText variant="caption" color="warning" style={styles.message}>
        {message}
      </AppText>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { maxWidth: '42%' },
});
