import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { THUMBNAIL_SIZE } from './RestaurantRow';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../services/ServicesContext';
import { RADII, SPACING } from '../../theme';

interface SearchResultSkeletonsProps {
  rowCount?: number;
}

export function SearchResultSkeletons({ rowCount = 6 }: SearchResultSkeletonsProps): ReactElement {
  const { Skeleton } = useServices().components;
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <View accessible role="progressbar" aria-label="Searching">
      <Skeleton color={colors.border} highlightColor={colors.field} isAnimated={!isMotionReduced}>
        <View>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.thumbnail} />
              <View style={styles.lines}>
                <View style={styles.titleLine} />
                <View style={styles.longLine} />
                <View style={styles.shortLine} />
              </View>
            </View>
          ))}
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.card },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '55%', height: 16, borderRadius: RADII.control },
  longLine: { width: '75%', height: 10, borderRadius: RADII.control },
  shortLine: { width: '40%', height: 10, borderRadius: RADII.control },
});
