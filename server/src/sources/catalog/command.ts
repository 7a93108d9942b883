// What `catalog:import` and `catalog:migrate` have in common.
import { loadEnvironment, parseSettings } from '../../settings';

export function readDatabaseUrl(): string {
  const { databaseUrl } = parseSettings(loadEnvironment());
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is required; see server/.env.example');
  }
  return databaseUrl;
}

/** Prints one line and sets a failing exit code. */
export function reportFailure(operationName: string, error: NodeJS.ErrnoException): void {
  // A refused connection to a host with several addresses has a code and no message.
  const [firstLine] = error.message.split('\n');
  console.error(`${operationName} failed: ${firstLine || error.code}`);
  process.exitCode = 1;
}
