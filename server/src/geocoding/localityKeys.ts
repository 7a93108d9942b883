import { normalizeName } from '../names/normalizeName';

// A key is a normalized name without spaces, so that "la porte" equals "LaPorte".

const WORDS_BY_ABBREVIATION = new Map([
  ['e', 'east'],
  ['ft', 'fort'],
  ['hts', 'heights'],
  ['mt', 'mount'],
  ['n', 'north'],
  ['pt', 'point'],
  ['s', 'south'],
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['w', 'west'],
]);

const KEYS_BY_NICKNAME = new Map([
  ['abq', 'albuquerque'],
  ['dc', 'washingtondc'],
  ['kc', 'kansascity'],
  ['la', 'losangeles'],
  ['nola', 'neworleans'],
  ['ny', 'newyorkcity'],
  ['nyc', 'newyorkcity'],
  ['okc', 'oklahomacity'],
  ['philly', 'philadelphia'],
  ['sf', 'sanfrancisco'],
  ['slc', 'saltlakecity'],
  ['vegas', 'lasvegas'],
]);

export function splitWords(name: string): string[] {
  return normalizeName(name).replace(/^the /, '').split(' ').filter(Boolean);
}

/** Returns the key of a name in the table, with its abbreviations written out. */
export function createKey(words: string[]): string {
  return words.map(word => WORDS_BY_ABBREVIATION.get(word) ?? word).join('');
}

/** Returns each key that typed words can mean: "st" begins both "Stamford" and "St. Louis". */
export function createQueryKeys(words: string[]): string[] {
  const literalKey = words.join('');
  return [literalKey, KEYS_BY_NICKNAME.get(literalKey) ?? createKey(words)];
}
