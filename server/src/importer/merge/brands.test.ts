import { createImportFixture } from '../../../test/importFixture';
import { createOsmRecord } from '../../../test/importRecords';

const TAGGED_BRANCHES = [
  { name: "Dunkin'", brand: "Dunkin'", alt_name: "Dunkin' Donuts" },
  { name: 'Blue Bottle Coffee', brand: 'Blue Bottle Coffee' },
  { name: "Domino's", brand: "Domino's", website: 'https://pizza.dominos.com/1' },
  { name: 'Pizza Hut', brand: 'Pizza Hut', website: 'https://facebook.com/pizzahut' },
  { name: "Veronica's", brand: 'Ponderosa Steakhouse' },
].map((tags, index) => createOsmRecord(index + 2, tags));

let fixture;

beforeEach(async () => {
  fixture = await createImportFixture();
});

afterEach(() => fixture.remove());

async function importBrand(tags, distanceMeters = 5_000, otherRecords = TAGGED_BRANCHES) {
  await fixture.importRecords([createOsmRecord(1, tags, { distanceMeters }), ...otherRecords]);
  return (await fixture.getRestaurant('osm-node-1')).brand;
}

describe('a restaurant without a brand tag', () => {
  it.each([
    [{ name: 'DUNKIN' }, "Dunkin'"],
    [{ name: 'Dunkin Donuts' }, "Dunkin'"],
    [{ name: 'Blue Bottle' }, 'Blue Bottle Coffee'],
    [{ name: "Domino's Pizza", website: 'www.dominos.com' }, "Domino's"],
  ])('with %j is a branch of %s', async (tags, expectedBrand) => {
    expect(await importBrand(tags)).toBe(expectedBrand);
  });

  it.each([
    { name: 'Hut' },
    { name: 'Pizza Due', website: 'https://facebook.com/pizzadue' },
    { name: 'Blue Bottle', 'not:brand:wikidata': 'Q4928917' },
    { name: "Veronica's" },
  ])('with %j is independent', async tags => {
    expect(await importBrand(tags)).toBeNull();
  });

  it('is independent of one tagged namesake in another region', async () => {
    expect(await importBrand({ name: 'Blue Bottle' }, 200_000)).toBeNull();
  });
});

describe('a chain whose branches mostly have one brand', () => {
  const branches = [2, 3].map(id =>
    createOsmRecord(id, { name: 'Subway', brand: 'Subway' }, { distanceMeters: id * 1_000 }),
  );

  it('includes a namesake in another region', async () => {
    expect(await importBrand({ name: 'Subway' }, 200_000, branches)).toBe('Subway');
  });

  it('has one spelling of the brand', async () => {
    expect(await importBrand({ name: 'Subway', brand: 'SUBWAY®' }, 0, branches)).toBe('Subway');
  });
});
