import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { SheetBackground, SheetHandle } from '../Sheets/Sheet';
import { AppText } from '../UI/AppText';
import { TouchTarget } from '../UI/TouchTarget';

const COLLAPSED_SHARES = { hint: 0.28, rows: 0.4, messageWithButtons: 0.7 };

const IsExpandedContext = createContext(false);

interface MapSheetProps {
  /** From 0 to 1, of the parent's height. */
  collapsedShare: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** Returns the share of the map that the collapsed sheet covers. */
export function getCollapsedShare({
  openResults,
  response,
  failure,
  isLoading,
}: RestaurantSearch): number {
  if (openResults.length > 0 || isLoading) {
    return COLLAPSED_SHARES.rows;
  }
  return response || failure ? COLLAPSED_SHARES.messageWithButtons : COLLAPSED_SHARES.hint;
}

/** A sheet that stays open over the map, and expands to cover it. */
export function MapSheet({
  collapsedShare,
  isExpanded,
  onExpandedChange,
  children,
}: MapSheetProps): ReactElement {
  const snapPoints = useMemo(() => [`${collapsedShare * 100}%`, '100%'], [collapsedShare]);

  return (
    <IsExpandedContext value={isExpanded}>
      <BottomSheet
        // By default, the sheet is one accessibility element, which hides its rows.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        backgroundComponent={SheetBackground}
        handleComponent={MapSheetHandle}
        onChange={index => onExpandedChange(index > 0)}
      >
        {children}
      </BottomSheet>
    </IsExpandedContext>
  );
}

/** Also a button, since a screen reader cannot drag and a pull on the expanded list refreshes it. */
function MapSheetHandle(): ReactElement {
  const isExpanded = useContext(IsExpandedContext);
  const { expand, collapse } = useBottomSheet();

  return (
    <TouchTarget
      aria-label={isExpanded ? 'Show map' : 'Show list'}
      onPress={() => (isExpanded ? collapse() : expand())}
      style={[styles.handle, !isExpanded && styles.overlapping]}
    >
      <SheetHandle />
      {isExpanded && (
        <AppText variant="bodyMedium" color="linkText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Show map
        </AppText>
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', justifyContent: 'flex-end' },
  // The target reaches above the sheet, so that it takes no room from the rows.
  overlapping: { marginTop: -SPACING.xl },
});
