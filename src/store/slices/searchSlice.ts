import {
  coordinatesSchema,
  DEFAULT_FILTERS,
  type SearchFilters,
  searchFiltersSchema,
  type SearchMode,
  searchModeSchema,
} from '@noshwheel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { searchRestaurants } from '../../api/restaurantApi';
import { roundCoordinates } from '../../utils/search/coordinates';

export const searchStateSchema = z.object({
  searchMode: searchModeSchema,
  /** As the user set them. `selectActiveFilters` leaves out those that the source lacks. */
  filters: searchFiltersSchema,
  lastZipCode: z.string().nullable(),
  /** The center of the last search in any mode. The map opens here. */
  lastSearchCenter: coordinatesSchema.nullable(),
});
type SearchState = z.infer<typeof searchStateSchema>;

const initialState: SearchState = {
  searchMode: 'near',
  filters: DEFAULT_FILTERS,
  lastZipCode: null,
  lastSearchCenter: null,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    setSearchMode(state, { payload: searchMode }: PayloadAction<SearchMode>) {
      state.searchMode = searchMode;
    },
    applyFilters(state, { payload: filters }: PayloadAction<SearchFilters>) {
      state.filters = filters;
    },
    submitZipCode(state, { payload: zipCode }: PayloadAction<string>) {
      state.lastZipCode = zipCode;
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
    selectSearchMode: state => state.searchMode,
    selectSavedFilters: state => state.filters,
    selectLastZipCode: state => state.lastZipCode,
    selectLastSearchCenter: state => state.lastSearchCenter,
  },
});

export const { setSearchMode, applyFilters, submitZipCode } = searchSlice.actions;
export const { selectSearchMode, selectSavedFilters, selectLastZipCode, selectLastSearchCenter } =
  searchSlice.selectors;
