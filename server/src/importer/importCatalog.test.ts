import { restaurantSchema } from '@noshwheel/contract';
import fc from 'fast-check';

import { createImportFixture } from '../../test/importFixture';
import { convertFeature, createOsmRecord, createOvertureRecord } from '../../test/importRecords';

const OPEN_TRANSACTIONS_SQL = `
  SELECT query FROM pg_stat_activity WHERE datname = current_database() AND state LIKE '%transaction'
`;

let fixture;

beforeEach(async () => {
  fixture = await createImportFixture();
});

afterEach(() => fixture.remove());

describe('importCatalog', () => {
  it('makes the source serve the tagged fields', async () => {
    await fixture.importRecords([
      createOsmRecord(1, {
        name: ' Slice  House ',
        brand: 'Slice House',
        cuisine: 'pizza',
        takeaway: 'yes',
        phone: '(617) 555-0100',
        website: 'https://example.com/',
        'website:menu': 'https://example.com/menu',
        'addr:street': 'Main St',
      }),
    ]);

    expect(await fixture.getRestaurant('osm-node-1')).toMatchObject({
      name: 'Slice House',
      brand: 'Slice House',
      categoryTitles: ['Pizza'],
      categoryAliases: ['pizza'],
      kinds: ['meal'],
      features: ['takeout'],
      latitude: 42.3576,
      longitude: -71.0684,
      address: 'Main St',
      phone: '+16175550100',
      providerUrl: 'https://example.com/',
      websiteUrl: 'https://example.com/',
      menuUrl: 'https://example.com/menu',
    });
  });

  it('serves hours after midnight in the time zone of the restaurant', async () => {
    const tags = { opening_hours: 'Fr-Sa 11:00-02:00; Su 11:00-22:00' };

    await fixture.importRecords([createOsmRecord(1, tags)]);

    expect((await fixture.getRestaurant('osm-node-1')).openIntervals[0]).toEqual({
      opensAt: '2027-01-09T11:00:00-05:00',
      closesAt: '2027-01-10T02:00:00-05:00',
    });
  });

  it('counts each place of overlapping files once, by its outcome', async () => {
    const records = [
      createOsmRecord(1, { opening_hours: '24/7' }),
      createOsmRecord(2),
      createOsmRecord(3, { name: 'Delfina', opening_hours: 'ask the owner' }),
      createOsmRecord(4, { name: '' }),
      createOsmRecord(5, { name: 'Zeitgeist', amenity: 'bar' }),
      ...convertFeature({ type: 'way', geometry: null }),
      createOvertureRecord(),
      createOvertureRecord({ id: 'b', names: { primary: 'Zuni' } }),
    ];

    expect(await fixture.importRecords([...records, ...records])).toEqual({
      importedCount: 3,
      additionCount: 1,
      withoutHoursCount: 1,
      unreadableHoursCount: 1,
      duplicateCount: 1,
      matchCount: 1,
      omissionCounts: { noName: 1, notRestaurant: 1, noPosition: 1 },
    });
  });

  it('holds no transaction open while it reads', async () => {
    let openTransactions;
    async function* readRecords() {
      yield createOsmRecord(1);
      openTransactions = await fixture.database.query(OPEN_TRANSACTIONS_SQL);
    }

    await fixture.importRecords(readRecords());

    expect(openTransactions).toEqual([]);
  });

  it('lets only one of two concurrent imports create the catalog', async () => {
    const outcomes = await Promise.allSettled(
      [1, 2].map(id => fixture.importRecords([createOsmRecord(id)], { shouldReplace: false })),
    );

    const messages = outcomes.flatMap(outcome => outcome.reason?.message ?? []);
    expect(messages).toEqual([expect.stringContaining('already has a catalog')]);
  });

  it('keeps the catalog when every record is left out', async () => {
    await fixture.importRecords([createOsmRecord(1)]);

    const importing = fixture.importRecords([createOsmRecord(2, { access: 'private' })]);

    await expect(importing).rejects.toThrow('no restaurant that can be imported');
    expect(await fixture.listProviderIds()).toEqual(['osm-node-1']);
  });

  it('imports arbitrary tags as records that satisfy the contract', async () => {
    const keys =
      'cuisine opening_hours phone website brand check_date addr:street diet:vegan __proto__';
    const tokens = 'Mo Su-Tu PH Dec 25 week easter [-1] 24/7 11:00-02:00 99:99 + off ; , || " \0';
    const value = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }).map(text => `https://example.com/${text}`),
      fc.array(fc.constantFrom(...tokens.split(' '))).map(parts => parts.join(' ')),
    );
    const tagSets = fc.sample(
      fc.tuple(value, fc.dictionary(fc.constantFrom(...keys.split(' ')), value, { minKeys: 4 })),
      { seed: 1, numRuns: 1_000 },
    );
    const records = tagSets.map(([name, tags], index) =>
      createOsmRecord(index, { ...tags, name: `A${name}` }, { distanceMeters: index * 50 }),
    );

    await fixture.importRecords(records);

    for (const { listing } of records) {
      const restaurant = await fixture.getRestaurant(listing.providerId);
      expect(restaurantSchema.safeParse(restaurant).error).toBeUndefined();
    }
  });
});
