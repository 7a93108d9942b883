import { type RestaurantKind, restaurantKindSchema } from '@noshwheel/contract';

/** Any other alias is a cuisine or a type of restaurant, and so a meal. */
const KIND_RULES: { aliases: string[]; kinds: RestaurantKind[] }[] = [
  { aliases: ['cafes', 'coffee', 'coffeeroasteries', 'internetcafe'], kinds: ['coffee'] },
  { aliases: ['bubbletea', 'juicebars', 'kombucha', 'tea'], kinds: ['coffee'] },
  { aliases: ['donuts'], kinds: ['coffee', 'dessert'] },
  { aliases: ['bakeries', 'cakeshop', 'cupcakes', 'customcakes', 'macarons'], kinds: ['dessert'] },
  { aliases: ['candy', 'chocolate', 'desserts', 'pretzels'], kinds: ['dessert'] },
  { aliases: ['acaibowls', 'gelato', 'icecream', 'shavedice'], kinds: ['dessert'] },
  { aliases: ['bars', 'cocktailbars', 'hookah_bars', 'lounges', 'wine_bars'], kinds: [] },
  { aliases: ['bookstores', 'catering', 'convenience', 'grocery', 'venues'], kinds: [] },
];

/** Yelp is confirmed to accept ten aliases at once, so these are only the common ones. */
export const YELP_ALIASES_BY_KIND: Record<RestaurantKind, string[]> = {
  meal: ['restaurants'],
  coffee: ['bubbletea', 'cafes', 'coffee', 'donuts'],
  dessert: ['bakeries', 'desserts', 'donuts', 'gelato', 'icecream'],
};

export function convertToKinds(yelpAliases: string[]): RestaurantKind[] {
  const aliasKinds = yelpAliases.flatMap(
    alias => KIND_RULES.find(rule => rule.aliases.includes(alias))?.kinds ?? ['meal'],
  );
  const kinds = restaurantKindSchema.options.filter(kind => aliasKinds.includes(kind));
  return kinds.length > 0 ? kinds : ['meal'];
}
