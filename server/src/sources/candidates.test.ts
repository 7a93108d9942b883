import { selectCandidates } from './candidates';
import { createCatalogCriteria, createListing } from '../../test/catalogFixtures';

function selectNames(overridesList, criteria) {
  const listings = overridesList.map(overrides => ({
    ...createListing(overrides),
    distanceMeters: 0,
  }));
  return selectCandidates(listings, createCatalogCriteria(criteria)).map(({ name }) => name);
}

describe('selectCandidates', () => {
  it.each([
    ['a name in another spelling', { name: "Dunkin'" }, { name: 'DUNKIN’' }],
    ['a name with more words', { name: 'Life Alive' }, { name: 'Life Alive Organic Cafe' }],
    ['a name with fewer words', { name: 'Life Alive Organic Cafe' }, { name: 'Life Alive' }],
    ['a brand', { name: 'Tatte Pier 4', brand: 'Tatte' }, { name: 'Tatte Cafe', brand: 'Tatte' }],
    ['a brand as its name', { name: 'Tatte Pier 4', brand: 'Tatte' }, { name: 'Tatte' }],
  ])('omits a restaurant that repeats %s', (_case, nearer, farther) => {
    expect(selectNames([nearer, farther])).toEqual([nearer.name]);
  });

  it('keeps restaurants whose names only begin alike', () => {
    const names = ['Cafe', 'Cafe Luna', 'Cafe Sushi', 'Thai Basil', 'Thai Spice'];

    expect(selectNames(names.map(name => ({ name })))).toEqual(names);
  });

  it('omits an unconfirmed restaurant', () => {
    expect(selectNames([{ name: 'Old', isUnconfirmed: true }, { name: 'New' }])).toEqual(['New']);
  });

  it.each([
    [false, []],
    [true, ['No Hours']],
  ])('with includeUnknownHours %s, selects %j', (includeUnknownHours, expectedNames) => {
    const names = selectNames([{ name: 'No Hours', schedule: null }], { includeUnknownHours });

    expect(names).toEqual(expectedNames);
  });
});
