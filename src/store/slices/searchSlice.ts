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
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { type CenterChoice, centerChoiceSchema, NEAR_ME } from '../../utils/search/areaChoice';
import { roundCoordinates } from '../../utils/search/coordinates';

export const searchStateSchema = z.object({
  searchMode: searchModeSchema,
  /** As the user set them. `selectActiveFilters` leaves out those that the source lacks. */
  filters: searchFiltersSchema,
  lastZipCode: z.string().nullable(),
  /** The center of the last search in any mode. The map opens here. */
  lastSearchCenter: coordinatesSchema.nullable(),
  /** Where restaurants are looked up by name. */
  nameSearchCenter: centerChoiceSchema.default(NEAR_ME),
});

interface SearchState extends z.infer<typeof searchStateSchema> {
  /** The row last opened in Details. A listed row can outlast its response in every cache. */
  openedSnapshot: FoundSnapshot | null;
}

const initialState: SearchState = {
  searchMode: 'near',
  filters: DEFAULT_FILTERS,
  lastZipCode: null,
  lastSearchCenter: null,
  nameSearchCenter: NEAR_ME,
  openedSnapshot: null,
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
    chooseNameSearchCenter(state, { payload: choice }: PayloadAction<CenterChoice>) {
      state.nameSearchCenter = choice;
    },
    openSearchResult(state, { payload: snapshot }: PayloadAction<FoundSnapshot>) {
      state.openedSnapshot = snapshot;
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
    selectNameSearchCenter: state => state.nameSearchCenter,
    selectOpenedSnapshot: state => state.openedSnapshot,
  },
});

export const {
  setSearchMode,
  applyFilters,
  submitZipCode,
  chooseNameSearchCenter,
  openSearchResult,
} = searchSlice.actions;
export const {
  selectSearchMode,
  selectSavedFilters,
  selectLastZipCode,
  selectLastSearchCenter,
  selectNameSearchCenter,
  selectOpenedSnapshot,
} = searchSlice.selectors;
