import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Client } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../../migrations');

/** Applies the pending SQL migrations in one transaction. A concurrent call waits for it. */
export async function migrateDatabase(client: Client): Promise<void> {
  // The library's own lock belongs to a session, which a pooler shares between its clients.
  await client.query("BEGIN; SELECT pg_advisory_xact_lock(hashtext('schema_migrations'))");
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    noLock: true,
    log: () => {},
  });
  await client.query('COMMIT');
}
