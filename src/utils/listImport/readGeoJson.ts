import { z } from 'zod';

import {
  type ImportFailure,
  MAX_IMPORT_PLACE_COUNT,
  parseCoordinates,
  type RawPlace,
} from './importedPlace';
import { mergeLink } from './readLink';

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });
const propertiesSchema = z.record(z.string(), z.unknown()).catch({});
const pointSchema = z.object({ type: z.literal('Point'), coordinates: z.array(z.unknown()) });

function findText(...values: unknown[]): string {
  return values.find((value): value is string => typeof value === 'string' && value !== '') ?? '';
}

/** Google Takeout wrote the capitalized keys until 2023. */
function readFeature(value: unknown): RawPlace {
  const feature = propertiesSchema.parse(value);
  const properties = propertiesSchema.parse(feature.properties);
  const location = propertiesSchema.parse(properties.location ?? properties.Location);
  const position = propertiesSchema.parse(location['Geo Coordinates'] ?? location);
  const [longitude, latitude] = pointSchema.safeParse(feature.geometry).data?.coordinates ?? [];

  const place = {
    name: findText(
      location.name,
      location['Business Name'],
      properties.Title,
      properties.title,
      properties.Name,
      properties.name,
    ),
    address: findText(location.address, location.Address, properties.address),
    coordinates:
      parseCoordinates(latitude, longitude) ??
      parseCoordinates(position.Latitude, position.Longitude),
  };
  return mergeLink(place, findText(properties.google_maps_url, properties['Google Maps URL']));
}

export function readGeoJson(text: string): RawPlace[] | ImportFailure {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    return 'malformed';
  }
  const features = featureCollectionSchema.safeParse(document).data?.features;
  if (!features) {
    return 'unsupportedFormat';
  }
  return features.length > MAX_IMPORT_PLACE_COUNT ? 'tooManyPlaces' : features.map(readFeature);
}
