import { writeFileSync } from 'node:fs';

import { getTablePath, type TableName } from '../src/geocoding/dataTable';

const COORDINATE_DECIMAL_COUNT = 4;

/** A number is a coordinate. */
export type TableRow = (string | number)[];

function formatValue(value: string | number): string {
  return typeof value === 'number' ? value.toFixed(COORDINATE_DECIMAL_COUNT) : value;
}

export function writeTable(tableName: TableName, columnNames: string[], rows: TableRow[]): void {
  const lines = [columnNames, ...rows].map(row => `${row.map(formatValue).join(',')}\n`);
  writeFileSync(getTablePath(tableName), lines.join(''));
  console.log(`Wrote ${rows.length} rows to ${getTablePath(tableName)}`);
}
