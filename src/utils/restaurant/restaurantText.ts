import type { PriceLevel } from '@noshwheel/contract';

import type { RestaurantSnapshot } from './restaurantSnapshot';
import { formatReviewCount } from '../text/countText';
import { joinParts } from '../text/text';

// A `format` function returns displayed text; a `describe` function returns text for a screen reader.

const PRICE_DESCRIPTIONS: Record<PriceLevel, string> = {
  1: 'Inexpensive',
  2: 'Moderately priced',
  3: 'Expensive',
  4: 'Very expensive',
};

export function formatPrice(priceLevel: PriceLevel): string {
  return '$'.repeat(priceLevel);
}

export function describePrice(priceLevel: PriceLevel): string {
  return PRICE_DESCRIPTIONS[priceLevel];
}

export function describeRestaurant(restaurant: RestaurantSnapshot): string {
  if (restaurant.source === 'custom') {
    return restaurant.categoryTitles.join(', ');
  }
  const { rating, reviewCount, priceLevel, categoryTitles } = restaurant;
  return joinParts(
    [
      rating !== null && `Rated ${rating} out of 5`,
      reviewCount !== null && formatReviewCount(reviewCount),
      priceLevel !== null && describePrice(priceLevel),
      ...categoryTitles,
    ],
    ', ',
  );
}
