import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { RADII, SPACING } from '../../theme';
import { AddEntryButtons } from '../Lists/AddEntryButtons';
import { Button } from '../UI/Button';

interface WheelActionsProps {
  quickSpinButton: ReactNode;
  /** Swaps the quick spin, which is otherwise last, with Spin. */
  isQuickSpinFirst: boolean;
  canSpin: boolean;
  isSpinning: boolean;
  onSpin: () => void;
}

export function WheelActions({
  quickSpinButton,
  isQuickSpinFirst,
  canSpin,
  isSpinning,
  onSpin,
}: WheelActionsProps): ReactElement {
  const { background: backgroundColor } = useColors();
  const paddingBottom = useBottomPadding();
  const isCompact = useIsWindowShort();

  const spinButton = (
    <Button
      label="Spin"
      isLarge={!isQuickSpinFirst && !isCompact}
      isDisabled={!canSpin || isSpinning}
      onPress={onSpin}
    />
  );
  return (
    <View style={[styles.panel, isCompact && styles.compact, { backgroundColor, paddingBottom }]}>
      {isQuickSpinFirst ? quickSpinButton : spinButton}
      <AddEntryButtons customEntryVariant="outline" isDisabled={isSpinning} />
      {isQuickSpinFirst ? spinButton : <View style={styles.lastRow}>{quickSpinButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  // It has no box, so it needs less of a gap.
  lastRow: { marginTop: -SPACING.xs },
  compact: { gap: SPACING.sm, paddingTop: SPACING.md },
});
