import { createSelector } from '@reduxjs/toolkit';

import { type EntryList, findEntry, getRestaurantKey } from '../../utils/lists/entryList';
import type { Removal } from '../../utils/lists/removal';
import { selectActiveList, selectLists } from '../slices/listsSlice';
import { selectRemovals } from '../slices/removalsSlice';

function isItemPresent(removal: Removal, lists: EntryList[]): boolean {
  if (removal.kind === 'list') {
    return lists.some(({ id }) => id === removal.item.id);
  }
  const key = getRestaurantKey(removal.item);
  return lists.some(({ id, entries }) => id === removal.listId && findEntry(entries, key));
}

/** Omits the removal of a restaurant that has been added again. */
export const selectUndoableRemovals = createSelector(
  [selectRemovals, selectLists],
  (removals, lists) => removals.filter(removal => !isItemPresent(removal, lists)),
);

export const selectListRemovals = createSelector([selectUndoableRemovals], removals =>
  removals.filter(removal => removal.kind === 'list'),
);

/** The removals from the active list. */
export const selectEntryRemovals = createSelector(
  [selectUndoableRemovals, selectActiveList],
  (removals, list) =>
    removals.filter(removal => removal.kind === 'entry' && removal.listId === list.id),
);
