import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme';

/** Fits a label of one word at the default text size. */
const MIN_TILE_WIDTH = 56;

export interface TileAction extends ButtonAction {
  icon: IconComponent;
  accessibilityLabel?: string;
}

interface ActionTilesProps {
  actions: TileAction[];
}

/** A row of equally wide buttons, which wraps when the text is large. */
export function ActionTiles({ actions }: ActionTilesProps): ReactElement {
  const colors = useColors();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {actions.map(({ label, accessibilityLabel = label, icon, onPress }) => (
        <TouchTarget
          key={label}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={[styles.tile, { flexBasis, backgroundColor: colors.tile }]}
        >
          <Icon icon={icon} color="badge" />
          <AppText variant="captionMedium" color="badge" isCentered>
            {label}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
});
