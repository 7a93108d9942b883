import type { ReactElement } from 'react';

import { SummaryLine } from './SummaryLine';
import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import {
  formatDistanceWithOrigin,
  formatWalkingTime,
  type UserFix,
} from '../../utils/restaurant/distanceText';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { describeRestaurant, formatPrice } from '../../utils/restaurant/restaurantText';
import { formatReviewCount } from '../../utils/text/countText';
import { joinParts } from '../../utils/text/text';

interface RestaurantSummaryProps {
  restaurant: RestaurantSnapshot;
  userFix: UserFix | null;
}

/** The rating, review count, price, categories, distance and walking time, as far as known. */
export function RestaurantSummary({
  restaurant,
  userFix,
}: RestaurantSummaryProps): ReactElement | null {
  const unit = useAppSelector(selectUnit);
  const {
    rating = null,
    reviewCount = null,
    priceLevel = null,
  } = restaurant.source === 'found' ? restaurant : {};
  const distanceParts = [
    formatDistanceWithOrigin(restaurant, userFix, unit),
    formatWalkingTime(restaurant, userFix),
  ];
  const text = joinParts(
    [
      rating !== null && reviewCount !== null && `(${formatReviewCount(reviewCount)})`,
      priceLevel !== null && formatPrice(priceLevel),
      restaurant.categoryTitles.join(', '),
      ...distanceParts,
    ],
    ' · ',
  );
  if (rating === null && text === '') {
    return null;
  }

  const description = joinParts([describeRestaurant(restaurant), ...distanceParts], ', ');
  return <SummaryLine rating={rating} text={text} accessibilityLabel={description} />;
}
