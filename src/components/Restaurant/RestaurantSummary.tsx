import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { ICON_SIZES, SPACING, TEXT_STYLES } from '../../theme';
import { formatDistance } from '../../utils/restaurant/distance';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { describeRestaurant, formatPrice } from '../../utils/restaurant/restaurantText';
import { formatCount, formatReviewCount } from '../../utils/text/countText';
import { joinParts } from '../../utils/text/text';
import { AppText } from '../UI/AppText';

interface RestaurantSummaryProps {
  restaurant: RestaurantSnapshot;
  /** Smaller, and without the categories. */
  isCompact?: boolean;
}

/** One line of rating, review count, price, categories and distance, as far as they are known. */
export function RestaurantSummary({
  restaurant,
  isCompact = false,
}: RestaurantSummaryProps): ReactElement | null {
  const colors = useColors();
  const unit = useAppSelector(selectUnit);
  const { categoryTitles } = restaurant;
  const {
    rating = null,
    reviewCount = null,
    priceLevel = null,
    searchDistance = null,
  } = restaurant.source === 'found' ? restaurant : {};
  const textVariant = isCompact ? 'caption' : 'body';
  const lineHeight = TEXT_STYLES[textVariant].lineHeight * useWindowDimensions().fontScale;
  const formatReviews = isCompact ? formatCount : formatReviewCount;
  const details = joinParts(
    [
      rating !== null && reviewCount !== null && `(${formatReviews(reviewCount)})`,
      priceLevel !== null && formatPrice(priceLevel),
      !isCompact && categoryTitles.join(', '),
      searchDistance && formatDistance(searchDistance.meters, unit),
    ],
    ' · ',
  );
  if (rating === null && details === '') {
    return null;
  }

  return (
    <View style={styles.row}>
      {rating !== null && (
        <View aria-hidden style={[styles.star, { height: lineHeight }]}>
          <Star size={ICON_SIZES.small} color={colors.accent} fill={colors.accent} />
        </View>
      )}
      <AppText
        variant={textVariant}
        color="mutedText"
        aria-label={describeRestaurant(restaurant, unit)}
        style={styles.text}
      >
        {rating !== null && (
          <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'}>
            {`${rating.toFixed(1)} `}
          </AppText>
        )}
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  star: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
