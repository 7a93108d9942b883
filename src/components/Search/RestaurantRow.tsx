import type { CategoryAlias } from '@noshwheel/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { RADII, SPACING } from '../../theme';
import { getOpenStatus } from '../../utils/hours/openStatus';
import { describeDistance, formatDistance } from '../../utils/restaurant/distance';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { describeRestaurant, formatPrice } from '../../utils/restaurant/restaurantText';
import { getFoodLabels } from '../../utils/search/foodLabels';
import { formatCount } from '../../utils/text/countText';
import { joinParts } from '../../utils/text/text';
import { OPEN_STATUS_COLORS } from '../Restaurant/openStatusColors';
import { RestaurantImage } from '../Restaurant/RestaurantImage';
import { SummaryLine } from '../Restaurant/SummaryLine';
import { AppText } from '../UI/AppText';
import { TouchTarget } from '../UI/TouchTarget';

export const THUMBNAIL_SIZE = 44;

interface RestaurantRowProps {
  restaurant: FoundSnapshot;
  now: number;
  /** The row says why it matches these. */
  searchedCategories?: CategoryAlias[];
  /** The street tells the branches of one restaurant apart. */
  isStreetShown?: boolean;
  isHighlighted?: boolean;
  accessibilityHint: string;
  onPress: () => void;
  /** A control beside the text, or below large text. */
  accessory?: ReactNode;
}

export function RestaurantRow({
  restaurant,
  now,
  searchedCategories = [],
  isStreetShown = false,
  isHighlighted = false,
  accessibilityHint,
  onPress,
  accessory,
}: RestaurantRowProps): ReactElement {
  const colors = useColors();
  const unit = useAppSelector(selectUnit);
  const hasLargeText = useHasLargeText();
  const { name, address, rating, reviewCount, priceLevel, searchDistance } = restaurant;
  const street = isStreetShown && (address?.split(',')[0] ?? null);
  const foodLabels = getFoodLabels(restaurant, searchedCategories, isStreetShown ? 1 : 2);
  const openStatus = getOpenStatus(restaurant, now);
  const description = joinParts(
    [
      describeRestaurant({ ...restaurant, categoryTitles: foodLabels }),
      searchDistance && describeDistance(searchDistance.meters, unit),
    ],
    ', ',
  );
  const summary = joinParts(
    [
      rating !== null && reviewCount !== null && `(${formatCount(reviewCount)})`,
      priceLevel !== null && formatPrice(priceLevel),
      street,
      ...foodLabels,
      searchDistance && formatDistance(searchDistance.meters, unit),
    ],
    ' · ',
  );

  return (
    <View style={[styles.container, !hasLargeText && styles.row, { borderColor: colors.border }]}>
      {isHighlighted && (
        <View style={[styles.highlight, { backgroundColor: colors.selectedCard }]} />
      )}
      <TouchTarget
        testID="restaurant-row"
        aria-label={joinParts([name, street, description, openStatus.label], ', ')}
        accessibilityHint={accessibilityHint}
        onPress={onPress}
        style={styles.details}
      >
        {!hasLargeText && (
          <RestaurantImage restaurant={restaurant} iconSize={22} style={styles.thumbnail} />
        )}
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <SummaryLine rating={rating} text={summary} isCompact />
          <AppText variant="captionMedium" color={OPEN_STATUS_COLORS[openStatus.kind]}>
            {openStatus.label}
          </AppText>
        </View>
      </TouchTarget>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1 },
  row: { flexDirection: 'row' },
  highlight: { position: 'absolute', top: 0, bottom: 0, left: -SPACING.lg, right: -SPACING.lg },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.card },
  text: { flex: 1 },
});
