import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme';

/** Fits "View details" at the default text size. */
const MIN_CELL_WIDTH = 108;

interface ActionRowProps {
  children: ReactNode;
}

/** Up to three equally wide buttons. Unlike in `ButtonRow`, a long label wraps inside its button. */
export function ActionRow({ children }: ActionRowProps): ReactElement {
  const cellStyle = [styles.cell, { flexBasis: MIN_CELL_WIDTH * useWindowDimensions().fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
