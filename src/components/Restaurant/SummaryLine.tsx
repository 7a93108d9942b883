import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { ICON_SIZES, SPACING, TEXT_STYLES } from '../../theme';
import { AppText } from '../UI/AppText';

interface SummaryLineProps {
  rating: number | null;
  text: string;
  accessibilityLabel?: string;
  isCompact?: boolean;
}

/** Muted text about a restaurant, after its star and rating if it has one. */
export function SummaryLine({
  rating,
  text,
  accessibilityLabel,
  isCompact = false,
}: SummaryLineProps): ReactElement {
  const colors = useColors();
  const textVariant = isCompact ? 'caption' : 'body';
  const lineHeight = TEXT_STYLES[textVariant].lineHeight * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {rating !== null && (
        <View aria-hidden style={[styles.star, { height: lineHeight }]}>
          <Star size={ICON_SIZES.small} color={colors.accent} fill={colors.accent} />
        </View>
      )}
      <AppText
        variant={textVariant}
        color="mutedText"
        aria-label={accessibilityLabel}
        style={styles.text}
      >
        {rating !== null && (
          <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'}>
            {`${rating.toFixed(1)} `}
          </AppText>
        )}
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  star: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
