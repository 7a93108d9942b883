import {
  type Coordinates,
  coordinatesSchema,
  latitudeSchema,
  longitudeSchema,
  searchModeSchema,
} from '@noshwheel/contract';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { searchRestaurants } from '../../api/restaurantApi';
import { distanceUnitSchema } from '../../utils/restaurant/distance';
import { roundCoordinates } from '../../utils/search/coordinates';
import { DEFAULT_FILTERS, searchFiltersSchema } from '../../utils/search/searchFilters';

export const settingsStateSchema = z.object({
  unit: distanceUnitSchema,
  haptics: z.boolean(),
  sound: z.boolean(),
  /** The last device position. */
  lastLatitude: latitudeSchema.nullable(),
  lastLongitude: longitudeSchema.nullable(),
  /** The center of the last search in any mode. The map opens here. */
  lastSearchCenter: coordinatesSchema.nullable(),
  lastZipCode: z.string().nullable(),
  searchMode: searchModeSchema,
  filters: searchFiltersSchema,
});
export type SettingsState = z.infer<typeof settingsStateSchema>;

const initialState: SettingsState = {
  unit: 'mi',
  haptics: true,
  sound: true,
  lastLatitude: null,
  lastLongitude: null,
  lastSearchCenter: null,
  lastZipCode: null,
  searchMode: 'near',
  filters: DEFAULT_FILTERS,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, { payload: changes }: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, changes);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(searchRestaurants.matchFulfilled, (state, { payload }) => {
      const [firstPage] = payload.pages;
      if (firstPage) {
        state.lastSearchCenter = roundCoordinates(firstPage.center);
      }
    });
  },
  selectors: {
    selectSettings: state => state,
    selectUnit: state => state.unit,
    selectLastPosition: createSelector(
      (state: SettingsState) => state.lastLatitude,
      (state: SettingsState) => state.lastLongitude,
      (latitude, longitude): Coordinates | null =>
        latitude === null || longitude === null ? null : { latitude, longitude },
    ),
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings, selectUnit, selectLastPosition } = settingsSlice.selectors;
