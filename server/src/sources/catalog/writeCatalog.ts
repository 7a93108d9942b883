import type { Client } from 'pg';

import { migrateDatabase } from './migrateDatabase';
import { runWithClient } from './runWithClient';

export interface CatalogTarget {
  databaseUrl: string;
  /** Whether an existing catalog may be replaced. */
  shouldReplace: boolean;
}

async function checkReplacement(client: Client, { shouldReplace }: CatalogTarget): Promise<void> {
  const { rowCount } = await client.query('SELECT FROM restaurants LIMIT 1');
  if (rowCount && !shouldReplace) {
    throw new Error('the database already has a catalog; pass --replace to replace it');
  }
}

/** Migrates the database, and rejects early where `writeCatalog` would. */
export function prepareCatalog(target: CatalogTarget): Promise<void> {
  return runWithClient(target.databaseUrl, async client => {
    await migrateDatabase(client);
    await checkReplacement(client, target);
  });
}

/**
 * Calls `replaceRows` and derives the search tables, in one transaction. Searches read the previous
 * catalog until the commit, and an error leaves it unchanged.
 */
export function writeCatalog<Value>(
  target: CatalogTarget,
  replaceRows: (client: Client) => Promise<Value>,
): Promise<Value> {
  return runWithClient(target.databaseUrl, async client => {
    // The lock makes a concurrent import wait, but no reader.
    await client.query('BEGIN; LOCK TABLE restaurants IN EXCLUSIVE MODE');
    await checkReplacement(client, target);
    const value = await replaceRows(client);
    await client.query('CALL rebuild_search_tables()');
    await client.query('COMMIT');
    return value;
  });
}
