import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastArea } from './Toast';
import { useColors } from '../../hooks/useColors';

interface ScreenProps {
  children?: ReactNode;
  backgroundColor?: 'background' | 'secondary';
  /** An open sheet or dialog. Screen readers skip the content behind it. */
  overlay?: ReactElement | null | false;
}

/** Applies the top safe-area inset. The last element of the content applies the bottom one. */
export function Screen({
  children,
  backgroundColor = 'background',
  overlay,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.fill, { backgroundColor: colors[backgroundColor] }]}>
      <View
        aria-hidden={Boolean(overlay)}
        collapsable={false}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        <ToastArea hasOverlay={Boolean(overlay)}>{children}</ToastArea>
      </View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
