import {
  asyncBufferFromFile,
  parquetMetadataAsync,
  parquetReadObjects,
  parquetSchema,
  type FileMetaData,
} from 'hyparquet';
import { compressors } from 'hyparquet-compressors';

import { overturePlaceSchema, type OverturePlace } from './place';

const COLUMNS = Object.keys(overturePlaceSchema.shape);

function checkColumns(metadata: FileMetaData): void {
  const columns = parquetSchema(metadata).children.map(child => child.element.name);
  const missingColumns = COLUMNS.filter(column => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`it lacks these columns of Overture places: ${missingColumns.join(', ')}`);
  }
}

function parsePlace(row: Record<string, unknown>): OverturePlace {
  const { data: place, error } = overturePlaceSchema.safeParse(row);
  if (error) {
    const messages = error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`place ${row.id} is malformed (${messages.join('; ')})`);
  }
  return place;
}

/** Yields the food and drink places of a GeoParquet file. It holds one row group in memory. */
export async function* readOverturePlaces(filePath: string): AsyncGenerator<OverturePlace> {
  const file = await asyncBufferFromFile(filePath);
  const metadata = await parquetMetadataAsync(file).catch((error: Error) => {
    throw new Error(`it is truncated or corrupt (${error.message})`);
  });
  checkColumns(metadata);

  let rowStart = 0;
  for (const rowGroup of metadata.row_groups) {
    const rowEnd = rowStart + Number(rowGroup.num_rows);
    const options = { file, metadata, compressors, columns: COLUMNS, rowStart, rowEnd };
    for (const row of await parquetReadObjects(options)) {
      if (row.taxonomy?.hierarchy?.[0] === 'food_and_drink') {
        yield parsePlace(row);
      }
    }
    rowStart = rowEnd;
  }
}
