import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { THUMBNAIL_SIZE } from './RestaurantRow';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../services/ServicesContext';
import { RADII, SPACING } from '../../theme';
import { Card } from '../UI/Card';

const SKELETON_COUNT = 4;

export function SearchResultSkeletons(): ReactElement {
  const { Skeleton } = useServices().components;
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <View accessible role="progressbar" aria-label="Searching" style={styles.list}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton
            color={colors.border}
            highlightColor={colors.field}
            isAnimated={!isMotionReduced}
          >
            <View style={styles.row}>
              <View style={styles.thumbnail} />
              <View style={styles.lines}>
                <View style={styles.titleLine} />
                <View style={styles.longLine} />
                <View style={styles.shortLine} />
              </View>
            </View>
          </Skeleton>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingTop: SPACING.sm },
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.control },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '55%', height: 16, borderRadius: RADII.control },
  longLine: { width: '75%', height: 12, borderRadius: RADII.control },
  shortLine: { width: '40%', height: 12, borderRadius: RADII.control },
});
