import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from './testDatabase';
import { importCatalog, type ImportOptions } from '../src/importer/importCatalog';
import type { ImportRecord } from '../src/importer/importRecord';
import { createCatalogSource } from '../src/sources/catalog';

export const IMPORTED_AT = new Date('2027-01-10T01:00:00-05:00');

/** Creates an empty database, a source that reads it, and a directory for files to import. */
export async function createImportFixture() {
  const database = await createTestDatabase();
  const source = createCatalogSource(database);
  const directory = await mkdtemp(path.join(tmpdir(), 'noshwheel-test-'));

  return {
    database,
    source,
    directory,

    async writeFile(fileName: string, content: Buffer | string): Promise<string> {
      const filePath = path.join(directory, fileName);
      await writeFile(filePath, content);
      return filePath;
    },

    async importRecords(
      records: ImportRecord[] | AsyncIterable<ImportRecord>,
      overrides: Partial<ImportOptions> = {},
    ) {
      return importCatalog(records, {
        databaseUrl: database.databaseUrl,
        shouldReplace: true,
        temporaryDirectory: await mkdtemp(path.join(directory, 'import-')),
        onStep: () => {},
        ...overrides,
      });
    },

    async getRestaurant(providerId: string) {
      const context = { now: IMPORTED_AT, clientKey: '' };
      return (await source.getRestaurants([providerId], context)).results[0];
    },

    async listProviderIds(): Promise<unknown[]> {
      const rows = await database.query('SELECT provider_id FROM restaurants ORDER BY 1');
      return rows.map(row => row.provider_id);
    },

    async remove(): Promise<void> {
      await source.close();
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}
