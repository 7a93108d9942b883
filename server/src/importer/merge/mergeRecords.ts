import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Client, QueryResult } from 'pg';

import { COMMON_WORDS } from './commonWords';
import { loadSpool, type Spool } from './spool';
import type { ImportCounts } from '../summary';

/** The SQL files of this directory that turn the staged records into the catalog, in order. */
const STEP_NAMES = [
  'removeRepeatedIds',
  'createMatchKeys',
  'omitTerminalRestaurants',
  'findPairs',
  'selectMerges',
  'fillFields',
  'fillBrands',
  'replaceCatalog',
];

async function runSqlFile(client: Client, name: string): Promise<QueryResult> {
  return client.query(await readFile(path.join(__dirname, `${name}.sql`), 'utf8'));
}

/** Replaces the catalog's rows with the merged records. `client` must be in a transaction. */
export async function mergeRecords(client: Client, spool: Spool): Promise<ImportCounts> {
  await runSqlFile(client, 'createStagingTables');
  await client.query('INSERT INTO common_words SELECT unnest($1::text[])', [COMMON_WORDS]);
  await loadSpool(client, spool);

  for (const stepName of STEP_NAMES) {
    await runSqlFile(client, stepName);
  }

  const { rows } = await runSqlFile(client, 'countRecords');
  const counts: ImportCounts = rows[0];
  if (counts.importedCount === 0) {
    throw new Error('the files contain no restaurant that can be imported');
  }
  return counts;
}
