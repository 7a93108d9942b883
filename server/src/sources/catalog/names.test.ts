import {
  BOSTON,
  CATALOG_CONTEXT,
  createListing,
  createListingAtDistance,
  getPointNorthOfBoston,
} from '../../../test/catalogFixtures';
import { createTestCatalog } from '../../../test/testCatalog';
import { rankSuggestions } from '../../names/rankSuggestions';
import { selectWithinRadius } from '../listing';

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog();
});

afterAll(() => catalog.drop());

async function suggestNames(name) {
  const results = await catalog.source.findSuggestions({ name, center: BOSTON }, CATALOG_CONTEXT);
  return results.map(result => result.name);
}

const matchItems = items =>
  catalog.source.matchRestaurants({ center: BOSTON, items }, CATALOG_CONTEXT);

describe('findSuggestions', () => {
  describe('among similar names', () => {
    // prettier-ignore
    const listings = [
      'Little Taro', 'Taro House', 'Taro', 'El Toro', 'Toro Sushi', 'Toro', 'Cafe', 'Café Luna',
      'Luna', 'Neptune Oyster', 'Legal Sea Foods', 'Regina Pizzeria', 'Salt & Straw', 'Pho 88',
      'مطعم الشام', '🌮🌮',
    ].map((name, index) => createListingAtDistance(index * 100, { name }));

    beforeAll(() => catalog.seed(listings));

    // prettier-ignore
    it.each([
      'to', 'toro', 'toro boston', 'cafe luna', 'nptune', 'nepttune', 'meptune', 'enptune',
      'neptnue', 'neptune oystre', 'oister', 'legal seafoods', 'pizzeria regina', 'salt straw',
      'pho88', 'الشام', '🌮🌮',
    ])('agrees with rankSuggestions for %j', async name => {
      const ranked = rankSuggestions(name, selectWithinRadius(listings, BOSTON, 40_000));

      expect(ranked).not.toEqual([]);
      expect(await suggestNames(name)).toEqual(ranked.map(listing => listing.name));
    });

    it.each(['%%', '____', '\\\\', '{"}', 'ﷺ'.repeat(100)])('finds nothing for %j', async name => {
      expect(await suggestNames(name)).toEqual([]);
    });
  });

  it('finds restaurants within 40 km, also across a whole degree of latitude', async () => {
    await catalog.seed([
      createListingAtDistance(-39_900, { name: 'Toro South' }),
      createListingAtDistance(40_100, { name: 'Toro North' }),
    ]);

    expect(await suggestNames('toro')).toEqual(['Toro South']);
  });

  it('returns a restaurant once when several of its words match', async () => {
    await catalog.seed([createListing({ name: 'Pizza Pizza' })]);

    expect(await suggestNames('pizza')).toEqual(['Pizza Pizza']);
  });
});

describe('matchRestaurants', () => {
  const branches = Array.from({ length: 100 }, (_, index) =>
    createListingAtDistance(index * 50, { name: 'Subway', address: `${index} Elm Street` }),
  );

  beforeAll(() => catalog.seed([...branches, createListing({ name: 'Toro' })]));

  it('returns one match for each item, in order', async () => {
    const matches = await matchItems([{ name: 'Subway' }, { name: 'Other' }, { name: 'toro' }]);

    expect(matches.map(match => match.status)).toEqual(['ambiguous', 'unmatched', 'matched']);
  });

  it.each([
    ['address', { address: '99 Elm St' }],
    ['coordinates', getPointNorthOfBoston(4_950)],
  ])('matches the farthest of 100 branches by its %s', async (_title, fields) => {
    expect(await matchItems([{ name: 'Subway', ...fields }])).toMatchObject([
      { status: 'matched', results: [{ address: '99 Elm Street' }] },
    ]);
  });
});
