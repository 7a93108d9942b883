import { Client } from 'pg';

import { waitUntil } from './waitUntil';

export interface TableLock {
  /** Resolves once another connection waits for the lock. */
  waitForBlockedQuery(): Promise<void>;
  release(): Promise<void>;
}

const BLOCKED_QUERIES_SQL =
  'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';

/** Stalls every query on `tableName` until the lock is released. */
export async function lockTable(
  database: { databaseUrl: string },
  tableName: string,
): Promise<TableLock> {
  const client = new Client({ connectionString: database.databaseUrl });
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);

  return {
    waitForBlockedQuery: () =>
      waitUntil(async () => (await client.query(BLOCKED_QUERIES_SQL)).rowCount),
    release: () => client.end(),
  };
}
