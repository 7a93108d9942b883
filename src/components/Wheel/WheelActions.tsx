import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme';
import { AddEntryButtons } from '../Lists/AddEntryButtons';
import { Button } from '../UI/Button';

interface WheelActionsProps {
  canSpin: boolean;
  isSpinning: boolean;
  isSearching: boolean;
  onSpin: () => void;
  onQuickSpin: () => void;
}

export function WheelActions({
  canSpin,
  isSpinning,
  isSearching,
  onSpin,
  onQuickSpin,
}: WheelActionsProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomPadding();

  return (
    <View style={[styles.panel, { backgroundColor: colors.background, paddingBottom }]}>
      <Button label="Spin" isLarge isDisabled={!canSpin || isSpinning} onPress={onSpin} />
      <AddEntryButtons customEntryVariant="outline" isDisabled={isSpinning} />
      <Button
        label="Pick something open near me"
        icon={Sparkles}
        variant={canSpin ? 'text' : 'accent'}
        isDisabled={isSpinning}
        isLoading={isSearching}
        onPress={onQuickSpin}
      />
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
});
