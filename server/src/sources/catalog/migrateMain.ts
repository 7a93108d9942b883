// The entry point of `npm run catalog:migrate`.
import { migrateDatabase } from './migrateDatabase';
import { runWithClient } from './runWithClient';
import { loadEnvironment, parseSettings } from '../../settings';

async function runMigration(): Promise<void> {
  const { databaseUrl } = parseSettings(loadEnvironment());
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is required; see server/.env.example');
  }
  await runWithClient(databaseUrl, migrateDatabase);
  console.log('The catalog schema is up to date.');
}

runMigration().catch((error: NodeJS.ErrnoException) => {
  console.error(`Migration failed: ${error.message || error.code}`);
  process.exitCode = 1;
});
