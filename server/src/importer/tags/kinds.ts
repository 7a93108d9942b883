import { restaurantKindSchema, type RestaurantKind } from '@noshwheel/contract';

import { readCuisines } from './cuisines';
import {
  AMBIGUOUS_NAME_PATTERN,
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

function findNameKinds({ name, cuisines, defaultKinds }: KindEvidence): RestaurantKind[] {
  if (defaultKinds.includes('meal') && cuisines.length > 0) {
    return findSpecialtyKinds(name.replace(AMBIGUOUS_NAME_PATTERN, ''));
  }
  // The name of a bar, such as "The Juice Joint", is no evidence.
  return defaultKinds.length > 0 ? findSpecialtyKinds(name) : [];
}

function servesMeals(evidence: KindEvidence): boolean {
  const { tags, name, cuisines, defaultKinds } = evidence;
  const hasSpecialtyName = findNameKinds(evidence).length > 0;
  const hasSpecialtyCuisine = findSpecialtyKinds(cuisines[0] ?? '').length > 0;

  if (tags.food === 'no') {
    return false;
  }
  if (MEAL_PATTERN.test(name)) {
    return true;
  }

  // A cafe with sandwiches serves meals. A doughnut shop or a coffee chain with them does not.
  const isIndependentCafe = defaultKinds.includes('coffee') && !tags.brand;
  if (hasSpecialtyName && hasSpecialtyCuisine && !isIndependentCafe) {
    return false;
  }
  if (cuisines.some(cuisine => MEAL_PATTERN.test(cuisine))) {
    return true;
  }

  // Beside a specialty, cuisine=italian only says where the coffee or the pastry comes from.
  if (hasSpecialtyName || hasSpecialtyCuisine) {
    return false;
  }
  if (defaultKinds.includes('meal')) {
    return true;
  }

  const hasKitchen =
    Boolean(tags.food ?? tags['opening_hours:kitchen']) || KITCHEN_PATTERN.test(name);
  return !defaultKinds.includes('dessert') && (hasKitchen || cuisines.length > 0);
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

  const evidence = { tags, name, cuisines, defaultKinds };
  const specialtyKinds = [...cuisines.flatMap(findSpecialtyKinds), ...findNameKinds(evidence)];

  return restaurantKindSchema.options.filter(kind =>
    kind === 'meal'
      ? servesMeals(evidence)
      : defaultKinds.includes(kind) || specialtyKinds.includes(kind),
  );
}
