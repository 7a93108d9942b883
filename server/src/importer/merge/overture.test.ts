import { createImportFixture } from '../../../test/importFixture';
import {
  createAddressTags,
  createOsmRecord,
  createOvertureRecord,
} from '../../../test/importRecords';

const COMPLETE_PLACE = {
  names: { primary: 'Tartine Restaurant' },
  phones: ['617-555-0199'],
  websites: ['https://overture.example/'],
  taxonomy: { hierarchy: ['food_and_drink', 'restaurant', 'thai_restaurant'] },
};
const UNTRUSTED = { confidence: 0.5 };

let fixture;

beforeEach(async () => {
  fixture = await createImportFixture();
});

afterEach(() => fixture.remove());

describe('an Overture match', () => {
  async function mergePlace(osmRecord, placeOverrides) {
    await fixture.importRecords([osmRecord, createOvertureRecord(placeOverrides, 30)]);
    return fixture.getRestaurant('osm-node-1');
  }

  it('fills the missing fields, even when it is not trusted', async () => {
    const restaurant = await mergePlace(createOsmRecord(1), { ...COMPLETE_PLACE, ...UNTRUSTED });

    expect(restaurant).toMatchObject({
      address: '5 Elm St, Boston, MA 02108',
      phone: '+16175550199',
      websiteUrl: 'https://overture.example/',
      providerUrl: 'https://overture.example/',
      categoryTitles: ['Thai'],
      categoryAliases: ['thai', 'asian'],
    });
  });

  it('never overrides OpenStreetMap', async () => {
    const tags = { phone: '617-555-0100', website: 'http://osm.example/', cuisine: 'pizza' };
    const osmRecord = createOsmRecord(1, { ...tags, ...createAddressTags(5) });
    await fixture.importRecords([osmRecord]);
    const expectedRestaurant = await fixture.getRestaurant('osm-node-1');

    expect(await mergePlace(osmRecord, COMPLETE_PLACE)).toEqual(expectedRestaurant);
  });

  it('keeps the diet beside a filled cuisine', async () => {
    const osmRecord = createOsmRecord(1, { 'diet:vegetarian': 'only' });

    expect(await mergePlace(osmRecord, COMPLETE_PLACE)).toMatchObject({
      categoryTitles: ['Thai', 'Vegetarian'],
      categoryAliases: ['thai', 'asian', 'vegetarian'],
    });
  });

  it('fills no cuisine that contradicts the kinds', async () => {
    const restaurant = await mergePlace(createOsmRecord(1, { amenity: 'cafe' }), COMPLETE_PLACE);

    expect(restaurant.categoryTitles).toEqual(['Cafe']);
  });

  it('is not a namesake with the same house number two blocks away', async () => {
    const osmRecord = createOsmRecord(1, createAddressTags(5), { distanceMeters: 200 });

    expect((await mergePlace(osmRecord, { phones: ['617-555-0199'] })).phone).toBeNull();
  });

  it('is not another branch of the chain', async () => {
    const osmRecord = createOsmRecord(1, { brand: 'Tartine', ...createAddressTags(9) });

    expect((await mergePlace(osmRecord, { phones: ['617-555-0199'] })).phone).toBeNull();
  });

  it.each([
    [{}, false],
    [UNTRUSTED, true],
    [{ operating_status: 'permanently_closed' }, true],
  ])('with %j leaves an old listing with isUnconfirmed: %s', async (overrides, expected) => {
    const oldRecord = createOsmRecord(1, {}, { editedAt: '2020-01-01' });

    expect((await mergePlace(oldRecord, overrides)).isUnconfirmed).toBe(expected);
  });
});

describe('an unmatched Overture place', () => {
  it('is added with unknown hours when it is trusted', async () => {
    await fixture.importRecords([createOsmRecord(1, { name: 'Delfina' }), createOvertureRecord()]);

    expect(await fixture.getRestaurant('overture-a')).toMatchObject({
      name: 'Tartine',
      openIntervals: null,
    });
  });

  it('is added once when Overture lists it twice', async () => {
    await fixture.importRecords([createOvertureRecord(), createOvertureRecord({ id: 'b' }, 20)]);

    expect(await fixture.listProviderIds()).toEqual(['overture-a']);
  });

  it.each([
    ['it is not trusted', { name: 'Delfina' }, UNTRUSTED],
    ['a neighbor has its phone', { name: 'Delfina', phone: '617-555-0199' }, COMPLETE_PLACE],
    ['OpenStreetMap says that it is private', { access: 'private' }, {}],
    ['OpenStreetMap says that it is closed', { disused: 'yes' }, {}],
  ])('is not added when %s', async (_title, tags, overrides) => {
    const otherRecord = createOsmRecord(2, { name: 'Zuni' });

    await fixture.importRecords([
      createOsmRecord(1, tags),
      otherRecord,
      createOvertureRecord(overrides),
    ]);

    expect(await fixture.getRestaurant('overture-a')).toBeUndefined();
  });
});

describe('the attribution', () => {
  it.each([
    ['Tartine', '© OpenStreetMap contributors, Overture Maps Foundation'],
    ['Delfina', '© OpenStreetMap contributors'],
  ])('credits only the datasets that the catalog holds (%s)', async (name, expectedText) => {
    const untrustedRecord = createOvertureRecord({ ...COMPLETE_PLACE, ...UNTRUSTED });

    await fixture.importRecords([createOsmRecord(1, { name }), untrustedRecord]);

    expect((await fixture.source.getAttribution()).attributionText).toBe(expectedText);
  });
});
