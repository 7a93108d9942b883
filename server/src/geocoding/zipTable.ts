import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Coordinates } from '@noshwheel/contract';

export const ZIP_TABLE_PATH = path.join(__dirname, '../../data/zipCodes.csv');

let centersByZipCode: Map<string, Coordinates> | undefined;

function readZipTable(): Map<string, Coordinates> {
  const rows = readFileSync(ZIP_TABLE_PATH, 'utf8').trimEnd().split('\n').slice(1);
  return new Map(
    rows.map(row => {
      const [zipCode = '', latitude, longitude] = row.split(',');
      return [zipCode, { latitude: Number(latitude), longitude: Number(longitude) }];
    }),
  );
}

/** Reads the table on first use. */
export function findZipCodeCenter(zipCode: string): Coordinates | undefined {
  centersByZipCode ??= readZipTable();
  return centersByZipCode.get(zipCode);
}
