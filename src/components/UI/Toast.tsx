import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
  type ToastShowParams,
} from 'react-native-toast-message';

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

interface ToastOptions {
  action?: ButtonAction;
  position?: ToastPosition;
}

let visibleToast: ToastShowParams | null = null;

export function showToast(
  message: string,
  { action, position = 'bottom' }: ToastOptions = {},
): void {
  announceMessage(message);
  // On Android, the keyboard would cover the toast.
  Keyboard.dismiss();
  visibleToast = {
    text1: message,
    props: { action },
    position,
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  };
  ToastMessage.show(visibleToast);
}

export function moveToastToTop(): void {
  if (visibleToast) {
    ToastMessage.show({ ...visibleToast, position: 'top' });
  }
}

function clearVisibleToast(): void {
  visibleToast = null;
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
