import type { MigrationManifest } from 'redux-persist';
import type { z } from 'zod';

import { salvageWheelState } from './salvageWheelState';
import { type WheelState, wheelStateSchema } from '../slices/listsSlice';
import { type SearchCacheState, searchCacheStateSchema } from '../slices/searchCacheSlice';
import { type SettingsState, settingsStateSchema } from '../slices/settingsSlice';

/** A change to `schema` needs a higher `version` and a migration under that number. */
export interface StoredFormat<State> {
  sliceName: 'wheel' | 'settings' | 'searchCache';
  version: number;
  migrations: MigrationManifest;
  schema: z.ZodType<State>;
  /** Extracts the valid part, if any, of a value that `schema` rejects. */
  salvageState?: (value: unknown) => State | undefined;
}

export const WHEEL_FORMAT: StoredFormat<WheelState> = {
  sliceName: 'wheel',
  version: 1,
  migrations: {},
  schema: wheelStateSchema,
  salvageState: salvageWheelState,
};

export const SETTINGS_FORMAT: StoredFormat<SettingsState> = {
  sliceName: 'settings',
  version: 1,
  migrations: {},
  schema: settingsStateSchema,
};

export const SEARCH_CACHE_FORMAT: StoredFormat<SearchCacheState> = {
  sliceName: 'searchCache',
  version: 1,
  migrations: {},
  schema: searchCacheStateSchema,
};
