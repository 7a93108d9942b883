import { STORAGE_VERSION } from './storedFormats';
import type { KeyValueStorage } from '../../services/Services';
import { countUtf8Bytes } from '../../utils/text/utf8';

/** Android writes a larger value but cannot read it back. */
export const MAX_STORED_VALUE_BYTES = 2_000_000;

/** Each method resolves to whether everything queued so far is written, and never rejects. */
export interface StateWriter {
  /** Queues `state`, which supersedes any state for `storageKey` that is not written yet. */
  writeState(storageKey: string, state: object): Promise<boolean>;
  /** Also repeats a write that failed. */
  flushWrites(): Promise<boolean>;
}

function formatState(state: object): string {
  return JSON.stringify({ ...state, _persist: { version: STORAGE_VERSION, rehydrated: true } });
}

export function serializeState(state: object): string {
  const text = formatState(state);
  const byteCount = countUtf8Bytes(text);
  if (byteCount > MAX_STORED_VALUE_BYTES) {
    throw new RangeError(`state must be <= ${MAX_STORED_VALUE_BYTES} bytes, received ${byteCount}`);
  }
  return text;
}

export function canStoreState(state: object): boolean {
  return countUtf8Bytes(formatState(state)) <= MAX_STORED_VALUE_BYTES;
}

/** Writes one key at a time, in the order of queueing, and stops at the first failure. */
export function createStateWriter(
  storage: KeyValueStorage,
  onWriteEnd?: (hasFailed: boolean) => void,
): StateWriter {
  const unwrittenStates = new Map<string, object>();
  let queue = Promise.resolve(true);

  async function writeStates(): Promise<boolean> {
    try {
      for (const [storageKey, state] of unwrittenStates) {
        await storage.setItem(storageKey, serializeState(state));
        // A newer state can have been queued during the write.
        if (unwrittenStates.get(storageKey) === state) {
          unwrittenStates.delete(storageKey);
        }
      }
      onWriteEnd?.(false);
      return true;
    } catch {
      onWriteEnd?.(true);
      return false;
    }
  }

  function flushWrites(): Promise<boolean> {
    queue = queue.then(writeStates);
    return queue;
  }

  return {
    writeState(storageKey, state) {
      unwrittenStates.set(storageKey, state);
      return flushWrites();
    },
    flushWrites,
  };
}
