import { createImportFixture } from '../../../test/importFixture';
import { createAddressTags, createOsmRecord } from '../../../test/importRecords';

const CHAIN = { name: 'Subway', brand: 'Subway' };
const AT_5_ELM = createAddressTags(5);
const AT_9_ELM = createAddressTags(9);

let fixture;

beforeEach(async () => {
  fixture = await createImportFixture();
});

afterEach(() => fixture.remove());

describe('two OpenStreetMap records', () => {
  async function countRestaurants(firstTags, secondTags, distanceMeters) {
    const records = [
      createOsmRecord(1, firstTags),
      createOsmRecord(2, secondTags, { distanceMeters }),
    ];
    return (await fixture.importRecords(records)).importedCount;
  }

  it.each([
    ['the same name and address', AT_5_ELM, AT_5_ELM, 50],
    ['the same chain and address', { ...CHAIN, ...AT_5_ELM }, { ...CHAIN, ...AT_5_ELM }, 50],
    ['the same name and one address', AT_5_ELM, {}, 50],
    ['two spellings', { name: "Mike and Patty's" }, { name: 'Mike & Patty’s' }, 50],
    ['a shortened name', {}, { name: 'Tartine Restaurant' }, 20],
    ['a name without its common words', {}, { name: 'Tartine Artisan Pizza' }, 70],
  ])('are one restaurant with %s', async (_title, firstTags, secondTags, distanceMeters) => {
    expect(await countRestaurants(firstTags, secondTags, distanceMeters)).toBe(1);
  });

  it.each([
    ['two addresses', { ...CHAIN, ...AT_5_ELM }, { ...CHAIN, ...AT_9_ELM }, 20],
    [
      'two phones of a chain',
      { ...CHAIN, phone: '617-555-0100' },
      { ...CHAIN, phone: '617-555-0199' },
      20,
    ],
    ['the same name a block apart', {}, {}, 150],
    ['the name of a second restaurant', {}, { name: 'Tartine Too' }, 50],
    ['two names at one address', AT_5_ELM, { ...AT_5_ELM, name: 'Delfina' }, 0],
    ['a shared cuisine in their names', { name: 'Sushi' }, { name: 'Ebi Sushi' }, 20],
    ['names of only symbols', { name: '🌮' }, { name: '🍕' }, 10],
  ])('stay apart with %s', async (_title, firstTags, secondTags, distanceMeters) => {
    expect(await countRestaurants(firstTags, secondTags, distanceMeters)).toBe(2);
  });

  it('stay two branches when a record without an address lies between them', async () => {
    await fixture.importRecords([
      createOsmRecord(1, CHAIN, { distanceMeters: 15 }),
      createOsmRecord(2, { ...CHAIN, ...AT_5_ELM }),
      createOsmRecord(3, { ...CHAIN, ...AT_9_ELM }, { distanceMeters: 40 }),
    ]);

    expect(await fixture.listProviderIds()).toEqual(['osm-node-2', 'osm-node-3']);
  });

  it('give a merged restaurant the fields of both', async () => {
    await fixture.importRecords([
      createOsmRecord(1, { ...AT_5_ELM, takeaway: 'yes' }),
      createOsmRecord(2, { phone: '617-555-0100', cuisine: 'pizza', wheelchair: 'yes' }),
    ]);

    expect(await fixture.getRestaurant('osm-node-1')).toMatchObject({
      address: '5 Elm Street',
      phone: '+16175550100',
      categoryTitles: ['Pizza'],
      features: ['takeout', 'wheelchair'],
    });
  });

  it('give a merged restaurant the more recent hours', async () => {
    await fixture.importRecords([
      createOsmRecord(1, { ...AT_5_ELM, opening_hours: '08:00-20:00' }, { editedAt: '2022-01-01' }),
      createOsmRecord(2, { opening_hours: '09:00-20:00' }, { editedAt: '2026-01-01' }),
    ]);

    const { openIntervals } = await fixture.getRestaurant('osm-node-1');

    expect(openIntervals[0].opensAt).toBe('2027-01-10T09:00:00-05:00');
  });

  it('with the same id, from overlapping extracts, import as the newer one', async () => {
    await fixture.importRecords([
      createOsmRecord(1, { name: 'Old' }, { editedAt: '2025-01-01' }),
      createOsmRecord(1, { name: 'New' }, { editedAt: '2026-01-01' }),
    ]);

    expect((await fixture.getRestaurant('osm-node-1')).name).toBe('New');
  });
});
