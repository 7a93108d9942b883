import type { ReactElement } from 'react';

import { SummaryLine } from './SummaryLine';
import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { formatDistance } from '../../utils/restaurant/distance';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { describeRestaurant, formatPrice } from '../../utils/restaurant/restaurantText';
import { formatReviewCount } from '../../utils/text/countText';
import { joinParts } from '../../utils/text/text';

interface RestaurantSummaryProps {
  restaurant: RestaurantSnapshot;
}

/** One line of rating, review count, price, categories and distance, as far as they are known. */
export function RestaurantSummary({ restaurant }: RestaurantSummaryProps): ReactElement | null {
  const unit = useAppSelector(selectUnit);
  const { categoryTitles } = restaurant;
  const {
    rating = null,
    reviewCount = null,
    priceLevel = null,
    searchDistance = null,
  } = restaurant.source === 'found' ? restaurant : {};
  const details = joinParts(
    [
      rating !== null && reviewCount !== null && `(${formatReviewCount(reviewCount)})`,
      priceLevel !== null && formatPrice(priceLevel),
      categoryTitles.join(', '),
      searchDistance && formatDistance(searchDistance.meters, unit),
    ],
    ' · ',
  );
  if (rating === null && details === '') {
    return null;
  }

  return (
    <SummaryLine
      rating={rating}
      text={details}
      accessibilityLabel={describeRestaurant(restaurant, unit)}
    />
  );
}
