import { MAX_SUGGESTION_COUNT, type MatchesRequest, type MatchItem } from '@noshwheel/contract';
import type { Pool } from 'pg';
import sql, { join, type Sql } from 'sql-template-tag';

import { queryCatalog } from './database';
import { aggregateRows, listRestaurantColumns } from './recordQueries';
import { convertToNearbyListing, type NearbyRow } from './restaurantRow';
import { selectSimilarNames } from './similarNames';
import { getMatchCenter, SAME_SITE_METERS } from '../../names/decideMatch';
import { parseStreetAddress } from '../../names/streetAddress';
import type { NearbyListing } from '../listing';
import type { SuggestionCriteria } from '../RestaurantSource';

/** `decideMatch` sees this many of an item's similar names. */
const SIMILAR_LISTING_COUNT = 20;

function selectFirstRows(similarNames: Sql, order: Sql, rowCount: number, now: Date): Sql {
  return aggregateRows(sql`
    SELECT distance_meters, ${listRestaurantColumns(now)}
    FROM (
      SELECT * FROM (${similarNames}) AS similar_names ORDER BY ${order} LIMIT ${rowCount}
    ) AS best_names
    JOIN restaurants USING (provider_id)
    ORDER BY rank, distance_meters, provider_id
  `);
}

const BEST_FIRST = sql`rank, distance_meters, provider_id`;

/** Puts the branch at the item's location first, however many others of its chain are nearer. */
function createMatchOrder(item: MatchItem): Sql {
  const houseNumber = parseStreetAddress(item.address)?.houseNumber;
  const sameSiteFirst = sql`distance_meters <= ${SAME_SITE_METERS} DESC`;
  if (!houseNumber) {
    return join([sameSiteFirst, BEST_FIRST]);
  }
  const sameHouseNumberFirst = sql`(
    SELECT substring(address, '^[0-9]+') = ${houseNumber}
    FROM restaurants
    WHERE provider_id = similar_names.provider_id
  ) IS TRUE DESC`;
  return join([sameSiteFirst, sameHouseNumberFirst, BEST_FIRST]);
}

export async function querySuggestions(
  pool: Pool,
  { name, center }: SuggestionCriteria,
  now: Date,
): Promise<NearbyListing[]> {
  const rows = await queryCatalog<NearbyRow[]>(pool, {
    statement: selectFirstRows(
      selectSimilarNames(name, center),
      BEST_FIRST,
      MAX_SUGGESTION_COUNT,
      now,
    ),
  });
  return rows.map(convertToNearbyListing);
}

/** Returns the listings with a similar name for each item, in one round trip. */
export async function querySimilarListings(
  pool: Pool,
  { center, items }: MatchesRequest,
  now: Date,
): Promise<NearbyListing[][]> {
  const itemRows = items.map(item => {
    const similarNames = selectSimilarNames(item.name, getMatchCenter(item, center));
    const order = createMatchOrder(item);
    return sql`(${selectFirstRows(similarNames, order, SIMILAR_LISTING_COUNT, now)})`;
  });
  const rowsByItem = await queryCatalog<NearbyRow[][]>(pool, {
    statement: sql`json_build_array(${join(itemRows)})`,
  });
  return rowsByItem.map(rows => rows.map(convertToNearbyListing));
}
