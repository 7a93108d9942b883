import { createSelector } from '@reduxjs/toolkit';

import { restrictFilters } from '../../utils/search/searchFilters';
import { selectSourceInfo } from '../slices/searchCacheSlice';
import { selectSavedFilters } from '../slices/searchSlice';

/** The filters that Search applies: the saved ones, as far as the source supports them. */
export const selectActiveFilters = createSelector(
  [selectSavedFilters, selectSourceInfo],
  restrictFilters,
);
