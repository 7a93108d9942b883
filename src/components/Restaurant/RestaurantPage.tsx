import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { ScreenFooter } from '../UI/ScreenFooter';

interface RestaurantPageProps {
  children: ReactNode;
  actions: ReactNode;
  bounces?: boolean;
}

/** Scrolls above fixed `actions`. With large text they scroll too, or they would fill the window. */
export function RestaurantPage({ children, actions, bounces }: RestaurantPageProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <ScrollView bounces={bounces} contentContainerStyle={styles.content}>
        {children}
        {hasLargeText && <View style={[styles.actions, { paddingBottom }]}>{actions}</View>}
      </ScrollView>
      {!hasLargeText && <ScreenFooter>{actions}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingBottom: SPACING.xs },
  actions: { padding: SPACING.lg },
});
