import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { type ColorToken, RADII } from '../../theme';

interface CardProps {
  children: ReactNode;
  backgroundColor?: ColorToken;
  borderColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  backgroundColor = 'card',
  borderColor = 'border',
  style,
}: CardProps): ReactElement {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors[backgroundColor],
    borderColor: colors[borderColor],
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
  return <View style={[styles.card, colorStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
