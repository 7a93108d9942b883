import path from 'node:path';

import type { OsmFeature } from './feature';
import { filterOsmFile, type FilteredFile } from './filterOsmFile';
import { readOsmiumLines } from './runOsmium';

const EXPORT_CONFIG_PATH = path.join(__dirname, 'exportConfig.json');

/** A line of osmium's OPL format for a way or relation with tags: `w123 Tamenity=cafe Nn1,n2`. */
const TAGGED_OUTLINE_PATTERN = /^([wr])(-?\d+) T\S/;

type OutlineIds = Record<'way' | 'relation', Set<number>>;

async function readOutlineIds({ filePath }: FilteredFile): Promise<OutlineIds> {
  const ids: OutlineIds = { way: new Set(), relation: new Set() };
  const lines = readOsmiumLines([
    'cat',
    filePath,
    '--object-type=way',
    '--object-type=relation',
    '--output-format=opl,add_metadata=false',
  ]);
  for await (const line of lines) {
    const [, typeLetter, id] = TAGGED_OUTLINE_PATTERN.exec(line) ?? [];
    if (id) {
      ids[typeLetter === 'w' ? 'way' : 'relation'].add(Number(id));
    }
  }
  return ids;
}

function parseFeature(geoJson: string): OsmFeature {
  const { geometry, properties } = JSON.parse(geoJson);
  const { '@type': type, '@id': id, '@timestamp': epochSeconds, ...tags } = properties;
  const editedAt = epochSeconds ? new Date(epochSeconds * 1_000) : null;
  return { type, id, editedAt, tags, geometry };
}

/** Yields the places and airport terminals of an `.osm.pbf` file. */
export async function* readOsmFeatures(
  filePath: string,
  temporaryDirectory: string,
): AsyncGenerator<OsmFeature> {
  const filteredFile = await filterOsmFile(filePath, temporaryDirectory);
  // The export silently drops an outline whose geometry it cannot build.
  const unexportedIds = await readOutlineIds(filteredFile);

  const lines = readOsmiumLines([
    'export',
    filteredFile.filePath,
    `--config=${EXPORT_CONFIG_PATH}`,
    `--index-type=${filteredFile.hasLocationsOnWays ? 'none' : 'flex_mem'}`,
    '--output-format=geojsonseq',
  ]);
  for await (const line of lines) {
    const feature = parseFeature(line);
    if (feature.type !== 'node') {
      unexportedIds[feature.type].delete(feature.id);
    }
    yield feature;
  }

  for (const type of ['way', 'relation'] as const) {
    for (const id of unexportedIds[type]) {
      yield { type, id, editedAt: null, tags: {}, geometry: null };
    }
  }
}
