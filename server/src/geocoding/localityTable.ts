import type { Locality } from '@noshwheel/contract';

import { readTable } from './dataTable';
import { createKey, splitWords } from './localityKeys';

export interface LocalityRow {
  locality: Locality;
  /** The whole name, and each part of one such as "Fenway/Kenmore". */
  nameKeys: string[];
  /** The state's postal code and its name. */
  stateKeys: string[];
  /** The name followed by the state. */
  qualifiedKeys: string[];
}

let localityRows: LocalityRow[] | undefined;

function createKeys(names: string[]): string[] {
  return [...new Set(names)].map(name => createKey(splitWords(name)));
}

function readLocalityRows(): LocalityRow[] {
  const keysByState = new Map(readTable('states').map(row => [row[0], createKeys(row)]));
  return readTable('localities').map(([name = '', state = '', latitude, longitude]) => {
    const nameKeys = createKeys([name, ...name.split('/')]);
    const stateKeys = keysByState.get(state) ?? [];
    return {
      locality: { name, state, latitude: Number(latitude), longitude: Number(longitude) },
      nameKeys,
      stateKeys,
      qualifiedKeys: stateKeys.map(stateKey => `${nameKeys[0]}${stateKey}`),
    };
  });
}

/** Returns every locality, largest first. Reads the table on first use. */
export function getLocalityRows(): LocalityRow[] {
  localityRows ??= readLocalityRows();
  return localityRows;
}
