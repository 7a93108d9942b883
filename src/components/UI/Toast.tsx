import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { clearVisibleToast, type ToastAction } from '../../services/toast';
import { RADII, SPACING } from '../../theme';

/** Clears the buttons of a `ScreenFooter`. */
const FOOTER_CLEARANCE = 72;

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function Toast({ text1, isVisible, hide, props: { action } }: ToastProps): ReactElement | null {
  const colors = useColors();
  useAnnouncement(isVisible ? text1 : null);
  // The library keeps a hidden toast mounted, where a screen reader would still reach its action.
  if (!isVisible) {
    return null;
  }

  return (
    <View style={[styles.toast, !action && styles.passThrough, { backgroundColor: colors.toast }]}>
      <AppText color="onToast" numberOfLines={3} style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <TouchTarget
          aria-label={action.label}
          // The toast's swipe handler would take over a touch that moves by 2 points.
          cancelable={false}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <View style={[styles.action, { backgroundColor: colors.onToast }]}>
            <AppText variant="captionStrong" color="toast">
              {action.label}
            </AppText>
          </View>
        </TouchTarget>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: toastProps => <Toast {...toastProps} /> };

export function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + SPACING.xs;
  const bottomOffset = useBottomPadding() + FOOTER_CLEARANCE;
  useEffect(() => clearVisibleToast, []);

  return (
    <ToastMessage
      config={TOAST_CONFIG}
      type="message"
      topOffset={topOffset}
      onHide={clearVisibleToast}
      bottomOffset={bottomOffset}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, marginVertical: 14 },
  action: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADII.control },
});
