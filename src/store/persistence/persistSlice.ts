import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';

import type { StateWriter } from './stateWriter';
import type { StoredFormat } from './storedFormats';
import type { KeyValueStorage } from '../../services/Services';

interface PersistOptions<State> {
  format: StoredFormat<State>;
  storage: KeyValueStorage;
  writer: StateWriter;
  /** Rehydrates the slice after the store is created. Omitted for a preloaded slice. */
  readState?: () => Promise<State | undefined>;
  mergeStates?: (stored: State, current: State) => State;
}

/**
 * Replaces redux-persist's own read and its timeout: after any failed read, they overwrite the
 * stored value with the initial state.
 */
export function persistSlice<State>(
  reducer: Reducer<State>,
  { format, storage, writer, readState, mergeStates }: PersistOptions<State>,
): Reducer<State> {
  const persistedReducer = persistReducer(
    {
      key: format.sliceName,
      version: format.version,
      timeout: 0,
      getStoredState: async () => (await readState?.()) as PersistedState,
      stateReconciler: mergeStates,
      serialize: false,
      storage: { ...storage, setItem: (_key, state) => writer.writeState(state) },
    },
    reducer,
  );
  // The cast hides redux-persist's `_persist` field from the app.
  return persistedReducer as unknown as Reducer<State>;
}
