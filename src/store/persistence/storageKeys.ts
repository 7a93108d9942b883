import { KEY_PREFIX } from 'redux-persist';

import type { KeyValueStorage } from '../../services/Services';

export function getDefaultStorageKey(storageName: string): string {
  return KEY_PREFIX + storageName;
}

/** Holds the value's storage key after `replaceUnreadableState`. */
export function getPointerKey(storageName: string): string {
  return `storageKey:${storageName}`;
}

/** Returns every key that holds a value of `storageName`, oldest first. */
export async function readValueKeys(
  storage: KeyValueStorage,
  storageName: string,
): Promise<string[]> {
  const defaultKey = getDefaultStorageKey(storageName);
  const keys = await storage.getAllKeys();
  return keys.filter(key => key === defaultKey || key.startsWith(`${defaultKey}:`)).sort();
}

/** A pointer to a missing key yields the newest value, which would otherwise be abandoned. */
export async function readStorageKey(
  storage: KeyValueStorage,
  storageName: string,
): Promise<string> {
  const pointedKey = await storage.getItem(getPointerKey(storageName));
  if (pointedKey === null) {
    return getDefaultStorageKey(storageName);
  }
  const keys = await readValueKeys(storage, storageName);
  return keys.find(key => key === pointedKey) ?? keys.at(-1) ?? getDefaultStorageKey(storageName);
}
