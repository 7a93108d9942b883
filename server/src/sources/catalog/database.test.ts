import { createCatalogSource } from '.';
import {
  CATALOG_CONTEXT,
  createCatalogCriteria,
  createListing,
} from '../../../test/catalogFixtures';
import { startDatabaseProxy } from '../../../test/databaseProxy';
import { lockTable } from '../../../test/tableLock';
import { createTestDatabase } from '../../../test/testDatabase';

let database;
let proxy;
let source;

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.databaseUrl);
  source = createCatalogSource(proxy);
});

afterEach(async () => {
  await source.close();
  await proxy.stop();
  await database.drop();
});

const searchRestaurants = criteria =>
  source.searchRestaurants(createCatalogCriteria(criteria), CATALOG_CONTEXT);

const METHODS = [
  ['searchRestaurants', searchRestaurants],
  ['getRestaurants', () => source.getRestaurants(['osm-node-1'], CATALOG_CONTEXT)],
  ['checkHealth', () => source.checkHealth()],
];

async function expectUnavailable(promise, expectedMessage) {
  await expect(promise).rejects.toMatchObject({
    name: 'SourceUnavailableError',
    message: expect.stringMatching(expectedMessage),
  });
}

describe('without a catalog', () => {
  it.each(METHODS)('%s names the import command before the migrations', async (_name, call) => {
    await expectUnavailable(call(), 'catalog:import');
  });

  it.each(METHODS)('%s names the import command when the tables are empty', async (_name, call) => {
    await database.seed([]);

    await expectUnavailable(call(), 'catalog:import');
  });

  it('serves the first import without a restart', async () => {
    await searchRestaurants().catch(() => {});

    await database.seed([createListing()]);

    expect((await searchRestaurants()).results).toHaveLength(1);
  });
});

describe('with a catalog', () => {
  beforeEach(() => database.seed([createListing()]));

  it('is healthy', async () => {
    await expect(source.checkHealth()).resolves.toBeUndefined();
  });

  it('searches a read-only database', async () => {
    const databaseName = new URL(database.databaseUrl).pathname.slice(1);
    await database.query(`ALTER DATABASE ${databaseName} SET default_transaction_read_only = on`);

    expect((await searchRestaurants()).results).toHaveLength(1);
  });

  it('gives two instances the same results', async () => {
    const otherSource = createCatalogSource(database);

    const otherPage = await otherSource.searchRestaurants(createCatalogCriteria(), CATALOG_CONTEXT);
    await otherSource.close();

    expect(await searchRestaurants()).toEqual(otherPage);
  });

  it.each(METHODS)('%s is unavailable while the database is down', async (_name, call) => {
    await proxy.stop();

    await expectUnavailable(call(), 'refused the connection');
  });

  it('is unavailable when the database stops during a query', async () => {
    const lock = await lockTable(database, 'restaurants');
    const stopping = lock.waitForBlockedQuery().then(proxy.stop).then(lock.release);

    await expectUnavailable(searchRestaurants(), 'the catalog query failed');
    await stopping;
  });

  it('recovers when the database is back', async () => {
    await searchRestaurants();
    await proxy.stop();
    await searchRestaurants().catch(() => {});

    await proxy.restart();

    expect((await searchRestaurants()).results).toHaveLength(1);
  });

  it('cancels a stalled query', async () => {
    const lock = await lockTable(database, 'restaurants');

    await expectUnavailable(searchRestaurants().finally(lock.release), 'statement_timeout');
  });

  it('abandons a query when the database does not respond', async () => {
    await searchRestaurants();

    proxy.stall();

    await expectUnavailable(searchRestaurants(), 'timeout');
  });

  it('omits query parameters from an error message', async () => {
    // PostgreSQL's own message quotes the rejected value.
    await expectUnavailable(
      searchRestaurants({ offset: 42.3576 }),
      /^the catalog query failed with error code 22P02$/,
    );
  });
});
