import path from 'node:path';

import { runOsmium } from './runOsmium';
import { PLACE_TYPES } from '../tags/placeTypes';

export interface FilteredFile {
  filePath: string;
  hasLocationsOnWays: boolean;
}

/** The part of the output of `osmium fileinfo --json` that the importer reads. */
interface FileInfo {
  header: { with_history: boolean; option: Record<string, string> };
}

const HISTORY_MESSAGE =
  'it is a history file; convert it to current data with "osmium time-filter"';

const FILTER_EXPRESSIONS = [
  ...PLACE_TYPES.map(({ key, value }) => `${key}=${value}`),
  // Tags with several values, such as `amenity=bar;restaurant`.
  'amenity=*;*',
  'shop=*;*',
  'a/aeroway=terminal',
];

async function readDataFlag(filePath: string, name: string): Promise<boolean> {
  return (await runOsmium(['fileinfo', filePath, '--extended', `--get=data.${name}`])) === 'yes';
}

/**
 * Writes the places and terminals of a PBF file to a sorted file in `outputDirectory`. The nodes
 * and ways that they refer to are included without their tags.
 */
export async function filterOsmFile(
  inputPath: string,
  outputDirectory: string,
): Promise<FilteredFile> {
  // osmium would read a relative path that starts with `-` as an option, and with `http:` as a URL.
  const input = ['--input-format=pbf', path.resolve(inputPath)];

  const { header }: FileInfo = JSON.parse(await runOsmium(['fileinfo', ...input, '--json']));
  if (header.with_history) {
    throw new Error(HISTORY_MESSAGE);
  }

  const hasLocationsOnWays = Object.values(header.option).includes('LocationsOnWays');
  const output = ['--overwrite', `--output-format=pbf,locations_on_ways=${hasLocationsOnWays}`];
  const filteredPath = path.join(outputDirectory, 'filtered.osm.pbf');
  const filter = [...FILTER_EXPRESSIONS, '--remove-tags'];
  await runOsmium(['tags-filter', ...input, ...filter, ...output, `--output=${filteredPath}`]);

  // A header need not say that its file is unsorted or has a history.
  if (await readDataFlag(filteredPath, 'multiple_versions')) {
    throw new Error(HISTORY_MESSAGE);
  }
  if (await readDataFlag(filteredPath, 'objects_ordered')) {
    return { filePath: filteredPath, hasLocationsOnWays };
  }

  const sortedPath = path.join(outputDirectory, 'sorted.osm.pbf');
  await runOsmium(['sort', filteredPath, ...output, `--output=${sortedPath}`]);
  return { filePath: sortedPath, hasLocationsOnWays };
}
