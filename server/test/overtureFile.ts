import { parquetWriteFile, type SchemaElement } from 'hyparquet-writer';

import type { OverturePlace } from '../src/importer/overture/place';

/** A Parquet schema is a tree that is listed depth first. */
type Field = SchemaElement[];

function defineText(name: string): Field {
  return [{ name, type: 'BYTE_ARRAY', converted_type: 'UTF8', repetition_type: 'OPTIONAL' }];
}

function defineStruct(name: string, fields: Field[]): Field {
  return [{ name, num_children: fields.length, repetition_type: 'OPTIONAL' }, ...fields.flat()];
}

function defineList(name: string, element: Field = defineText('element')): Field {
  return [
    { name, num_children: 1, converted_type: 'LIST', repetition_type: 'OPTIONAL' },
    { name: 'list', num_children: 1, repetition_type: 'REPEATED' },
    ...element,
  ];
}

const NAMES_FIELD = defineStruct('names', [defineText('primary')]);
const ADDRESS_FIELDS = ['freeform', 'locality', 'region', 'postcode'].map(defineText);

const FIELDS: Record<keyof OverturePlace, Field> = {
  id: defineText('id'),
  geometry: [
    {
      name: 'geometry',
      type: 'BYTE_ARRAY',
      logical_type: { type: 'GEOMETRY' },
      repetition_type: 'OPTIONAL',
    },
  ],
  names: NAMES_FIELD,
  brand: defineStruct('brand', [defineText('wikidata'), NAMES_FIELD]),
  taxonomy: defineStruct('taxonomy', [defineList('hierarchy')]),
  addresses: defineList('addresses', defineStruct('element', ADDRESS_FIELDS)),
  phones: defineList('phones'),
  websites: defineList('websites'),
  operating_status: defineText('operating_status'),
  confidence: [{ name: 'confidence', type: 'DOUBLE', repetition_type: 'OPTIONAL' }],
  sources: defineList('sources', defineStruct('element', [defineText('dataset')])),
};

/** Writes a Parquet file with the nested columns of Overture's places. */
export function writeOvertureFile(
  filePath: string,
  places: OverturePlace[],
  { columns = Object.keys(FIELDS) as (keyof OverturePlace)[], rowGroupSize = 10_000 } = {},
): void {
  parquetWriteFile({
    filename: filePath,
    schema: [
      { name: 'root', num_children: columns.length },
      ...columns.flatMap(name => FIELDS[name]),
    ],
    columnData: columns.map(name => ({ name, data: places.map(place => place[name]) })),
    rowGroupSize,
  });
}
