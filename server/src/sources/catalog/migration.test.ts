import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { migrateDatabase } from './migrateDatabase';
import { convertToRow } from './restaurantRow';
import { runWithClient } from './runWithClient';
import {
  BOSTON,
  CATALOG_CONTEXT,
  createCatalogCriteria,
  createDailySchedule,
  createListingAtDistance,
} from '../../../test/catalogFixtures';
import { spawnEntryPoint } from '../../../test/entryPointProcess';
import { createTestCatalog } from '../../../test/testCatalog';
import { createRestaurant } from '../listing';

const SCHEMA_1_NAME = '1799366400000_create-catalog';
const SCHEMA_1_PATH = path.join(__dirname, `../../../migrations/${SCHEMA_1_NAME}.sql`);

/** Schema 1 stores neither `kinds` nor `websiteUrl`, so the migration must derive these values. */
const LISTINGS = [
  createListingAtDistance(100, {
    name: 'Joe’s Bar & Grill',
    categoryAliases: ['burgers'],
    address: '5 Elm Street',
    phone: '+16175550100',
    providerUrl: 'https://example.com/',
    websiteUrl: 'https://example.com/',
    schedule: createDailySchedule(11, 26),
  }),
  createListingAtDistance(200, {
    name: 'Caffè Nero',
    categoryTitles: ['Coffee Shop'],
    kinds: ['coffee'],
  }),
  createListingAtDistance(300, {
    name: 'J.P. Licks',
    categoryAliases: ['dessert'],
    kinds: ['dessert'],
    schedule: null,
  }),
];

let catalog;

beforeEach(async () => {
  catalog = await createTestCatalog();
  await runWithClient(catalog.databaseUrl, async client => {
    const [upMigration] = (await readFile(SCHEMA_1_PATH, 'utf8')).split('-- Down Migration');
    await client.query(`
      ${upMigration}
      CREATE TABLE schema_migrations (id serial PRIMARY KEY, name text, run_on timestamp);
      INSERT INTO schema_migrations (name, run_on) VALUES ('${SCHEMA_1_NAME}', now());
    `);
    await client.query(
      'INSERT INTO restaurants SELECT * FROM json_populate_recordset(NULL::restaurants, $1)',
      [JSON.stringify(LISTINGS.map(convertToRow))],
    );
  });
});

afterEach(() => catalog.drop());

describe('a schema 1 catalog', () => {
  it('is unavailable, with the command that upgrades it', async () => {
    await expect(catalog.source.checkHealth()).rejects.toThrow('npm run catalog:migrate');
  });

  it('becomes available after that command, without a restart', async () => {
    await catalog.source.checkHealth().catch(() => {});

    await spawnEntryPoint(path.join(__dirname, 'migrateMain.ts'), {
      DATABASE_URL: catalog.databaseUrl,
    }).waitForExit();

    await expect(catalog.source.checkHealth()).resolves.toBeUndefined();
  });
});

describe('a migrated schema 1 catalog', () => {
  beforeEach(() => runWithClient(catalog.databaseUrl, migrateDatabase));

  it('keeps every record, and derives its kinds and website', async () => {
    const providerIds = LISTINGS.map(listing => listing.providerId);

    const { results } = await catalog.source.getRestaurants(providerIds, CATALOG_CONTEXT);

    expect(results).toEqual(
      LISTINGS.map(listing => createRestaurant(listing, CATALOG_CONTEXT.now)),
    );
  });

  it('serves a search by category', async () => {
    const criteria = createCatalogCriteria({ categories: ['burgers'] });

    const { results } = await catalog.source.searchRestaurants(criteria, CATALOG_CONTEXT);

    expect(results).toMatchObject([{ name: 'Joe’s Bar & Grill' }]);
  });

  it('serves candidates by kind', async () => {
    const criteria = createCatalogCriteria({ kinds: ['coffee'] });

    expect(await catalog.source.findCandidates(criteria, CATALOG_CONTEXT)).toMatchObject([
      { name: 'Caffè Nero' },
    ]);
  });

  it('finds each restaurant by name', async () => {
    const items = ['joes bar and grill', 'caffe nero', 'jp licks'].map(name => ({ name }));

    const matches = await catalog.source.matchRestaurants(
      { center: BOSTON, items },
      CATALOG_CONTEXT,
    );

    expect(matches).toMatchObject(
      LISTINGS.map(({ name }) => ({ status: 'matched', results: [{ name }] })),
    );
  });

  it('credits OpenStreetMap alone', async () => {
    expect(await catalog.source.getAttribution()).toEqual({
      attributionText: '© OpenStreetMap contributors',
      attributionUrl: 'https://www.openstreetmap.org/copyright',
    });
  });
});
