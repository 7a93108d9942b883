import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { getToasts, hideToast, subscribeToToasts, type Toast } from '../../services/toast';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../theme';

const TOAST_MIN_HEIGHT = 48;

/** The height of the list while it holds one toast of one line. */
export const TOAST_LIST_HEIGHT = TOAST_MIN_HEIGHT + 2 * SPACING.sm;

interface ToastListProps {
  paddingBottom?: number;
}

export function ToastList({ paddingBottom = SPACING.sm }: ToastListProps): ReactElement | null {
  const toasts = useSyncExternalStore(subscribeToToasts, getToasts);
  if (toasts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.list, { paddingBottom }]}>
      {toasts.map(toast => (
        <ToastRow key={toast.action ? 'action' : 'message'} toast={toast} />
      ))}
    </View>
  );
}

function ToastRow({ toast }: { toast: Toast }): ReactElement {
  const colors = useColors();
  const { message, action } = toast;

  return (
    <View testID="toast" style={[styles.toast, { backgroundColor: colors.toast }]}>
      <AppText color="onToast" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TouchTarget
          aria-label={action.label}
          onPress={() => {
            hideToast(toast);
            action.onPress();
          }}
        >
          <View style={[styles.action, { backgroundColor: colors.onToast }]}>
            <AppText
              variant="captionStrong"
              color="toast"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </View>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOAST_MIN_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADII.control },
});
