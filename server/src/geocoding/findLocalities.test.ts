import { localitySchema } from '@noshwheel/contract';

import { findLocalities } from './findLocalities';
import { getLocalityRows } from './localityTable';

const findLabels = query => findLocalities(query).map(({ name, state }) => `${name}, ${state}`);

describe('findLocalities', () => {
  it('lists larger localities first', () => {
    expect(findLabels('portland').slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
  });

  it('lists at most 10', () => {
    expect(findLabels('san')).toHaveLength(10);
  });

  it.each(['portland me', 'Portland, Maine', 'portland, mai', 'Portland, ME 04101, USA'])(
    'narrows %j to one state',
    query => {
      expect(findLabels(query)).toEqual(['Portland, ME']);
    },
  );

  it.each([
    ['bos', 'Boston, MA'],
    ['new york', 'New York City, NY'],
    ['ft worth', 'Fort Worth, TX'],
    ['st louis', 'St. Louis, MO'],
    ['saint louis', 'St. Louis, MO'],
    ['St. Paul', 'Saint Paul, MN'],
    ['n las vegas', 'North Las Vegas, NV'],
    ['helena mt', 'Helena, MT'],
    ['nyc', 'New York City, NY'],
    ['L.A.', 'Los Angeles, CA'],
    ['Washington, D.C.', 'Washington, DC'],
    ['dc', 'Washington, DC'],
    ['San José', 'San Jose, CA'],
    ['waikiki', 'Waikīkī, HI'],
    ['ofallon', "O'Fallon, MO"],
    ['winston salem', 'Winston-Salem, NC'],
    ['bronx', 'The Bronx, NY'],
    ['san juan puerto rico', 'San Juan, PR'],
    ['davis square', 'West Somerville/Davis Square, MA'],
    ['Back Bay, Boston, MA', 'Back Bay, MA'],
    ['the mission sf', 'Mission District, CA'],
    ['Monterey, CA', 'Monterey, CA'],
    ['franklin pa', 'Franklin, PA'],
  ])('finds %j first as %s', (query, expectedLabel) => {
    expect(findLabels(query)[0]).toBe(expectedLabel);
  });

  it('keeps a small locality whose whole name begins many larger ones', () => {
    expect(findLabels('west')).toContain('West, TX');
  });

  it('lists a name once for each state', () => {
    expect(findLabels('brentwood ca')).toEqual(['Brentwood, CA']);
  });

  it('finds a neighborhood by its city when a larger locality in the state has its name', () => {
    const [brentwood] = findLocalities('brentwood los angeles');

    expect(brentwood.latitude).toBeCloseTo(34.05, 1);
  });

  it.each(['zzzz', '!!', '🌮🌮', '02108'])('finds nothing for %j', query => {
    expect(findLocalities(query)).toEqual([]);
  });
});

it('has a valid locality with a known state in each row of the table', () => {
  const invalidRows = getLocalityRows().filter(
    ({ locality, stateKeys }) =>
      !localitySchema.safeParse(locality).success || stateKeys.length === 0,
  );

  expect(invalidRows).toEqual([]);
});
