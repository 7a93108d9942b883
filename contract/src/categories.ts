import { z } from 'zod';

export const CATEGORY_ALIASES = [
  'asian',
  'barbeque',
  'burgers',
  'cajun',
  'chinese',
  'crepes',
  'dessert',
  'hawaiian',
  'indian',
  'italian',
  'japanese',
  'korean',
  'kosher',
  'mexican',
  'pizza',
  'sushi',
  'thai',
  'vegan',
  'vegetarian',
  'waffles',
] as const;

export const categoryAliasSchema = z.enum(CATEGORY_ALIASES);
export type CategoryAlias = z.infer<typeof categoryAliasSchema>;

export function getCategoryLabel(alias: CategoryAlias): string {
  return alias.charAt(0).toUpperCase() + alias.slice(1);
}

/** The categories that `asian` also covers. */
export const ASIAN_CATEGORY_ALIASES: readonly CategoryAlias[] = [
  'chinese',
  'japanese',
  'korean',
  'sushi',
  'thai',
];
