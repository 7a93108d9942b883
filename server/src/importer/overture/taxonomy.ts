import type { Tags } from '../tags/readTag';

/** No place type, so the place can fill the fields of a match but is never added. */
const NOT_RESTAURANT: Tags = {};

/** The most specific category that has a row applies. */
const TAGS_BY_CATEGORY = new Map<string, Tags>([
  ['restaurant', { amenity: 'restaurant' }],
  ['casual_eatery', { amenity: 'restaurant' }],
  ['fast_food_restaurant', { amenity: 'fast_food' }],
  ['food_court', { amenity: 'food_court' }],
  ['gastropub', { amenity: 'pub', food: 'yes' }],
  ['alcoholic_beverage_venue', { amenity: 'bar' }],
  ['cafe', { amenity: 'cafe' }],
  ['non_alcoholic_beverage_venue', { amenity: 'cafe' }],
  ['bakery', { shop: 'bakery', cuisine: 'bakery' }],
  ['dessert_shop', { shop: 'pastry', cuisine: 'dessert' }],
  ['cafeteria', NOT_RESTAURANT],
  ['candy_store', NOT_RESTAURANT],
  ['food_truck_stand', NOT_RESTAURANT],
  ['internet_cafe', NOT_RESTAURANT],
  ['pop_up_restaurant', NOT_RESTAURANT],
]);

/** Any other category is its own cuisine: `thai_restaurant` is `thai`, `bagel_shop` is `bagel`. */
const CUISINES_BY_CATEGORY = new Map([
  ['acai_bowls', 'açaí'],
  ['breakfast_and_brunch_restaurant', 'breakfast;brunch'],
  ['cajun_and_creole_restaurant', 'cajun'],
  ['coffee_roastery', 'coffee_shop'],
  ['coffee_shop', 'coffee_shop'],
  ['delicatessen', 'deli'],
  ['pancake_house', 'pancake'],
  ['salad_bar', 'salad'],
  ['smoothie_juice_bar', 'juice'],
  ['steakhouse', 'steak_house'],
  ['tapas_bar', 'tapas'],
  ['tea_room', 'tea'],
  ['texmex_restaurant', 'tex-mex'],
]);

/** `hierarchy` runs from the most general category to the most specific. */
export function convertTaxonomyToTags(hierarchy: string[]): Tags {
  const tags = hierarchy.map(category => TAGS_BY_CATEGORY.get(category)).findLast(Boolean);
  if (!tags || tags === NOT_RESTAURANT) {
    return NOT_RESTAURANT;
  }

  const category = hierarchy.at(-1) ?? '';
  const cuisine = CUISINES_BY_CATEGORY.get(category) ?? category.replace(/_(restaurant|shop)$/, '');
  // The subcategories of a bar name its drinks or its guests.
  return TAGS_BY_CATEGORY.has(category) || tags.amenity === 'bar' ? tags : { ...tags, cuisine };
}
