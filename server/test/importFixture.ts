import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from './testDatabase';

/** Creates an empty database and a temporary directory for the files to import into it. */
export async function createImportFixture() {
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'noshwheel-import-'));

  return {
    database,
    directory,

    async writeFile(fileName: string, content: Buffer | string): Promise<string> {
      const filePath = path.join(directory, fileName);
      await writeFile(filePath, content);
      return filePath;
    },

    async listProviderIds(): Promise<unknown[]> {
      const rows = await database.query('SELECT provider_id FROM restaurants ORDER BY 1');
      return rows.map(row => row.provider_id);
    },

    async remove(): Promise<void> {
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}
