import { restaurantKindSchema, type RestaurantKind } from '@noshwheel/contract';

import { readCuisines } from './cuisines';
import { MEAL_PATTERN, NON_FOOD_CUISINE_PATTERN, SPECIALTY_RULES } from './kindRules';
import { readPlaceTypes } from './placeTypes';
import { readTag, type Tags } from './readTag';
import { normalizeName } from '../../names/normalizeName';

function findSpecialtyKinds(words: string): RestaurantKind[] {
  return SPECIALTY_RULES.filter(rule => rule.pattern.test(words)).flatMap(rule => rule.kinds);
}

/** Returns no kind for a place with no sign of food, such as most bars. */
export function readKinds(tags: Tags): RestaurantKind[] {
  const name = normalizeName(readTag(tags, 'name'));
  const cuisines = readCuisines(tags)
    .map(normalizeName)
    .filter(cuisine => !NON_FOOD_CUISINE_PATTERN.test(cuisine));
  const defaultKinds = readPlaceTypes(tags).flatMap(({ defaultKind }) => defaultKind ?? []);

  // A name such as "Tea Garden" or "The Juice Joint" says little about a restaurant that has a
  // cuisine, or about a bar. It does about a cafe: "Koko Coffee" with cuisine=japanese.
  const isNameRelevant = defaultKinds.some(kind => kind !== 'meal' || cuisines.length === 0);
  const nameKinds = isNameRelevant ? findSpecialtyKinds(name) : [];
  const specialtyKinds = [...cuisines.flatMap(findSpecialtyKinds), ...nameKinds];

  const isSpecialist =
    defaultKinds.includes('dessert') ||
    nameKinds.length > 0 ||
    findSpecialtyKinds(cuisines[0] ?? '').length > 0;
  const servesFood =
    defaultKinds.includes('meal') ||
    cuisines.length > 0 ||
    Boolean(tags.food ?? tags['opening_hours:kitchen']);
  const namesMeal = [name, ...cuisines].some(words => MEAL_PATTERN.test(words));
  const servesMeals = tags.food !== 'no' && (namesMeal || (servesFood && !isSpecialist));

  return restaurantKindSchema.options.filter(kind =>
    kind === 'meal' ? servesMeals : defaultKinds.includes(kind) || specialtyKinds.includes(kind),
  );
}
