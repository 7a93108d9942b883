import { ASIAN_CATEGORY_ALIASES, CATEGORY_ALIASES, type CategoryAlias } from '@noshwheel/contract';

import { CATEGORY_RULES, type CategoryRule } from './categoryRules';
import { readCuisines } from './cuisines';
import { readPlaceTypes } from './placeTypes';
import { readTag, type Tags } from './readTag';
import { normalizeName } from '../../names/normalizeName';

const DIETS = ['vegan', 'vegetarian', 'kosher', 'halal', 'gluten_free'];

function formatTitle(tagValue: string): string {
  return tagValue
    .replaceAll('_', ' ')
    .trim()
    .toLowerCase()
    .replace(/(?<=^|[ -])\p{Letter}/gu, letter => letter.toUpperCase());
}

function readPlaceTypeValues(tags: Tags): string[] {
  return readPlaceTypes(tags).map(({ value }) => value);
}

/** Returns the title of each diet that is all that the restaurant serves. */
export function readDietTitles(tags: Tags): string[] {
  return DIETS.filter(diet => tags[`diet:${diet}`] === 'only').map(formatTitle);
}

/** Returns the cuisines, or else the place type, and then the diets. */
export function readCategoryTitles(tags: Tags): string[] {
  const cuisines = readCuisines(tags);
  const tagValues = cuisines.length > 0 ? cuisines : readPlaceTypeValues(tags);
  return [...new Set([...tagValues.map(formatTitle), ...readDietTitles(tags)])];
}

function findAliases(matchesRule: (rule: CategoryRule) => boolean | undefined): CategoryAlias[] {
  return CATEGORY_ALIASES.filter(alias => matchesRule(CATEGORY_RULES[alias]));
}

/** The order is that of the cuisines, since the app takes a restaurant's icon from the first. */
export function readCategoryAliases(tags: Tags): CategoryAlias[] {
  const cuisines = [...readCuisines(tags), ...readPlaceTypeValues(tags)].map(normalizeName);
  const name = normalizeName(readTag(tags, 'name'));
  const servesDiet = (key: string): boolean => tags[key] === 'yes' || tags[key] === 'only';

  const aliases = new Set([
    ...cuisines.flatMap(cuisine => findAliases(rule => rule.cuisine.test(cuisine))),
    ...findAliases(rule => rule.name?.test(name)),
    ...findAliases(rule => rule.dietKeys?.some(servesDiet)),
  ]);
  if (ASIAN_CATEGORY_ALIASES.some(alias => aliases.has(alias))) {
    aliases.add('asian');
  }
  return [...aliases];
}
