import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { TouchTarget } from './TouchTarget';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme';
import { announceMessage } from '../../utils/announceMessage';

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 8_000;
/** Clears the buttons of a `ScreenFooter`. */
const FOOTER_CLEARANCE = 72;

type ToastProps = ToastConfigParams<{ action?: ButtonAction }>;

export function showToast(message: string, action?: ButtonAction): void {
  announceMessage(message);
  // On Android, the keyboard would cover the toast.
  Keyboard.dismiss();
  ToastMessage.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

export function hideToast(): void {
  ToastMessage.hide();
}

function Toast({ text1, isVisible, hide, props: { action } }: ToastProps): ReactElement | null {
  const colors = useColors();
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
  const bottomOffset = useBottomPadding() + FOOTER_CLEARANCE;
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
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
