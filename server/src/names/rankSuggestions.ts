import { MAX_SUGGESTION_COUNT, type SearchResult } from '@noshwheel/contract';

import { extendsName, parseName, type ParsedName } from './parseName';
import { createTypoPatterns, WILDCARD } from './typoPatterns';

type NamedRestaurant = Pick<SearchResult, 'name' | 'distanceMeters'>;

/** Returns the compact name from each word on: "joespizza" and "pizza". */
function getSuffixes({ words }: ParsedName): string[] {
  return words.map((_, index) => words.slice(index).join(''));
}

function hasWordPrefixes({ words }: ParsedName, prefixes: string[]): boolean {
  return prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
}

/**
 * Returns a function that tells how well a name matches `query`: 0 is best, and -1 is no match.
 * The catalog's `selectSimilarNames` applies the same rules in SQL.
 */
function createNameRanker(query: ParsedName): (name: ParsedName) => number {
  const { words, compactName, keywords } = query;
  const typoSource = createTypoPatterns(compactName).join('|').replaceAll(WILDCARD, '.');
  const typoPattern = typoSource ? new RegExp(`^(${typoSource})$`, 'u') : null;
  const typoPrefixPattern = typoSource ? new RegExp(`^(${typoSource})`, 'u') : null;

  const rules: ((name: ParsedName) => boolean | undefined)[] = [
    name => name.compactName === compactName,
    name => name.compactName.startsWith(compactName),
    name =>
      hasWordPrefixes(name, words) ||
      getSuffixes(name).some(suffix => suffix.startsWith(compactName)),
    name => typoPattern?.test(name.compactName),
    name => typoPrefixPattern?.test(name.compactName),
    name => hasWordPrefixes(name, keywords) || extendsName(query, name),
    name => getSuffixes(name).some(suffix => typoPrefixPattern?.test(suffix)),
  ];
  return name => rules.findIndex(matchesRule => matchesRule(name));
}

/** Returns the restaurants that the typed `name` may mean, best match first and then nearest. */
export function rankByName<Item extends NamedRestaurant>(
  name: string,
  restaurants: Item[],
): Item[] {
  const getRank = createNameRanker(parseName(name));
  return restaurants
    .map(restaurant => ({ restaurant, rank: getRank(parseName(restaurant.name)) }))
    .filter(({ rank }) => rank >= 0)
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.restaurant.distanceMeters - second.restaurant.distanceMeters,
    )
    .map(({ restaurant }) => restaurant);
}

export function rankSuggestions<Item extends NamedRestaurant>(
  name: string,
  restaurants: Item[],
): Item[] {
  return rankByName(name, restaurants).slice(0, MAX_SUGGESTION_COUNT);
}
