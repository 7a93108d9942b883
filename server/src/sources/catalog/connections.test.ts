import { once } from 'node:events';
import { createServer } from 'node:net';

import sql from 'sql-template-tag';

import { createPool, queryCatalog } from './database';
import { createListing } from '../../../test/catalogFixtures';
import { createTestDatabase } from '../../../test/testDatabase';

const SETTINGS_QUERY = {
  statement: sql`ARRAY[current_setting('statement_timeout'), current_setting('enable_sort')]`,
  settings: ['enable_sort = off'],
};

describe('a connection, which a pooler may share', () => {
  let database;
  let pool;

  beforeAll(async () => {
    database = await createTestDatabase();
    await database.seed([createListing()]);
    pool = createPool(database.databaseUrl);
  });

  afterAll(() => pool.end().then(database.drop));

  it("runs a query with the timeout and the query's own settings", async () => {
    expect(await queryCatalog(pool, SETTINGS_QUERY)).toEqual(['3s', 'off']);
  });

  it('keeps no setting or prepared statement after a query', async () => {
    await queryCatalog(pool, SETTINGS_QUERY);

    const { rows } = await pool.query(`
      SELECT name FROM pg_settings WHERE source IN ('client', 'session')
      UNION SELECT name FROM pg_prepared_statements
    `);

    expect(rows).toEqual([{ name: 'client_encoding' }]);
  });
});

describe('a missing password', () => {
  let server;
  let socketClosure;
  let pool;

  function createAuthenticationMessage(code, payload) {
    const message = Buffer.from(`R${'\0'.repeat(8)}${payload}`);
    message.writeInt32BE(message.length - 1, 1);
    message.writeInt32BE(code, 5);
    return message;
  }

  // Starts a SCRAM login and then waits for the client's proof, as PostgreSQL does.
  beforeEach(async () => {
    const replies = [
      createAuthenticationMessage(10, 'SCRAM-SHA-256\0\0'),
      createAuthenticationMessage(11, 'r=nonce,s=c2FsdA==,i=4096'),
    ];
    server = createServer(socket => {
      socketClosure = once(socket, 'close');
      socket.on('data', () => socket.write(replies.shift()));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    pool = createPool(`postgres://user@127.0.0.1:${server.address().port}/catalog`);
  });

  afterEach(() => pool.end().then(() => server.close()));

  it('is named in the error', async () => {
    await expect(queryCatalog(pool, SETTINGS_QUERY)).rejects.toThrow(
      'DATABASE_URL has no password',
    );
  });

  it('leaves no socket open', async () => {
    await queryCatalog(pool, SETTINGS_QUERY).catch(() => {});

    await expect(socketClosure).resolves.toBeDefined();
  });
});
