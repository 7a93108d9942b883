/** Stands for any one character, as in SQL's LIKE. */
export const WILDCARD = '_';

/** A shorter text is one edit away from too many names, and a longer one has too many patterns. */
const CORRECTABLE_TEXT_PATTERN = /^[\p{L}\p{M}\p{N}]{4,40}$/u;

/**
 * Returns the patterns of what the user meant if `text` has one typo: an extra, wrong or missing
 * character, or two transposed ones.
 */
export function createTypoPatterns(text: string): string[] {
  if (!CORRECTABLE_TEXT_PATTERN.test(text)) {
    return [];
  }

  const characters = [...text];
  const patterns = characters.flatMap((character, index) => {
    const before = characters.slice(0, index).join('');
    const next = characters[index + 1] ?? '';
    const after = characters.slice(index + 2).join('');
    return [
      before + next + after,
      before + WILDCARD + next + after,
      before + WILDCARD + character + next + after,
      before + next + character + after,
    ];
  });
  return [...new Set(patterns)];
}
