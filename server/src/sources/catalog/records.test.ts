import { CATALOG_CONTEXT, createListing } from '../../../test/catalogFixtures';
import { createTestCatalog } from '../../../test/testCatalog';
import { createRestaurant } from '../listing';

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog();
});

afterAll(() => catalog.drop());

const getRestaurants = providerIds => catalog.source.getRestaurants(providerIds, CATALOG_CONTEXT);

describe('getRestaurants', () => {
  it('returns every stored field', async () => {
    const listing = createListing({
      name: 'مطعم "الشام" 🌮',
      categoryTitles: ['Fish, {Chips}', 'NULL'],
      categoryAliases: ['vegan'],
      kinds: ['coffee', 'dessert'],
      brand: 'الشام',
      features: ['takeout', 'veganOptions'],
      latitude: 42.3576123,
      longitude: -71.0684321,
      address: '5 Elm St #2',
      phone: '+16175550100',
      websiteUrl: 'http://example.com/',
      menuUrl: 'https://example.com/menu',
      isUnconfirmed: true,
      schedule: {
        openRanges: [{ startMinute: 660, endMinute: 900 }],
        unknownRanges: [{ startMinute: 1_440, endMinute: 2_880 }],
        datedPeriod: null,
      },
    });
    await catalog.seed([listing]);

    const { results } = await getRestaurants([listing.providerId]);

    expect(results).toEqual([createRestaurant(listing, CATALOG_CONTEXT.now)]);
  });

  it('keeps the order of the ids', async () => {
    const providerIds = ['osm-way-2', 'overture-a', 'osm-node-1'];
    await catalog.seed(providerIds.toSorted().map(providerId => createListing({ providerId })));

    const { results } = await getRestaurants(providerIds);

    expect(results.map(result => result.providerId)).toEqual(providerIds);
  });

  it('returns a merged restaurant under each id that was asked for', async () => {
    await catalog.seed([createListing({ providerId: 'osm-way-7', name: 'Merged' })]);
    await catalog.query("INSERT INTO absorbed_ids VALUES ('osm-way-8', 'osm-way-7')");

    const { results } = await getRestaurants(['osm-way-8', 'osm-way-7']);

    expect(results).toMatchObject([
      { providerId: 'osm-way-8', name: 'Merged' },
      { providerId: 'osm-way-7', name: 'Merged' },
    ]);
  });

  it.each(['osm-way-404', '{"r1', 'osm-node-1\u0000'])(
    'reports %j as unlisted',
    async providerId => {
      await catalog.seed([createListing()]);

      expect(await getRestaurants([providerId])).toEqual({
        results: [],
        unlistedIds: [providerId],
      });
    },
  );
});

describe('getAttribution', () => {
  it.each([
    ['osm', '© OpenStreetMap contributors'],
    ['overture,osm', '© OpenStreetMap contributors, Overture Maps Foundation'],
  ])('credits the datasets %s as %j', async (datasetNames, attributionText) => {
    await catalog.seed([createListing()]);
    await catalog.query('DELETE FROM catalog_datasets');
    await catalog.query(`INSERT INTO catalog_datasets SELECT unnest('{${datasetNames}}'::text[])`);

    expect(await catalog.source.getAttribution()).toMatchObject({ attributionText });
  });
});
