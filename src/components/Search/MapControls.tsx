import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { TouchTarget } from '../UI/TouchTarget';

/** From the top of the map to the bottom of the controls, in points. */
export const MAP_CONTROLS_HEIGHT = SPACING.sm + MIN_TOUCH_TARGET;

interface MapControlsProps {
  isSearching: boolean;
  onChooseCity: () => void;
  onSearchArea: () => void;
}

export function MapControls({
  isSearching,
  onChooseCity,
  onSearchArea,
}: MapControlsProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const labelProps = {
    variant: 'captionMedium',
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;

  return (
    <View style={styles.controls}>
      <TouchTarget
        aria-label="Go to a city"
        onPress={onChooseCity}
        style={[styles.button, { backgroundColor: colors.card, borderColor: colors.inactive }]}
      >
        <Icon icon={MapPin} />
        {!hasLargeText && <AppText {...labelProps}>Go to a city</AppText>}
      </TouchTarget>
      <TouchTarget
        aria-label="Search this area"
        aria-busy={isSearching}
        onPress={onSearchArea}
        style={[
          styles.button,
          { backgroundColor: colors.selectedChip, borderColor: colors.selectedChip },
        ]}
      >
        {isSearching ? (
          <ActivityIndicator aria-hidden color={colors.onSecondary} />
        ) : (
          <Icon icon={RotateCw} color="onSecondary" />
        )}
        <AppText {...labelProps} color="onSecondary">
          Search this area
        </AppText>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
