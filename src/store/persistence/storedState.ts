import { createMigrate, KEY_PREFIX } from 'redux-persist';
import { z } from 'zod';

import type { StoredFormat } from './storedFormats';
import type { KeyValueStorage } from '../../services/Services';

const envelopeSchema = z.looseObject({
  _persist: z.object({ version: z.int(), rehydrated: z.boolean() }),
});

export interface StoredState<State> {
  storageKey: string;
  /** Undefined when nothing is stored. */
  state: State | undefined;
}

export interface ReadFailure<State> {
  reason: 'slowRead' | 'readFailed' | 'corrupt' | 'newerVersion';
  format: StoredFormat<State>;
  salvagedState?: State;
}

export function getDefaultStorageKey(format: StoredFormat<unknown>): string {
  return KEY_PREFIX + format.sliceName;
}

/** Holds the slice's storage key after `replaceUnreadableState`. */
function getPointerKey(format: StoredFormat<unknown>): string {
  return `storageKey:${format.sliceName}`;
}

/** Reads, migrates and validates one slice. Never writes and never rejects. */
export async function readStoredState<State>(
  storage: KeyValueStorage,
  format: StoredFormat<State>,
): Promise<StoredState<State> | ReadFailure<State>> {
  let storageKey: string;
  let text: string | null;
  try {
    storageKey = (await storage.getItem(getPointerKey(format))) ?? getDefaultStorageKey(format);
    text = await storage.getItem(storageKey);
  } catch {
    return { reason: 'readFailed', format };
  }
  if (text === null) {
    return { storageKey, state: undefined };
  }

  let migratedValue: unknown;
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope._persist.version > format.version) {
      return { reason: 'newerVersion', format };
    }
    migratedValue = await createMigrate(format.migrations)(envelope, format.version);
    return { storageKey, state: format.schema.parse(migratedValue) };
  } catch {
    return { reason: 'corrupt', format, salvagedState: format.salvageState?.(migratedValue) };
  }
}

/**
 * Moves the slice to a new storage key, with the salvaged state or empty. The unreadable value
 * stays under the old key, since a value that cannot be read cannot be copied either.
 */
export async function replaceUnreadableState(
  storage: KeyValueStorage,
  { format, salvagedState }: ReadFailure<object>,
): Promise<void> {
  const storageKey = `${getDefaultStorageKey(format)}:${Date.now()}`;
  if (salvagedState) {
    const _persist = { version: format.version, rehydrated: true };
    await storage.setItem(storageKey, JSON.stringify({ ...salvagedState, _persist }));
  }
  await storage.setItem(getPointerKey(format), storageKey);
}
