import { sourceInfoSchema } from '@noshwheel/contract';
import { createSlice, current, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { z } from 'zod';

import { getSourceInfo, searchRestaurants } from '../../api/restaurantApi';
import { cachedSearchSchema, insertSearch, isExpired } from '../../utils/search/searchCache';
import { mergePages } from '../../utils/search/searchResponse';

export const searchCacheStateSchema = z.object({
  /** Newest first. */
  searches: z.array(cachedSearchSchema),
  sourceInfo: sourceInfoSchema.nullable(),
});
export type SearchCacheState = z.infer<typeof searchCacheStateSchema>;

const initialState: SearchCacheState = { searches: [], sourceInfo: null };

export const searchCacheSlice = createSlice({
  name: 'searchCache',
  initialState,
  reducers: {
    /** Responses that arrived while `cache` was read take precedence over it. */
    restoreSearchCache(
      draft,
      { payload }: PayloadAction<{ cache: SearchCacheState; now: number }>,
    ) {
      const { cache, now } = payload;
      const state = current(draft);
      return {
        searches: state.searches.reduceRight(
          (searches, search) => insertSearch(searches, search, now),
          cache.searches,
        ),
        sourceInfo: copyWithStructuralSharing(
          cache.sourceInfo,
          state.sourceInfo ?? cache.sourceInfo,
        ),
      };
    },
    /** Keeps `sourceInfo`, since saved entries need its attribution offline. */
    clearSearches(state) {
      state.searches = [];
    },
    deleteExpiredSearches(state, { payload: now }: PayloadAction<number>) {
      // A new array, even an equal one, would be written to storage.
      if (state.searches.some(search => isExpired(search, now))) {
        state.searches = state.searches.filter(search => !isExpired(search, now));
      }
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(searchRestaurants.matchFulfilled, (state, { payload, meta }) => {
        const response = mergePages(payload.pages);
        if (response) {
          const search = { request: meta.arg.originalArgs, response };
          state.searches = insertSearch(current(state.searches), search, meta.fulfilledTimeStamp);
        }
      })
      .addMatcher(getSourceInfo.matchFulfilled, (state, { payload: sourceInfo }) => {
        // Keeps the stored object when the response equals it, so the cache is not written again.
        state.sourceInfo = copyWithStructuralSharing(original(state)?.sourceInfo, sourceInfo);
      });
  },
  selectors: {
    selectCachedSearches: state => state.searches,
    selectSourceInfo: state => state.sourceInfo,
  },
});

export const { restoreSearchCache, clearSearches, deleteExpiredSearches } =
  searchCacheSlice.actions;
export const { selectCachedSearches, selectSourceInfo } = searchCacheSlice.selectors;
