import { OPEN_INTERVALS_WINDOW_MS } from '@noshwheel/contract';
import type { QueryConfig } from 'pg';

import { formatCube } from './restaurantRow';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../openingHours/localTime';
import type { SearchCriteria } from '../RestaurantSource';

/** `openIntervals` is calculated from whole local days, beginning with yesterday. */
const WINDOW_MARGIN_MINUTES = 2 * MINUTES_PER_DAY;
const WINDOW_MINUTES = OPEN_INTERVALS_WINDOW_MS / MS_PER_MINUTE;

/** The columns of a `RestaurantRow`, with a year of dated hours cut to the days around `$1`. */
export const RESTAURANT_COLUMNS = `
  provider_id, name, category_titles, category_aliases, latitude, longitude, address, phone,
  provider_url, time_zone, dated_period,
  CASE
    WHEN dated_period IS NULL THEN open_minutes
    ELSE open_minutes * multirange(int4range(
      get_local_minute(time_zone, $1) - ${WINDOW_MARGIN_MINUTES},
      get_local_minute(time_zone, $1) + ${WINDOW_MINUTES + WINDOW_MARGIN_MINUTES}
    ))
  END AS open_minutes
`;

/** The box around center `$2` and radius `$3`. A subquery is evaluated once, not for each row. */
export const BOUNDING_BOX = '(SELECT cube_enlarge($2, $3, 3))';

/**
 * Selects `expression` as the column `result` of one row, or no row before the first import. One
 * round trip thereby distinguishes "no match" from "no catalog".
 */
function selectIfCatalogExists(expression: string): string {
  return `SELECT (${expression}) AS result WHERE EXISTS (SELECT FROM search_groups)`;
}

// Each group is one nearest-first index scan, which stops when it has enough rows for the page or
// leaves the bounding box. Ordering the scan by provider_id too would disable the index, so it
// fetches ties and the page is sorted afterwards. Local minute 0 is a Thursday.
const SEARCH_SQL = selectIfCatalogExists(`
  WITH matching_groups AS MATERIALIZED (
    SELECT id, get_local_minute(time_zone, $1) AS local_minute
    FROM search_groups
    WHERE category = ANY ($4) AND (has_hours OR $5) AND bounds && ${BOUNDING_BOX}
  ),
  page AS (
    SELECT DISTINCT distance_meters, provider_id
    FROM matching_groups, LATERAL (
      SELECT provider_id, location <-> $2 AS distance_meters
      FROM search_entries
      WHERE group_id = matching_groups.id
        AND location <@ ${BOUNDING_BOX}
        AND coalesce(
          CASE
            WHEN dated_period IS NULL THEN open_minutes @> (local_minute + 3 * 1440) % (7 * 1440)
            WHEN dated_period @> local_minute THEN open_minutes @> local_minute
          END,
          $5
        )
      ORDER BY distance_meters
      FETCH FIRST ($6::integer + $7::integer) ROWS WITH TIES
    ) AS nearest_entries
    WHERE distance_meters <= $3
    ORDER BY distance_meters, provider_id
    OFFSET $6 LIMIT $7
  )
  SELECT coalesce(json_agg(page_rows ORDER BY distance_meters, provider_id), '[]')
  FROM (
    SELECT distance_meters, ${RESTAURANT_COLUMNS} FROM page JOIN restaurants USING (provider_id)
  ) AS page_rows
`);

const RESTAURANT_SQL = selectIfCatalogExists(`
  SELECT to_json(restaurant)
  FROM (SELECT ${RESTAURANT_COLUMNS} FROM restaurants WHERE provider_id = $2) AS restaurant
`);

export const HEALTH_QUERY: QueryConfig = { text: selectIfCatalogExists('true') };

/** Selects one row more than `limit`, which shows whether another page follows. */
export function buildSearchQuery(criteria: SearchCriteria, now: Date): QueryConfig {
  return {
    name: 'search_restaurants',
    text: SEARCH_SQL,
    values: [
      now.toISOString(),
      formatCube(criteria.center),
      criteria.radiusMeters,
      criteria.categories.length > 0 ? criteria.categories : ['all'],
      criteria.includeUnknownHours,
      criteria.offset,
      criteria.limit + 1,
    ],
  };
}

export function buildRestaurantQuery(providerId: string, now: Date): QueryConfig {
  return { name: 'get_restaurant', text: RESTAURANT_SQL, values: [now.toISOString(), providerId] };
}
