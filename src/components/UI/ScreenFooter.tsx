import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastSlot } from './Toast';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { SPACING } from '../../theme';

interface ScreenFooterProps {
  children: ReactNode;
}

export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  return (
    <>
      <ToastSlot />
      <View style={[styles.footer, { borderColor: colors.border, paddingBottom }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
