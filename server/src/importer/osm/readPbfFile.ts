import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { text } from 'node:stream/consumers';

import { OSMTransform } from 'osm-pbf-parser-node';

import type { OsmElement } from './elements';

export interface ReadOptions {
  withTags: boolean;
  /** Receives the fraction of the file that has been read. */
  onProgress: (fraction: number) => void;
}

/** The type of the first block lies within this many bytes from the start of the file. */
const SIGNATURE_BYTE_COUNT = 32;

/** OSMTransform throws on corrupt input, which a stream turns into an uncaught exception. */
class BlockDecoder extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

/** Rejects a missing or non-PBF file without reading all of it. */
export async function checkPbfFile(filePath: string): Promise<void> {
  const fileStart = createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT });
  const signature = await text(fileStart).catch((error: Error) => {
    throw new Error(`cannot read ${filePath}: ${error.message}`);
  });
  if (!signature.includes('OSMHeader')) {
    throw new Error(`${filePath} is not an .osm.pbf file`);
  }
}

/** Yields the elements of each block of the file. */
export async function* readPbfFile(
  filePath: string,
  { withTags, onProgress }: ReadOptions,
): AsyncGenerator<OsmElement[]> {
  const { size } = await stat(filePath);
  const file = createReadStream(filePath);
  const decoder = new BlockDecoder({ withTags }, { readableHighWaterMark: 1 });
  file.on('error', error => decoder.destroy(error));

  try {
    for await (const block of file.pipe(decoder) as AsyncIterable<object[]>) {
      onProgress(file.bytesRead / size);
      // The file header is the one item without a type.
      yield block.filter((item): item is OsmElement => 'type' in item);
    }
  } catch (error) {
    throw new Error(`${filePath} is truncated or corrupt: ${(error as Error).message}`);
  } finally {
    file.destroy();
  }
}
