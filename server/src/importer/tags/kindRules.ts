import type { RestaurantKind } from '@noshwheel/contract';

// Each pattern is tested against a cuisine or a name, as lower-case words without accents.

/** Food and drink that is no meal. `coffee` stands for every drink without alcohol. */
export const SPECIALTY_RULES: { pattern: RegExp; kinds: RestaurantKind[] }[] = [
  { pattern: /coffee|\b(espresso|roast(ers|ery|ing)|starbucks)\b|^cafe$/, kinds: ['coffee'] },
  { pattern: /\b(tea(house)?|boba|matcha)\b/, kinds: ['coffee'] },
  { pattern: /\b(juice(s|ry)?|smoothies?|cold press|jamba)\b/, kinds: ['coffee'] },
  { pattern: /do(ugh)?nut|\b(dunkin|krispy kreme)\b/, kinds: ['coffee', 'dessert'] },
  {
    pattern:
      /\b(ice ?cream|creamery|gelato|yogurt|custard|soft serve|(shaved?|italian) ice|acai)\b/,
    kinds: ['dessert'],
  },
  {
    pattern: /\b(bakery|bakeshop|boulangerie|panaderia|pastry|pastries|patisserie|viennoiserie)\b/,
    kinds: ['dessert'],
  },
  {
    pattern:
      /\b(desserts?|(?<!crab )(cup)?cakes?|cookies?|chocolates?|churros?|pretzels?|taiyaki)\b|^(pie|snack)$/,
    kinds: ['dessert'],
  },
];

/** In the name of a restaurant with a cuisine, such as "Tea Garden", these name no specialty. */
export const AMBIGUOUS_NAME_PATTERN = /\b(tea(house)?|coffee shop|roasters)\b/g;

/** Words that show a meal even beside a specialty, as in "Donuts & Burgers". */
export const MEAL_PATTERN =
  /burger|\b(sandwich(es)?|bagels?|panini|wraps?|deli(catessen)?|salads?|soups?|pizz(a|eria)|pasta|chicken|seafood|dim sum|steaks?|bbq|barbecue|tacos?|burritos?|taqueria|empanadas?|kebab|sushi|poke|ramen|noodles?|pho|crepes?|brunch|lunch|diner|restaurante?)\b/;

/** Words that show a meal unless the place has a specialty, as "Ice Cream & Pie Kitchen" does. */
export const KITCHEN_PATTERN = /\b(bistro|eatery|gastropub|grille?|kitchen)\b/;

/** Values of `cuisine` that name no particular food. */
export const NON_FOOD_CUISINE_PATTERN =
  /^(beer|wine|beer and wine|cocktails?|((tiki|wine|sports|cocktail) )?bar|hookah|local|regional|international|organic)$/;
