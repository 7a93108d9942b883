import { prepareCatalog, writeCatalog } from './writeCatalog';
import { createListing } from '../../../test/catalogFixtures';
import { createTestDatabase } from '../../../test/testDatabase';

let database;
let target;

beforeEach(async () => {
  database = await createTestDatabase();
  target = { databaseUrl: database.databaseUrl, shouldReplace: true };
});

afterEach(() => database.drop());

const renameRestaurants = client => client.query("UPDATE restaurants SET name = 'New'");
const selectNames = () => database.query('SELECT name FROM restaurants');

describe('prepareCatalog', () => {
  it('migrates an empty database when it is called twice at once', async () => {
    await Promise.all([prepareCatalog(target), prepareCatalog(target)]);

    expect(await selectNames()).toEqual([]);
  });
});

describe('writeCatalog', () => {
  beforeEach(() => database.seed([createListing({ name: 'Previous' })]));

  it('lets readers see the previous catalog until it commits', async () => {
    const namesDuringWrite = await writeCatalog(target, client =>
      renameRestaurants(client).then(selectNames),
    );

    expect(namesDuringWrite).toEqual([{ name: 'Previous' }]);
  });

  it('changes nothing when the write fails', async () => {
    const writing = writeCatalog(target, async client => {
      await renameRestaurants(client);
      throw new Error('write failed');
    });

    await expect(writing).rejects.toThrow('write failed');
    expect(await selectNames()).toEqual([{ name: 'Previous' }]);
  });

  it("reports the database's cause when the connection ends between two queries", async () => {
    const writing = writeCatalog(target, async client => {
      await client.query('SET idle_in_transaction_session_timeout = 1');
      await new Promise(resolve => client.once('end', resolve));
    });

    await expect(writing).rejects.toThrow('idle-in-transaction timeout');
  });

  it('rejects a time zone that PostgreSQL does not know', async () => {
    const writing = writeCatalog(target, client =>
      client.query("UPDATE restaurants SET time_zone = 'Mars/Olympus'"),
    );

    await expect(writing).rejects.toThrow('Mars/Olympus');
  });
});
