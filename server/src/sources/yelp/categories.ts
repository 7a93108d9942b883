import {
  ASIAN_CATEGORY_ALIASES,
  CATEGORY_ALIASES,
  type CategoryAlias,
  type RestaurantFeature,
  type SearchFilters,
} from '@noshwheel/contract';

import { YELP_ALIASES_BY_KIND } from './kinds';

/** Yelp files desserts under "food", not under "restaurants". */
const UNFILTERED_YELP_ALIASES = ['restaurants', 'desserts'];

/** Any other category has the same alias on Yelp. */
const YELP_ALIASES_BY_CATEGORY: Partial<Record<CategoryAlias, string[]>> = {
  asian: ['asianfusion', 'panasian', 'vietnamese', ...ASIAN_CATEGORY_ALIASES],
  barbeque: ['bbq'],
  crepes: ['creperies'],
  dessert: ['desserts'],
  indian: ['indpak'],
};

/** A search for a parent returns businesses that list only one of its children. */
const CHILD_ALIASES_BY_PARENT: Record<string, string[]> = {
  chinese: ['cantonese', 'dimsum', 'hainan', 'shanghainese', 'szechuan'],
  italian: ['calabrian', 'sardinian', 'sicilian', 'tuscan'],
  japanese: ['conveyorsushi', 'izakaya', 'japacurry', 'ramen', 'teppanyaki'],
  mexican: ['tacos'],
};

const FEATURES_BY_LABEL: Record<string, RestaurantFeature> = {
  pickup: 'takeout',
  gluten_free: 'glutenFreeOptions',
  halal: 'halalOptions',
};

function getYelpAliases(category: CategoryAlias): string[] {
  return YELP_ALIASES_BY_CATEGORY[category] ?? [category];
}

const CATEGORY_MAPPINGS = CATEGORY_ALIASES.map(category => ({
  category,
  matchingAliases: new Set(
    getYelpAliases(category).flatMap(alias => [alias, ...(CHILD_ALIASES_BY_PARENT[alias] ?? [])]),
  ),
}));

/** The result is sorted, so that equivalent selections share a cache entry. */
export function convertToYelpAliases({
  categories,
  kinds,
}: Pick<SearchFilters, 'categories' | 'kinds'>): string[] {
  const aliases =
    categories.length > 0
      ? categories.flatMap(getYelpAliases)
      : kinds.flatMap(kind => YELP_ALIASES_BY_KIND[kind]);
  return aliases.length > 0 ? [...new Set(aliases)].sort() : UNFILTERED_YELP_ALIASES;
}

export function convertFromYelpAliases(yelpAliases: string[]): CategoryAlias[] {
  return CATEGORY_MAPPINGS.filter(({ matchingAliases }) =>
    yelpAliases.some(alias => matchingAliases.has(alias)),
  ).map(({ category }) => category);
}

/** `labels` are a business's category aliases and its transactions. */
export function convertToFeatures(labels: string[]): RestaurantFeature[] {
  return Object.entries(FEATURES_BY_LABEL)
    .filter(([label]) => labels.includes(label))
    .map(([, feature]) => feature);
}
