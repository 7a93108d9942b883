import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createPersistence, type UserData, type WriteControls } from './persistence';
import { deviceSlice, reportWriteEnd } from './slices/deviceSlice';
import { listImportSlice } from './slices/listImportSlice';
import { listsSlice } from './slices/listsSlice';
import { quickSpinSlice } from './slices/quickSpinSlice';
import type { SearchCacheState } from './slices/searchCacheSlice';
import { searchSlice } from './slices/searchSlice';
import { settingsSlice } from './slices/settingsSlice';
import { spinsSlice } from './slices/spinsSlice';
import { restaurantApi } from '../api/restaurantApi';
import type { Services } from '../services/Services';
import { removalsSlice } from './slices/removalsSlice';

export interface RootState {
  lists: ReturnType<typeof listsSlice.reducer>;
  removals: ReturnType<typeof removalsSlice.reducer>;
  spins: ReturnType<typeof spinsSlice.reducer>;
  search: ReturnType<typeof searchSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  quickSpin: ReturnType<typeof quickSpinSlice.reducer>;
  searchCache: SearchCacheState;
  listImport: ReturnType<typeof listImportSlice.reducer>;
  device: ReturnType<typeof deviceSlice.reducer>;
  api: ReturnType<typeof restaurantApi.reducer>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<ReturnValue> = ThunkAction<ReturnValue, RootState, Services, UnknownAction>;

export interface PersistedStore extends WriteControls {
  store: AppStore;
}

export function createPersistedStore(services: Services, userData: UserData): PersistedStore {
  const persistence = createPersistence(services.storage, userData, hasFailed => {
    store.dispatch(reportWriteEnd({ hasFailed }));
  });

  const store = configureStore({
    reducer: combineReducers({
      lists: persistence.persistUserData(listsSlice),
      removals: removalsSlice.reducer,
      spins: persistence.persistUserData(spinsSlice),
      search: persistence.persistUserData(searchSlice),
      settings: persistence.persistUserData(settingsSlice),
      quickSpin: persistence.persistUserData(quickSpinSlice),
      searchCache: persistence.searchCacheReducer,
      listImport: listImportSlice.reducer,
      device: deviceSlice.reducer,
      api: restaurantApi.reducer,
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole state, up to 3 MB, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(restaurantApi.middleware, persistence.middleware),
  });

  return { store, ...persistence.startPersisting(store) };
}
