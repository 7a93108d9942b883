import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createListing } from '../../test/catalogFixtures';
import { runImporter, spawnImporter } from '../../test/importerProcess';
import { createImportFixture } from '../../test/importFixture';
import { createOverturePlace } from '../../test/importRecords';
import { writeOvertureFile } from '../../test/overtureFile';
import { lockTable } from '../../test/tableLock';

const PREVIOUS_ID = 'osm-way-99';

/** In osmium's OPL format, where %20% is a space. */
const EXTRACT = [
  'n1 x-71.1 y42.1',
  'n2 x-71.2 y42.1',
  'n3 x-71.2 y42.2',
  'n4 x-71.1 y42.2',
  'n5 x-71.5 y42.5 t2020-01-01T00:00:00Z Tamenity=bar;restaurant,name=Node,opening_hours=18:00-02:30;PH%20%off',
  'n6 x-72.1 y42.1',
  'n7 x-72.3 y42.1',
  'n8 x-72.2 y42.3',
  'n9 x-72.2 y42.2 Tamenity=cafe,name=Airside',
  'n10 x-71.6 y42.6 Tamenity=bank,name=Bank',
  'w1 Tshop=bakery,name=Line%2028%separator Nn1,n2,n3,n4,n1',
  'w2 Tamenity=cafe,name=Self-intersecting Nn1,n3,n2,n4,n1',
  'w3 Tbuilding=yes Nn1,n2,n3,n4,n1',
  'w4 Taeroway=terminal Nn6,n7,n8,n6',
  'w5 Tamenity=cafe,name=Clipped Nn1,n2,n404,n1',
  'r1 Ttype=multipolygon,amenity=restaurant,name=Relation Mw3@outer',
];
const EXTRACT_IDS = ['osm-node-5', 'osm-relation-1', 'osm-way-1', 'osm-way-2'];
const HISTORY = [
  'n1 v1 x-71 y42 Tamenity=cafe,name=Old',
  'n1 v2 x-71 y42 Tamenity=cafe,name=New',
  'n1 v3 dD',
];

let fixture;
let environment;

beforeEach(async () => {
  fixture = await createImportFixture();
  environment = { DATABASE_URL: fixture.database.databaseUrl, TMPDIR: fixture.directory };
  await fixture.database.seed([createListing({ providerId: PREVIOUS_ID })]);
});

afterEach(() => fixture.remove());

function writeExtract({ lines = EXTRACT, command = ['cat'], format = 'pbf' } = {}) {
  const filePath = path.join(fixture.directory, 'extract');
  const args = [...command, '-', '-F', 'opl', '-f', format, '-o', filePath];
  execFileSync('osmium', args, { input: lines.join('\n') });
  return filePath;
}

const importFiles = (...filePaths) => runImporter(['--replace', ...filePaths], environment);

async function expectRefusal(filePaths, expectedMessage) {
  const { errorLines, exitCode } = await importFiles(...filePaths);

  expect(errorLines).toEqual([expect.stringContaining(expectedMessage)]);
  expect(exitCode).toBe(1);
  expect(await fixture.listProviderIds()).toEqual([PREVIOUS_ID]);
}

/** Sends `signal` after the importer has replaced the restaurants and before it commits. */
async function interruptImport(signal) {
  const lock = await lockTable(fixture.database, 'search_entries');
  const importer = spawnImporter(['--replace', writeExtract()], environment);
  await lock.waitForBlockedQuery();
  importer.kill(signal);
  await once(importer, 'exit');
  await lock.release();
  await fixture.database.query('BEGIN; LOCK TABLE restaurants; COMMIT');
}

describe('catalog:import with osmium', () => {
  it.each([
    ['a zlib file', {}],
    ['an LZ4 file', { format: 'pbf,pbf_compression=lz4' }],
    ['an uncompressed file', { format: 'pbf,pbf_compression=none' }],
    ['an unsorted file', { lines: EXTRACT.toReversed() }],
    ['locations on ways', { command: ['add-locations-to-ways', '--ignore-missing-nodes'] }],
  ])('imports the nodes and outlines of %s', async (_title, options) => {
    await importFiles(writeExtract(options));

    expect(await fixture.listProviderIds()).toEqual(EXTRACT_IDS);
  });

  it('ends with the counts of both datasets', async () => {
    const placesPath = path.join(fixture.directory, 'places.parquet');
    writeOvertureFile(placesPath, [createOverturePlace()]);

    const { stdout } = await importFiles(writeExtract(), placesPath);

    const lines = stdout.replace(/: +/g, ': ').trimEnd().split('\n');
    expect(lines.filter(line => !line.endsWith(' 0'))).toEqual([
      'Imported: 5',
      '  without hours: 4',
      '  added from Overture: 1',
      'Skipped: 2',
      '  no position: 1',
      '  in an airport terminal: 1',
    ]);
  });

  it('reads the edit timestamps', async () => {
    await importFiles(writeExtract());

    const rows = await fixture.database.query('SELECT name FROM restaurants WHERE is_unconfirmed');
    expect(rows).toEqual([{ name: 'Node' }]);
  });

  it.each([
    ['a history file', { lines: HISTORY, format: 'osh.pbf' }, 'it is a history file'],
    ['an unmarked history file', { lines: HISTORY }, 'it is a history file'],
    ['a file without restaurants', { lines: ['n1 x1 y1'] }, 'contains no restaurants'],
  ])('refuses %s', async (_title, options, expectedMessage) => {
    await expectRefusal([writeExtract(options)], expectedMessage);
  });

  it('refuses a truncated file after a valid one', async () => {
    const validPath = writeExtract();
    const content = await readFile(validPath);
    const truncatedPath = await fixture.writeFile('truncated.osm.pbf', content.subarray(0, -10));

    await expectRefusal([validPath, truncatedPath], 'truncated.osm.pbf: osmium failed: PBF error');
  });

  it('changes nothing when it is killed midway', async () => {
    await interruptImport('SIGKILL');

    expect(await fixture.listProviderIds()).toEqual([PREVIOUS_ID]);
  });

  it('removes its temporary files after Ctrl-C', async () => {
    await interruptImport('SIGINT');

    expect(await readdir(fixture.directory)).not.toContainEqual(
      expect.stringContaining('noshwheel-import'),
    );
  });

  it('stores the same hours in any host time zone', async () => {
    const filePath = writeExtract();
    const importHours = async timeZone => {
      await runImporter(['--replace', filePath], { ...environment, TZ: timeZone });
      return fixture.database.query("SELECT open_minutes FROM restaurants WHERE name = 'Node'");
    };

    const [utcRow] = await importHours('UTC');
    // New York's clock skips 02:30 once a year.
    const [newYorkRow] = await importHours('America/New_York');

    expect(newYorkRow.open_minutes).toMatch(utcRow.open_minutes);
  });
});
