import { GENERIC_WORDS } from '../../names/genericWords';

/** Words that the names of unrelated neighbors often share. */
export const COMMON_WORDS = [
  ...GENERIC_WORDS,
  ...`american asian chinese greek indian italian japanese korean mediterranean mexican thai vietnamese
  bbq burger burgers chicken dim donut donuts noodle ramen sandwich sandwiches seafood sum sushi taco
  tacos tea wine
  artisan by club express food garden golden gourmet great little market new on`.split(/\s+/),
];
