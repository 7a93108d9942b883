import type { Coordinates } from '@noshwheel/contract';

import { readTable } from './dataTable';

let centersByZipCode: Map<string, Coordinates> | undefined;

function readZipTable(): Map<string, Coordinates> {
  return new Map(
    readTable('zipCodes').map(([zipCode = '', latitude, longitude]) => [
      zipCode,
      { latitude: Number(latitude), longitude: Number(longitude) },
    ]),
  );
}

/** Reads the table on first use. */
export function findZipCodeCenter(zipCode: string): Coordinates | undefined {
  centersByZipCode ??= readZipTable();
  return centersByZipCode.get(zipCode);
}
