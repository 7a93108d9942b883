import { type CategoryAlias, getCategoryLabel } from '@noshwheel/contract';

import type { RestaurantSnapshot } from '../restaurant/restaurantSnapshot';

const LEADING_TITLE_COUNT = 2;
const DIET_ALIASES: CategoryAlias[] = ['kosher', 'vegan', 'vegetarian'];

/** Returns a restaurant's first cuisines, and why it matches `searchedCategories`. */
export function getFoodLabels(
  { categoryTitles, categoryAliases }: RestaurantSnapshot,
  searchedCategories: CategoryAlias[],
): string[] {
  const labels = new Set(categoryTitles.slice(0, LEADING_TITLE_COUNT));
  for (const alias of searchedCategories.filter(category => categoryAliases.includes(category))) {
    const label = getCategoryLabel(alias);
    if (categoryTitles.includes(label)) {
      labels.add(label);
    } else if (DIET_ALIASES.includes(alias)) {
      // Only a restaurant that serves nothing else has a diet as a title.
      labels.add(`${label} options`);
    }
  }
  return [...labels];
}
