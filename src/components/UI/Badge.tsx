import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useColors } from '../../hooks/useColors';
import { SPACING, type Tone, TONE_COLORS } from '../../theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'brand' }: BadgeProps): ReactElement {
  const colors = useColors();
  const { color, backgroundColor } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[backgroundColor] }]}>
      <AppText variant="captionMedium" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: 6 },
});
