import type { Client } from 'pg';

/** Derives the search tables from `restaurants` and updates the planner's statistics. */
export async function rebuildSearchTables(client: Client): Promise<void> {
  await client.query('CALL rebuild_search_tables()');
}
