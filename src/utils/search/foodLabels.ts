import { type CategoryAlias, getCategoryLabel } from '@noshwheel/contract';

import type { RestaurantSnapshot } from '../restaurant/restaurantSnapshot';

const DIET_ALIASES: CategoryAlias[] = ['kosher', 'vegan', 'vegetarian'];

/**
 * Returns a restaurant's first cuisine and why it matches `searchedCategories`. Further cuisines
 * follow while there are fewer than `preferredCount` labels.
 */
export function getFoodLabels(
  { categoryTitles, categoryAliases }: RestaurantSnapshot,
  searchedCategories: CategoryAlias[],
  preferredCount: number,
): string[] {
  const requiredLabels = new Set(categoryTitles.slice(0, 1));
  for (const alias of searchedCategories.filter(category => categoryAliases.includes(category))) {
    const label = getCategoryLabel(alias);
    if (categoryTitles.includes(label)) {
      requiredLabels.add(label);
    } else if (DIET_ALIASES.includes(alias)) {
      // Only a restaurant that serves nothing else has a diet as a title.
      requiredLabels.add(`${label} options`);
    }
  }
  const labels = new Set([...requiredLabels, ...categoryTitles]);
  return [...labels].slice(0, Math.max(preferredCount, requiredLabels.size));
}
