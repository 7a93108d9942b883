import type { Coordinates } from '@noshwheel/contract';

import type { Geometry, OsmFeature } from './feature';
import type { ConvertPlace } from '../createPlaceConverter';
import type { ImportRecord, Position } from '../importRecord';
import { readPlaceTypes } from '../tags/placeTypes';

function listPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

/** Returns the center of the bounding box, with the 7 decimals that OpenStreetMap stores. */
function calculateCenter(geometry: Geometry): Coordinates {
  const positions = listPositions(geometry);
  const calculateMiddle = (axis: 0 | 1): number => {
    const values = positions.map(position => position[axis]);
    return Number(((Math.min(...values) + Math.max(...values)) / 2).toFixed(7));
  };
  return { latitude: calculateMiddle(1), longitude: calculateMiddle(0) };
}

export function convertOsmFeature(feature: OsmFeature, convertPlace: ConvertPlace): ImportRecord[] {
  const { type, id, editedAt, tags, geometry } = feature;
  const providerId = `osm-${type}-${id}`;

  if (!geometry) {
    return [{ type: 'unlocated', providerId }];
  }
  if (tags.aeroway === 'terminal' && geometry.type === 'MultiPolygon') {
    return geometry.coordinates.map(rings => ({ type: 'terminal', rings }));
  }
  if (readPlaceTypes(tags).length === 0) {
    return [];
  }

  const center = calculateCenter(geometry);
  const mapUrl = `https://www.openstreetmap.org/${type}/${id}`;
  return [convertPlace({ dataset: 'osm', providerId, center, tags, mapUrl, editedAt })];
}
