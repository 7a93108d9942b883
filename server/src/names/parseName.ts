import { removeGenericWords } from './genericWords';
import { normalizeName } from './normalizeName';

export interface ParsedName {
  words: string[];
  /** The words without spaces, so that "Mc Donalds" equals "McDonald's". */
  compactName: string;
  /** The words that tell this name from others. Holds `compactName` when there is no such word. */
  keywords: [string, ...string[]];
}

const MIN_KEYWORD_LENGTH = 3;

export function parseName(name: string): ParsedName {
  const words = normalizeName(name).split(' ');
  const compactName = words.join('');
  const [firstKeyword = compactName, ...otherKeywords] = removeGenericWords(words).filter(
    word => word.length >= MIN_KEYWORD_LENGTH,
  );
  return { words, compactName, keywords: [firstKeyword, ...otherKeywords] };
}

/** Whether `name` begins with all the words of `prefix`, and they include its first keyword. */
export function extendsName(name: ParsedName, prefix: ParsedName): boolean {
  return (
    prefix.words.includes(name.keywords[0]) &&
    prefix.words.every((word, index) => word === name.words[index])
  );
}
