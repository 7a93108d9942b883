import type { Client } from 'pg';

const INSERT_GROUPS_SQL = `
  INSERT INTO search_groups (category, has_hours, time_zone, bounds)
  SELECT category, open_minutes IS NOT NULL AS has_hours, time_zone, cube(
    ARRAY[min(location -> 1), min(location -> 2), min(location -> 3)],
    ARRAY[max(location -> 1), max(location -> 2), max(location -> 3)]
  )
  FROM restaurants, unnest(array_append(category_aliases, 'all')) AS category
  GROUP BY category, has_hours, time_zone
`;

const INSERT_ENTRIES_SQL = `
  INSERT INTO search_entries (group_id, location, provider_id, dated_period, open_minutes)
  SELECT search_groups.id, location, provider_id, dated_period, open_minutes
  FROM restaurants
  CROSS JOIN unnest(array_append(category_aliases, 'all')) AS category
  JOIN search_groups USING (category, time_zone)
  WHERE has_hours = (open_minutes IS NOT NULL)
  ORDER BY search_groups.id
`;

// Fails the import, and not every later search, if PostgreSQL's tzdata lacks a time zone.
const CHECK_TIME_ZONES_SQL = 'SELECT max(get_local_minute(time_zone, now())) FROM search_groups';

/** Derives `search_groups` and `search_entries` from `restaurants`. */
export async function rebuildSearchTables(client: Client): Promise<void> {
  await client.query('DELETE FROM search_entries');
  await client.query('DELETE FROM search_groups');
  await client.query(INSERT_GROUPS_SQL);
  await client.query(CHECK_TIME_ZONES_SQL);
  await client.query(INSERT_ENTRIES_SQL);
}
