import { readFileSync } from 'node:fs';
import path from 'node:path';

export type TableName = 'zipCodes' | 'localities' | 'states';

export function getTablePath(tableName: TableName): string {
  return path.join(__dirname, `../../data/${tableName}.csv`);
}

/** Returns the rows below the header. No generated value contains a comma or a line break. */
export function readTable(tableName: TableName): string[][] {
  const lines = readFileSync(getTablePath(tableName), 'utf8').trimEnd().split(/\r?\n/);
  return lines.slice(1).map(line => line.split(','));
}
