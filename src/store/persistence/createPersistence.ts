import {
  createListenerMiddleware,
  type Middleware,
  type Reducer,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { persistSlice } from './persistSlice';
import { createStateWriter } from './stateWriter';
import { getDefaultStorageKey } from './storageKeys';
import { SEARCH_CACHE_FORMAT, USER_DATA_FORMATS } from './storedFormats';
import { readStoredState } from './storedState';
import type { UserData, UserDataSliceName } from './userData';
import type { KeyValueStorage } from '../../services/Services';
import {
  deleteExpiredSearches,
  restoreSearchCache,
  searchCacheSlice,
  type SearchCacheState,
} from '../slices/searchCacheSlice';

/** A slice precedes the value that held it in version 1, so no interruption loses it. */
const WRITE_ORDER: UserDataSliceName[] = ['spins', 'lists', 'search', 'settings', 'quickSpin'];

type UserDataState = Record<UserDataSliceName, object>;

interface UserDataSlice<State> {
  name: UserDataSliceName;
  reducer: Reducer<State>;
  getInitialState: () => State;
}

/** Each function also repeats a failed write, and resolves to whether everything is written. */
export interface WriteControls {
  flushUserData: () => Promise<boolean>;
  flushSearchCache: () => Promise<boolean>;
}

interface Persistence {
  /** Returns a reducer that starts with the slice's stored state and writes its changes. */
  persistUserData: <State extends object>(slice: UserDataSlice<State>) => Reducer<State>;
  searchCacheReducer: Reducer<SearchCacheState>;
  middleware: Middleware;
  startPersisting: (store: Store) => WriteControls;
}

function isUserEdit(action: UnknownAction, state: UserDataState, previous: UserDataState): boolean {
  // redux-persist's own actions, flush included, copy every slice.
  const isPersistAction = action.type.startsWith('persist/');
  return !isPersistAction && WRITE_ORDER.some(name => state[name] !== previous[name]);
}

export function createPersistence(
  storage: KeyValueStorage,
  userData: UserData,
  onUserDataWriteEnd: (hasFailed: boolean) => void,
): Persistence {
  const userDataWriter = createStateWriter(storage, onUserDataWriteEnd);
  const searchCacheWriter = createStateWriter(storage);
  const editListener = createListenerMiddleware<UserDataState>();
  const searchCache = persistSlice(searchCacheSlice.reducer, {
    format: SEARCH_CACHE_FORMAT,
    storage,
    storageKey: getDefaultStorageKey(SEARCH_CACHE_FORMAT.storageName),
    writer: searchCacheWriter,
  });
  searchCache.markAsStored(searchCacheSlice.getInitialState());

  function persistUserData<State extends object>(slice: UserDataSlice<State>): Reducer<State> {
    const { storageKey, state: storedFields } = userData[slice.name];
    const initialState = { ...slice.getInitialState(), ...storedFields };
    const { reducer, markAsStored } = persistSlice(slice.reducer, {
      format: USER_DATA_FORMATS[slice.name],
      storage,
      storageKey,
      writer: userDataWriter,
    });
    markAsStored(initialState);
    return (state, action) => reducer(state ?? initialState, action);
  }

  /** The cache is disposable, so an unreadable one counts as absent. */
  async function loadSearchCache(store: Store): Promise<void> {
    const storedCache = await readStoredState(storage, SEARCH_CACHE_FORMAT);
    if ('state' in storedCache && storedCache.state) {
      const cache = storedCache.state as SearchCacheState;
      searchCache.markAsStored(cache);
      store.dispatch(restoreSearchCache({ cache, now: Date.now() }));
      store.dispatch(deleteExpiredSearches(Date.now()));
    }
  }

  function startPersisting(store: Store): WriteControls {
    for (const { storageKey, state, version1Text } of WRITE_ORDER.map(name => userData[name])) {
      if (version1Text !== null && state) {
        userDataWriter.writeState(storageKey, state);
      }
    }

    const persistor = persistStore(store);
    // redux-persist writes on a timer, which never fires if the app is ended right after an edit.
    editListener.startListening({ predicate: isUserEdit, effect: () => persistor.flush() });
    // The wheel does not need the cache, and is rendered first.
    requestAnimationFrame(() => loadSearchCache(store));

    return {
      flushUserData: userDataWriter.flushWrites,
      flushSearchCache: () => persistor.flush().then(searchCacheWriter.flushWrites),
    };
  }

  return {
    persistUserData,
    searchCacheReducer: searchCache.reducer,
    middleware: editListener.middleware,
    startPersisting,
  };
}
