import { KEY_PREFIX } from 'redux-persist';
import { z } from 'zod';

import { serializeState } from './stateWriter';
import { STORAGE_VERSION, type StoredFormat } from './storedFormats';
import type { KeyValueStorage } from '../../services/Services';

const envelopeSchema = z.looseObject({ _persist: z.object({ version: z.int() }) });

export interface StoredState {
  storageKey: string;
  /** Undefined when nothing is stored. */
  state: object | undefined;
  /** Whether `state` is still stored in an older format. */
  isMigrated: boolean;
}

export interface ReadFailure {
  reason: 'slowRead' | 'readFailed' | 'corrupt' | 'newerVersion';
  format: StoredFormat;
  recoveredState?: object;
}

export function getDefaultStorageKey(storageName: string): string {
  return KEY_PREFIX + storageName;
}

/** Holds the value's storage key after `replaceUnreadableState`. */
function getPointerKey(storageName: string): string {
  return `storageKey:${storageName}`;
}

async function readStorageKey(storage: KeyValueStorage, storageName: string): Promise<string> {
  return (await storage.getItem(getPointerKey(storageName))) ?? getDefaultStorageKey(storageName);
}

function parseState(
  text: string | null,
  format: StoredFormat,
): Omit<StoredState, 'storageKey'> | ReadFailure {
  if (text === null) {
    return { state: undefined, isMigrated: false };
  }
  let value: unknown;
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    const { version } = envelope._persist;
    if (version > STORAGE_VERSION) {
      return { reason: 'newerVersion', format };
    }
    value = version === 1 && format.migrateVersion1 ? format.migrateVersion1(envelope) : envelope;
    return { state: format.schema.parse(value), isMigrated: version < STORAGE_VERSION };
  } catch {
    return { reason: 'corrupt', format, recoveredState: format.recoverState?.(value) };
  }
}

/** Reads, migrates and validates one slice. Never writes and never rejects. */
export async function readStoredState(
  storage: KeyValueStorage,
  format: StoredFormat,
): Promise<StoredState | ReadFailure> {
  try {
    const storageKey = await readStorageKey(storage, format.storageName);
    const text = await storage.getItem(storageKey);
    if (text === null && format.version1StorageName) {
      const version1Key = await readStorageKey(storage, format.version1StorageName);
      const version1State = parseState(await storage.getItem(version1Key), format);
      // The slice that still owns that value reports its faults.
      if (!('reason' in version1State) && version1State.isMigrated) {
        return { ...version1State, storageKey };
      }
    }
    const parsedState = parseState(text, format);
    return 'reason' in parsedState ? parsedState : { ...parsedState, storageKey };
  } catch {
    return { reason: 'readFailed', format };
  }
}

/**
 * Moves the slice to a new storage key, with the recovered state or empty. The unreadable value
 * stays under the old key, since a value that cannot be read cannot be copied either.
 */
export async function replaceUnreadableState(
  storage: KeyValueStorage,
  { format, recoveredState }: ReadFailure,
): Promise<void> {
  const storageKey = `${getDefaultStorageKey(format.storageName)}:${Date.now()}`;
  if (recoveredState) {
    await storage.setItem(storageKey, serializeState(recoveredState));
  }
  await storage.setItem(getPointerKey(format.storageName), storageKey);
}
