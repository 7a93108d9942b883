import { createTestDatabase, type TestDatabase } from './testDatabase';
import { createCatalogSource } from '../src/sources/catalog';
import type { RestaurantSource } from '../src/sources/RestaurantSource';

export interface TestCatalog extends TestDatabase {
  source: RestaurantSource;
}

/** Creates an empty database and a catalog source that reads it. `drop` also closes the source. */
export async function createTestCatalog(): Promise<TestCatalog> {
  const database = await createTestDatabase();
  const source = createCatalogSource(database);
  return { ...database, source, drop: () => source.close().then(database.drop) };
}
