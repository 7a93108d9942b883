import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { createCatalogRestaurant } from '../../test/catalogFixtures';
import { BASE_SETTINGS } from '../../test/entryPointProcess';
import { createImportFixture } from '../../test/importFixture';
import { createRestaurantNode, encodePbfFile } from '../../test/pbfFile';
import { lockTable } from '../../test/tableLock';

const PREVIOUS_ID = 'osm-way-9';
const EXTRACT = encodePbfFile([createRestaurantNode(1), createRestaurantNode(2, { name: '' })]);

let fixture;
let extractPath;

beforeAll(async () => {
  fixture = await createImportFixture();
  extractPath = await fixture.writeFile('valid.osm.pbf', EXTRACT);
});

beforeEach(() => fixture.database.seed([createCatalogRestaurant({ providerId: PREVIOUS_ID })]));

afterAll(() => fixture.remove());

function startImporter(args, environment = {}) {
  return spawn(process.execPath, ['--import=tsx', path.join(__dirname, 'main.ts'), ...args], {
    env: {
      ...process.env,
      ...BASE_SETTINGS,
      DATABASE_URL: fixture.database.databaseUrl,
      ...environment,
    },
  });
}

async function runImporter(args, environment) {
  const importer = startImporter(args, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(importer.stdout),
    text(importer.stderr),
    once(importer, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

async function expectFailure({ exitCode, stderr }, expectedMessage) {
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
  expect(exitCode).toBe(1);
  expect(await fixture.listProviderIds()).toEqual([PREVIOUS_ID]);
}

describe('catalog:import', () => {
  it('replaces the catalog with --replace', async () => {
    await runImporter([extractPath, '--replace']);

    expect(await fixture.listProviderIds()).toEqual(['osm-node-1']);
  });

  it('resolves a relative path against the directory that npm was run in', async () => {
    await runImporter(['--replace', path.basename(extractPath)], {
      INIT_CWD: path.dirname(extractPath),
    });

    expect(await fixture.listProviderIds()).toEqual(['osm-node-1']);
  });

  it('ends with the counts', async () => {
    const result = await runImporter(['--replace', extractPath]);

    expect(result).toEqual({
      stdout: expect.stringMatching(
        /^Imported: +1\s+without hours: +1\s+unreadable hours: +0\s+Skipped: +1\n$/,
      ),
      stderr: '',
      exitCode: 0,
    });
  });

  it('keeps an existing catalog without --replace', async () => {
    await expectFailure(await runImporter([extractPath]), 'pass --replace');
  });

  it.each([
    ['an XML file', '<?xml version="1.0"?><osm/>', 'is not an .osm.pbf file'],
    ['an empty file', '', 'is not an .osm.pbf file'],
    ['a truncated file', EXTRACT.subarray(0, -10), 'is truncated or corrupt'],
    ['a corrupt file', Buffer.from(EXTRACT).fill(1, EXTRACT.length - 9), 'is truncated or corrupt'],
    ['a file without restaurants', encodePbfFile([]), 'contains no restaurants'],
  ])('rejects %s after a valid one', async (_title, content, expectedMessage) => {
    const invalidPath = await fixture.writeFile('invalid.osm.pbf', content);

    const result = await runImporter(['--replace', extractPath, invalidPath]);

    await expectFailure(result, `${invalidPath} ${expectedMessage}`);
  });

  it.each([
    ['a missing file', ['--replace', 'missing.osm.pbf'], 'cannot read missing.osm.pbf'],
    ['no file', ['--replace'], 'usage: npm run catalog:import'],
    ['an unknown option', ['--force'], "Unknown option '--force'"],
  ])('rejects %s', async (_title, args, expectedMessage) => {
    await expectFailure(await runImporter(args), expectedMessage);
  });

  it('requires DATABASE_URL', async () => {
    const result = await runImporter([extractPath], { DATABASE_URL: '' });

    await expectFailure(result, 'DATABASE_URL is required');
  });

  it('changes nothing when it is killed midway', async () => {
    // The importer writes this table after it has replaced the restaurants.
    const lock = await lockTable(fixture.database, 'search_entries');
    const importer = startImporter(['--replace', extractPath]);
    await lock.waitForBlockedQuery();

    importer.kill('SIGKILL');
    await once(importer, 'exit');
    await lock.release();
    await fixture.database.query('BEGIN; LOCK TABLE restaurants; COMMIT');

    expect(await fixture.listProviderIds()).toEqual([PREVIOUS_ID]);
  });

  it('stores the same hours in any host time zone', async () => {
    // New York's clock skips 02:30 once a year.
    const node = createRestaurantNode(1, { opening_hours: 'Mo-Su 18:00-02:30; PH off' });
    const filePath = await fixture.writeFile('hours.osm.pbf', encodePbfFile([node]));
    const importHours = async timeZone => {
      await runImporter(['--replace', filePath], { TZ: timeZone });
      return fixture.database.query('SELECT provider_id, open_minutes FROM restaurants');
    };

    const [utcRow] = await importHours('UTC');
    const [newYorkRow] = await importHours('America/New_York');

    expect(newYorkRow).toEqual({ provider_id: 'osm-node-1', open_minutes: utcRow.open_minutes });
  });
});
