import type { CategoryAlias } from '@noshwheel/contract';

/** A restaurant has the category when any one of these matches. */
export interface CategoryRule {
  /** Tested against each `cuisine` value and the amenity, as lower-case words. */
  cuisine: RegExp;
  /** Tested against the name, as lower-case words. Omits words that are common in US place names. */
  name?: RegExp;
  /** Tags that match with the value `yes` or `only`. */
  dietKeys?: string[];
}

export const CATEGORY_RULES: Record<CategoryAlias, CategoryRule> = {
  asian: {
    cuisine:
      /\b(asian|vietnamese|pho|banh mi|filipino|malaysian|indonesian|singaporean|burmese|cambodian|lao|laotian|mongolian|noodles?)\b/,
    name: /\b(asian|vietnam(ese)?|pho)\b/,
  },
  barbeque: {
    cuisine: /\b(barbe[cq]ue|bbq)\b/,
    name: /\b(barbe[cq]ue|bbq|bar b q(ue)?|smokehouse)\b/,
  },
  burgers: { cuisine: /burgers?\b/, name: /\b(ham|cheese)?burgers?\b/ },
  cajun: { cuisine: /\b(cajun|creole)\b/, name: /\b(cajun|creole)\b/ },
  chinese: {
    cuisine: /\b(chinese|cantonese|sichuan|szechuan|hunan|shanghai|taiwanese|dim sum|hot ?pot)\b/,
    name: /\b(chinese|china|dim sum|hunan|sichuan|szechuan|peking|shanghai)\b/,
  },
  crepes: { cuisine: /\bcrepe(s|rie)?\b/, name: /\bcrepe(s|rie)?\b/ },
  dessert: {
    cuisine:
      /\b(desserts?|ice cream|gelato|frozen (yogurt|custard)|soft serve|shaved? ice|(cup)?cakes?|do(ugh)?nuts?|cookies?|pastry|chocolate)\b/,
    name: /\b(desserts?|ice cream|gelato|do(ugh)?nuts?)\b/,
  },
  hawaiian: { cuisine: /\b(hawaiian|poke)\b/, name: /\b(hawaiian|poke)\b/ },
  indian: {
    cuisine: /\b((?<!west )indian|punjabi)\b/,
    name: /\b(?<!west )indian( (and|bistro|cuisine|food|grill|kitchen|restaurant)\b|$)/,
  },
  italian: {
    cuisine: /\b(italian|pasta|sicilian|tuscan)\b/,
    name: /\b(italian(?! ice)|ristorante|trattoria|osteria)\b/,
  },
  japanese: {
    cuisine: /\b(japanese|sushi|ramen|udon|soba|izakaya|teppanyaki|hibachi|omakase|donburi)\b/,
    name: /\b(japanese|sushi|ramen|udon|izakaya)\b/,
  },
  korean: { cuisine: /\bkorean\b/, name: /\bkorean\b/ },
  kosher: { cuisine: /^kosher$/, dietKeys: ['diet:kosher'] },
  mexican: {
    cuisine: /\b(mexican|tex mex|tacos?|taqueria|burritos?|yucatecan)\b/,
    name: /\b(mexican[ao]?|tacos?|taqueria|burritos?)\b/,
  },
  pizza: { cuisine: /\bpizza\b/, name: /\bpizz(as?|eria)\b/ },
  sushi: { cuisine: /\b(sushi|omakase)\b/, name: /\bsushi\b/ },
  thai: { cuisine: /\bthai\b/, name: /\bthai\b/ },
  vegan: { cuisine: /^vegan$/, name: /\bvegan\b/, dietKeys: ['diet:vegan'] },
  vegetarian: {
    cuisine: /^(vegetarian|vegan)$/,
    name: /\b(vegetarian|vegan)\b/,
    dietKeys: ['diet:vegetarian', 'diet:vegan'],
  },
  waffles: { cuisine: /\bwaffles?\b/, name: /\bwaffles?\b/ },
};
