/** Articles, connectives and kinds of establishment: words that people add to a name or omit. */
export const GENERIC_WORDS = new Set(
  `and at de el la le of the
  bakery bar bistro brasserie cafe caffe cantina co coffee company cuisine deli diner eatery grill
  grille house inc kitchen llc lounge pizza pizzeria pub restaurant restaurante ristorante shop
  taqueria tavern trattoria`.split(/\s+/),
);

/** `words` are those of a normalized name. */
export function removeGenericWords(words: string[]): string[] {
  return words.filter(word => !GENERIC_WORDS.has(word));
}
