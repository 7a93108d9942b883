import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOAST_LIST_HEIGHT, ToastList } from './ToastList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useHardwareBack } from '../../hooks/useHardwareBack';

const FADE_DURATION_MS = 150;

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The backdrop and modal behavior of sheets and dialogs. It is a view inside the screen, since iOS
 * cannot present a second `Modal`, or the share sheet, while a `Modal` is closing.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const navigation = useContext(NavigationContext);
  const marginTop = useSafeAreaInsets().top;
  const acceptPress = useDoubleTapGuard(label);
  useHardwareBack(onClose);
  useAnnouncement(label);

  // The iOS back swipe would close the screen under the overlay.
  useEffect(() => {
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[styles.fill, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        testID="backdrop"
        role="button"
        aria-label="Close"
        onPress={event => acceptPress(event) && onClose()}
        // Without it, VoiceOver taps the center of the backdrop, which the content covers.
        onAccessibilityTap={onClose}
        style={styles.fill}
      />
      <View style={[styles.toasts, { marginTop }]}>
        <ToastList />
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  // The room is always reserved, so that a toast does not move the content.
  toasts: { minHeight: TOAST_LIST_HEIGHT, pointerEvents: 'box-none' },
});
