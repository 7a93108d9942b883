import { MAX_RADIUS_METERS, type Coordinates } from '@noshwheel/contract';
import sql, { type Sql } from 'sql-template-tag';

import { formatCube } from './restaurantRow';
import { parseName, type ParsedName } from '../../names/parseName';
import { createTypoPatterns, WILDCARD } from '../../names/typoPatterns';

/** A longer prefix means more index lookups for its typos, and fewer rows from each. */
const LOOKUP_PREFIX_LENGTH = 5;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const LAST_CODE_POINT = '\u{10FFFF}';
const MIN_METERS_PER_DEGREE_OF_LATITUDE = 110_574;

/** The radius is under half a degree, so its circle touches at most two bands. */
function getLatitudeBands({ latitude }: Coordinates): number[] {
  const radiusDegrees = MAX_RADIUS_METERS / MIN_METERS_PER_DEGREE_OF_LATITUDE;
  return [Math.floor(latitude - radiusDegrees), Math.floor(latitude + radiusDegrees)];
}

/** A lookup of "pizz" also finds the rows of "pizza". */
function removeCoveredPrefixes(prefixes: string[]): string[] {
  const shortestPrefixes: string[] = [];
  for (const prefix of prefixes.toSorted()) {
    const previousPrefix = shortestPrefixes.at(-1);
    if (!previousPrefix || !prefix.startsWith(previousPrefix)) {
      shortestPrefixes.push(prefix);
    }
  }
  return shortestPrefixes;
}

/** Returns the prefixes to look up in the index, with each wildcard replaced by every letter. */
function createLookupPrefixes(
  { compactName, keywords }: ParsedName,
  typoPatterns: string[],
): string[] {
  const patterns = typoPatterns.map(pattern =>
    [...pattern].slice(0, LOOKUP_PREFIX_LENGTH).join(''),
  );
  const typoPrefixes = [...new Set(patterns)].flatMap(pattern =>
    LETTERS.map(letter => pattern.replace(WILDCARD, letter)),
  );
  return removeCoveredPrefixes([compactName, keywords[0], ...typoPrefixes]);
}

function hasWordPrefixes(prefixes: string[]): Sql {
  return sql`' ' || normalized_name LIKE ALL (${prefixes.map(prefix => `% ${prefix}%`)})`;
}

/**
 * Selects `provider_id`, `rank` and `distance_meters` of the restaurants within `MAX_RADIUS_METERS`
 * that `name` may mean. `rank` is the SQL counterpart of `createNameRanker`.
 */
export function selectSimilarNames(name: string, center: Coordinates): Sql {
  const query = parseName(name);
  const { words, compactName, keywords } = query;
  const typoPatterns = createTypoPatterns(compactName);
  const startsWithTypo = sql`name_suffix LIKE ANY (${typoPatterns.map(pattern => `${pattern}%`)})`;
  return sql`
    SELECT provider_id, min(rank) AS rank, min(distance_meters) AS distance_meters
    FROM unnest(${createLookupPrefixes(query, typoPatterns)}::text[]) AS prefix, LATERAL (
      SELECT provider_id, location <-> ${formatCube(center)} AS distance_meters, CASE
        WHEN is_whole_name AND name_suffix = ${compactName} THEN 0
        WHEN is_whole_name AND starts_with(name_suffix, ${compactName}) THEN 1
        WHEN starts_with(name_suffix, ${compactName}) OR ${hasWordPrefixes(words)} THEN 2
        WHEN is_whole_name AND ${startsWithTypo} THEN
          CASE WHEN name_suffix LIKE ANY (${typoPatterns}) THEN 3 ELSE 4 END
        WHEN ${hasWordPrefixes(keywords)} THEN 5
        WHEN starts_with(${words.join(' ')}, normalized_name || ' ') THEN 5
        WHEN NOT is_whole_name AND ${startsWithTypo} THEN 6
      END AS rank
      FROM name_entries
      WHERE latitude_band = ANY (${getLatitudeBands(center)})
        AND name_suffix BETWEEN prefix AND prefix || ${LAST_CODE_POINT}
        AND location <-> ${formatCube(center)} <= ${MAX_RADIUS_METERS}
      -- Keeps this subquery as one index scan for each prefix.
      OFFSET 0
    ) AS entries
    WHERE rank IS NOT NULL
    GROUP BY provider_id
  `;
}
