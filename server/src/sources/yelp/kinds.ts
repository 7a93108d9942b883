import { type RestaurantKind, restaurantKindSchema } from '@noshwheel/contract';

/** Any other alias is a cuisine or a type of restaurant, and so a meal. */
const KINDS_BY_YELP_ALIAS = new Map<string, RestaurantKind[]>([
  ['bubbletea', ['coffee']],
  ['cafes', ['coffee']],
  ['coffee', ['coffee']],
  ['coffeeroasteries', ['coffee']],
  ['juicebars', ['coffee']],
  ['tea', ['coffee']],
  ['donuts', ['coffee', 'dessert']],
  ['bakeries', ['dessert']],
  ['cupcakes', ['dessert']],
  ['desserts', ['dessert']],
  ['gelato', ['dessert']],
  ['icecream', ['dessert']],
  ['bars', []],
  ['cocktailbars', []],
  ['convenience', []],
  ['grocery', []],
  ['wine_bars', []],
]);

/** Yelp is confirmed to accept ten aliases at once, so these are only the common ones. */
export const YELP_ALIASES_BY_KIND: Record<RestaurantKind, string[]> = {
  meal: ['restaurants'],
  coffee: ['bubbletea', 'cafes', 'coffee', 'donuts'],
  dessert: ['bakeries', 'desserts', 'donuts', 'gelato', 'icecream'],
};

export function convertToKinds(yelpAliases: string[]): RestaurantKind[] {
  const aliasKinds = yelpAliases.flatMap(alias => KINDS_BY_YELP_ALIAS.get(alias) ?? ['meal']);
  const kinds = restaurantKindSchema.options.filter(kind => aliasKinds.includes(kind));
  return kinds.length > 0 ? kinds : ['meal'];
}
