import type { KeyValueStorage } from '../../services/Services';
import { countUtf8Bytes } from '../../utils/text/utf8';

/** Android writes a larger value but cannot read it back. */
export const MAX_STORED_VALUE_BYTES = 2_000_000;

export interface StateWriter {
  /** Queues `state`, which supersedes any state that is not written yet. Never rejects. */
  writeState(state: object): Promise<void>;
  /** Repeats the latest write if it failed. Never rejects. */
  retryWrite(): Promise<void>;
}

/** Writes run one at a time, so an older state never lands after a newer one. */
export function createStateWriter(
  storage: KeyValueStorage,
  storageKey: string,
  onWriteEnd?: (hasFailed: boolean) => void,
): StateWriter {
  let unwrittenState: object | null = null;
  let queue = Promise.resolve();

  async function writeLatestState(): Promise<void> {
    const state = unwrittenState;
    if (state === null) {
      return;
    }
    unwrittenState = null;
    try {
      await storage.setItem(storageKey, serializeState(state));
      onWriteEnd?.(false);
    } catch {
      unwrittenState ??= state;
      onWriteEnd?.(true);
    }
  }

  function enqueueWrite(): Promise<void> {
    queue = queue.then(writeLatestState);
    return queue;
  }

  return {
    writeState(state) {
      // redux-persist mutates the object that it passes.
      unwrittenState = { ...state };
      return enqueueWrite();
    },
    retryWrite: enqueueWrite,
  };
}

function serializeState(state: object): string {
  const text = JSON.stringify(state);
  const byteCount = countUtf8Bytes(text);
  if (byteCount > MAX_STORED_VALUE_BYTES) {
    throw new RangeError(`state must be <= ${MAX_STORED_VALUE_BYTES} bytes, received ${byteCount}`);
  }
  return text;
}
