import { restaurantSchema } from '@noshwheel/contract';
import fc from 'fast-check';

import { importCatalog } from './importCatalog';
import { createImportFixture } from '../../test/importFixture';
import { createRestaurantNode, encodePbfFile } from '../../test/pbfFile';
import { createCatalogSource } from '../sources/catalog';

const SUNDAY_AT_ONE = new Date('2027-01-10T01:00:00-05:00');

let fixture;
let source;

beforeAll(async () => {
  fixture = await createImportFixture();
  source = createCatalogSource(fixture.database);
});

afterAll(async () => {
  await source.close();
  await fixture.remove();
});

async function importExtracts(...extracts) {
  const filePaths = await Promise.all(
    extracts.map((elements, index) => fixture.writeFile(`${index}.pbf`, encodePbfFile(elements))),
  );
  return importCatalog({
    databaseUrl: fixture.database.databaseUrl,
    filePaths,
    shouldReplace: true,
    now: SUNDAY_AT_ONE,
    onProgress: () => {},
  });
}

const getNode = id => source.getRestaurant(`osm-node-${id}`, { now: SUNDAY_AT_ONE, clientKey: '' });

describe('importCatalog', () => {
  it('makes the source serve the tagged fields', async () => {
    await importExtracts([
      createRestaurantNode(1, {
        name: ' Slice  House ',
        cuisine: 'pizza',
        phone: '(617) 555-0100',
        website: 'https://example.com/',
        'addr:street': 'Main St',
      }),
    ]);

    expect(await getNode(1)).toMatchObject({
      name: 'Slice House',
      categoryTitles: ['Pizza'],
      categoryAliases: ['pizza'],
      latitude: 42.3576,
      longitude: -71.0684,
      address: 'Main St',
      phone: '+16175550100',
      providerUrl: 'https://example.com/',
    });
  });

  it('serves hours after midnight in the time zone of the restaurant', async () => {
    const tags = { opening_hours: 'Fr-Sa 11:00-02:00; Su 11:00-22:00' };

    await importExtracts([createRestaurantNode(1, tags)]);

    expect((await getNode(1)).openIntervals[0]).toEqual({
      opensAt: '2027-01-09T11:00:00-05:00',
      closesAt: '2027-01-10T02:00:00-05:00',
    });
  });

  it('links to openstreetmap.org without an HTTPS website', async () => {
    await importExtracts([createRestaurantNode(1, { website: 'http://example.com' })]);

    expect((await getNode(1)).providerUrl).toBe('https://www.openstreetmap.org/node/1');
  });

  it.each(['restaurant', 'fast_food', 'cafe', 'ice_cream', 'food_court', 'bar;restaurant'])(
    'imports amenity=%s',
    async amenity => {
      await importExtracts([createRestaurantNode(1, { amenity })]);

      expect(await fixture.listProviderIds()).toEqual(['osm-node-1']);
    },
  );

  it.each([{ amenity: 'bar' }, { name: ' ' }, { access: 'private' }, { disused: 'yes' }])(
    'leaves out an element with %j',
    async tags => {
      await importExtracts([createRestaurantNode(1), createRestaurantNode(2, tags)]);

      expect(await fixture.listProviderIds()).toEqual(['osm-node-1']);
    },
  );

  it('distinguishes a node from a way with the same id', async () => {
    const node = createRestaurantNode(1);

    await importExtracts([node, { type: 'way', id: 1, refs: [1], tags: node.tags }]);

    expect(await fixture.listProviderIds()).toEqual(['osm-node-1', 'osm-way-1']);
  });

  it('imports a restaurant of overlapping extracts once', async () => {
    const [first, shared, last] = [1, 2, 3].map(id => createRestaurantNode(id));

    await importExtracts([first, shared], [shared, last]);

    expect(await fixture.listProviderIds()).toEqual(['osm-node-1', 'osm-node-2', 'osm-node-3']);
  });

  it('counts each element once', async () => {
    const elements = [
      createRestaurantNode(1, { opening_hours: '24/7' }),
      createRestaurantNode(2, { opening_hours: 'ask the owner' }),
      createRestaurantNode(3),
      createRestaurantNode(4),
      createRestaurantNode(5, { name: '' }),
    ];

    expect(await importExtracts(elements, elements)).toEqual({
      importedCount: 4,
      withoutHoursCount: 2,
      unreadableHoursCount: 1,
      skippedCount: 1,
    });
  });

  it('imports arbitrary tags as records that satisfy the contract', async () => {
    const keys = 'cuisine opening_hours phone website addr:street addr:unit diet:vegan __proto__';
    const tokens = 'Mo Su-Tu PH Dec 25 week easter [-1] 24/7 11:00-02:00 99:99 + off ; , || " \0';
    const value = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }).map(text => `https://example.com/${text}`),
      fc.array(fc.constantFrom(...tokens.split(' '))).map(parts => parts.join(' ')),
    );
    const tagSets = fc.sample(
      fc.tuple(value, fc.dictionary(fc.constantFrom(...keys.split(' ')), value, { minKeys: 4 })),
      { seed: 1, numRuns: 1_500 },
    );
    const nodes = tagSets.map(([name, tags], index) =>
      createRestaurantNode(index + 1, { ...tags, name: `A${name}` }),
    );

    await importExtracts(nodes);

    for (const node of nodes) {
      expect(restaurantSchema.safeParse(await getNode(node.id)).error).toBeUndefined();
    }
  });
});
