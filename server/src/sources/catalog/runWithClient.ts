import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Calls `callback` with a new connection. Closing it afterwards rolls back an open transaction. */
export async function runWithClient<Value>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Value>,
): Promise<Value> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // When the connection ends between two queries, the next one fails without the database's cause.
  let connectionError: Error | undefined;
  client.on('error', error => {
    connectionError ??= error;
  });

  try {
    await client.connect();
    return await callback(client);
  } catch (error) {
    throw connectionError ?? error;
  } finally {
    await client.end();
  }
}
