// The entry point of `npm run catalog:migrate`.
import { readDatabaseUrl, reportFailure } from './command';
import { migrateDatabase } from './migrateDatabase';
import { runWithClient } from './runWithClient';

async function runMigration(): Promise<void> {
  await runWithClient(readDatabaseUrl(), migrateDatabase);
  console.log('The catalog schema is up to date.');
}

runMigration().catch(error => reportFailure('Migration', error));
