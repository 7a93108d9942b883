import { Client } from 'pg';

import { migrateDatabase } from './migrateDatabase';
import { convertToRow } from './restaurantRow';
import type { Listing } from '../listing';
import { rebuildSearchTables } from './searchTables';

export interface WriteCatalogOptions {
  databaseUrl: string;
  /** Each `providerId` must occur once. */
  restaurants: Iterable<Listing> | AsyncIterable<Listing>;
  /** Whether an existing catalog may be replaced. */
  shouldReplace: boolean;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const INSERT_BATCH_SIZE = 1_000;

async function insertBatch(client: Client, batch: Listing[]): Promise<void> {
  await client.query(
    'INSERT INTO restaurants SELECT * FROM json_populate_recordset(NULL::restaurants, $1)',
    [JSON.stringify(batch.map(convertToRow))],
  );
}

async function replaceRestaurants(client: Client, options: WriteCatalogOptions): Promise<void> {
  const { rowCount } = await client.query('SELECT FROM restaurants LIMIT 1');
  if (rowCount && !options.shouldReplace) {
    throw new Error('the database already has a catalog; pass --replace to replace it');
  }

  // TRUNCATE would block searches until the commit.
  await client.query('DELETE FROM restaurants');

  let batch: Listing[] = [];
  for await (const restaurant of options.restaurants) {
    batch.push(restaurant);
    if (batch.length === INSERT_BATCH_SIZE) {
      await insertBatch(client, batch);
      batch = [];
    }
  }
  await insertBatch(client, batch);
}

/**
 * Migrates the database and makes `restaurants` its whole catalog in one transaction. Searches
 * read the previous catalog until the commit, and an error leaves it unchanged.
 */
export async function writeCatalog(options: WriteCatalogOptions): Promise<void> {
  const client = new Client({
    connectionString: options.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also fails the next query. Without a listener the process would exit.
  client.on('error', () => {});

  try {
    await client.connect();
    await migrateDatabase(client);

    await client.query('BEGIN');
    // Makes a concurrent import wait, but no reader.
    await client.query('LOCK TABLE restaurants IN EXCLUSIVE MODE');
    await replaceRestaurants(client, options);
    await rebuildSearchTables(client);
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back an open transaction.
    await client.end();
  }
}
