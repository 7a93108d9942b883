import { ASIAN_CATEGORY_ALIASES, CATEGORY_ALIASES, type CategoryAlias } from '@noshwheel/contract';

import { readFoodAmenities } from './amenity';
import { CATEGORY_RULES, type CategoryRule } from './categoryRules';
import { readTag } from './readTag';
import type { Tags } from '../osm/elements';

/** Converts `Crêpe_Bar` and `crepe-bar` to `crepe bar`. */
function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/\P{Letter}+/gu, ' ')
    .toLowerCase()
    .trim();
}

function readCuisines(tags: Tags): string[] {
  return readTag(tags, 'cuisine')
    .split(/[;,]/)
    .filter(cuisine => /\p{Letter}/u.test(cuisine));
}

function formatTitle(tagValue: string): string {
  return tagValue
    .replaceAll('_', ' ')
    .trim()
    .toLowerCase()
    .replace(/(?<=^|[ -])\p{Letter}/gu, letter => letter.toUpperCase());
}

/** Returns the cuisines in title case, or the kind of amenity when there is none. */
export function readCategoryTitles(tags: Tags): string[] {
  const cuisines = readCuisines(tags);
  const tagValues = cuisines.length > 0 ? cuisines : readFoodAmenities(tags);
  return [...new Set(tagValues.map(formatTitle))];
}

export function readCategoryAliases(tags: Tags): CategoryAlias[] {
  const cuisines = [...readCuisines(tags), ...readFoodAmenities(tags)].map(normalizeWords);
  const name = normalizeWords(readTag(tags, 'name'));

  const matchesRule = (rule: CategoryRule): boolean | undefined =>
    cuisines.some(cuisine => rule.cuisine.test(cuisine)) ||
    rule.name?.test(name) ||
    rule.dietKeys?.some(key => tags[key] === 'yes' || tags[key] === 'only');

  const aliases = new Set(CATEGORY_ALIASES.filter(alias => matchesRule(CATEGORY_RULES[alias])));
  if (ASIAN_CATEGORY_ALIASES.some(alias => aliases.has(alias))) {
    aliases.add('asian');
  }
  return [...aliases];
}
