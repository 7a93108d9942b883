import { convertFeature, createOsmRecord } from '../../../test/importRecords';

// prettier-ignore
const RING = [[20, 10], [22, 10], [22, 12], [20, 12], [20, 10]];

describe('convertOsmFeature', () => {
  it.each([
    { type: 'way', geometry: { type: 'LineString', coordinates: RING } },
    { type: 'relation', geometry: { type: 'MultiPolygon', coordinates: [[RING]] } },
  ])('locates a $type at its center', feature => {
    const [{ listing }] = convertFeature(feature);

    expect(listing).toMatchObject({
      providerId: `osm-${feature.type}-1`,
      latitude: 11,
      longitude: 21,
    });
  });

  it('ignores a feature of no place type', () => {
    expect(convertFeature({ tags: { amenity: 'bank;atm', name: 'Bank' } })).toEqual([]);
  });

  it('keeps an HTTP website out of providerUrl', () => {
    const { listing } = createOsmRecord(1, { website: 'http://example.com' });

    expect(listing).toMatchObject({
      websiteUrl: 'http://example.com/',
      providerUrl: 'https://www.openstreetmap.org/node/1',
    });
  });

  // The import is on 2027-01-10.
  it.each([
    ['2024-01-01', {}, true],
    ['2024-02-01', {}, false],
    ['2020-01-01', { check_date: '2026-05-01' }, false],
    ['2020-01-01', { 'check_date:opening_hours': '2026-05' }, false],
    ['2020-01-01', { check_date: '2019-05-01' }, true],
    ['2020-01-01', { check_date: '2091-05-01' }, true],
    ['', { check_date: '2019-05-01' }, false],
  ])('reads the edit date %j with %j as isUnconfirmed: %s', (editedAt, tags, expected) => {
    expect(createOsmRecord(1, tags, { editedAt }).listing.isUnconfirmed).toBe(expected);
  });
});
