import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createListing } from '../../test/catalogFixtures';
import { runImporter } from '../../test/importerProcess';
import { createImportFixture } from '../../test/importFixture';

let fixture;

beforeAll(async () => {
  fixture = await createImportFixture();
  await fixture.database.seed([createListing()]);
  await fixture.writeFile('extract.osm.pbf', 'OSMHeader');
  await fixture.writeFile('extract.osm', '<?xml version="1.0"?><osm/>');
  await fixture.writeFile('empty.osm.pbf', '');
  await fixture.writeFile('places.parquet', 'PAR1');
});

afterAll(() => fixture.remove());

async function expectFailure(args, environment, expectedMessage) {
  const outcome = await runImporter(args, {
    DATABASE_URL: fixture.database.databaseUrl,
    // The directory that npm was run in, against which relative paths resolve.
    INIT_CWD: fixture.directory,
    ...environment,
  });

  expect(outcome).toEqual({
    stdout: '',
    errorLines: [expect.stringContaining(expectedMessage)],
    exitCode: 1,
  });
}

describe('catalog:import', () => {
  it.each([
    ['no file', [], 'usage: npm run catalog:import'],
    ['an unknown option', ['--force'], "Unknown option '--force'"],
    ['a missing file', ['missing.osm.pbf'], 'cannot read missing.osm.pbf'],
    ['an XML file', ['extract.osm'], 'extract.osm is not an .osm.pbf file'],
    ['an empty file', ['empty.osm.pbf'], 'empty.osm.pbf is not an .osm.pbf file'],
    ['Overture alone', ['places.parquet'], 'also pass an .osm.pbf file'],
    [
      'a truncated Parquet file',
      ['places.parquet', 'extract.osm.pbf'],
      'places.parquet: it is truncated or corrupt',
    ],
  ])('rejects %s', async (_title, args, expectedMessage) => {
    await expectFailure(['--replace', ...args], {}, expectedMessage);
  });

  it('requires --replace for an existing catalog, before it reads a file', async () => {
    await expectFailure(['extract.osm.pbf'], {}, 'pass --replace');
  });

  it('requires DATABASE_URL', async () => {
    await expectFailure(['extract.osm.pbf'], { DATABASE_URL: '' }, 'DATABASE_URL is required');
  });

  it("reports the database's own cause", async () => {
    const environment = { DATABASE_URL: new URL('/absent', fixture.database.databaseUrl).href };

    await expectFailure(['extract.osm.pbf'], environment, 'database "absent" does not exist');
  });

  it('names the package of a missing osmium', async () => {
    await expectFailure(
      ['--replace', 'extract.osm.pbf'],
      { PATH: fixture.directory },
      'install the package osmium-tool',
    );
  });

  it('names memory as the cause when the system kills osmium', async () => {
    const binDirectory = path.join(fixture.directory, 'bin');
    await mkdir(binDirectory);
    await writeFile(path.join(binDirectory, 'osmium'), '#!/bin/sh\nkill -9 $$', { mode: 0o755 });

    await expectFailure(['--replace', 'extract.osm.pbf'], { PATH: binDirectory }, 'lack of memory');
  });
});
