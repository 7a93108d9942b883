import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';

import { createPlaceConverter, type ConvertPlace } from './createPlaceConverter';
import type { Dataset, ImportRecord } from './importRecord';
import { convertOsmFeature } from './osm/convertOsmFeature';
import { readOsmFeatures } from './osm/readOsmFeatures';
import { convertOverturePlace } from './overture/convertOverturePlace';
import { readOverturePlaces } from './overture/readOverturePlaces';

export interface ReadOptions {
  now: Date;
  temporaryDirectory: string;
  onStep: (description: string) => void;
}

interface InputFile {
  filePath: string;
  dataset: Dataset;
}

/** Both formats name themselves within this many bytes from the start of the file. */
const SIGNATURE_BYTE_COUNT = 32;

function createReadError(filePath: string, error: unknown): Error {
  return new Error(`cannot read ${filePath}: ${(error as Error).message}`);
}

async function identifyFile(filePath: string): Promise<InputFile> {
  const fileStart = createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT });
  const signature = await text(fileStart).catch(error => {
    throw createReadError(filePath, error);
  });
  if (signature.startsWith('PAR1')) {
    return { filePath, dataset: 'overture' };
  }
  if (signature.includes('OSMHeader')) {
    return { filePath, dataset: 'osm' };
  }
  throw new Error(`${filePath} is not an .osm.pbf file or a .parquet file`);
}

async function* readFile(
  { filePath, dataset }: InputFile,
  temporaryDirectory: string,
  convertPlace: ConvertPlace,
): AsyncGenerator<ImportRecord> {
  try {
    if (dataset === 'osm') {
      for await (const feature of readOsmFeatures(filePath, temporaryDirectory)) {
        yield* convertOsmFeature(feature, convertPlace);
      }
    } else {
      for await (const place of readOverturePlaces(filePath)) {
        yield convertOverturePlace(place, convertPlace);
      }
    }
  } catch (error) {
    throw createReadError(filePath, error);
  }
}

/** Yields the records of OpenStreetMap and Overture files, or throws an error that names a file. */
export async function* readRecords(
  filePaths: string[],
  { now, temporaryDirectory, onStep }: ReadOptions,
): AsyncGenerator<ImportRecord> {
  const files = await Promise.all(filePaths.map(identifyFile));
  if (!files.some(file => file.dataset === 'osm')) {
    throw new Error('Overture has no opening hours; also pass an .osm.pbf file of the same area');
  }

  const convertPlace = createPlaceConverter(now);
  for (const file of files) {
    onStep(`Reading ${file.filePath}`);
    let hasListing = false;
    for await (const record of readFile(file, temporaryDirectory, convertPlace)) {
      hasListing ||= record.type === 'listing';
      yield record;
    }
    if (!hasListing) {
      throw new Error(`${file.filePath} contains no restaurants`);
    }
  }
}
