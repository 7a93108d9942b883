import type { Locality } from '@noshwheel/contract';

import { readTable } from './dataTable';
import { createKey, splitWords } from './localityKeys';

export interface LocalityRow {
  locality: Locality;
  /** The whole name, and each part of one such as "Fenway/Kenmore". */
  nameKeys: string[];
  /** The state's postal code and its name. */
  stateKeys: string[];
}

let localityRows: LocalityRow[] | undefined;

function createKeys(names: string[]): string[] {
  return [...new Set(names)].map(name => createKey(splitWords(name)));
}

function readLocalityRows(): LocalityRow[] {
  const keysByState = new Map(readTable('states').map(row => [row[0], createKeys(row)]));
  return readTable('localities').map(([name = '', state = '', latitude, longitude]) => ({
    locality: { name, state, latitude: Number(latitude), longitude: Number(longitude) },
    nameKeys: createKeys([name, ...name.split('/')]),
    stateKeys: keysByState.get(state) ?? [],
  }));
}

/** Returns every locality, largest first. Reads the table on first use. */
export function getLocalityRows(): LocalityRow[] {
  localityRows ??= readLocalityRows();
  return localityRows;
}
