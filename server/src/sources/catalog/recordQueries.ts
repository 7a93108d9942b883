import { OPEN_INTERVALS_WINDOW_MS } from '@noshwheel/contract';
import type { Pool } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { queryCatalog } from './database';
import { convertToListing, type RestaurantRow } from './restaurantRow';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../openingHours/localTime';
import type { Listing } from '../listing';

/** `evaluateSchedule` reads up to two days beyond its window, and a UTC offset is under a day. */
const WINDOW_MARGIN_MINUTES = 3 * MINUTES_PER_DAY;

/** The columns of a `RestaurantRow`, with a year of dated hours cut to the days around `now`. */
export function listRestaurantColumns(now: Date): Sql {
  const startMinute = Math.floor(now.getTime() / MS_PER_MINUTE);
  const endMinute = startMinute + OPEN_INTERVALS_WINDOW_MS / MS_PER_MINUTE;
  const window = `{[${startMinute - WINDOW_MARGIN_MINUTES},${endMinute + WINDOW_MARGIN_MINUTES})}`;
  return sql`
    provider_id, name, category_titles, category_aliases, kinds, brand, features, latitude,
    longitude, address, phone, provider_url, website_url, menu_url, is_unconfirmed, time_zone,
    dated_period,
    CASE WHEN dated_period IS NULL THEN open_minutes ELSE open_minutes * ${window} END
      AS open_minutes,
    CASE WHEN dated_period IS NULL THEN unknown_minutes ELSE unknown_minutes * ${window} END
      AS unknown_minutes
  `;
}

/** Selects the rows of `statement`, in its order, as one JSON array. */
export function aggregateRows(statement: Sql): Sql {
  return sql`SELECT coalesce(json_agg(selected_rows), '[]') FROM (${statement}) AS selected_rows`;
}

/** Keeps the order of `providerIds`. A listing that absorbed an id is returned under that id. */
export async function queryListings(
  pool: Pool,
  providerIds: string[],
  now: Date,
): Promise<Listing[]> {
  // PostgreSQL rejects text that contains NUL.
  const validIds = providerIds.filter(providerId => !providerId.includes('\0'));
  const rows = await queryCatalog<(RestaurantRow & { requested_id: string })[]>(pool, {
    statement: aggregateRows(sql`
      SELECT requested_id, ${listRestaurantColumns(now)}
      FROM unnest(${validIds}::text[]) WITH ORDINALITY AS requests (requested_id, request_index)
      JOIN restaurants ON provider_id = coalesce(
        (SELECT provider_id FROM absorbed_ids WHERE absorbed_id = requested_id),
        requested_id
      )
      ORDER BY request_index
    `),
  });
  return rows.map(row => ({ ...convertToListing(row), providerId: row.requested_id }));
}

export function queryDatasetNames(pool: Pool): Promise<string[]> {
  return queryCatalog(pool, { statement: sql`ARRAY(SELECT name FROM catalog_datasets)` });
}
