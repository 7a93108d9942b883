import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { moveToastToTop } from '../../services/toast';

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
  useHardwareBack(onClose);
  useAnnouncement(label);
  // A toast is drawn above every screen, and at the bottom it would cover the overlay's controls.
  useEffect(moveToastToTop, []);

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
        role="button"
        aria-label="Close"
        onPress={onClose}
        // Without it, VoiceOver taps the center of the backdrop, which the content covers.
        onAccessibilityTap={onClose}
        style={styles.fill}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
});
