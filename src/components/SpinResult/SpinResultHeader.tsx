import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confetti } from './Confetti';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';

const MAX_DISPLAY_NAME_LENGTH = 24;

export type SelectionKind = 'spin' | 'lastEntry';

const SELECTION_LABELS: Record<SelectionKind, string> = {
  spin: 'The wheel says',
  lastEntry: 'Last one left',
};

interface SpinResultHeaderProps {
  name: string;
  selectionKind: SelectionKind;
  /** Empty when no filter narrowed the wheel. */
  filtersLabel: string;
}

export function SpinResultHeader({
  name,
  selectionKind,
  filtersLabel,
}: SpinResultHeaderProps): ReactElement {
  const colors = useColors();
  // The card below overlaps the header by this distance.
  const overlap = useIsWindowShort() ? 28 : 60;
  const overlapStyle = { paddingBottom: overlap + SPACING.xl, marginBottom: -overlap };
  const selectionLabel = SELECTION_LABELS[selectionKind];
  useAnnouncement(`${selectionLabel}: ${name}`);

  return (
    <View style={[styles.header, overlapStyle, { backgroundColor: colors.secondary }]}>
      {selectionKind === 'spin' && <Confetti />}
      <AppText variant="bodyStrong" color="accent" isCentered>
        {selectionLabel}
      </AppText>
      <AppText
        role="heading"
        variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'logo' : 'display'}
        color="onSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {name}
      </AppText>
      {filtersLabel !== '' && (
        <AppText variant="caption" color="onSecondary" isCentered>
          {`Your filters: ${filtersLabel}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
