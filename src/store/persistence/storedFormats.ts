import type { z } from 'zod';

import { type RepairedState, repairListsState } from './repairState';
import {
  type JsonObject,
  migrateLists,
  migrateSearch,
  migrateSearchCache,
  migrateSpins,
} from './version1Migrations';
import { quickSpinOptionsSchema } from '../../utils/wheel/quickSpin';
import { listsSlice, listsStateSchema } from '../slices/listsSlice';
import { quickSpinSlice } from '../slices/quickSpinSlice';
import { searchCacheSlice, searchCacheStateSchema } from '../slices/searchCacheSlice';
import { searchSlice, searchStateSchema } from '../slices/searchSlice';
import { settingsSlice, settingsStateSchema } from '../slices/settingsSlice';
import { spinsSlice, storedSpinsSchema } from '../slices/spinsSlice';

/** A change to any schema below needs a higher version, and a migration to it. */
export const STORAGE_VERSION = 2;

export interface StoredFormat {
  /** The name in the storage key. Installed apps depend on it. */
  storageName: string;
  /** The fields of the slice that are stored. */
  schema: z.ZodObject;
  getInitialState: () => object;
  /** The slice, read before this one, that held its fields in version 1. */
  version1SliceName?: string;
  migrateVersion1?: (value: JsonObject) => JsonObject;
  /** Repairs a value that `schema` rejects. Without it, invalid fields get their initial values. */
  repairState?: (value: unknown) => RepairedState | undefined;
}

/** By slice name. */
export const USER_DATA_FORMATS = {
  lists: {
    storageName: 'wheel',
    schema: listsStateSchema,
    getInitialState: listsSlice.getInitialState,
    migrateVersion1: migrateLists,
    repairState: repairListsState,
  },
  settings: {
    storageName: 'settings',
    schema: settingsStateSchema,
    getInitialState: settingsSlice.getInitialState,
  },
  spins: {
    storageName: 'spins',
    schema: storedSpinsSchema,
    getInitialState: spinsSlice.getInitialState,
    version1SliceName: 'lists',
    migrateVersion1: migrateSpins,
  },
  search: {
    storageName: 'search',
    schema: searchStateSchema,
    getInitialState: searchSlice.getInitialState,
    version1SliceName: 'settings',
    migrateVersion1: migrateSearch,
  },
  quickSpin: {
    storageName: 'quickSpin',
    schema: quickSpinOptionsSchema,
    getInitialState: quickSpinSlice.getInitialState,
  },
} satisfies Record<string, StoredFormat>;

export const SEARCH_CACHE_FORMAT: StoredFormat = {
  storageName: 'searchCache',
  schema: searchCacheStateSchema,
  getInitialState: searchCacheSlice.getInitialState,
  migrateVersion1: migrateSearchCache,
};
