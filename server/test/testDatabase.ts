import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { seedCatalog } from './seedCatalog';
import type { Listing } from '../src/sources/listing';

export interface TestDatabase {
  databaseUrl: string;
  /** Migrates the database and makes `restaurants` its whole catalog. */
  seed(restaurants: Iterable<Listing>): Promise<void>;
  query(sql: string): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

async function runQuery(databaseUrl: string, sql: string): Promise<Record<string, unknown>[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message}). ` +
        'Start PostgreSQL 15 or later, or set TEST_DATABASE_URL.',
    );
  });
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name on the server at TEST_DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `noshwheel_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(ADMIN_DATABASE_URL, `CREATE DATABASE ${databaseName}`);

  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = databaseName;
  const databaseUrl = url.href;

  return {
    databaseUrl,
    seed: listings => seedCatalog(databaseUrl, listings),
    query: sql => runQuery(databaseUrl, sql),
    async drop() {
      await runQuery(ADMIN_DATABASE_URL, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
