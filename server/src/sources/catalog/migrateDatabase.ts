import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Client } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../../migrations');

/** Applies the pending SQL migrations in one transaction. */
export async function migrateDatabase(client: Client): Promise<void> {
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    log: () => {},
  });
}
