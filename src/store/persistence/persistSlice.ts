import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { persistReducer } from 'redux-persist';

import type { StateWriter } from './stateWriter';
import type { StoredFormat } from './storedFormats';
import type { KeyValueStorage } from '../../services/Services';

interface PersistOptions {
  format: StoredFormat;
  storage: KeyValueStorage;
  storageKey: string;
  writer: StateWriter;
}

interface PersistedSlice<State> {
  reducer: Reducer<State>;
  /** Declares that `state` needs no write. redux-persist writes every slice after its launch. */
  markAsStored: (state: State) => void;
}

/**
 * Leaves reading to `readStoredState`: after a failed or slow read of its own, redux-persist
 * overwrites the stored value with the initial state.
 */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  { format, storage, storageKey, writer }: PersistOptions,
): PersistedSlice<State> {
  const whitelist = Object.keys(format.schema.shape);
  let storedFields = {};

  function pickFields(state: State): object {
    return Object.fromEntries(Object.entries(state).filter(([name]) => whitelist.includes(name)));
  }

  async function writeChanges(state: State): Promise<void> {
    const fields = pickFields(state);
    if (!shallowEqual(fields, storedFields)) {
      storedFields = fields;
      await writer.writeState(storageKey, fields);
    }
  }

  const persistedReducer = persistReducer(
    {
      key: format.storageName,
      whitelist,
      timeout: 0,
      getStoredState: async () => undefined,
      serialize: false,
      storage: { ...storage, setItem: (_key, state) => writeChanges(state) },
    },
    reducer,
  );

  return {
    // The cast hides redux-persist's `_persist` field from the app.
    reducer: persistedReducer as unknown as Reducer<State>,
    markAsStored(state) {
      storedFields = pickFields(state);
    },
  };
}
