import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { persistSlice } from './persistence/persistSlice';
import { mergeSearchCaches, readSearchCache } from './persistence/searchCacheStorage';
import { createStateWriter, type StateWriter } from './persistence/stateWriter';
import { SEARCH_CACHE_FORMAT, SETTINGS_FORMAT, WHEEL_FORMAT } from './persistence/storedFormats';
import { getDefaultStorageKey, type StoredState } from './persistence/storedState';
import { deviceSlice, setWriteStatus } from './slices/deviceSlice';
import { wheelSlice, type WheelState } from './slices/listsSlice';
import { quickSpinSlice } from './slices/quickSpinSlice';
import { searchCacheSlice, type SearchCacheState } from './slices/searchCacheSlice';
import { settingsSlice, type SettingsState } from './slices/settingsSlice';
import { restaurantApi } from '../api/restaurantApi';
import type { Services } from '../services/Services';

export interface RootState {
  wheel: WheelState;
  settings: SettingsState;
  searchCache: SearchCacheState;
  quickSpin: ReturnType<typeof quickSpinSlice.reducer>;
  device: ReturnType<typeof deviceSlice.reducer>;
  api: ReturnType<typeof restaurantApi.reducer>;
}

export type AppStore = Store<RootState>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;

export interface PersistedStore {
  store: AppStore;
  retryWrites: () => void;
}

/** The user's own data, which is read and validated before anything can be written. */
export interface UserData {
  wheel: StoredState<WheelState>;
  settings: StoredState<SettingsState>;
}

function isUserDataEdit(action: UnknownAction, state: RootState, previous: RootState): boolean {
  // redux-persist's own actions, flush included, copy every slice.
  const isPersistAction = action.type.startsWith('persist/');
  return (
    !isPersistAction && (state.wheel !== previous.wheel || state.settings !== previous.settings)
  );
}

export function createPersistedStore(services: Services, userData: UserData): PersistedStore {
  const { storage } = services;

  function createUserDataWriter(sliceName: keyof UserData): StateWriter {
    return createStateWriter(storage, userData[sliceName].storageKey, hasFailed => {
      store.dispatch(setWriteStatus({ sliceName, hasFailed }));
    });
  }
  const wheelWriter = createUserDataWriter('wheel');
  const settingsWriter = createUserDataWriter('settings');

  const editListener = createListenerMiddleware<RootState>();

  const store = configureStore({
    reducer: combineReducers({
      wheel: persistSlice(wheelSlice.reducer, {
        format: WHEEL_FORMAT,
        storage,
        writer: wheelWriter,
      }),
      settings: persistSlice(settingsSlice.reducer, {
        format: SETTINGS_FORMAT,
        storage,
        writer: settingsWriter,
      }),
      searchCache: persistSlice(searchCacheSlice.reducer, {
        format: SEARCH_CACHE_FORMAT,
        storage,
        writer: createStateWriter(storage, getDefaultStorageKey(SEARCH_CACHE_FORMAT)),
        readState: () => readSearchCache(storage),
        mergeStates: mergeSearchCaches,
      }),
      quickSpin: quickSpinSlice.reducer,
      device: deviceSlice.reducer,
      api: restaurantApi.reducer,
    }),
    preloadedState: { wheel: userData.wheel.state, settings: userData.settings.state },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole state, up to 3 MB, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(restaurantApi.middleware, editListener.middleware),
  });

  const persistor = persistStore(store);

  // redux-persist writes on a timer, which never fires if the app is ended right after an edit.
  editListener.startListening({ predicate: isUserDataEdit, effect: () => persistor.flush() });

  return {
    store,
    retryWrites: () => {
      wheelWriter.retryWrite();
      settingsWriter.retryWrite();
    },
  };
}
