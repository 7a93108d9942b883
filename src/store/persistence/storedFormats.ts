import type { z } from 'zod';

import { recoverListsState } from './recoverListsState';
import {
  type JsonObject,
  migrateLists,
  migrateSearch,
  migrateSearchCache,
  migrateSpins,
} from './version1Migrations';
import { listsStateSchema } from '../slices/listsSlice';
import { storedQuickSpinSchema } from '../slices/quickSpinSlice';
import { searchCacheStateSchema } from '../slices/searchCacheSlice';
import { searchStateSchema } from '../slices/searchSlice';
import { settingsStateSchema } from '../slices/settingsSlice';
import { storedSpinsSchema } from '../slices/spinsSlice';

/** A change to any schema below needs a higher version, and a migration to it. */
export const STORAGE_VERSION = 2;

export interface StoredFormat {
  /** The name in the storage key. Installed apps depend on it. */
  storageName: string;
  /** The fields of the slice that are stored. */
  schema: z.ZodObject;
  /** The `storageName` of the value that held this slice's fields in version 1. */
  version1StorageName?: string;
  migrateVersion1?: (value: JsonObject) => JsonObject;
  /** Extracts the valid part, if any, of a value that `schema` rejects. */
  recoverState?: (value: unknown) => object | undefined;
}

/** By slice name. */
export const USER_DATA_FORMATS = {
  lists: {
    storageName: 'wheel',
    schema: listsStateSchema,
    migrateVersion1: migrateLists,
    recoverState: recoverListsState,
  },
  settings: { storageName: 'settings', schema: settingsStateSchema },
  spins: {
    storageName: 'spins',
    schema: storedSpinsSchema,
    version1StorageName: 'wheel',
    migrateVersion1: migrateSpins,
  },
  search: {
    storageName: 'search',
    schema: searchStateSchema,
    version1StorageName: 'settings',
    migrateVersion1: migrateSearch,
  },
  quickSpin: { storageName: 'quickSpin', schema: storedQuickSpinSchema },
} satisfies Record<string, StoredFormat>;

export const SEARCH_CACHE_FORMAT: StoredFormat = {
  storageName: 'searchCache',
  schema: searchCacheStateSchema,
  migrateVersion1: migrateSearchCache,
};
