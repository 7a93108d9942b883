import { createCatalogSource } from '.';
import { writeCatalog } from './writeCatalog';
import { createCatalogCriteria, createListing } from '../../../test/catalogFixtures';
import { createTestDatabase } from '../../../test/testDatabase';

// More than one insert batch.
const NEW_RESTAURANTS = Array.from({ length: 1_500 }, () => createListing({ name: 'New' }));

let database;
let source;

beforeEach(async () => {
  database = await createTestDatabase();
  source = createCatalogSource(database);
});

afterEach(async () => {
  await source.close();
  await database.drop();
});

const write = (restaurants, shouldReplace = true) =>
  writeCatalog({ databaseUrl: database.databaseUrl, restaurants, shouldReplace });

async function searchDistinctNames() {
  const context = { now: new Date(), clientKey: 'client' };
  const { results } = await source.searchRestaurants(createCatalogCriteria(), context);
  return [...new Set(results.map(result => result.name))];
}

describe('writeCatalog', () => {
  it('writes a first catalog without shouldReplace', async () => {
    await write(NEW_RESTAURANTS, false);

    expect(await database.query('SELECT count(*) FROM restaurants')).toEqual([{ count: '1500' }]);
  });

  it('lets only one of two concurrent writes create the catalog', async () => {
    let secondWrite;
    function* generateRestaurants() {
      secondWrite = write([createListing()], false).catch(error => error.message);
      yield* NEW_RESTAURANTS;
    }

    await write(generateRestaurants(), false);

    expect(await secondWrite).toContain('already has a catalog');
  });

  describe('over an existing catalog', () => {
    beforeEach(() => write([createListing({ name: 'Previous' })]));

    it('serves only the new restaurants afterwards', async () => {
      await write([createListing({ name: 'New' })]);

      expect(await searchDistinctNames()).toEqual(['New']);
    });

    it('serves the previous catalog until it commits', async () => {
      let namesDuringWrite;
      async function* generateRestaurants() {
        yield* NEW_RESTAURANTS;
        namesDuringWrite = await searchDistinctNames();
      }

      await write(generateRestaurants());

      expect(namesDuringWrite).toEqual(['Previous']);
    });

    it('changes nothing when reading the restaurants fails', async () => {
      function* generateRestaurants() {
        yield* NEW_RESTAURANTS;
        throw new Error('read failed');
      }

      await expect(write(generateRestaurants())).rejects.toThrow('read failed');

      expect(await searchDistinctNames()).toEqual(['Previous']);
    });

    it('rejects a time zone that PostgreSQL does not know', async () => {
      const restaurants = [createListing({ timeZone: 'Mars/Olympus' })];

      await expect(write(restaurants)).rejects.toThrow('Mars/Olympus');
    });
  });
});
