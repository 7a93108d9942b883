import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confetti } from './Confetti';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';

/** The longest names that take one line and two lines in the `display` variant. */
const MAX_DISPLAY_NAME_LENGTHS = { shortWindow: 14, regularWindow: 24 };
/** How far the card below reaches into the header. */
const CARD_OVERLAP = 60;

interface SpinResultHeaderProps {
  label: string;
  name: string;
  hasConfetti: boolean;
  /** A caption below the name. */
  children?: ReactNode;
}

export function SpinResultHeader({
  label,
  name,
  hasConfetti,
  children,
}: SpinResultHeaderProps): ReactElement {
  const colors = useColors();
  const maxLength = MAX_DISPLAY_NAME_LENGTHS[useIsWindowShort() ? 'shortWindow' : 'regularWindow'];
  useAnnouncement(`${label}: ${name}`);

  return (
    <View style={[styles.header, { backgroundColor: colors.secondary }]}>
      {hasConfetti && <Confetti />}
      <AppText variant="bodyStrong" color="accent" isCentered>
        {label}
      </AppText>
      <AppText
        role="heading"
        variant={name.length > maxLength ? 'logo' : 'display'}
        color="onSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {name}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP + SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
