import { readAddress } from './address';

const STREET_TAGS = { 'addr:housenumber': '5', 'addr:street': 'Elm St' };

describe('readAddress', () => {
  it.each([
    [
      { ...STREET_TAGS, 'addr:city': 'Boston', 'addr:state': 'MA', 'addr:postcode': '02210' },
      '5 Elm St, Boston, MA 02210',
    ],
    [{ ...STREET_TAGS, 'addr:postcode': '02210' }, '5 Elm St, 02210'],
    [{ ...STREET_TAGS, 'addr:unit': '2' }, '5 Elm St #2'],
    [{ ...STREET_TAGS, 'addr:unit': '#2' }, '5 Elm St #2'],
    [{ ...STREET_TAGS, 'addr:unit': 'Suite 2' }, '5 Elm St Suite 2'],
    [{ ...STREET_TAGS, 'addr:housenumber': '5;7' }, '5 Elm St'],
    [{ 'addr:housenumber': '4', 'addr:place': 'Market Square' }, '4 Market Square'],
    [{ 'addr:full': '5 Elm St,\nBoston' }, '5 Elm St, Boston'],
    [{ 'addr:housenumber': '5', 'addr:city': 'Boston' }, null],
  ])('reads %j as %j', (tags, expectedAddress) => {
    expect(readAddress(tags)).toBe(expectedAddress);
  });
});
