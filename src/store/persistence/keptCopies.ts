// A kept copy is an unreadable value that the user went on without. It stays under its old key,
// since a value that cannot be read cannot be copied either.

import { serializeState } from './stateWriter';
import { getDefaultStorageKey, getPointerKey, readStorageKey, readValueKeys } from './storageKeys';
import { USER_DATA_FORMATS } from './storedFormats';
import { parseState, type ReadFailure } from './storedState';
import type { KeyValueStorage } from '../../services/Services';
import type { EntryList } from '../../utils/lists/entryList';
import { listsStateSchema } from '../slices/listsSlice';

const LISTS_FORMAT = USER_DATA_FORMATS.lists;

/** Moves the slice to a new storage key, with the repaired or else the initial state. */
export async function replaceUnreadableState(
  storage: KeyValueStorage,
  { format, repairedState }: ReadFailure,
): Promise<void> {
  const storageKey = `${getDefaultStorageKey(format.storageName)}:${Date.now()}`;
  await storage.setItem(
    storageKey,
    serializeState(repairedState?.state ?? format.getInitialState()),
  );
  await storage.setItem(getPointerKey(format.storageName), storageKey);
}

/** Returns the storage keys of the kept copies of the lists, oldest first. */
export async function readKeptCopyKeys(storage: KeyValueStorage): Promise<string[]> {
  const activeKey = await readStorageKey(storage, LISTS_FORMAT.storageName);
  const keys = await readValueKeys(storage, LISTS_FORMAT.storageName);
  return keys.filter(key => key !== activeKey);
}

/** Returns the lists that can be read from a kept copy, and whether they are all that it holds. */
export function parseKeptCopy(text: string): { lists: EntryList[]; isComplete: boolean } {
  const parsedState = parseState(text, LISTS_FORMAT);
  const isComplete = !('reason' in parsedState);
  const state = isComplete ? parsedState.state : parsedState.repairedState?.state;
  return { lists: listsStateSchema.safeParse(state).data?.lists ?? [], isComplete };
}
