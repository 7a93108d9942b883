import { createCatalogSource } from '.';
import { createCatalogCriteria, createListing } from '../../../test/catalogFixtures';
import { startDatabaseProxy } from '../../../test/databaseProxy';
import { lockTable } from '../../../test/tableLock';
import { createTestDatabase } from '../../../test/testDatabase';

const CONTEXT = { now: new Date('2027-01-08T17:00:00Z'), clientKey: 'client' };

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

const search = criteria => source.searchRestaurants(createCatalogCriteria(criteria), CONTEXT);

const METHODS = [
  ['searchRestaurants', search],
  ['getRestaurant', () => source.getRestaurant('osm-node-1', CONTEXT)],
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
    await search().catch(() => {});

    await database.seed([createListing()]);

    expect((await search()).results).toHaveLength(1);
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

    expect((await search()).results).toHaveLength(1);
  });

  it('gives two instances the same results', async () => {
    const otherSource = createCatalogSource(database);

    const otherPage = await otherSource.searchRestaurants(createCatalogCriteria(), CONTEXT);
    await otherSource.close();

    expect(await search()).toEqual(otherPage);
  });

  it.each(METHODS)('%s is unavailable while the database is down', async (_name, call) => {
    await proxy.stop();

    await expectUnavailable(call(), 'refused the connection');
  });

  it('is unavailable when the database stops during a query', async () => {
    const lock = await lockTable(database, 'restaurants');
    const stopping = lock.waitForBlockedQuery().then(proxy.stop).then(lock.release);

    await expectUnavailable(search(), 'the catalog query failed');
    await stopping;
  });

  it('recovers when the database is back', async () => {
    await search();
    await proxy.stop();
    await search().catch(() => {});

    await proxy.restart();

    expect((await search()).results).toHaveLength(1);
  });

  it('cancels a stalled query', async () => {
    const lock = await lockTable(database, 'restaurants');

    await expectUnavailable(search().finally(lock.release), 'statement_timeout');
  });

  it('abandons a query when the database does not respond', async () => {
    await search();

    proxy.stall();

    await expectUnavailable(search(), 'timeout');
  });

  it('omits query parameters from an error message', async () => {
    // PostgreSQL's own message quotes the rejected value.
    await expectUnavailable(
      search({ offset: 42.3576 }),
      /^the catalog query failed with error code 22P02$/,
    );
  });
});
