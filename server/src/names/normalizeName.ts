/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
};

/** Apostrophes and trademark signs, which NFKD would turn into a space or into letters. */
const IGNORED_SIGN_PATTERN = /['`´‘’ʻʼ′™℠]/g;
const ACCENT_PATTERN = /[\u0300-\u036f]|\p{Variation_Selector}/gu;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/**
 * Returns the words of `name` in lower case, without accents and punctuation, joined by single
 * spaces: "Joe’s Café & Bar" becomes "joes cafe and bar". A name of only symbols keeps them.
 */
export function normalizeName(name: string): string {
  const words = name
    .replace(IGNORED_SIGN_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/\P{ASCII}/gu, letter => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[&+]/g, ' and ')
    .match(WORD_PATTERN);
  return words?.join(' ') ?? name.replace(/\s/g, '');
}
