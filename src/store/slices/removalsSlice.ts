import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSameRestaurant, type Removal } from '../../utils/lists/removal';

/** Oldest first. Not stored, so a removal can be undone until the app is closed. */
const initialState: Removal[] = [];

export const removalsSlice = createSlice({
  name: 'removals',
  initialState,
  reducers: {
    /** Replaces an earlier removal of a restaurant that was added again since. */
    recordRemovals(state, { payload: removals }: PayloadAction<Removal[]>) {
      const others = state.filter(
        other => !removals.some(removal => isSameRestaurant(removal, other)),
      );
      return [...others, ...removals];
    },
    discardRemovals(state, { payload: itemIds }: PayloadAction<string[]>) {
      return state.filter(({ item }) => !itemIds.includes(item.id));
    },
    /** From here on, restoring a list no longer makes it the active one. */
    keepActiveList(state) {
      for (const listRemoval of state.filter(removal => removal.kind === 'list')) {
        listRemoval.shouldActivate = false;
      }
    },
  },
  selectors: {
    selectRemovals: state => state,
  },
});

export const { recordRemovals, discardRemovals, keepActiveList } = removalsSlice.actions;
export const { selectRemovals } = removalsSlice.selectors;
