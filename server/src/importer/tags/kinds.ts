import { restaurantKindSchema, type RestaurantKind } from '@noshwheel/contract';

import { readCuisines } from './cuisines';
import {
  KITCHEN_PATTERN,
  MEAL_PATTERN,
  NON_FOOD_CUISINE_PATTERN,
  SPECIALTY_RULES,
} from './kindRules';
import { readPlaceTypes } from './placeTypes';
import { readTag, type Tags } from './readTag';
import { normalizeName } from '../../names/normalizeName';

interface KindEvidence {
  tags: Tags;
  /** Normalized, like `cuisines`. */
  name: string;
  cuisines: string[];
  defaultKinds: RestaurantKind[];
}

function findSpecialtyKinds(words: string): RestaurantKind[] {
  return SPECIALTY_RULES.filter(rule => rule.pattern.test(words)).flatMap(rule => rule.kinds);
}

function isSpecialty(words = ''): boolean {
  return findSpecialtyKinds(words).length > 0;
}

function servesMeals({ tags, name, cuisines, defaultKinds }: KindEvidence): boolean {
  if (tags.food === 'no') {
    return false;
  }
  if (MEAL_PATTERN.test(name)) {
    return true;
  }

  // A cafe with sandwiches serves meals. A doughnut shop or a coffee chain with them does not.
  const isIndependentCafe = defaultKinds.includes('coffee') && !tags.brand;
  if (isSpecialty(name) && isSpecialty(cuisines[0]) && !isIndependentCafe) {
    return false;
  }
  if (cuisines.some(cuisine => MEAL_PATTERN.test(cuisine))) {
    return true;
  }
  if (defaultKinds.includes('meal')) {
    // The cuisine outranks a name such as "Tea Garden".
    return !isSpecialty(cuisines[0] ?? name);
  }

  // For these, cuisine=italian only says where the coffee or the pastry comes from.
  if (defaultKinds.includes('dessert') || isSpecialty(name) || isSpecialty(cuisines[0])) {
    return false;
  }
  const hasKitchenTag = Boolean(tags.food ?? tags['opening_hours:kitchen']);
  return hasKitchenTag || cuisines.length > 0 || KITCHEN_PATTERN.test(name);
}

/** Returns no kind for a place with no sign of food, such as most bars. */
export function readKinds(tags: Tags): RestaurantKind[] {
  const placeTypes = readPlaceTypes(tags);
  if (placeTypes.length === 0) {
    return [];
  }

  const name = normalizeName(readTag(tags, 'name'));
  const cuisines = readCuisines(tags)
    .map(normalizeName)
    .filter(cuisine => !NON_FOOD_CUISINE_PATTERN.test(cuisine));
  const defaultKinds = placeTypes.flatMap(({ defaultKind }) => defaultKind ?? []);

  // A name says little about a restaurant that has a cuisine, or about a bar.
  const isNameRelevant = defaultKinds.some(kind => kind !== 'meal' || cuisines.length === 0);
  const specialtyKinds = (isNameRelevant ? [name, ...cuisines] : cuisines).flatMap(
    findSpecialtyKinds,
  );

  return restaurantKindSchema.options.filter(kind =>
    kind === 'meal'
      ? servesMeals({ tags, name, cuisines, defaultKinds })
      : defaultKinds.includes(kind) || specialtyKinds.includes(kind),
  );
}
