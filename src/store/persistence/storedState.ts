import { z } from 'zod';

import { type RepairedState, repairFields } from './repairState';
import { readStorageKey } from './storageKeys';
import { STORAGE_VERSION, type StoredFormat } from './storedFormats';
import type { KeyValueStorage } from '../../services/Services';

/** A value with an invalid version is repaired as one of the current version. */
const envelopeSchema = z.looseObject({
  _persist: z.object({ version: z.int() }).catch({ version: STORAGE_VERSION }),
});

export interface StoredState {
  storageKey: string;
  /** Undefined when nothing is stored. */
  state: object | undefined;
  /** The text that `state` was migrated from, if any. */
  version1Text: string | null;
}

export interface ReadFailure {
  reason: 'slowRead' | 'readFailed' | 'corrupt' | 'newerVersion';
  format: StoredFormat;
  /** What remains of a corrupt value. */
  repairedState?: RepairedState;
}

function validateState(value: unknown, format: StoredFormat): RepairedState | undefined {
  const validState = format.schema.safeParse(value).data;
  if (!validState && format.repairState) {
    return format.repairState(value);
  }
  const state = validState ?? repairFields(format.schema, value, format.getInitialState());
  return state && { state, losses: [] };
}

/** A value opens without a question when its repair loses nothing that the user would miss. */
export function parseState(
  text: string | null,
  format: StoredFormat,
): Omit<StoredState, 'storageKey'> | ReadFailure {
  if (text === null) {
    return { state: undefined, version1Text: null };
  }
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    const { version } = envelope._persist;
    if (version > STORAGE_VERSION) {
      return { reason: 'newerVersion', format };
    }
    const value =
      version === 1 && format.migrateVersion1 ? format.migrateVersion1(envelope) : envelope;
    const repairedState = validateState(value, format);
    return repairedState?.losses.length === 0
      ? { state: repairedState.state, version1Text: version === 1 ? text : null }
      : { reason: 'corrupt', format, repairedState };
  } catch {
    return { reason: 'corrupt', format };
  }
}

/** Reads, migrates and validates one slice. Never writes and never rejects. */
export async function readStoredState(
  storage: KeyValueStorage,
  format: StoredFormat,
): Promise<StoredState | ReadFailure> {
  try {
    const storageKey = await readStorageKey(storage, format.storageName);
    const parsedState = parseState(await storage.getItem(storageKey), format);
    return 'reason' in parsedState ? parsedState : { ...parsedState, storageKey };
  } catch {
    return { reason: 'readFailed', format };
  }
}
