import { getPointNorthOfBoston } from './catalogFixtures';
import { IMPORTED_AT } from './importFixture';
import { createPlaceConverter } from '../src/importer/createPlaceConverter';
import type { ImportRecord, Position } from '../src/importer/importRecord';
import { convertOsmFeature } from '../src/importer/osm/convertOsmFeature';
import type { OsmFeature } from '../src/importer/osm/feature';
import { convertOverturePlace } from '../src/importer/overture/convertOverturePlace';
import type { OverturePlace } from '../src/importer/overture/place';
import type { Tags } from '../src/importer/tags/readTag';

const convertPlace = createPlaceConverter(IMPORTED_AT);

function createPoint(distanceMeters: number): { type: 'Point'; coordinates: Position } {
  const { latitude, longitude } = getPointNorthOfBoston(distanceMeters);
  return { type: 'Point', coordinates: [longitude, latitude] };
}

export function convertFeature(overrides: Partial<OsmFeature>): ImportRecord[] {
  const feature: OsmFeature = {
    type: 'node',
    id: 1,
    editedAt: null,
    tags: { amenity: 'restaurant', name: 'Tartine' },
    geometry: createPoint(0),
    ...overrides,
  };
  return convertOsmFeature(feature, convertPlace);
}

/** Creates the record `osm-node-ID` of a restaurant named Tartine, `distanceMeters` north of Boston. */
export function createOsmRecord(
  id: number,
  tags: Tags = {},
  { distanceMeters = 0, editedAt = '' } = {},
) {
  const [record] = convertFeature({
    id,
    tags: { amenity: 'restaurant', name: 'Tartine', ...tags },
    geometry: createPoint(distanceMeters),
    editedAt: editedAt ? new Date(editedAt) : null,
  });
  return record;
}

export function createAddressTags(houseNumber: number): Tags {
  return { 'addr:housenumber': String(houseNumber), 'addr:street': 'Elm Street' };
}

/** Creates a trusted restaurant named Tartine at 5 Elm St, `distanceMeters` north of Boston. */
export function createOverturePlace(
  overrides: Partial<OverturePlace> = {},
  distanceMeters = 0,
): OverturePlace {
  return {
    id: 'a',
    geometry: createPoint(distanceMeters),
    names: { primary: 'Tartine' },
    taxonomy: { hierarchy: ['food_and_drink', 'restaurant'] },
    addresses: [{ freeform: '5 Elm St', locality: 'Boston', region: 'MA', postcode: '02108-1234' }],
    operating_status: 'open',
    confidence: 0.95,
    sources: [{ dataset: 'meta' }],
    ...overrides,
  };
}

export function createOvertureRecord(overrides: Partial<OverturePlace> = {}, distanceMeters = 0) {
  return convertOverturePlace(createOverturePlace(overrides, distanceMeters), convertPlace);
}
