import type { Client } from 'pg';

/** A row with a year of dated hours is 20 times as long as others, so batches go by length. */
const BATCH_CHARACTER_COUNT = 1_000_000;

/** Inserts `jsonRows`, each a JSON object with the column names of `tableName` as its keys. */
export async function insertRows(
  client: Client,
  tableName: string,
  jsonRows: Iterable<string> | AsyncIterable<string>,
): Promise<void> {
  const sql = `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`;

  let batch = '';
  for await (const jsonRow of jsonRows) {
    batch += batch ? `,${jsonRow}` : jsonRow;
    if (batch.length >= BATCH_CHARACTER_COUNT) {
      await client.query(sql, [`[${batch}]`]);
      batch = '';
    }
  }
  await client.query(sql, [`[${batch}]`]);
}
